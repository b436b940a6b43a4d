import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { Text } from './text';

const MAX_DISPLAYED_COUNT = 99;

/** Renders nothing if `count` is 0. */
export function CountBadge({ count, className }: { count: number; className?: string }): ReactNode {
  if (count === 0) return null;
  return (
    <View className={cn('min-w-5 items-center rounded-full bg-primary px-1.5 py-0.5', className)}>
      <Text variant="caption" tone="on-color" maxFontSizeMultiplier={1.2} className="font-strong">
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
