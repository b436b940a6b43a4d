import type { WarningColor } from '@varda/core/hazards/warning';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';

/** The official warning colours are the same in every theme. */
export const WARNING_PALETTES: Record<WarningColor, { background: string; foreground: string }> = {
  yellow: { background: '#F7CE2B', foreground: '#101715' },
  orange: { background: '#F58A24', foreground: '#101715' },
  red: { background: '#C9271D', foreground: '#FFFFFF' },
};

export function WarningTile({
  color,
  size = 40,
}: {
  color: WarningColor;
  size?: number;
}): ReactNode {
  const { background, foreground } = WARNING_PALETTES[color];
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size / 5, backgroundColor: background }}>
      <Icon glyph={TriangleAlert} color={foreground} size={Math.max(size / 2, 11)} />
    </View>
  );
}
