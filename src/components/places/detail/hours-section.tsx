import type { Place } from '@varda/core/places/place';
import type { ReactNode } from 'react';
import { Section } from '@/components/ui/section';
import { useWording } from '@/hooks/use-wording';
import { formatOpeningHours } from '@/i18n/opening-hours';
import { FactRow } from './fact-row';

export function HoursSection({ place }: { place: Place }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { openingHours, openingHoursAsOf: asOf } = place;
  if (!openingHours) return null;

  const date = asOf && format.pattern(asOf, asOf.includes('-') ? 'LLLL y' : 'y');
  return (
    <Section title={t('places.hours.title')} note={date && t('places.hours.recorded', { date })}>
      {formatOpeningHours(openingHours, wording).map(({ period, hours }, index) => (
        <FactRow key={index} label={period} value={hours} />
      ))}
    </Section>
  );
}
