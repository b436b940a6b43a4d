import { setImmediate } from 'node:timers/promises';
import { ACCESS_LEVEL } from '@varda/core/roads/access-level';
import type { Dijkstra } from '@varda/core/roads/dijkstra';
import type { Connector } from '@varda/core/roads/traversal';

// The A* landmark (ALT) heuristic. Straight-line distance is a weak bound here, because the roads
// run around the interior and around fjords.

/** The costs between one landmark and every junction, indexed by junction. */
export interface Landmark {
  costsTo: Float64Array;
  costsFrom: Float64Array;
}

const LANDMARK_COUNT = 12;

function findFarthestJunction(costs: Float64Array): number {
  const maxCost = costs.reduce((max, cost) => (cost < Infinity ? Math.max(max, cost) : max), 0);
  return costs.indexOf(maxCost);
}

/**
 * Selects each landmark as the junction farthest from those already selected. The costs are those
 * of the whole network, so they give a lower bound at every access level.
 */
export async function selectLandmarks(
  searchForward: Dijkstra,
  searchBackward: Dijkstra,
  firstJunction: number
): Promise<Landmark[]> {
  function createLandmark(junction: number): Landmark {
    const sources = [{ junction, cost: 0, minutes: 0 }];
    return {
      costsTo: searchBackward(sources, ACCESS_LEVEL.highland).costs.slice(),
      costsFrom: searchForward(sources, ACCESS_LEVEL.highland).costs.slice(),
    };
  }

  const landmarks = [createLandmark(firstJunction)];
  let costsToNearest = landmarks[0].costsTo;
  while (landmarks.length < LANDMARK_COUNT) {
    await setImmediate();
    const landmark = createLandmark(findFarthestJunction(costsToNearest));
    landmarks.push(landmark);
    costsToNearest = costsToNearest.map((cost, junction) =>
      Math.min(cost, landmark.costsTo[junction])
    );
  }
  return landmarks;
}

/** Returns a lower bound, by the triangle inequality, on the cost from a junction to the target. */
export function createHeuristic(
  landmarks: Landmark[],
  targetConnectors: Connector[]
): (junction: number) => number {
  const terms = landmarks.map(({ costsTo, costsFrom }) => ({
    costsTo,
    costsFrom,
    targetCostTo: Math.max(
      ...targetConnectors.map(({ junction, cost }) => costsTo[junction] - cost)
    ),
    targetCostFrom: Math.min(
      ...targetConnectors.map(({ junction, cost }) => costsFrom[junction] + cost)
    ),
  }));

  return (junction) => {
    let bound = 0;
    for (const { costsTo, costsFrom, targetCostTo, targetCostFrom } of terms) {
      bound = Math.max(
        bound,
        costsTo[junction] - targetCostTo,
        targetCostFrom - costsFrom[junction]
      );
    }
    return bound;
  };
}
