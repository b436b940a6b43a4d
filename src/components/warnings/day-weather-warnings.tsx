import { isWithinWarningHorizon } from '@varda/core/hazards/day-warnings';
import type { TripDay } from '@varda/core/trips/days';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MetOfficeCredit } from '@/components/safety/met-office-credit';
import { useApp } from '@/hooks/use-app';
import { useRefreshWhileFocused } from '@/hooks/use-cached-resource';
import { useWarnings } from '@/hooks/use-warnings';
import { WarningRows } from './warning-rows';
import { WarningStatus } from './warning-status';
import { WarningTile } from './warning-tile';

/** The warnings on a trip day's route, and a notice if warnings for that day could be missing. */
export function DayWeatherWarnings({ day }: { day: TripDay }): ReactNode {
  const state = useWarnings(day);
  const { warnings, status, fetchedAt, now } = state;
  useRefreshWhileFocused(useApp().warnings);

  const mayLackWarnings =
    status !== 'fresh' && status !== 'loading' && isWithinWarningHorizon(day.date, now);
  if (warnings.length === 0 && !mayLackWarnings) return null;

  return (
    <View>
      <WarningStatus state={state} />
      <WarningRows warnings={warnings} now={now} />
      {warnings.length > 0 && <MetOfficeCredit fetchedAt={fetchedAt} />}
    </View>
  );
}

/** Marks the corner of a day's tab with the colour of its most severe warning. */
export function DayWarningBadge({ day }: { day: TripDay }): ReactNode {
  const [warning] = useWarnings(day).warnings;
  if (!warning) return null;
  return (
    <View testID="day-warning-badge" className="absolute top-0.5 right-0">
      <WarningTile color={warning.color} size={15} />
    </View>
  );
}
