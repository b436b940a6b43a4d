import { setImmediate } from 'node:timers/promises';
import type { Place } from '@varda/core/places/place';
import type { Waypoint } from './bookings.ts';
import { addVisit, createEmptyDraft, type DayDraft } from './day-draft.ts';
import type { PlanInput } from './plan-input.ts';
import { isSameSight, rankOptions, type SightOption } from './sight-options.ts';
import { MIN_HIGHLIGHT_NOTABILITY, SCORE_PER_DRIVE_MINUTE, servesInterest } from './sights.ts';
import { createVisit, type Visit } from './visits.ts';

/** What the model may choose for one day. No sight is on two shortlists. */
export interface Shortlist {
  /** The day with the visits that the plan keeps regardless of the model's choice. */
  requiredDraft: DayDraft;
  /** Best first. Each one fits into `requiredDraft`, but not all of them together. */
  optionalVisits: Visit[];
}

interface DayState {
  draft: DayDraft;
  options: SightOption[];
}

type PlaceFilter = (place: Place) => boolean;

/** Keeps the prompt within a context of 4,096 tokens. */
const MAX_SHORTLIST_LENGTH = 10;
const DAYS_PER_HIDDEN_GEM = 3;
const INTERESTS_PER_DAY = 2;

const isHighlight: PlaceFilter = ({ notability }) => notability >= MIN_HIGHLIGHT_NOTABILITY;
const isHiddenGem: PlaceFilter = ({ category }) => category === 'hidden_gem';
const isAnyPlace: PlaceFilter = () => true;

function splitIntoChunks<T>(items: T[], chunkSize: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize)
  );
}

function findBestOption(
  states: DayState[],
  isMatch: PlaceFilter
): { state: DayState; option: SightOption } | undefined {
  return states
    .flatMap((state) => {
      const option = state.options.find(({ sight, mayFit }) => mayFit && isMatch(sight.place));
      return option ? { state, option } : [];
    })
    .sort((a, b) => b.option.gain - a.option.gain)
    .at(0);
}

/** Assigns sights to the days of a route, greedily by gain, and returns a shortlist per day. */
export async function createShortlists(input: PlanInput, nights: Waypoint[]): Promise<Shortlist[]> {
  const allStates: DayState[] = [];
  for (const dayIndex of input.days.keys()) {
    const { draft, pool } = createEmptyDraft(input, nights, dayIndex);
    allStates.push({ draft, options: rankOptions(draft, pool) });
    await setImmediate();
  }

  function reservePlace(place: Place): void {
    for (const state of allStates) {
      state.options = state.options.filter(({ sight }) => !isSameSight(place, sight.place));
    }
  }

  /** Adds the best feasible match to one of `states`. Returns false if there is none. */
  async function addBestVisit(
    states: DayState[],
    isMatch: PlaceFilter,
    minGain: number
  ): Promise<boolean> {
    for (
      let best = findBestOption(states, isMatch);
      best && best.option.gain > minGain;
      best = findBestOption(states, isMatch)
    ) {
      await setImmediate();
      const { state, option } = best;
      const draft = addVisit(state.draft, createVisit(option.sight, state.draft.day.date));
      state.options = state.options.filter((other) => other !== option);
      if (!draft) continue;
      // Opening hours can force a longer detour than the estimate.
      const addedMinutes = draft.schedule.driveMinutes - state.draft.schedule.driveMinutes;
      if (option.score - addedMinutes * SCORE_PER_DRIVE_MINUTE <= minGain) continue;

      reservePlace(option.sight.place);
      state.draft = draft;
      state.options = rankOptions(
        draft,
        state.options.map(({ sight }) => sight)
      );
      return true;
    }
    return false;
  }

  async function ensureVisit(
    states: DayState[],
    isMatch: PlaceFilter,
    minGain: number
  ): Promise<void> {
    const hasMatch = states.some(({ draft }) => draft.visits.some(({ place }) => isMatch(place)));
    if (!hasMatch) await addBestVisit(states, isMatch, minGain);
  }

  async function addWorthwhileVisits(isMatch: PlaceFilter): Promise<void> {
    if (await addBestVisit(allStates, isMatch, 0)) await addWorthwhileVisits(isMatch);
  }

  function countOptions(isMatch: PlaceFilter): number {
    return allStates
      .flatMap(({ options }) => options)
      .filter(({ sight, gain }) => gain > 0 && isMatch(sight.place)).length;
  }

  function selectAlternatives(state: DayState, requiredDraft: DayDraft): Visit[] {
    const alternatives: Visit[] = [];
    for (const option of state.options) {
      if (
        option.gain <= 0 ||
        state.draft.visits.length + alternatives.length >= MAX_SHORTLIST_LENGTH
      )
        break;
      const visit = createVisit(option.sight, requiredDraft.day.date);
      if (!state.options.includes(option) || !addVisit(requiredDraft, visit)) continue;
      alternatives.push(visit);
      reservePlace(visit.place);
    }
    return alternatives;
  }

  // The rarest interest goes first, while the days still have driving time for it.
  const interestFilters = input.request.interests
    .map(
      (interest): PlaceFilter =>
        (place) =>
          servesInterest(place, interest)
    )
    .sort((a, b) => countOptions(a) - countOptions(b));

  for (const isMatch of interestFilters) await ensureVisit(allStates, isMatch, -Infinity);
  await addWorthwhileVisits(({ notability }) => notability > MIN_HIGHLIGHT_NOTABILITY);
  await ensureVisit(allStates, isHiddenGem, 0);
  await addWorthwhileVisits(isHighlight);
  const requiredDrafts = allStates.map(({ draft }) => draft);

  for (const states of splitIntoChunks(
    allStates,
    Math.ceil(interestFilters.length / INTERESTS_PER_DAY)
  )) {
    for (const isMatch of interestFilters) await ensureVisit(states, isMatch, 0);
  }
  for (const states of splitIntoChunks(allStates, DAYS_PER_HIDDEN_GEM))
    await ensureVisit(states, isHiddenGem, 0);
  await addWorthwhileVisits(isAnyPlace);

  const shortlists: Shortlist[] = [];
  for (const state of allStates) {
    for (
      let count = state.draft.visits.length;
      count < state.draft.day.limits.minStopCount;
      count++
    ) {
      await addBestVisit([state], isAnyPlace, -Infinity);
    }
  }
  for (const [dayIndex, state] of allStates.entries()) {
    const requiredDraft = requiredDrafts[dayIndex];
    const suggestedVisits = state.draft.visits.slice(requiredDraft.visits.length);
    shortlists.push({
      requiredDraft,
      optionalVisits: [...suggestedVisits, ...selectAlternatives(state, requiredDraft)],
    });
    await setImmediate();
  }
  return shortlists;
}
