import { findNearestTown } from '@varda/content/towns';
import type { Place } from '@varda/core/places/place';
import type { ColumnGroups } from '../curated/merge.ts';
import type { PlaceRow } from './places.tables.ts';

type BundledPlaceRow = Omit<PlaceRow, 'ratingSum' | 'ratingCount'>;

export const COLUMN_GROUPS: ColumnGroups<BundledPlaceRow> = [
  ['lat', 'lng'],
  ['category', 'bathing'],
  ['photoUrls', 'photoCredits'],
  ['seasonFrom', 'seasonTo'],
  ['accessBy', 'walkKm'],
  ['openingHours', 'openingHoursAsOf'],
];

export function toPlaceRow(place: Place): BundledPlaceRow {
  return {
    id: place.id,
    name: place.name,
    aliases: place.aliases ?? null,
    description: place.description,
    tip: place.tip ?? null,
    category: place.category,
    kind: place.kind ?? null,
    lat: place.lat,
    lng: place.lng,
    region: place.region,
    near: place.near ?? null,
    curated: place.curated,
    notability: place.notability,
    photoUrls: place.photoUrls,
    photoCredits: place.photoCredits ?? [],
    interests: place.interests ?? null,
    visitMinutes: place.visitMinutes ?? null,
    seasonFrom: place.season?.from ?? null,
    seasonTo: place.season?.to ?? null,
    accessBy: place.access?.by ?? null,
    walkKm: place.access?.walkKm ?? 0,
    bathing: place.bathing ?? null,
    hazards: place.hazards ?? null,
    openingHours: place.openingHours ?? null,
    openingHoursAsOf: place.openingHoursAsOf ?? null,
    phone: place.phone ?? null,
    website: place.website ?? null,
  };
}

export function toRatingSummary({
  ratingSum,
  ratingCount,
}: PlaceRow): Pick<Place, 'ratingAvg' | 'ratingCount'> {
  return { ratingAvg: ratingCount > 0 ? ratingSum / ratingCount : 0, ratingCount };
}

export function toPlace(row: PlaceRow): Place {
  const { seasonFrom: from, seasonTo: to } = row;
  return {
    id: row.id,
    name: row.name,
    aliases: row.aliases ?? undefined,
    description: row.description,
    tip: row.tip ?? undefined,
    category: row.category,
    kind: row.kind ?? undefined,
    lat: row.lat,
    lng: row.lng,
    region: row.region,
    near: row.near ?? findNearestTown(row).name,
    curated: row.curated,
    notability: row.notability,
    ...toRatingSummary(row),
    photoUrls: row.photoUrls,
    photoCredits: row.photoCredits.length > 0 ? row.photoCredits : undefined,
    interests: row.interests ?? undefined,
    visitMinutes: row.visitMinutes ?? undefined,
    season: from && to ? { from, to } : undefined,
    access: row.accessBy ? { by: row.accessBy, walkKm: row.walkKm } : undefined,
    bathing: row.bathing ?? undefined,
    hazards: row.hazards ?? undefined,
    openingHours: row.openingHours ?? undefined,
    openingHoursAsOf: row.openingHoursAsOf ?? undefined,
    phone: row.phone ?? undefined,
    website: row.website ?? undefined,
  };
}
