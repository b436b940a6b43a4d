import type { RoutedEntry } from './days.ts';
import { getEntryMinutes } from './entries.ts';
import type { Item } from './items.ts';
import { calculateMinDurationMinutes, calculateTravelMinutes } from './walks.ts';

/** Times are minutes since the day's midnight, and null if no earlier entry has a time. */
export interface ScheduledEntry extends RoutedEntry {
  /** The entry's own start time, or else a projection from drives and typical visit durations. */
  expectedStart: number | null;
  /** The entry's own end time. Exceeds 1,440 for an overnight item. */
  fixedEnd: number | null;
  /** The drive from the previous stop, plus any walk that is not part of a visit. */
  travelMinutes: number;
  /** The latest departure from the previous stop that meets the entry's deadline. */
  latestDeparture: number | null;
  /** The delay that remains even if every visit without an `endTime` is only its walk. */
  lateMinutes: number;
}

interface TimeConstraints {
  /** The entry's leg starts no earlier than this. */
  departure?: number | null;
  /** The entry's leg must end by this. */
  deadline?: number | null;
  /** The entry starts no earlier than this. */
  earliestStart?: number | null;
  end?: number | null;
}

function getTimeConstraints(entry: RoutedEntry): TimeConstraints {
  const { item, phase } = entry;
  const { start, end } = getEntryMinutes(entry);
  // A check-out time is an upper bound and a note takes no time, so neither delays later entries.
  if (phase === 'check_out' || item.kind === 'note') return {};
  if (phase === 'check_in') return { earliestStart: start };
  if (item.kind === 'drive') return { departure: start, deadline: end };
  return { deadline: start, end };
}

interface Timing {
  travelMinutes: number;
  arrival: number | null;
  start: number | null;
}

function propagateTimes(
  entries: readonly RoutedEntry[],
  getVisitMinutes: (item: Item) => number
): Timing[] {
  let time: number | null = null;
  let previousStopItem: Item | undefined;
  return entries.map((entry) => {
    const travelMinutes = calculateTravelMinutes(entry, previousStopItem);
    if (entry.point) previousStopItem = entry.item;

    const { departure, deadline, earliestStart, end } = getTimeConstraints(entry);
    if (departure != null) time = Math.max(time ?? 0, departure);
    if (entry.leg?.status === 'no_route') time = null;
    const arrival = time === null ? null : time + travelMinutes;
    const start =
      earliestStart != null ? Math.max(arrival ?? 0, earliestStart) : (deadline ?? arrival);
    if (start === null) {
      time = end ?? null;
    } else {
      const plannedEnd = end ?? start + getVisitMinutes(entry.item);
      const walkMinutes = calculateMinDurationMinutes(entry);
      time = walkMinutes > 0 ? Math.max(plannedEnd, start + walkMinutes) : plannedEnd;
    }
    return { travelMinutes, arrival, start };
  });
}

/** Propagates the fixed times of a day through its drives, walks and visits. */
export function scheduleEntries(
  entries: readonly RoutedEntry[],
  getVisitMinutes: (item: Item) => number
): ScheduledEntry[] {
  const typicalTimings = propagateTimes(entries, getVisitMinutes);
  const earliestTimings = propagateTimes(entries, () => 0);

  return entries.map((entry, index) => {
    const { deadline, end } = getTimeConstraints(entry);
    const { start, travelMinutes } = typicalTimings[index];
    const times = { expectedStart: start, fixedEnd: end ?? null, travelMinutes };
    if (deadline == null || travelMinutes === 0) {
      return { ...entry, ...times, latestDeparture: null, lateMinutes: 0 };
    }
    const earliestArrival = earliestTimings[index].arrival ?? deadline;
    return {
      ...entry,
      ...times,
      latestDeparture: deadline - travelMinutes,
      lateMinutes: Math.max(0, earliestArrival - deadline),
    };
  });
}
