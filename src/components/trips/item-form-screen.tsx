import { createEmptyDraft, itemFormSchema, toItemFormValues } from '@varda/core/trips/forms';
import type { ItemDraft } from '@varda/core/trips/items';
import { ITEM_KINDS } from '@varda/core/trips/trip';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useSelectedDay } from '@/hooks/use-trips';
import { useWording } from '@/hooks/use-wording';
import { goBack } from '@/lib/go-back';
import type { RoutedItinerary } from '@/services/trips/trips.service';
import { ItemFields } from './item-fields';
import { ItineraryLoader, NotFoundState } from './itinerary-loader';

interface FormProps {
  tripId: string;
  initialDraft: ItemDraft;
  saveItem(draft: ItemDraft): Promise<void>;
}

function ItemForm({ tripId, initialDraft, saveItem }: FormProps): ReactNode {
  const { t } = useWording();
  const { kind } = initialDraft;
  const { control, handleSubmit, formState } = useCheckedForm(
    itemFormSchema,
    toItemFormValues(initialDraft),
    {
      dates: kind === 'hotel' ? 'trips.item.invalidStay' : 'trips.item.invalidDates',
      startTime: 'trips.picker.invalidTime',
      endTime: 'trips.picker.invalidTime',
    }
  );
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const save = useAction(async (draft: ItemDraft) => {
    await saveItem(draft);
    allowLeaving();
    if (draft.date === initialDraft.date) goBack();
    else router.dismissTo(`/trip/${tripId}?date=${draft.date}`);
  });

  return (
    <Screen
      title={t(`trips.kind.${kind}`)}
      footer={
        <Button
          label={t('common.save')}
          busy={save.busy}
          onPress={handleSubmit((draft) => save.run(draft))}
        />
      }>
      <ItemFields control={control} kind={kind} />
    </Screen>
  );
}

/** Edits the item named by the `itemId` parameter, or creates one from `kind` and `date`. */
function ItemEditor({
  itinerary: { trip, items, days },
}: {
  itinerary: RoutedItinerary;
}): ReactNode {
  const { trips } = useApp();
  const params = useLocalSearchParams<{ itemId?: string; kind?: string }>();
  const { date } = useSelectedDay(days);
  const kind = ITEM_KINDS.find((candidate) => candidate === params.kind) ?? 'place';
  const item = items.find(({ id }) => id === params.itemId);
  // Read once: if another device deletes the item, the form stays open and saves a new item.
  const [initialDraft] = useState(params.itemId ? item : createEmptyDraft(kind, date, trip));

  if (!initialDraft) {
    return (
      <Screen title={trip.title}>
        <NotFoundState />
      </Screen>
    );
  }
  return (
    <ItemForm
      tripId={trip.id}
      initialDraft={initialDraft}
      saveItem={(draft) =>
        item ? trips.updateItem(item.id, draft) : trips.addItems(trip.id, [draft])
      }
    />
  );
}

export function ItemFormScreen(): ReactNode {
  return <ItineraryLoader>{(itinerary) => <ItemEditor itinerary={itinerary} />}</ItineraryLoader>;
}
