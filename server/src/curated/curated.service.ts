import type { Context } from '../context.ts';
import { runWithLock, type Db } from '../db/connect.ts';
import * as repo from './curated.repo.ts';
import {
  findChangedIds,
  indexById,
  mergeRows,
  type BundledRow,
  type ColumnGroups,
} from './merge.ts';

export interface Bundle<Row extends BundledRow> {
  table: repo.CuratedTable;
  /** Must change whenever the result of `buildRows` does. */
  version: string;
  /** Columns that the rows omit, such as `ratingCount`, are never compared or written. */
  buildRows(): Row[];
  columnGroups?: ColumnGroups<Row>;
  /** Runs in the load transaction. `changedIds` differ between this bundle and the previous one. */
  onLoaded?(db: Db, changedIds: string[]): Promise<void>;
}

async function mergeBundle<Row extends BundledRow>(db: Db, bundle: Bundle<Row>): Promise<void> {
  const { table, version, columnGroups = [] } = bundle;
  const base = indexById(await repo.listBundleRows(db, table));
  const incoming = indexById(bundle.buildRows());
  const changedIds = findChangedIds(base, incoming);
  const current = indexById(await repo.lockRows(db, table, changedIds));
  const result = mergeRows(changedIds, { base, current, incoming }, columnGroups);

  await repo.markBundleLoad(db);
  await repo.deleteRows(db, table, result.deletedIds);
  await repo.upsertRows(db, table, result.upsertedRows);
  await repo.replaceBundle(db, table, {
    version,
    rows: [...incoming.values(), ...result.retainedBaseRows],
  });
  await bundle.onLoaded?.(db, changedIds);
}

/** Merges `bundle` into its table, preserving curators' edits. A no-op if `version` is loaded. */
export function loadBundle<Row extends BundledRow>(
  { db, pool }: Context,
  bundle: Bundle<Row>
): Promise<void> {
  return runWithLock(pool, 'bundles', async () => {
    if ((await repo.findBundleVersion(db, bundle.table)) === bundle.version) return;
    await db.transaction((transaction) => mergeBundle(transaction, bundle));
  });
}
