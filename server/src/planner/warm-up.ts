import { INTERESTS, type Place } from '@varda/core/places/place';
import { AIRPORT_PLACE_ID, type PlanRequest } from '@varda/core/planner/plan';
import { loadPlanInput, type PlanInput } from './plan-input.ts';
import { isHighlightCandidate, layOutRoute } from './route-layout.ts';
import { createShortlists } from './shortlists.ts';
import { isAccessible } from './sights.ts';

const SUMMER_REQUEST: PlanRequest = {
  startDate: '2027-07-01',
  endDate: '2027-07-14',
  interests: [...INTERESTS],
  pace: 'normal',
  startTown: AIRPORT_PLACE_ID,
  language: 'en',
  vehicle: '2wd',
};
const REQUESTS_BY_ACCESS_LEVEL: PlanRequest[] = [
  { ...SUMMER_REQUEST, startDate: '2027-01-01', endDate: '2027-01-14' },
  SUMMER_REQUEST,
  { ...SUMMER_REQUEST, vehicle: '4x4' },
];

/** `isAccessible` caches the road searches that it needs for a place. */
async function cacheAccessChecks(
  { days: [day], sights }: PlanInput,
  yieldToRequests: () => Promise<void>
): Promise<void> {
  for (const { place } of sights) {
    await yieldToRequests();
    isAccessible(place, day.date, day.network);
  }
}

/** Caches every row that a drive matrix can read at the access level of `input`. */
async function cacheDriveTimes(
  { days, sights, bases, origin }: PlanInput,
  yieldToRequests: () => Promise<void>
): Promise<void> {
  const highlights = sights.filter(({ place }) => isHighlightCandidate(place));
  for (const { place } of [...bases, ...highlights]) {
    await yieldToRequests();
    days[0].network.estimateDriveMinutes(place, origin.point);
  }
}

/** Computes the drive times that all plans share. Awaits `yieldToRequests` between steps. */
export async function warmUpPlanner(
  places: readonly Place[],
  yieldToRequests: () => Promise<void>
): Promise<void> {
  for (const request of REQUESTS_BY_ACCESS_LEVEL) {
    await yieldToRequests();
    const input = await loadPlanInput(request, places, []);
    await cacheAccessChecks(input, yieldToRequests);
    await cacheDriveTimes(input, yieldToRequests);
  }

  // The result is discarded. V8 needs one run to optimize the searches.
  await yieldToRequests();
  const input = await loadPlanInput(SUMMER_REQUEST, places, []);
  await createShortlists(input, await layOutRoute(input));
}
