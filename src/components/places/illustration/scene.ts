export const SCENE_WIDTH = 360;
export const SCENE_HEIGHT = 180;

export type Shade = 'sky' | 'far' | 'middle' | 'near' | 'dark' | 'light';

export interface Shape {
  shade: Shade;
  /** SVG path data in the `SCENE_WIDTH` × `SCENE_HEIGHT` view box. */
  path: string;
  /** If set, the path is stroked instead of filled. */
  strokeWidth?: number;
  opacity?: number;
}

/** Shapes in paint order, drawn over the `sky` shade. */
export type Scene = readonly Shape[];

const WHITE = '#FFFFFF';
const NEAR_BLACK = '#0B1210';

/** Interpolates two `#RRGGBB` colors: `ratio` 0 returns `from`, and 1 returns `to`. */
function mixColors(from: string, to: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const start = parseInt(from.slice(offset, offset + 2), 16);
    const end = parseInt(to.slice(offset, offset + 2), 16);
    return Math.round(start + (end - start) * ratio);
  });
  return `rgb(${channels.join(', ')})`;
}

/** Derives a scene's colors from the light-theme and dark-theme colors of a category. */
export function createShades(
  color: { light: string; dark: string },
  isDark: boolean
): Record<Shade, string> {
  if (isDark) {
    return {
      sky: mixColors(NEAR_BLACK, color.light, 0.88),
      far: mixColors(NEAR_BLACK, color.light, 0.68),
      middle: mixColors(NEAR_BLACK, color.light, 0.5),
      near: mixColors(NEAR_BLACK, color.light, 0.32),
      dark: mixColors(NEAR_BLACK, color.light, 0.14),
      light: color.dark,
    };
  }
  return {
    sky: mixColors(WHITE, color.light, 0.17),
    far: mixColors(WHITE, color.light, 0.34),
    middle: mixColors(WHITE, color.light, 0.58),
    near: mixColors(WHITE, color.light, 0.88),
    dark: mixColors(NEAR_BLACK, color.light, 0.6),
    light: WHITE,
  };
}
