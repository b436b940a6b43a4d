import { setImmediate } from 'node:timers/promises';
import type { PlacePredicate } from '@varda/core/places/filter';
import { addVisit, createEmptyDraft, type DayDraft } from './day-draft.ts';
import type { PlanInput } from './plan-input.ts';
import type { DayLayout } from './route-layout.ts';
import { addBestVisit, hasMatchingVisit, reservePlace, type DayState } from './sight-assignment.ts';
import { rankOptions } from './sight-options.ts';
import { compareByScore } from './sight-ranking.ts';
import { isMustSee, servesInterest, type Sight } from './sights.ts';
import { createVisit, type Visit } from './visits.ts';

/** What the model may choose for one day. No sight is on two shortlists. */
export interface Shortlist {
  /** The day with the visits that the plan keeps regardless of the model's choice. */
  requiredDraft: DayDraft;
  /** Best first. They do not all fit into the day together. */
  optionalVisits: Visit[];
}

/** A plan needs one visit that matches, and should have one in every `intervalDays`. */
interface Goal {
  isMatch: PlacePredicate;
  intervalDays: number;
  /** 2 if the goal may displace the best highlight of a day, otherwise 1. */
  maxRetryCount: number;
}

/** Keeps the prompt within a context of 4,096 tokens. */
const MAX_SHORTLIST_LENGTH = 10;
const INTERESTS_PER_DAY = 2;
const HIDDEN_GEM_GOAL: Goal = {
  isMatch: ({ category }) => category === 'hidden_gem',
  intervalDays: 3,
  maxRetryCount: 1,
};

function listGoals({ request: { interests }, days }: PlanInput): Goal[] {
  const goals = interests.map((interest): Goal => ({
    isMatch: (place) => servesInterest(place, interest),
    intervalDays: interest === 'food' ? 1 : Math.ceil(interests.length / INTERESTS_PER_DAY),
    maxRetryCount: 2,
  }));
  return days.length > 1 ? [...goals, HIDDEN_GEM_GOAL] : goals;
}

async function meetGoalsOnce(allDays: DayState[], goals: Goal[]): Promise<void> {
  for (const { isMatch } of goals) {
    if (!hasMatchingVisit(allDays, isMatch))
      await addBestVisit(allDays, { isMatch, isForced: true });
  }
}

async function repeatGoals(allDays: DayState[], goals: Goal[]): Promise<void> {
  for (const { isMatch, intervalDays } of [...goals].sort(
    (a, b) => a.intervalDays - b.intervalDays
  )) {
    for (let dayIndex = 0; dayIndex < allDays.length; dayIndex += intervalDays) {
      const days = allDays.slice(dayIndex, dayIndex + intervalDays);
      if (!hasMatchingVisit(days, isMatch)) await addBestVisit(allDays, { days, isMatch });
    }
  }
}

/** `sightsByDay` is indexed like `allDays`. A sight that does not fit is skipped. */
async function addSights(allDays: DayState[], sightsByDay: Sight[][]): Promise<void> {
  for (const [dayIndex, sights] of sightsByDay.entries()) {
    for (const sight of sights) {
      const isMatch: PlacePredicate = (place) => place === sight.place;
      await addBestVisit(allDays, { days: [allDays[dayIndex]], isMatch, isForced: true });
    }
  }
}

function hasMatchingOption(days: DayState[], isMatch: PlacePredicate): boolean {
  return days.some(({ options }) => options.some(({ sight }) => isMatch(sight.place)));
}

/**
 * Adds the layout's highlights and meets each goal. A goal that they crowd out is retried before
 * the secondary highlights, and if that fails, before the best highlight of each day too.
 */
