import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { cn } from '@/lib/cn';

const styles = cva('', {
  variants: {
    variant: {
      display: 'font-strong text-3xl',
      title: 'font-strong text-xl',
      heading: 'font-strong text-base',
      strong: 'font-strong text-base',
      body: 'font-sans text-base',
      label: 'font-strong text-sm',
      small: 'font-sans text-sm',
      caption: 'font-sans text-xs',
    },
    tone: {
      foreground: 'text-foreground',
      muted: 'text-muted',
      primary: 'text-primary',
      warning: 'text-warning',
      danger: 'text-danger',
      star: 'text-star',
      'on-color': 'text-on-color',
    },
  },
  defaultVariants: { variant: 'body', tone: 'foreground' },
});

type Props = TextProps & VariantProps<typeof styles>;
export type Tone = NonNullable<Props['tone']>;

/** Large variants scale less, so that one long word still fits a 360 px line. */
function getMaxFontScale(variant: Props['variant']): number {
  if (variant === 'display') return 1.3;
  return variant === 'title' ? 1.6 : 2;
}

export function Text({ variant, tone, className, ...props }: Props): ReactNode {
  const role = variant === 'title' || variant === 'heading' ? 'heading' : undefined;
  return (
    <NativeText
      role={role}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      className={cn(styles({ variant, tone }), className)}
      {...props}
    />
  );
}
