import { GUIDE, type GuideEntry } from '@varda/content/guide';
import type { PlaceRow, PlaceTable } from '@varda/content/place-row';
import table from '../../content/places.json';
import { packJson } from '../pack-json.ts';

export interface PackedCatalogue {
  hoursAsOf: string;
  rows: string;
  guideTexts: Record<string, string>;
}

/** Returns `row` with the facts of its guide entry, if it has one. */
function applyGuideFacts(row: PlaceRow): PlaceRow {
  const [id, name, kind, lat, lng, region, townId, townKm, by, walkKm, rowExtras] = row;
  const entry: GuideEntry | undefined = GUIDE[region][id];
  if (!entry) return row;
  const { access = { by, walkKm }, ...facts } = entry.facts;
  const extras = { ...rowExtras, ...facts };
  if (entry.gem) extras.category = 'hidden_gem';
  return [id, name, kind, lat, lng, region, townId, townKm, access.by, access.walkKm, extras];
}

function packGuideTexts(entriesById: Record<string, GuideEntry>): string {
  const texts = Object.entries(entriesById).map(([id, { description, tip }]) => [
    id,
    { description, tip },
  ]);
  return packJson(Object.fromEntries(texts));
}

/** Builds the contents of packed-catalogue.json from places.json and the guide. */
export function packCatalogue(): PackedCatalogue {
  const { hoursAsOf, rows } = table as PlaceTable;
  return {
    hoursAsOf,
    rows: packJson(rows.map(applyGuideFacts)),
    guideTexts: Object.fromEntries(
      Object.entries(GUIDE).map(([region, entriesById]) => [region, packGuideTexts(entriesById)])
    ),
  };
}
