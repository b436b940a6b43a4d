import { getEndDate, type Item } from '@varda/core/trips/items';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { TIME_LABELS } from '@/constants/item-fields';
import { useCopyText } from '@/hooks/use-copy-text';
import { useWording } from '@/hooks/use-wording';

function Detail({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View className="shrink grow pb-2">
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </View>
  );
}

function CopyableDetail({ label, value }: { label: string; value: string }): ReactNode {
  const { t } = useWording();
  const copyValue = useCopyText(value);
  return (
    <View className="flex-row items-center">
      <Detail label={label} value={value} />
      <IconButton
        icon={Copy}
        tone="muted"
        label={t('trips.item.copy', { label })}
        onPress={copyValue.run}
      />
    </View>
  );
}

export function EntryDetails({ item }: { item: Item }): ReactNode {
  const { t, format } = useWording();
  const labels = TIME_LABELS[item.kind];
  const endDate = getEndDate(item);
  const formatDateTime = (date: string, time: string | null): string =>
    time ? `${format.day(date)}, ${time}` : format.day(date);

  return (
    <View>
      {(item.startTime !== null || item.endTime !== null || endDate > item.date) && (
        <View className="flex-row flex-wrap gap-x-4">
          <Detail label={t(labels.start)} value={formatDateTime(item.date, item.startTime)} />
          {(item.endTime !== null || endDate > item.date) && (
            <Detail label={t(labels.end)} value={formatDateTime(endDate, item.endTime)} />
          )}
        </View>
      )}
      {item.bookingRef ? (
        <CopyableDetail label={t('trips.item.reference')} value={item.bookingRef} />
      ) : null}
      {item.address ? (
        <CopyableDetail label={t('trips.item.address')} value={item.address} />
      ) : null}
      {item.note ? <Detail label={t('trips.item.notes')} value={item.note} /> : null}
    </View>
  );
}
