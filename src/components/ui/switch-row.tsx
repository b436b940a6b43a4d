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
      <View
        className={cn(
          'h-7 w-12 justify-center rounded-full border-2',
          on ? 'items-end border-primary bg-primary px-0.5' : 'border-outline bg-sunken px-1'
        )}>
        <View className={cn('rounded-full', on ? 'size-5 bg-card' : 'size-4 bg-outline')} />
      </View>
    </Pressable>
  );
}
