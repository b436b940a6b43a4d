import { setImmediate } from 'node:timers/promises';
import {
  createEmptyEstimate,
  findInsertion,
  insertSight,
  isFull,
  type DayEstimate,
  type Insertion,
} from './day-estimate.ts';
import { createRanking, insertByScore } from './highlight-ranking.ts';
import {
  calculateRouteValue,
  markVisitedSights,
  type RouteNode,
  type RouteStage,
  type SearchDay,
} from './route-stage.ts';
import { SCORE_PER_DRIVE_MINUTE } from './sights.ts';

// Large neighbourhood search with simulated annealing. The beam search fills each day without
// regard to later ones, which causes backtracking; this moves nights and sights between days.

type Random = () => number;

const ROUND_COUNT = 25;
const ITERATIONS_PER_ROUND = { base: 50, perDay: 8 };
const START_TEMPERATURE = 8;
const MAX_NIGHT_SHIFT = 2;
const REPLACE_NIGHT_PROBABILITY = 0.6;
/** Scores are scaled by a random factor in this range, which lets a distant cluster be entered. */
const SCORE_NOISE = { min: 0.6, max: 1.8 };

/** A Lehmer generator with a fixed seed, so that equal requests give equal routes. */
function createRandom(): Random {
  let state = 1;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

function drawInteger(limit: number, random: Random): number {
  return Math.floor(random() * limit);
}

function insertIntoCheapestDay(stages: RouteStage[], sightIndex: number, score: number): void {
  let cheapest: { estimate: DayEstimate; insertion: Insertion } | undefined;
  let maxMinutes = score / SCORE_PER_DRIVE_MINUTE;
  for (const { estimate } of stages) {
    const insertion = findInsertion(estimate, sightIndex);
    if (!insertion || insertion.addedMinutes >= maxMinutes) continue;
    cheapest = { estimate, insertion };
    maxMinutes = insertion.addedMinutes;
  }
  if (cheapest) insertSight(cheapest.estimate, sightIndex, cheapest.insertion);
}

/** Fills the empty `stages` with the highlights that `isExcluded` does not flag. */
function fillStages(stages: RouteStage[], isExcluded: boolean[], random: Random): void {
  const candidates = createRanking();
  for (const { start, end, estimate } of stages) {
    const { matrix, highlights } = estimate.budget;
    for (const sightIndex of matrix.listHighlightsBetween(start.index, end.index)) {
      if (isExcluded[sightIndex]) continue;
      isExcluded[sightIndex] = true;
      const noise = SCORE_NOISE.min + random() * (SCORE_NOISE.max - SCORE_NOISE.min);
      insertByScore(candidates, sightIndex, highlights[sightIndex].score * noise);
    }
  }
  for (let index = 0; index < candidates.scores.length; index++) {
    if (stages.every(({ estimate }) => isFull(estimate))) break;
    insertIntoCheapestDay(stages, candidates.sightIndexes[index], candidates.scores[index]);
  }
}

/** `nodes[index]` is the start of day `index`. Returns a node that connects its two neighbours. */
function drawReplacementNode(
  nodes: RouteNode[],
  index: number,
  days: SearchDay[],
  random: Random
): RouteNode {
  const options = days[index - 1]
    .listEndNodes(nodes[index - 1])
    .filter((node) => days[index].listEndNodes(node).includes(nodes[index + 1]));
  return options[drawInteger(options.length, random)] ?? nodes[index];
}

/** Moves or replaces one night and refills the affected days. Returns null if that is invalid. */
function createNeighbour(
  stages: RouteStage[],
  days: SearchDay[],
  random: Random
): RouteStage[] | null {
  const nodes = [stages[0].start, ...stages.map(({ end }) => end)];
  const firstNight = 1 + drawInteger(days.length - 1, random);
  const lastNight = Math.min(
    days.length - 1,
    firstNight + drawInteger(MAX_NIGHT_SHIFT + 1, random)
  );
  if (days.length > 1) {
    const [source, target] = random() < 0.5 ? [firstNight, lastNight] : [lastNight, firstNight];
    nodes.splice(target, 0, ...nodes.splice(source, 1));
    if (random() < REPLACE_NIGHT_PROBABILITY)
      nodes[target] = drawReplacementNode(nodes, target, days, random);
  }

  // One unrelated day is refilled too, because a round trip passes some areas twice.
  const extraDayIndex = drawInteger(days.length, random);
  const neighbour = [...stages];
  const emptyStages: RouteStage[] = [];
  for (let dayIndex = 0; dayIndex < days.length; dayIndex++) {
    const isAffected = dayIndex >= firstNight - 1 && dayIndex <= lastNight;
    if (!isAffected && dayIndex !== extraDayIndex) continue;
    const { budget, listEndNodes } = days[dayIndex];
    const start = nodes[dayIndex];
    const end = nodes[dayIndex + 1];
    if (!listEndNodes(start).includes(end)) return null;
    neighbour[dayIndex] = {
      start,
      end,
      estimate: createEmptyEstimate(budget, start.index, end.index),
    };
    emptyStages.push(neighbour[dayIndex]);
  }
  fillStages(emptyStages, markVisitedSights(neighbour, days[0].budget), random);
  return neighbour;
}

export async function refineRoute(stages: RouteStage[], days: SearchDay[]): Promise<RouteStage[]> {
  const random = createRandom();
  const iterationCount = ITERATIONS_PER_ROUND.base + ITERATIONS_PER_ROUND.perDay * days.length;
  let current = { stages, value: calculateRouteValue(stages) };
  let best = current;

  for (let round = 1; round <= ROUND_COUNT; round++) {
    const temperature = START_TEMPERATURE * (1 - round / ROUND_COUNT);
    for (let iteration = 0; iteration < iterationCount; iteration++) {
      const neighbour = createNeighbour(current.stages, days, random);
      if (!neighbour) continue;
      const value = calculateRouteValue(neighbour);
      if (value > current.value + temperature * Math.log(random()))
        current = { stages: neighbour, value };
      if (current.value > best.value) best = current;
    }
    await setImmediate();
  }
  return best.stages;
}
