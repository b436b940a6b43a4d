import { fold } from '../fold.ts';
import { listPlaceNames, type Place } from '../places/place.ts';
import { toTownDative } from '../places/town-dative.ts';

/** An Icelandic address puts the town in the dative. */
function listSpellings(town: Place): string[] {
  return listPlaceNames(town).flatMap((name) => [fold(name), fold(toTownDative(name))]);
}

/** Returns the town that `address` names last, because a business name can include another. */
export function findTownInAddress(address: string, places: readonly Place[]): Place | undefined {
  const paddedAddress = ` ${fold(address)} `;
  return places
    .filter(({ kind }) => kind === 'town')
    .flatMap((town) =>
      listSpellings(town).map((name) => ({ town, index: paddedAddress.lastIndexOf(` ${name} `) }))
    )
    .filter(({ index }) => index >= 0)
    .sort((first, second) => second.index - first.index)[0]?.town;
}
