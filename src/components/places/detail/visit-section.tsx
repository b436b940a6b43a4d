import type { Place } from '@varda/core/places/place';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Compass from 'lucide-react-native/icons/compass';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { Section } from '@/components/ui/section';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { formatAccess, formatSeason } from '@/i18n/place-labels';
import { FactRow } from './fact-row';

export function VisitSection({ place }: { place: Place }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const currentMonth = Number(useToday().slice(5, 7));
  const { access, visitMinutes, season, interests = [] } = place;
  if (!access && !visitMinutes && !season && interests.length === 0) return null;

  return (
    <Section title={t('places.visit.title')}>
      {access && (
        <FactRow
          icon={Route}
          label={t('places.visit.access')}
          value={formatAccess(access, wording)}
        />
      )}
      {visitMinutes !== undefined && (
        <FactRow
          icon={Clock}
          label={t('places.visit.duration')}
          value={t('places.visit.about', { duration: format.duration(visitMinutes) })}
        />
      )}
      {season && (
        <FactRow
          icon={CalendarDays}
          label={t('places.visit.season')}
          value={formatSeason(season, currentMonth, wording)}
        />
      )}
      {interests.length > 0 && (
        <FactRow
          icon={Compass}
          label={t('places.visit.interests')}
          value={interests.map((interest) => t(`places.interest.${interest}`)).join(', ')}
        />
      )}
    </Section>
  );
}