async function assignHighlights(
  emptyDays: DayState[],
  layout: DayLayout[],
  goals: Goal[]
): Promise<DayState[]> {
  const highlightsByDay = layout.map(({ highlights }) => [...highlights].sort(compareByScore));
  const retryCounts = new Map<Goal, number>();
  const getRetryCount = (goal: Goal): number => retryCounts.get(goal) ?? 0;
  const listGoalsByRetryCount = (count: number): Goal[] =>
    goals.filter((goal) => getRetryCount(goal) === count);

  for (;;) {
    const allDays = emptyDays.map((day) => ({ ...day }));
    await meetGoalsOnce(allDays, listGoalsByRetryCount(2));
    await addSights(
      allDays,
      highlightsByDay.map((highlights) => highlights.slice(0, 1))
    );
    await meetGoalsOnce(allDays, listGoalsByRetryCount(1));
    await addSights(
      allDays,
      highlightsByDay.map((highlights) => highlights.slice(1))
    );
    await meetGoalsOnce(allDays, goals);

    const retriedGoals = goals.filter(
      (goal) =>
        getRetryCount(goal) < goal.maxRetryCount &&
        !hasMatchingVisit(allDays, goal.isMatch) &&
        hasMatchingOption(emptyDays, goal.isMatch)
    );
    if (retriedGoals.length === 0) return allDays;
    for (const goal of retriedGoals) retryCounts.set(goal, getRetryCount(goal) + 1);
  }
}

async function fillDays(allDays: DayState[]): Promise<void> {
  let hasAddedVisit = true;
  while (hasAddedVisit) hasAddedVisit = await addBestVisit(allDays, {});
  for (const day of allDays) {
    const { minStopCount } = day.draft.day.limits;
    for (let count = day.draft.visits.length; count < minStopCount; count++) {
      await addBestVisit(allDays, { days: [day], isForced: true });
    }
  }
}

/** Returns the most notable sights and the best visit for each goal. */
function selectRequiredVisits(allDays: DayState[], goals: Goal[]): Set<Visit> {
  const visits = allDays.flatMap(({ draft }) => draft.visits).sort(compareByScore);
  return new Set([
    ...visits.filter(({ place }) => isMustSee(place)),
    ...goals.flatMap(({ isMatch }) => visits.find(({ place }) => isMatch(place)) ?? []),
  ]);
}

function reserveAlternatives(allDays: DayState[], day: DayState, requiredDraft: DayDraft): Visit[] {
  const alternatives: Visit[] = [];
  for (const option of day.options) {
    if (option.gain <= 0 || day.draft.visits.length + alternatives.length >= MAX_SHORTLIST_LENGTH)
      break;
    const visit = createVisit(option.sight, requiredDraft.day);
    if (!day.options.includes(option) || !addVisit(requiredDraft, visit)) continue;
    alternatives.push(visit);
    reservePlace(allDays, visit.place);
  }
  return alternatives;
}

/** Builds a complete plan without the model, then offers its visits and some alternatives. */
export async function createShortlists(
  input: PlanInput,
  layout: DayLayout[]
): Promise<Shortlist[]> {
  const emptyDays: DayState[] = [];
  for (const dayIndex of layout.keys()) {
    const { draft, pool } = createEmptyDraft(input, layout, dayIndex);
    emptyDays.push({ draft, options: rankOptions(draft, pool) });
    await setImmediate();
  }

  const goals = listGoals(input);
  const allDays = await assignHighlights(emptyDays, layout, goals);
  await repeatGoals(allDays, goals);
  await fillDays(allDays);

  const requiredVisits = selectRequiredVisits(allDays, goals);
  const shortlists: Shortlist[] = [];
  for (const [dayIndex, day] of allDays.entries()) {
    const requiredDraft = day.draft.visits
      .filter((visit) => requiredVisits.has(visit))
      .reduce((draft, visit) => addVisit(draft, visit) ?? draft, emptyDays[dayIndex].draft);
    const optionalVisits = [
      ...day.draft.visits.filter((visit) => !requiredDraft.visits.includes(visit)),
      ...reserveAlternatives(allDays, day, requiredDraft),
    ];
    shortlists.push({ requiredDraft, optionalVisits });
    await setImmediate();
  }
  return shortlists;
}
