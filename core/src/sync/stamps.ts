import type { Edit } from './protocol.ts';

type Write = Pick<Edit, 'updatedAt' | 'editId'>;

/** The last write wins. Of two in the same millisecond, the one with the greater id does. */
export function beats(write: Write, rival: Write): boolean {
  const lead = Date.parse(write.updatedAt) - Date.parse(rival.updatedAt);
  return lead === 0 ? write.editId > rival.editId : lead > 0;
}

/** The time of a write that follows `earlier` ones: now, unless this clock runs behind theirs. */
export function stampAfter(earlier: readonly string[], now: Date): string {
  const latest = earlier.reduce((ms, each) => Math.max(ms, Date.parse(each) + 1), now.getTime());
  return new Date(latest).toISOString();
}

/** A write dated in the future counts as made on arrival, so that later ones can beat it. */
export function clampStamp(claimed: string, beaten: readonly string[], now: Date): string {
  const arrival = stampAfter(beaten, now);
  return Date.parse(claimed) > Date.parse(arrival) ? arrival : claimed;
}
