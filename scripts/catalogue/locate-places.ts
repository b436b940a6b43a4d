import { findNearest } from '@varda/content/find-nearest';
import { distanceKm, type Point } from '@varda/core/geo';
import { findPlaceAccess } from '../roads/place-access.ts';
import type { Candidate, LocatedPlace } from './source-row.ts';
import { findBoatAccess } from './zones.ts';

const ADDRESS_RADIUS_KM = 0.6;
const TOWN_RADII = [
  { minPopulation: 100_000, radiusKm: 10 },
  { minPopulation: 25_000, radiusKm: 4 },
  { minPopulation: 5_000, radiusKm: 2 },
  { minPopulation: 0, radiusKm: 1 },
];

function isInTownRadius(point: Point, town: Candidate): boolean {
  return TOWN_RADII.some(
    ({ minPopulation, radiusKm }) =>
      (town.population ?? 0) >= minPopulation && distanceKm(town, point) <= radiusKm
  );
}

/** Adds the region, town and access of each place. */
export function locatePlaces(places: Candidate[]): LocatedPlace[] {
  const towns = places.filter((place) => place.kind === 'town');
  const regionPoints = places.flatMap(({ lat, lng, region }) =>
    region ? { lat, lng, region } : []
  );
  // In the capital area the nearest town centre is often in another municipality, so the nearest
  // postal address takes precedence.
  const addressPoints = places.flatMap(({ lat, lng, addressTown }) => {
    const town = towns.find(
      (candidate) => candidate.name === addressTown && isInTownRadius({ lat, lng }, candidate)
    );
    return town ? { lat, lng, town } : [];
  });

  return places.map((place) => {
    const address = findNearest(place, addressPoints);
    const hasAddress = place.kind !== 'town' && distanceKm(place, address) <= ADDRESS_RADIUS_KM;
    const town = hasAddress ? address.town : findNearest(place, towns);
    const townKm = distanceKm(place, town);
    return {
      ...place,
      region: place.region ?? findNearest(place, regionPoints).region,
      town,
      townKm: hasAddress || townKm < 1 ? 0 : Math.round(townKm),
      access: place.access ?? findBoatAccess(place) ?? findPlaceAccess(place),
    };
  });
}
