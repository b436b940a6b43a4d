import { parseTime } from '@varda/core/trips/parse-time';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { Keyboard, Pressable, TextInput, View } from 'react-native';
import { useWording } from '@/hooks/use-wording';
import { cn } from '@/lib/cn';
import { tick } from '@/lib/touch-feedback';
import { Button, IconButton } from './button';
import { Labelled, type Labelling } from './labelled';
import { Sheet } from './sheet';
import { Text } from './text';

const createOptions = (count: number, step: number): string[] =>
  Array.from({ length: count }, (_, index) => String(index * step).padStart(2, '0'));
const HOURS = createOptions(24, 1);
const MINUTES = createOptions(12, 5);

interface OptionGridProps {
  label: string;
  options: string[];
  selected?: string;
  onPress(option: string): void;
}

function OptionGrid({ label, options, selected, onPress }: OptionGridProps): ReactNode {
  return (
    <Labelled label={label}>
      <View role="radiogroup" aria-label={label} className="-m-0.5 flex-row flex-wrap">
        {options.map((option) => (
          <Pressable
            key={option}
            role="radio"
            aria-checked={option === selected}
            onPress={() => {
              tick();
              onPress(option);
            }}
            className="w-[16.6%] p-0.5 active:opacity-60">
            <View
              className={cn(
                'min-h-12 items-center justify-center rounded-md',
                option === selected ? 'bg-primary' : 'bg-sunken'
              )}>
              <Text variant="strong" tone={option === selected ? 'on-color' : 'foreground'}>
                {option}
              </Text>
            </View>
          </Pressable>
        ))}
      </View>
    </Labelled>
  );
}

interface Props extends Labelling {
  value: string;
  /** Receives `HH:MM`, or the raw input if it does not parse, for the form's schema to reject. */
  onChange(value: string): void;
  /** Shows a button that clears the value. */
  optional?: boolean;
}

/** 24-hour time input with a text field and an hour and minute picker. */
export function TimeField({ value, onChange, optional, ...labelling }: Props): ReactNode {
  const { t } = useWording();
  const { label, error } = labelling;
  const [open, setOpen] = useState(false);
  const [inputText, setInputText] = useState<string | null>(null);
  const [hour, minute] = parseTime(value)?.split(':') ?? [];
  const isEditing = inputText !== null && (parseTime(inputText) ?? inputText) === value;

  function submitTime(time: string): void {
    onChange(time);
    setOpen(false);
  }

  return (
    <>
      <Labelled {...labelling}>
        <View
          className={cn(
            'flex-row rounded-md border bg-card',
            error ? 'border-danger' : 'border-outline'
          )}>
          <TextInput
            aria-label={label}
            inputMode="decimal"
            selectTextOnFocus
            maxLength={12}
            placeholder="--:--"
            placeholderTextColorClassName="accent-muted"
            value={isEditing ? inputText : value}
            onChangeText={(text) => {
              setInputText(text);
              onChange(parseTime(text) ?? text);
            }}
            onBlur={() => setInputText(null)}
            className="min-w-0 flex-1 rounded-md pl-3 font-sans text-[16px] text-foreground"
          />
          <IconButton
            icon={Clock}
            tone="muted"
            label={t('trips.picker.chooseTime', { label })}
            onPress={() => {
              Keyboard.dismiss();
              setOpen(true);
            }}
          />
        </View>
      </Labelled>
      <Sheet open={open} onClose={() => setOpen(false)} title={label}>
        <OptionGrid
          label={t('trips.picker.hour')}
          options={HOURS}
          selected={hour}
          onPress={(option) => onChange(`${option}:${minute ?? '00'}`)}
        />
        <OptionGrid
          label={t('trips.picker.minute')}
          options={MINUTES}
          selected={minute}
          onPress={(option) => (hour ? submitTime(`${hour}:${option}`) : onChange(`12:${option}`))}
        />
        {optional && (
          <Button
            variant="outline"
            label={t('trips.picker.noTime')}
            onPress={() => submitTime('')}
          />
        )}
      </Sheet>
    </>
  );
}
