import type { RowExtras } from '@varda/content/place-row';
import { distanceKm } from '@varda/core/geo';
import type { SourceRow } from './source-row.ts';

type Override = RowExtras &
  Partial<Pick<SourceRow, 'id' | 'name' | 'kind' | 'region' | 'access'>> & {
    /** Selector of the row, often a car park, whose position replaces this row's. */
    positionFrom?: string;
  };

/** A selector is `Name`, optionally followed by ` #source_kind` and ` @lat,lng`. */
export type Corrections = {
  /** Selectors, grouped by the reason for the exclusion. */
  exclusions: Record<string, string[]>;
  overrides: Record<string, Override>;
};

const SELECTOR_PATTERN = /^(.+?)(?: #(\w+))?(?: @([\d.]+),(-[\d.]+))?$/;
const SELECTOR_RADIUS_KM = 1;

function selectRows(rows: SourceRow[], selector: string): SourceRow[] {
  const [, name, sourceKind, lat, lng] = SELECTOR_PATTERN.exec(selector) ?? [];
  return rows.filter(
    (row) =>
      row.sourceName === name &&
      (!sourceKind || row.sourceKind === sourceKind) &&
      (!lat || distanceKm(row, { lat: Number(lat), lng: Number(lng) }) <= SELECTOR_RADIUS_KM)
  );
}

/** An unmatched selector is an error because its correction may carry a safety fact. */
function assertSelectorsMatch(rows: SourceRow[], { exclusions, overrides }: Corrections): void {
  const unmatchedSelectors = [
    ...Object.values(exclusions).flat(),
    ...Object.keys(overrides),
    ...Object.values(overrides).flatMap((override) => override.positionFrom ?? []),
  ].filter((selector) => selectRows(rows, selector).length === 0);
  if (unmatchedSelectors.length > 0) {
    throw new Error(`Selectors match no source row: ${unmatchedSelectors.join('; ')}`);
  }
}

function applyOverride(row: SourceRow, override: Override, rows: SourceRow[]): SourceRow {
  const { id, name, kind, region, access, positionFrom, ...extras } = override;
  const { lat, lng } = positionFrom ? selectRows(rows, positionFrom)[0] : row;
  return {
    ...row,
    isCorrected: true,
    id: id ?? row.id,
    name: name ?? row.name,
    kind: kind ?? row.kind,
    region: region ?? row.region,
    access: access ?? row.access,
    lat,
    lng,
    extras: { ...row.extras, ...extras },
  };
}

export function applyCorrections(rows: SourceRow[], corrections: Corrections): SourceRow[] {
  assertSelectorsMatch(rows, corrections);
  const correctedRows = new Map(rows.map((row) => [row, row]));
  for (const [selector, override] of Object.entries(corrections.overrides)) {
    for (const row of selectRows(rows, selector)) {
      correctedRows.set(row, applyOverride(correctedRows.get(row) ?? row, override, rows));
    }
  }
  for (const selector of Object.values(corrections.exclusions).flat()) {
    for (const row of selectRows(rows, selector)) correctedRows.delete(row);
  }
  return [...correctedRows.values()];
}
