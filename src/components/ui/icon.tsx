import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import type { Tone } from './text';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  size?: number;
  tone?: Tone;
  /** A colour that is no theme token, such as a category's. */
  color?: string;
  filled?: boolean;
}

export function Icon({
  glyph: Shape,
  size = 20,
  tone = 'foreground',
  color,
  filled,
}: Props): ReactNode {
  const palette = usePalette();
  const strokeColor = color ?? palette[tone];
  return (
    <Shape
      aria-hidden
      size={size}
      color={strokeColor}
      fill={filled ? strokeColor : 'none'}
      style={{ flexShrink: 0 }}
    />
  );
}

/** The square that leads a row. */
export function IconTile(props: Props): ReactNode {
  return (
    <View className="size-10 items-center justify-center rounded-md bg-sunken">
      <Icon tone="muted" {...props} />
    </View>
  );
}
