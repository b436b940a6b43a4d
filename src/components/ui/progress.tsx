import type { ReactNode } from 'react';
import { View } from 'react-native';

export function Progress({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 flex-row overflow-hidden rounded-full bg-border">
      <View className="bg-primary" style={{ width: `${percent}%` }} />
    </View>
  );
}
