import type { DayWarning } from '@varda/core/trips/warnings';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Fuel from 'lucide-react-native/icons/fuel';
import Moon from 'lucide-react-native/icons/moon';
import Mountain from 'lucide-react-native/icons/mountain';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';
import { formatWarning } from '@/i18n/trip-labels';

export const WARNING_ICONS: Record<DayWarning['type'], Glyph> = {
  late: ClockAlert,
  dark: Moon,
  short_daylight: Moon,
  needs_4x4: Mountain,
  out_of_season: Snowflake,
  highland_out_of_season: Snowflake,
  fuel: Fuel,
};

export function DayWarnings({ warnings }: { warnings: readonly DayWarning[] }): ReactNode {
  const wording = useWording();
  if (warnings.length === 0) return null;
  return (
    <View role="status" testID="day-warnings" className="gap-2 rounded-lg bg-warning-tint p-3">
      {warnings.map((warning, index) => (
        <View key={index} className="flex-row gap-2.5">
          <Icon glyph={WARNING_ICONS[warning.type]} tone="warning" size={18} />
          <Text variant="small" className="flex-1">
            {formatWarning(warning, wording)}
          </Text>
        </View>
      ))}
    </View>
  );
}
