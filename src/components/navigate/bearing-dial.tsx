import type { ReactNode } from 'react';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { usePalette } from '@/hooks/use-palette';

const TICK_ANGLES = [0, 45, 90, 135, 180, 225, 270, 315];

/** An arrow at `degrees` clockwise from north. North is up, as on the map. */
export function BearingDial({ degrees }: { degrees: number }): ReactNode {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={56} height={56} viewBox="-28 -28 56 56">
      <Circle r={28} fill={palette['primary-tint']} />
      {TICK_ANGLES.map((angle) => (
        <Line
          key={angle}
          y1={-26}
          y2={-22}
          stroke={palette.outline}
          strokeWidth={angle === 0 ? 3 : 1}
          transform={`rotate(${angle})`}
        />
      ))}
      <Path d="M0 -17L10 13L0 7L-10 13Z" fill={palette.primary} transform={`rotate(${degrees})`} />
    </Svg>
  );
}
