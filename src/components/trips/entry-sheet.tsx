import type { TripDay } from '@varda/core/trips/days';
import { getItemPoint } from '@varda/core/trips/items';
import type { PlannedEntry } from '@varda/core/trips/warnings';
import { router } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Info from 'lucide-react-native/icons/info';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import type { EntryOrder } from '@/hooks/use-entry-order';
import { useWording } from '@/hooks/use-wording';
import { formatDayTitle } from '@/i18n/trip-labels';
import { openNavigate } from '@/lib/open-navigate';
import { showToast } from '@/stores/toast-store';
import { DayPicker } from './day-picker';
import { EntryDetails } from './entry-details';

interface Props {
  open: boolean;
  onClose(): void;
  entry: PlannedEntry;
  order: EntryOrder;
  days: readonly TripDay[];
}

export function EntrySheet({ open, onClose, entry, order, days }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { trips } = useApp();
  const [isPickingDay, setIsPickingDay] = useState(false);
  const { item, place, isSortable } = entry;
  const point = getItemPoint(item);
  const entryIndex = order.entries.indexOf(entry);
  const sortableIndexes = order.entries.flatMap((dayEntry, index) =>
    dayEntry.isSortable ? index : []
  );
  const previousIndex = sortableIndexes.filter((index) => index < entryIndex).at(-1);
  const nextIndex = sortableIndexes.find((index) => index > entryIndex);

  const moveToDay = useAction(async (day: TripDay) => {
    await trips.moveItemToDate(item.id, day.date);
    showToast(t('trips.item.moved', { day: formatDayTitle(day, wording) }), {
      label: t('trips.item.show'),
      onPress: () => router.navigate(`/trip/${item.tripId}?date=${day.date}`),
    });
  });
  const restoreItem = useAction(trips.restoreItem);
  const deleteItem = useAction(async () => {
    await trips.deleteItem(item.id);
    showToast(t('trips.item.deleted', { title: item.title }), {
      label: t('trips.item.undo'),
      onPress: () => restoreItem.run(item),
    });
  });

  function closeSheet(nextAction?: () => void): void {
    setIsPickingDay(false);
    onClose();
    nextAction?.();
  }

  if (isPickingDay) {
    return (
      <Sheet open={open} onClose={closeSheet} title={t('trips.item.moveToDay')}>
        <DayPicker
          days={days.filter((day) => day.date !== item.date)}
          point={point}
          onSelect={(day) => closeSheet(() => moveToDay.run(day))}
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      open={open}
      onClose={closeSheet}
      title={item.title}
      footer={
        point && (
          <Button
            icon={Navigation}
            label={t('trips.item.navigate')}
            onPress={() => closeSheet(() => openNavigate({ ...point, name: item.title }))}
          />
        )
      }>
      <View>
        <EntryDetails item={item} />
        <Row
          icon={Pencil}
          title={t('common.edit')}
          detail={item.startTime ? undefined : t('trips.item.editDetail')}
          onPress={() =>
            closeSheet(() => router.push(`/trip/${item.tripId}/item?itemId=${item.id}`))
          }
        />
        {place && (
          <Row
            icon={Info}
            title={t('trips.item.openPlace')}
            onPress={() => closeSheet(() => router.push(`/place/${place.id}`))}
          />
        )}
        {isSortable && previousIndex !== undefined && (
          <Row
            icon={ArrowUp}
            title={t('trips.item.moveUp')}
            chevron={false}
            onPress={() => closeSheet(() => order.moveEntry(entryIndex, previousIndex))}
          />
        )}
        {isSortable && nextIndex !== undefined && (
          <Row
            icon={ArrowDown}
            title={t('trips.item.moveDown')}
            chevron={false}
            onPress={() => closeSheet(() => order.moveEntry(entryIndex, nextIndex))}
          />
        )}
        {isSortable && days.length > 1 && (
          <Row
            icon={CalendarDays}
            title={t('trips.item.moveToDay')}
            onPress={() => setIsPickingDay(true)}
          />
        )}
        <Row
          icon={Trash}
          tone="danger"
          title={t('common.delete')}
          chevron={false}
          onPress={() => closeSheet(deleteItem.run)}
        />
      </View>
    </Sheet>
  );
}
