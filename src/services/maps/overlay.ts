import type { Point } from '@varda/core/geo';
import type { LngLat } from '@varda/core/roads/section';

export interface MapMarker extends Point {
  id: string;
  /** `stop` and `friend` are opaque circles, `quake` a translucent one, `destination` a pin. */
  kind: 'stop' | 'destination' | 'friend' | 'quake';
  /** Up to three characters drawn inside the circle. */
  badge?: string;
  /** Text drawn below the marker unless it collides with another label. */
  label?: string;
  color?: string;
  /** Circle radius in points. */
  radius?: number;
}

export interface MapLine {
  coordinates: LngLat[];
  /** Marks a straight-line estimate as opposed to a road. */
  dashed?: boolean;
  /** Applies to solid lines. Defaults to the accent colour. */
  color?: string;
}

export interface MapOverlay {
  markers: readonly MapMarker[];
  lines: readonly MapLine[];
}
