import type { Point } from '@varda/core/geo';
import type { Place } from '@varda/core/places/place';
import { useMemo } from 'react';
import { useWording } from '@/hooks/use-wording';
import type { MapSource } from '@/services/maps/map-provider';
import type { MapOverlay } from '@/services/maps/overlay';
import {
  buildLineSource,
  buildMarkerSource,
  buildPositionSource,
  buildSelectionSource,
} from '@/services/maps/style/overlay-sources';
import { buildHighlightSource, buildPlaceSource } from '@/services/maps/style/place-sources';
import { buildRoadSource } from '@/services/maps/style/road-source';
import type { MapTheme } from '@/services/maps/style/theme';
import { buildTownSource } from '@/services/maps/style/town-source';
import roadLinesAsset from '../../../assets/map/road-lines.geojson';

/** Memoize each value: a new identity makes the map parse that source again. */
export interface MapContent extends Partial<MapOverlay> {
  places?: readonly Place[];
  position?: Point | null;
  /** Drawn as a pin from its own source, so that a change does not rebuild `markers`. */
  selection?: Point | null;
}

const EMPTY_LIST = [] as const;

/** Returns the sources bottom to top. */
export function useMapSources(
  {
    places = EMPTY_LIST,
    lines = EMPTY_LIST,
    markers = EMPTY_LIST,
    position = null,
    selection = null,
  }: MapContent,
  theme: MapTheme
): MapSource[] {
  const { language } = useWording();
  return [
    useMemo(() => buildRoadSource(roadLinesAsset, theme), [theme]),
    useMemo(() => buildLineSource(lines, theme), [lines, theme]),
    useMemo(() => buildTownSource(theme), [theme]),
    useMemo(() => buildPlaceSource(places, language, theme), [places, language, theme]),
    useMemo(() => buildHighlightSource(places, language, theme), [places, language, theme]),
    useMemo(() => buildMarkerSource(markers, theme), [markers, theme]),
    useMemo(() => buildSelectionSource(selection, theme), [selection, theme]),
    useMemo(() => buildPositionSource(position, theme), [position, theme]),
  ];
}
