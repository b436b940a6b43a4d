import { setImmediate } from 'node:timers/promises';
import type { Place } from '@varda/core/places/place';
import type { Plan, PlanDay, PlanRequest } from '@varda/core/planner/plan';
import type { Item } from '@varda/core/trips/items';
import type { Model } from '../ai/model.ts';
import { Refusal } from '../http/refusal.ts';
import { loadRouter } from '../roads/roads.service.ts';
import { addVisit, type DayDraft } from './day-draft.ts';
import { createDayQuestion, type DayChoice } from './day-prompt.ts';
import { loadPlanInput } from './plan-input.ts';
import { toNamedPoint, toPlanDay } from './plan-response.ts';
import { layOutRoute } from './route-layout.ts';
import { createShortlists, type Shortlist } from './shortlists.ts';

export interface PlanSources {
  model: Model;
  places: readonly Place[];
  /** The items of the trip that the plan is added to. */
  items: readonly Item[];
  signal?: AbortSignal;
}

const MAX_CONCURRENT_MODEL_CALLS = 3;

function isEmptyShortlist({ requiredDraft, optionalVisits }: Shortlist): boolean {
  return requiredDraft.visits.length + optionalVisits.length === 0;
}

/** Drops unknown, repeated and infeasible stops of `choice`, then fills a day that is too short. */
function applyChoice({ requiredDraft, optionalVisits }: Shortlist, choice: DayChoice): DayDraft {
  const chosenIds = new Set(choice.stops.map(({ placeId }) => placeId));
  let draft = requiredDraft;
  for (const placeId of chosenIds) {
    const visit = optionalVisits.find(({ place }) => place.id === placeId);
    if (visit) draft = addVisit(draft, visit) ?? draft;
  }
  for (const visit of optionalVisits.filter(({ place }) => !chosenIds.has(place.id))) {
    if (draft.visits.length >= Math.max(1, draft.day.limits.minStopCount)) break;
    draft = addVisit(draft, visit) ?? draft;
  }
  return draft;
}

/** Throws `ModelFailure` if a model call fails, and a 422 `Refusal` if no plan exists. */
export async function generatePlan(
  request: PlanRequest,
  { model, places, items, signal }: PlanSources
): Promise<Plan> {
  const input = await loadPlanInput(request, places, items);
  const shortlists = await createShortlists(input, await layOutRoute(input));
  const emptyShortlists = shortlists.filter(isEmptyShortlist);
  if (items.length === 0 && emptyShortlists.length > 0) {
    throw new Refusal(
      422,
      'no_sights',
      `No sight fits on date ${emptyShortlists[0].requiredDraft.day.date}.`
    );
  }
  if (emptyShortlists.length === shortlists.length) {
    throw new Refusal(
      422,
      'trip_full',
      `No day of the trip has time for a stop at pace ${request.pace}.`
    );
  }

  async function requestChoice(shortlist: Shortlist): Promise<DayChoice> {
    if (isEmptyShortlist(shortlist)) return { stops: [] };
    return model.ask({ ...createDayQuestion(shortlist, request), signal });
  }

  const router = await loadRouter();
  const days: PlanDay[] = [];
  while (days.length < shortlists.length) {
    const batch = shortlists.slice(days.length, days.length + MAX_CONCURRENT_MODEL_CALLS);
    const choices = await Promise.all(batch.map(requestChoice));
    for (const [index, choice] of choices.entries()) {
      days.push(toPlanDay(applyChoice(batch[index], choice), choice, request, router));
      await setImmediate();
    }
    signal?.throwIfAborted();
  }
  return { startsAt: toNamedPoint(input.origin), days };
}
