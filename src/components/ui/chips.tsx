import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { cn } from '@/lib/cn';
import { tick } from '@/lib/touch-feedback';
import { Icon, type Glyph } from './icon';
import { Labelled } from './labelled';
import { Text } from './text';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: Glyph;
  color?: string;
}

interface GroupProps<Value> {
  label: string;
  error?: string;
  choices: readonly Choice<Value>[];
}

interface ChipsProps<Value> extends GroupProps<Value> {
  role: 'radio' | 'checkbox';
  chosen: readonly Value[];
  onPress(value: Value): void;
}

function Chips<Value>({
  label,
  error,
  choices,
  role,
  chosen,
  onPress,
}: ChipsProps<Value>): ReactNode {
  return (
    <Labelled label={label} error={error}>
      <View
        role={role === 'radio' ? 'radiogroup' : 'group'}
        aria-label={label}
        className="flex-row flex-wrap gap-2">
        {choices.map((choice) => {
          const on = chosen.includes(choice.value);
          const tone = on ? 'primary' : 'foreground';
          const glyph = on ? Check : choice.icon;
          return (
            <Pressable
              key={String(choice.value)}
              role={role}
              aria-checked={on}
              onPress={() => {
                tick();
                onPress(choice.value);
              }}
              className={cn(
                'min-h-11 max-w-full min-w-11 flex-row items-center justify-center gap-1.5 rounded-md border px-3 py-1.5 active:opacity-70',
                on ? 'border-primary bg-primary-tint' : 'border-border bg-card'
              )}>
              {glyph && (
                <Icon glyph={glyph} size={16} tone={tone} color={on ? undefined : choice.color} />
              )}
              <Text variant="small" tone={tone} className="shrink">
                {choice.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Labelled>
  );
}

export function ChooseOne<Value>({
  value,
  onChange,
  ...group
}: GroupProps<Value> & { value: Value; onChange(value: Value): void }): ReactNode {
  return <Chips {...group} role="radio" chosen={[value]} onPress={onChange} />;
}

export function ChooseMany<Value>({
  values,
  onChange,
  ...group
}: GroupProps<Value> & { values: readonly Value[]; onChange(values: Value[]): void }): ReactNode {
  const toggle = (value: Value): void =>
    onChange(values.includes(value) ? values.filter((each) => each !== value) : [...values, value]);
  return <Chips {...group} role="checkbox" chosen={values} onPress={toggle} />;
}
