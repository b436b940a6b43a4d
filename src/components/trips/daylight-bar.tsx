import type { DayPlan } from '@varda/core/trips/day-plan';
import { MINUTES_PER_DAY } from '@varda/core/trips/daylight';
import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { cn } from '@/lib/cn';

function toPercentage(minutes: number): DimensionValue {
  return `${(minutes / MINUTES_PER_DAY) * 100}%`;
}

interface IntervalProps {
  start: number;
  end: number;
  className: string;
}

/** Drawn twice, one day apart, so that the part after midnight appears at the left edge. */
function Interval({ start, end, className }: IntervalProps): ReactNode {
  return [0, -MINUTES_PER_DAY].map((offset) => (
    <View
      key={offset}
      className={cn('absolute inset-y-0', className)}
      style={{ left: toPercentage(start + offset), width: toPercentage(end - start) }}
    />
  ));
}

/** A 24-hour bar of night, twilight and sun, with a dot at the start time of each stop. */
export function DaylightBar({ plan: { daylight, entries } }: { plan: DayPlan }): ReactNode {
  const { dawn, sunrise, sunset, dusk, hasDarkness } = daylight;
  const startTimes = entries.flatMap(({ point, expectedStart }) =>
    point && expectedStart !== null && expectedStart <= MINUTES_PER_DAY ? expectedStart : []
  );

  return (
    <View aria-hidden className="h-3 justify-center">
      <View
        className={cn(
          'h-2 overflow-hidden rounded-full',
          hasDarkness ? 'bg-night' : 'bg-twilight'
        )}>
        <Interval start={dawn} end={dusk} className="bg-twilight" />
        <Interval start={sunrise ?? dawn} end={sunset ?? dusk} className="bg-daylight" />
      </View>
      {[...new Set(startTimes)].map((minutes) => (
        <View
          key={minutes}
          className="absolute -ml-1.5 size-3 rounded-full border-2 border-card bg-primary"
          style={{ left: toPercentage(minutes) }}
        />
      ))}
    </View>
  );
}
