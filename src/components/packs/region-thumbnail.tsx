import { loadBundledPlaces } from '@varda/content/catalogue';
import { ICELAND } from '@varda/core/geo';
import type { Region } from '@varda/core/places/place';
import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '@/hooks/use-palette';

const COLUMN_COUNT = 20;
const ROW_COUNT = 15;
const CELL_SIZE = 3;

interface Cell {
  /** A zero-length SVG segment, which a round line cap draws as a dot. */
  dotPath: string;
  regions: Set<Region>;
}

let cachedCells: Cell[] | undefined;

/** Returns the grid cells that contain a place. Together they approximate the island. */
function calculateCells(): Cell[] {
  const [west, south, east, north] = ICELAND;
  const cellsByPath = new Map<string, Cell>();
  for (const { lat, lng, region } of loadBundledPlaces()) {
    const column = Math.floor(((lng - west) / (east - west)) * COLUMN_COUNT);
    const row = Math.floor(((north - lat) / (north - south)) * ROW_COUNT);
    const dotPath = `M${column + 0.5} ${row + 0.5}h0.01`;
    const cell = cellsByPath.get(dotPath) ?? { dotPath, regions: new Set() };
    cell.regions.add(region);
    cellsByPath.set(dotPath, cell);
  }
  return [...cellsByPath.values()];
}

function buildDotPath(region?: Region): string {
  cachedCells ??= calculateCells();
  return cachedCells
    .filter(({ regions }) => !region || regions.has(region))
    .map(({ dotPath }) => dotPath)
    .join('');
}

/** A dot map of Iceland with `region` highlighted. */
export const RegionThumbnail = memo(function RegionThumbnail({
  region,
  isReady,
}: {
  region: Region;
  isReady: boolean;
}): ReactNode {
  const palette = usePalette();
  return (
    <Svg
      aria-hidden
      width={COLUMN_COUNT * CELL_SIZE}
      height={ROW_COUNT * CELL_SIZE}
      viewBox={`0 0 ${COLUMN_COUNT} ${ROW_COUNT}`}>
      <Path d={buildDotPath()} stroke={palette.border} strokeWidth={1.5} strokeLinecap="round" />
      <Path
        d={buildDotPath(region)}
        stroke={isReady ? palette.primary : palette.outline}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
    </Svg>
  );
});
