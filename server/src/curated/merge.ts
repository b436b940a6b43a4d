import { isDeepStrictEqual } from 'node:util';

/** All rows of a bundle have the same keys. Every value is a JSON value or null. */
export type BundledRow = { id: string } & Record<string, unknown>;

/** Interdependent columns. A curator's edit to one column preserves its whole group. */
export type ColumnGroups<Row = BundledRow> = readonly (readonly (keyof Row & string)[])[];

type RowsById = ReadonlyMap<string, BundledRow>;

interface MergeInput {
  /** The previously loaded bundle. */
  base: RowsById;
  /** The table's rows, including curators' edits. */
  current: RowsById;
  /** The bundle being loaded. */
  incoming: RowsById;
}

interface MergeResult {
  upsertedRows: BundledRow[];
  deletedIds: string[];
  /** Base rows that `incoming` lacks and a curator edited or deleted. They stay in the base. */
  retainedBaseRows: BundledRow[];
}

export function indexById(rows: readonly BundledRow[]): RowsById {
  return new Map(rows.map((row) => [row.id, row]));
}

export function findChangedIds(base: RowsById, incoming: RowsById): string[] {
  const ids = new Set([...incoming.keys(), ...base.keys()]);
  return [...ids].filter((id) => !isDeepStrictEqual(base.get(id), incoming.get(id)));
}

function findEditedColumns(columns: string[], current: BundledRow, base?: BundledRow): string[] {
  return columns.filter(
    (column) => !isDeepStrictEqual(current[column] ?? null, base?.[column] ?? null)
  );
}

/** Three-way merge of the rows in `ids`, column by column. A curator's change wins a conflict. */
export function mergeRows(
  ids: readonly string[],
  input: MergeInput,
  columnGroups: ColumnGroups
): MergeResult {
  const result: MergeResult = { upsertedRows: [], deletedIds: [], retainedBaseRows: [] };

  for (const id of ids) {
    const base = input.base.get(id);
    const current = input.current.get(id);
    const incoming = input.incoming.get(id);

    if (incoming && current) {
      const preservedEntries = findEditedColumns(Object.keys(incoming), current, base)
        .flatMap((column) => columnGroups.find((group) => group.includes(column)) ?? column)
        .map((column) => [column, current[column]]);
      result.upsertedRows.push({ ...incoming, ...Object.fromEntries(preservedEntries) });
    } else if (incoming && !base) {
      result.upsertedRows.push(incoming);
    } else if (base && !incoming) {
      const isUnedited =
        current && findEditedColumns(Object.keys(base), current, base).length === 0;
      if (isUnedited) result.deletedIds.push(id);
      else result.retainedBaseRows.push(base);
    }
  }
  return result;
}
