import { INTERESTS, type Place } from '@varda/core/places/place';
import { AIRPORT_PLACE_ID, type PlanRequest } from '@varda/core/planner/plan';
import { loadRouter } from '../roads/roads.service.ts';
import { loadPlanInput, type PlanInput } from './plan-input.ts';
import { toPlanDay } from './plan-response.ts';
import { isHighlightCandidate, layOutRoute } from './route-layout.ts';
import { createShortlists } from './shortlists.ts';
import { isAccessible } from './sights.ts';

const SUMMER_REQUEST: PlanRequest = {
  startDate: '2027-07-01',
  endDate: '2027-07-21',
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

/** Runs every stage except the model call, so that V8 optimizes them. Discards the result. */
async function runSamplePlan(
  places: readonly Place[],
  yieldToRequests: () => Promise<void>
): Promise<void> {
  const router = await loadRouter();
  const input = await loadPlanInput(SUMMER_REQUEST, places, []);
  const layout = await layOutRoute(input);
  await yieldToRequests();
  for (const { requiredDraft } of await createShortlists(input, layout)) {
    await yieldToRequests();
    toPlanDay(requiredDraft, { stops: [] }, SUMMER_REQUEST, router);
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
  await runSamplePlan(places, yieldToRequests);
}
