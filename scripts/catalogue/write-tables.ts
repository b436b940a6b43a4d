import { writeFileSync } from 'node:fs';
import type { PlaceRow } from '@varda/content/place-row';
import { fold } from '@varda/core/fold';
import type { Town } from '@varda/core/places/place';
import type { LocatedPlace } from './source-row.ts';

type IdentifiedPlace = LocatedPlace & { id: string };

/** The earliest export month. Source rows carry no date of their own. */
const HOURS_AS_OF = '2025-12';

/** Five decimals are a precision of about one metre. */
function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(5));
}

/** One row per line keeps diffs readable. */
function serializeRows(rows: unknown[]): string {
  return `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]`;
}

function toTown({ id, name, lat, lng, region, population }: IdentifiedPlace): Town {
  return { id, name, lat: roundCoordinate(lat), lng: roundCoordinate(lng), region, population };
}

function toPlaceRow(place: IdentifiedPlace, towns: Town[]): PlaceRow {
  const town = towns.find(({ name }) => name === place.town.name);
  if (!town) throw new Error(`Town name "${place.town.name}" is not unique; add a name override.`);
  const names = [place.name, place.extras.en, place.extras.de].map((name) => fold(name ?? ''));
  const aliases = place.extras.aliases?.filter((alias) => !names.includes(fold(alias)));
  const extras = { ...place.extras, aliases: aliases?.length ? aliases : undefined };
  const row: PlaceRow = [
    place.id,
    place.name,
    place.kind,
    roundCoordinate(place.lat),
    roundCoordinate(place.lng),
    place.region,
    town.id,
    place.townKm,
    place.access.by,
    place.access.walkKm,
  ];
  if (Object.values(extras).some((value) => value !== undefined)) row.push(extras);
  return row;
}

export function writeTables(places: IdentifiedPlace[]): void {
  const sortedPlaces = [...places].sort((left, right) => (left.id < right.id ? -1 : 1));
  const towns = sortedPlaces.filter((place) => place.kind === 'town').map(toTown);
  const rows = sortedPlaces.map((place) => toPlaceRow(place, towns));
  writeFileSync('content/towns.json', `${serializeRows(towns)}\n`);
  writeFileSync(
    'content/places.json',
    `{"hoursAsOf":"${HOURS_AS_OF}","rows":${serializeRows(rows)}}\n`
  );
}
