import type { NamedPoint } from '@varda/core/tracking/start-form';
import { isStop, type TripDay } from '@varda/core/trips/days';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { ITEM_ICONS } from '@/constants/item-icons';
import { useWording } from '@/hooks/use-wording';

interface Props {
  day: TripDay | undefined;
  onSelect(destination: NamedPoint): void;
}

/** Offers the stops of today's plan as destinations, each item once. */
export function TodayStops({ day, onSelect }: Props): ReactNode {
  const { t } = useWording();
  const stops = day?.entries.filter(isStop) ?? [];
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
