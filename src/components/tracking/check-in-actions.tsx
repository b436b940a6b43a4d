import { canExtend } from '@varda/core/tracking/deadlines';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useWording } from '@/hooks/use-wording';
import type { LocalTrip } from '@/services/tracking/projection';
import { confirm } from '@/stores/confirm-store';

export function CheckInActions({ trip, now }: { trip: LocalTrip; now: Date }): ReactNode {
  const { t } = useWording();
  const checkIn = useAction(useApp().tracking.checkIn);
  const pendingAction = checkIn.pendingArgs?.[0];

  async function confirmCancel(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('tracking.cancel.title'),
      body: t('tracking.cancel.body'),
      action: t('tracking.cancel.action'),
      cancel: t('tracking.cancel.keep'),
      danger: true,
    });
    if (isConfirmed) checkIn.run('cancel');
  }

  // "I've arrived" is not where "Start tracking" was, so a double tap cannot end the trip.
  return (
    <>
      <Button
        icon={Check}
        label={t('tracking.arrive')}
        busy={pendingAction === 'arrive'}
        onPress={() => checkIn.run('arrive')}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          className="grow"
          label={t('tracking.extend')}
          busy={pendingAction === 'extend'}
          disabled={!canExtend(new Date(trip.expectedArrival), now)}
          onPress={() => checkIn.run('extend')}
        />
        <Button
          variant="outline"
          className="grow"
          label={t('common.cancel')}
          busy={pendingAction === 'cancel'}
          onPress={confirmCancel}
        />
      </View>
    </>
  );
}
