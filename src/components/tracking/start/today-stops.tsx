import type { NamedPoint } from '@varda/core/tracking/start-form';
import { isStop } from '@varda/core/trips/days';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { ITEM_ICONS } from '@/constants/item-icons';
import { useCurrentTripDay } from '@/hooks/use-current-trip-day';
import { useWording } from '@/hooks/use-wording';

/** Offers the stops of today's plan as destinations, each item once. */
export function TodayStops({ onSelect }: { onSelect(destination: NamedPoint): void }): ReactNode {
  const { t } = useWording();
  const stops = useCurrentTripDay().day?.entries.filter(isStop) ?? [];
  const stopsByItemId = new Map(stops.map((stop) => [stop.item.id, stop]));
  if (stopsByItemId.size === 0) return null;

  return (
    <Section title={t('trips.day.today')}>
      {[...stopsByItemId.values()].map(({ item, point }) => (
        <Row
          key={item.id}
          icon={ITEM_ICONS[item.kind]}
          title={item.title}
          chevron={false}
          onPress={() => onSelect({ ...point, name: item.title })}
        />
      ))}
    </Section>
  );
}
