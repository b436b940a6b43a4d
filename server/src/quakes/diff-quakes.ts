import type { ParsedQuakes, QuakeEvent } from '../met-office/parse-quakes.ts';
import { createDuplicateIndex, removeDuplicates } from './duplicates.ts';
import type { QuakeRow } from './quakes.tables.ts';

/** True if `event` qualifies for the same users as `row` did. */
function hasSameRecipients(row: QuakeRow, event: QuakeEvent): boolean {
  return (
    row.isListed &&
    row.magnitude === event.magnitude &&
    row.lat === event.lat &&
    row.lng === event.lng
  );
}

function isUnchanged(row: QuakeRow, event: QuakeEvent): boolean {
  return (
    hasSameRecipients(row, event) &&
    row.time.getTime() === event.time.getTime() &&
    row.depthKm === event.depthKm &&
    row.isReviewed === event.isReviewed
  );
}

/** Returns the rows to write so that the table matches a reply: new, revised and withdrawn ones. */
export function diffQuakes(
  storedRows: readonly QuakeRow[],
  { events, invalidIds }: ParsedQuakes
): QuakeRow[] {
  const storedById = new Map(storedRows.map((row) => [row.id, row]));
  const storedIndex = createDuplicateIndex<QuakeRow>();
  storedRows.forEach(storedIndex.addEvent);

  // The strongest stored version of a quake is the one that the most users were alerted to.
  function resolveAlertId(event: QuakeEvent, storedRow?: QuakeRow): string {
    const versions = [...(storedRow ? [storedRow] : []), ...storedIndex.findDuplicates(event)];
    return versions.sort((a, b) => b.magnitude - a.magnitude)[0]?.alertId ?? event.id;
  }

  const changedRows: QuakeRow[] = [];
  // An event that is present but invalid keeps its last valid values.
  const presentIds = new Set(invalidIds);
  for (const event of removeDuplicates(events)) {
    presentIds.add(event.id);
    const storedRow = storedById.get(event.id);
    if (storedRow && isUnchanged(storedRow, event)) continue;
    const isAlertPending =
      !storedRow || storedRow.isAlertPending || !hasSameRecipients(storedRow, event);
    const alertId = resolveAlertId(event, storedRow);
    changedRows.push({ ...event, isListed: true, alertId, isAlertPending });
  }

  const withdrawnRows = storedRows
    .filter((row) => row.isListed && !presentIds.has(row.id))
    .map((row) => ({ ...row, isListed: false }));
  return [...changedRows, ...withdrawnRows];
}
