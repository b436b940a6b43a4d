import type { ComponentPropsWithRef, ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Pressable, TextInput } from 'react-native';
import { cn } from '@/lib/cn';
import { Icon, type Glyph } from './icon';
import { Labelled, type Labelling } from './labelled';
import { Text } from './text';

type FieldProps = Labelling & ComponentPropsWithRef<typeof TextInput>;

const box = (error?: string | null): string =>
  cn('min-h-12 rounded-md border bg-card px-3 py-2.5', error ? 'border-danger' : 'border-outline');

export function Field({ label, hint, error, className, ...input }: FieldProps): ReactNode {
  return (
    <Labelled label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColorClassName="accent-muted"
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={cn(
          box(error),
          'font-sans text-[16px] text-foreground',
          input.multiline && 'min-h-24',
          className
        )}
        {...input}
      />
    </Labelled>
  );
}

interface FormFieldProps<Values extends FieldValues, Checked> extends FieldProps {
  control: Control<Values, unknown, Checked>;
  name: FieldPath<Values>;
}

/** A `Field` bound to a form from `useCheckedForm`. */
export function FormField<Values extends FieldValues, Checked>({
  control,
  name,
  error,
  ...props
}: FormFieldProps<Values, Checked>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
    />
  );
}

interface PickerFieldProps extends Labelling {
  icon: Glyph;
  value?: string | null;
  placeholder?: string;
  onPress(): void;
}

/** Looks like a field, and opens the sheet or screen where its value is chosen. */
export function PickerField({
  icon,
  value,
  placeholder = '',
  onPress,
  ...labelling
}: PickerFieldProps): ReactNode {
  return (
    <Labelled {...labelling}>
      <Pressable
        role="button"
        aria-label={`${labelling.label}: ${value ?? placeholder}`}
        onPress={() => onPress()}
        className={cn(box(labelling.error), 'flex-row items-center gap-2 active:opacity-70')}>
        <Icon glyph={icon} tone="muted" size={18} />
        <Text tone={value ? 'foreground' : 'muted'} className="flex-1">
          {value ?? placeholder}
        </Text>
      </Pressable>
    </Labelled>
  );
}
