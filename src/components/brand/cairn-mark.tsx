import type { ReactNode } from 'react';
import { Path, Svg } from 'react-native-svg';
import { CAIRN_STONES } from '@/constants/cairn';
import { usePalette } from '@/hooks/use-palette';

export function CairnMark({ size = 64 }: { size?: number }): ReactNode {
  const { primary } = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d={CAIRN_STONES.join('')} fill={primary} />
    </Svg>
  );
}
