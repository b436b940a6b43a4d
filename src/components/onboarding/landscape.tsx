import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { usePalette } from '@/hooks/use-palette';

const FAR_RIDGE = 'M0 150 38 118 62 130 112 72 140 98 158 90 214 142 252 108H304L336 136V260H0Z';
const SNOW_CAP = 'M112 72 134 92 123 91 116 102 108 92 93 94Z';
const NEAR_RIDGE = 'M0 172 44 150 108 178 176 166 232 182 290 152 336 170V260H0Z';
const GROUND = 'M0 236Q168 204 336 236V260H0Z';

/** A decorative highland scene that fills the free height. `children` is centred in the foreground. */
export function Landscape({ children }: { children: ReactNode }): ReactNode {
  const { primary, daylight, isDark } = usePalette();
  return (
    <View
      aria-hidden
      className="min-h-40 grow items-center justify-end overflow-hidden rounded-lg border border-border bg-primary-tint">
      <Svg
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
        viewBox="0 0 336 260"
        preserveAspectRatio="xMidYMax slice">
        <Circle cx={232} cy={70} r={15} fill={daylight} />
        <Path d={FAR_RIDGE} fill={primary} opacity={0.12} />
        <Path d={SNOW_CAP} fill="white" opacity={isDark ? 0.3 : 1} />
        <Path d={NEAR_RIDGE} fill={primary} opacity={0.12} />
        <Path d={GROUND} fill={primary} opacity={0.14} />
      </Svg>
      <View className="pb-4">{children}</View>
    </View>
  );
}
