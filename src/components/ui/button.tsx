import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { cn } from '@/lib/cn';
import { Icon, type Glyph } from './icon';
import { Spinner } from './spinner';
import { Text, type Tone } from './text';

const TONES = {
  primary: 'on-color',
  danger: 'on-color',
  outline: 'foreground',
  plain: 'foreground',
  selected: 'primary',
} satisfies Record<string, Tone>;

const surface = cva('flex-row items-center justify-center rounded-lg active:opacity-70', {
  variants: {
    variant: {
      primary: 'bg-primary',
      danger: 'bg-danger',
      outline: 'border border-border bg-card',
      plain: '',
      selected: 'border border-primary bg-primary-tint',
    },
    disabled: { true: 'opacity-50' },
  },
});

interface Props {
  label: string;
  onPress(): void;
  icon?: Glyph;
  filledIcon?: boolean;
  variant?: keyof typeof TONES;
  tone?: Tone;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

function Surface({
  variant = 'primary',
  children,
  ...props
}: Props & { children?: ReactNode }): ReactNode {
  const {
    label,
    onPress,
    icon,
    filledIcon,
    tone = TONES[variant],
    busy,
    disabled,
    className,
  } = props;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={cn(surface({ variant, disabled }), className)}>
      {busy ? (
        <Spinner tone={tone} />
      ) : (
        icon && <Icon glyph={icon} tone={tone} filled={filledIcon} />
      )}
      {children && (
        <Text
          variant="strong"
          tone={tone}
          maxFontSizeMultiplier={1.5}
          className="shrink text-center">
          {children}
        </Text>
      )}
    </Pressable>
  );
}

export function Button({ className, ...props }: Props): ReactNode {
  return (
    <Surface {...props} className={cn('min-h-12 gap-2 px-4 py-2', className)}>
      {props.label}
    </Surface>
  );
}

/** A square button whose label is only read aloud. */
export function IconButton({ className, ...props }: Props & { icon: Glyph }): ReactNode {
  return <Surface variant="plain" {...props} className={cn('size-12', className)} />;
}
