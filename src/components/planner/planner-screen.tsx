import type { Itinerary } from '@varda/core/trips/itinerary';
import { useLocalSearchParams } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/screen';
import { SignInPrompt } from '@/components/sign-in/sign-in-prompt';
import { NotFoundState } from '@/components/trips/itinerary-loader';
import { Loaded } from '@/components/ui/loaded';
import { usePlanDraft } from '@/hooks/use-plan-draft';
import { usePlanForm } from '@/hooks/use-plan-form';
import { useItinerary } from '@/hooks/use-trips';
import { useUser } from '@/hooks/use-user';
import { useWording } from '@/hooks/use-wording';
import { PlanForm } from './plan-form';
import { PlanPreview } from './plan-preview';
import { PlanProgress } from './plan-progress';

/** Owns the form state, so that its values survive a cancelled request or a discarded draft. */
function PlannerSteps({ itinerary }: { itinerary?: Itinerary }): ReactNode {
  const form = usePlanForm(itinerary);
  const { draft, request, cancelRequest, discardDraft } = usePlanDraft(itinerary?.trip.id);

  if (draft) return <PlanPreview draft={draft} onDiscard={discardDraft} />;
  if (request.busy) return <PlanProgress onCancel={cancelRequest} />;
  return (
    <PlanForm form={form} itinerary={itinerary} failure={request.failure} onSubmit={request.run} />
  );
}

/** Plans a new trip, or adds to the trip named by the `tripId` parameter. */
export function PlannerScreen(): ReactNode {
  const { t } = useWording();
  const user = useUser();
  const { tripId } = useLocalSearchParams<{ tripId?: string }>();
  const query = useItinerary(tripId);

  if (user && (!tripId || query.data))
    return <PlannerSteps key={user.id} itinerary={query.data ?? undefined} />;
  return (
    <Screen title={t('planner.title')}>
      {user ? (
        <Loaded from={query}>{() => <NotFoundState />}</Loaded>
      ) : (
        <SignInPrompt icon={Sparkles} title={t('planner.signIn')} body={t('planner.intro')} />
      )}
    </Screen>
  );
}
