import { fold } from '@varda/core/fold';
import { toItemDraft } from '@varda/core/imports/booking-draft';
import {
  isSameBooking,
  normalizeReference,
  type BookingIdentity,
} from '@varda/core/imports/booking-match';
import type { ImportedEmail } from '@varda/core/imports/imported-email';
import type { ItemDraft } from '@varda/core/trips/items';
import { wallDateOf } from '@varda/core/wall-time';
import type { ImportSummary } from './imports.repo.ts';
import { isComplete } from './normalize-booking.ts';

export type Relation = Pick<ImportedEmail, 'flag' | 'itemId'>;

/** The state of a booking according to one mail. */
type Version = ItemDraft &
  BookingIdentity & { row: ImportSummary; isCancelled: boolean; referenceKey: string };

const COMPARED_FIELDS = ['title', 'date', 'endDate', 'startTime', 'endTime', 'address'] as const;

function toVersion(row: ImportSummary): Version | null {
  const { parsed } = row;
  const isCancelledByReference = parsed?.isCancelled && parsed.bookingRef !== null;
  if (!parsed || !(isComplete(parsed) || isCancelledByReference)) return null;
  return {
    ...toItemDraft(parsed, wallDateOf(row.sentAt)),
    row,
    isCancelled: parsed.isCancelled,
    isReferenceShared: parsed.isReferenceShared,
    referenceKey: normalizeReference(parsed.bookingRef),
  };
}

/** A field that either mail omits, as a reminder does, is not a difference. */
function hasSameDetails(first: Version, second: Version): boolean {
  return (
    first.isCancelled === second.isCancelled &&
    COMPARED_FIELDS.every((field) => {
      const [firstValue, secondValue] = [first[field], second[field]];
      return !firstValue || !secondValue || fold(firstValue) === fold(secondValue);
    })
  );
}

/** Groups the versions of each booking, in the order in which the provider sent them. */
function listHistories(rows: readonly ImportSummary[]): Version[][] {
  const versions = [...rows]
    .sort(
      (first, second) =>
        first.sentAt.getTime() - second.sentAt.getTime() || first.sequence - second.sequence
    )
    .flatMap((row) => toVersion(row) ?? []);
  const histories: Version[][] = [];
  for (const version of versions) {
    const history = histories.find((candidate) => {
      const known = candidate.findLast(({ referenceKey }) => referenceKey) ?? candidate[0];
      // `isSameBooking` normalizes text, so this cheaper necessary condition comes first.
      const isRelated =
        known.referenceKey && version.referenceKey
          ? known.referenceKey === version.referenceKey
          : known.date === version.date;
      return isRelated && isSameBooking(known, version);
    });
    if (history) history.push(version);
    else histories.push([version]);
  }
  return histories;
}

function getFlag(history: readonly Version[], index: number): Relation['flag'] {
  const version = history[index];
  const latest = history[history.length - 1];
  if (version.isCancelled) return latest.isCancelled ? 'cancellation' : 'superseded';
  if (!hasSameDetails(version, latest)) return 'superseded';
  if (index === 0) return null;
  return hasSameDetails(version, history[index - 1]) ? 'duplicate' : 'change';
}

/** Maps import ids to relations. Computed on read, so the order of forwarding does not matter. */
export function findRelations(rows: readonly ImportSummary[]): Map<string, Relation> {
  const relations = new Map<string, Relation>();
  for (const history of listHistories(rows)) {
    const latestItemId = history.findLast(({ row }) => row.itemId)?.row.itemId ?? null;
    history.forEach(({ row }, index) => {
      relations.set(row.id, { flag: getFlag(history, index), itemId: row.itemId ?? latestItemId });
    });
  }
  return relations;
}
