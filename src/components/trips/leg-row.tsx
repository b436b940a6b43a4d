import type { Leg } from '@varda/core/trips/legs';
import type { PlannedEntry } from '@varda/core/trips/warnings';
import { timeOfMinutes } from '@varda/core/wall-time';
import Car from 'lucide-react-native/icons/car';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';
import { formatLeg, formatLegNotes, joinLabels } from '@/i18n/trip-labels';
import { TimelineRow } from './timeline-row';

interface Props {
  leg: Leg;
  /** The entry at which `leg` ends. */
  entry: PlannedEntry;
  hasTimeColumn: boolean;
}

export function LegRow({ leg, entry, hasTimeColumn }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { latestDeparture, lateMinutes } = entry;
  const hasNoRoute = leg.status === 'no_route';
  // The offline estimate assumes 70 km/h, about three times the speed on an F-road.
  const isUnderestimated = leg.status === 'estimated' && entry.place?.access?.by === '4x4';
  const tone = hasNoRoute || lateMinutes > 0 ? 'warning' : 'muted';
  const notes = joinLabels(
    latestDeparture !== null && t('trips.leg.leaveBy', { time: timeOfMinutes(latestDeparture) }),
    formatLegNotes(leg, wording),
    isUnderestimated && t('trips.leg.slowRoad')
  );

  return (
    <TimelineRow hasTimeColumn={hasTimeColumn}>
      <View className="my-0.5 mr-3 self-start rounded-md bg-sunken px-2 py-1">
        <View className="flex-row items-center gap-1.5">
          <Icon glyph={hasNoRoute ? RouteOff : Car} tone={tone} size={15} />
          <Text testID="leg" variant="small" tone={tone} className="shrink">
            {formatLeg(leg, wording)}
          </Text>
        </View>
        {notes !== '' && (
          <Text variant="caption" tone={tone}>
            {notes}
          </Text>
        )}
      </View>
    </TimelineRow>
  );
}
