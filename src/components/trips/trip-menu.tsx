import type { Itinerary } from '@varda/core/trips/itinerary';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useWording } from '@/hooks/use-wording';
import { formatDateRange } from '@/i18n/format-date-range';
import { joinLabels } from '@/i18n/trip-labels';
import { confirm } from '@/stores/confirm-store';
import { PlanningShortcuts } from './planning-shortcuts';

export function TripMenu({ itinerary }: { itinerary: Itinerary }): ReactNode {
  const { t, format } = useWording();
  const { trips } = useApp();
  const { trip } = itinerary;
  const [open, setOpen] = useState(false);
  const closeSheet = (): void => setOpen(false);

  const shareTrip = useAction(async () => {
    closeSheet();
    await trips.shareCalendarFile(itinerary);
  });
  const deleteTrip = useAction(async () => {
    closeSheet();
    const isConfirmed = await confirm({
      title: t('trips.trip.deleteTitle'),
      body: t('trips.trip.deleteBody'),
      action: t('common.delete'),
      danger: true,
    });
    if (!isConfirmed) return;
    await trips.deleteTrip(trip.id);
    router.dismissTo('/trips');
  });

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={closeSheet} title={trip.title}>
        <View>
          <Row
            icon={Pencil}
            title={t('trips.form.edit')}
            detail={joinLabels(formatDateRange(trip, format), t(`trips.vehicle.${trip.vehicle}`))}
            onPress={() => {
              closeSheet();
              router.push(`/trip/${trip.id}/edit`);
            }}
          />
          <PlanningShortcuts tripId={trip.id} onNavigate={closeSheet} />
          <Row icon={Share} title={t('trips.trip.share')} chevron={false} onPress={shareTrip.run} />
          <Row
            icon={Trash}
            tone="danger"
            title={t('trips.trip.delete')}
            chevron={false}
            onPress={deleteTrip.run}
          />
        </View>
      </Sheet>
    </>
  );
}
