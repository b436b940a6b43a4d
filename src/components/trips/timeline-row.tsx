import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';

/** Shows `stopNumber` as on the map, or `icon` for an entry that is not a stop. */
export function StopBadge({
  stopNumber,
  icon,
}: {
  stopNumber: number | null;
  icon: Glyph;
}): ReactNode {
  return (
    <View
      className={cn(
        'size-7 items-center justify-center rounded-full',
        stopNumber === null ? 'bg-sunken' : 'bg-primary'
      )}>
      {stopNumber === null ? (
        <Icon glyph={icon} tone="muted" size={15} />
      ) : (
        <Text testID="stop-number" variant="label" tone="on-color" maxFontSizeMultiplier={1.2}>
          {stopNumber}
        </Text>
      )}
    </View>
  );
}

export interface TimelineLayout {
  /** False if no entry of the day has a time. */
  hasTimeColumn: boolean;
  isFirst?: boolean;
  isLast?: boolean;
}

interface Props extends TimelineLayout {
  time?: ReactNode;
  badge?: ReactNode;
  children: ReactNode;
}

/** Lays out the time column, the vertical connector with its badge, and the content. */
export function TimelineRow({
  hasTimeColumn,
  isFirst,
  isLast,
  time,
  badge,
  children,
}: Props): ReactNode {
  return (
    <View className="flex-row gap-2.5 pl-3">
      {hasTimeColumn && <View className="-mr-1 -ml-2 w-14 items-end pt-2.5">{time}</View>}
      <View className="w-7 items-center">
        <View className={cn('h-1.5 w-0.5', !isFirst && 'bg-border')} />
        {badge}
        <View className={cn('w-0.5 flex-1', !isLast && 'bg-border')} />
      </View>
      <View className="flex-1">{children}</View>
    </View>
  );
}
