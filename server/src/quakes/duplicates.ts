import { distanceKm } from '@varda/core/geo';
import type { QuakeEvent } from '../met-office/parse-quakes.ts';

// Distinct quakes of a swarm can be five seconds and one kilometre apart, so the limits are tight.
const AUTOMATIC_TOLERANCE = { timeMs: 3000, distanceKm: 5 };
const REVIEWED_TOLERANCE = { timeMs: 500, distanceKm: 1 };
/** Keeps a small event from masking a strong one that coincides with it. */
const MAX_MAGNITUDE_DIFFERENCE = 1;

function isSameQuake(a: QuakeEvent, b: QuakeEvent): boolean {
  const tolerance = a.isReviewed && b.isReviewed ? REVIEWED_TOLERANCE : AUTOMATIC_TOLERANCE;
  return (
    Math.abs(a.magnitude - b.magnitude) <= MAX_MAGNITUDE_DIFFERENCE &&
    Math.abs(a.time.getTime() - b.time.getTime()) <= tolerance.timeMs &&
    distanceKm(a, b) <= tolerance.distanceKm
  );
}

function getTimeBucket({ time }: QuakeEvent): number {
  return Math.floor(time.getTime() / AUTOMATIC_TOLERANCE.timeMs);
}

export interface DuplicateIndex<T> {
  addEvent(event: T): void;
  /** Returns the indexed events that describe the same quake as `event`. */
  findDuplicates(event: QuakeEvent): T[];
}

export function createDuplicateIndex<T extends QuakeEvent>(): DuplicateIndex<T> {
  const eventsByBucket = new Map<number, T[]>();
  return {
    addEvent(event) {
      const bucket = getTimeBucket(event);
      const bucketEvents = eventsByBucket.get(bucket) ?? [];
      bucketEvents.push(event);
      eventsByBucket.set(bucket, bucketEvents);
    },
    findDuplicates(event) {
      const bucket = getTimeBucket(event);
      return [bucket - 1, bucket, bucket + 1].flatMap(
        (key) => eventsByBucket.get(key)?.filter((other) => isSameQuake(event, other)) ?? []
      );
    },
  };
}

/** Keeps one event per quake: a reviewed one if there is any, and then the strongest. */
export function removeDuplicates(events: readonly QuakeEvent[]): QuakeEvent[] {
  const index = createDuplicateIndex();
  const uniqueEvents: QuakeEvent[] = [];
  const rankedEvents = events.toSorted(
    (a, b) => Number(b.isReviewed) - Number(a.isReviewed) || b.magnitude - a.magnitude
  );
  for (const event of rankedEvents) {
    if (index.findDuplicates(event).length > 0) continue;
    index.addEvent(event);
    uniqueEvents.push(event);
  }
  return uniqueEvents;
}
