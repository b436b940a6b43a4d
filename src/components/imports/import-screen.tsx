import type { ImportDetail } from '@varda/core/imports/imported-email';
import type { Itinerary } from '@varda/core/trips/itinerary';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Screen } from '@/components/layout/screen';
import { Loaded } from '@/components/ui/loaded';
import { useApp } from '@/hooks/use-app';
import { useImportReview } from '@/hooks/use-import-review';
import { useImport } from '@/hooks/use-imports';
import { useStored } from '@/hooks/use-stored';
import { useUser } from '@/hooks/use-user';
import { useWording } from '@/hooks/use-wording';
import { TRIP_TOPICS } from '@/services/trips/trips.service';
import { BookingForm } from './booking-form';
import { ImportNotice } from './import-notice';
import { ImportsScreen } from './imports-screen';

interface ReviewProps {
  email: ImportDetail;
  itineraries: Itinerary[];
}

function ImportReview({ email, itineraries }: ReviewProps): ReactNode {
  const review = useImportReview(email, itineraries);
  // Once set, the form stays mounted with its input even if `review.state` changes.
  const [isEditing, setIsEditing] = useState(false);
  const startEditing = (): void => setIsEditing(true);

  return isEditing || review.state === 'editable' ? (
    <BookingForm
      email={email}
      initialDraft={review.draft}
      itineraries={itineraries}
      onEdit={startEditing}
    />
  ) : (
    <ImportNotice email={email} review={review} onEdit={startEditing} />
  );
}

function ImportLoader({ id }: { id: string }): ReactNode {
  const { t } = useWording();
  const emailQuery = useImport(id);
  const tripsQuery = useStored(['itineraries'], TRIP_TOPICS, useApp().trips.listItineraries);

  if (emailQuery.data && tripsQuery.data) {
    return <ImportReview email={emailQuery.data} itineraries={tripsQuery.data} />;
  }
  return (
    <Screen title={t('imports.email')}>
      <Loaded<unknown> from={emailQuery.data ? tripsQuery : emailQuery}>{() => null}</Loaded>
    </Screen>
  );
}

/** A guest gets the sign-in prompt of the list screen. */
export function ImportScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useUser() ? <ImportLoader key={id} id={id} /> : <ImportsScreen />;
}
