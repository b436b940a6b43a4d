import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { cn } from '@/lib/cn';
import { tick } from '@/lib/touch-feedback';
import { ROW_LAYOUT, RowBody, type RowContent } from './row';

interface Props extends RowContent {
  on: boolean;
  onChange(on: boolean): void;
  disabled?: boolean;
}

/** The whole row is the switch, which makes it easy to hit. */
export function SwitchRow({ on, onChange, disabled, ...content }: Props): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-checked={on}
      disabled={disabled}
      onPress={() => {
        tick();
        onChange(!on);
      }}
      className={cn(
        ROW_LAYOUT,
        'border-b border-border active:opacity-60',
        disabled && 'opacity-50'
      )}>
      <RowBody {...content} />
      <View className={cn('w-12 rounded-full p-1', on ? 'items-end bg-primary' : 'bg-outline')}>
        <View className="size-5 rounded-full bg-card" />
      </View>
    </Pressable>
  );
}
