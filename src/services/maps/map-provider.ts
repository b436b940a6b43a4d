import type {
  CircleLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Box, Point } from '@varda/core/geo';
import type { Feature, FeatureCollection } from 'geojson';
import type { ComponentType, Ref } from 'react';
import type { MapFocus } from './focus';
import type { MapTheme } from './style/theme';

/** A layer in the style specification that Mapbox and MapLibre share. */
export type MapLayer =
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

/** A GeoJSON source and its layers. Views redraw a source only when its identity changes. */
export interface MapSource {
  id: string;
  data: FeatureCollection;
  /** Metro asset module of a GeoJSON file that replaces `data`, parsed off the JavaScript thread. */
  asset?: number;
  /** Bottom to top. May depend on the theme only. */
  layers: MapLayer[];
  cluster?: { radius: number; maxZoom: number };
  isPressable?: boolean;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapCamera {
  moveTo(focus: MapFocus, durationMs: number): void;
  getZoom(): Promise<number>;
}

/** Side of the square around a tap that is searched for features; pin plus hitbox exceeds 44. */
export const HITBOX_SIZE = 16;
/** Pixels per point of the images in assets/map. */
export const IMAGE_SCALE = 3;

export interface MapViewProps {
  cameraRef: Ref<MapCamera>;
  theme: MapTheme;
  /** Bottom to top. The ids and their order are constant for the life of the view. */
  sources: readonly MapSource[];
  /** Metro asset modules by the name that `icon-image` uses. */
  images: Record<string, number>;
  initialFocus: MapFocus;
  /** Applies to a focus with `bounds`. */
  padding: MapPadding;
  interactive: boolean;
  online: boolean;
  /** `features` are the hits of the topmost pressable source, or empty. */
  onPress(point: Point, features: Feature[]): void;
  /** The user is panning or zooming. */
  onGesture(): void;
  /** The style has loaded and the first sources are drawn. */
  onReady(): void;
}

export interface TileArea {
  bounds: Box;
  minZoom: number;
  maxZoom: number;
}

export interface PackDownloadOptions {
  signal: AbortSignal;
  onProgress(progress: { fraction: number; sizeBytes: number }): void;
}

/** Persistent storage of base map tiles, in named packs. */
export interface TileStore {
  listPackNames(): Promise<string[]>;
  /** Creates or resumes a pack and resolves with its size in bytes once it is complete. */
  downloadPack(name: string, area: TileArea, options: PackDownloadOptions): Promise<number>;
  deletePack(name: string): Promise<void>;
}

export interface MapProvider {
  MapView: ComponentType<MapViewProps>;
  tileStore: TileStore;
}
