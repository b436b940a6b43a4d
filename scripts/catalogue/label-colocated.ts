import { KIND_LABELS } from '@varda/content/kind-labels';
import { fold } from '@varda/core/fold';
import { distanceKm } from '@varda/core/geo';
import type { LocatedPlace } from './source-row.ts';

const COLOCATION_RADIUS_KM = 0.15;

function addQualifier(name: string, qualifier: string): string {
  return name.endsWith(')') ? `${name.slice(0, -1)}, ${qualifier})` : `${name} (${qualifier})`;
}

function appendKindLabel(place: LocatedPlace): LocatedPlace {
  const { name, extras } = place;
  const label = KIND_LABELS[place.kind];
  return {
    ...place,
    name: addQualifier(name, label.is),
    extras: {
      ...extras,
      en: addQualifier(extras.en ?? name, label.en),
      de: addQualifier(extras.de ?? name, label.de),
    },
  };
}

/**
 * Appends the kind label to a place that shares its name and site with an earlier element of
 * `places`, such as the campsite at a waterfall.
 */
export function labelColocatedPlaces(places: LocatedPlace[]): LocatedPlace[] {
  const names = places.map(({ name }) => fold(name));
  return places.map((place, index) => {
    const firstAtSite = places.find(
      (other, otherIndex) =>
        names[otherIndex] === names[index] && distanceKm(place, other) <= COLOCATION_RADIUS_KM
    );
    return firstAtSite === place || place.id ? place : appendKindLabel(place);
  });
}
