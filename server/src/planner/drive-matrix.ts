import { setImmediate } from 'node:timers/promises';
import type { Point } from '@varda/core/geo';
import { createRanking, insertByScore } from './highlight-ranking.ts';
import type { RoadNetwork } from './road-network.ts';
import { SCORE_PER_DRIVE_MINUTE, type Sight } from './sights.ts';

/** The points of the route search. Indexes below `highlights.length` are those sights. */
export interface SearchArea {
  points: Point[];
  highlights: Sight[];
}

export interface DriveMatrix {
  minutes: Float32Array[];
  /** Returns the indexes of the best highlights between two points, best first. */
  listHighlightsBetween(from: number, to: number): number[];
}

const MAX_HIGHLIGHTS_PER_PAIR = 32;
/** Sights in a cluster share one detour, so each is ranked with only part of it. */
const SHARED_DETOUR_RATIO = 0.4;

export async function loadDriveMatrix(
  { points, highlights }: SearchArea,
  network: RoadNetwork,
  maxDriveMinutes: number
): Promise<DriveMatrix> {
  const minutes: Float32Array[] = [];
  for (const from of points) {
    minutes.push(new Float32Array(points.map((to) => network.estimateDriveMinutes(from, to))));
    await setImmediate();
  }

  function rankHighlights(from: number, to: number): number[] {
    const ranking = createRanking();
    for (let index = 0; index < highlights.length; index++) {
      const minutesVia = minutes[from][index] + minutes[index][to];
      if (minutesVia > maxDriveMinutes) continue;
      const detourScore = minutesVia * SCORE_PER_DRIVE_MINUTE * SHARED_DETOUR_RATIO;
      insertByScore(ranking, index, highlights[index].score - detourScore);
    }
    return ranking.sightIndexes.slice(0, MAX_HIGHLIGHTS_PER_PAIR);
  }

  const rankings = points.map(() => new Array<number[] | undefined>(points.length));
  return {
    minutes,
    listHighlightsBetween: (from, to) => (rankings[from][to] ??= rankHighlights(from, to)),
  };
}
