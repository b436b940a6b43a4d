import { fold } from '../fold.ts';
import { listPlaceNames, type Place } from '../places/place.ts';

/** Folded nominative and dative endings. An Icelandic address puts the town in the dative. */
const DATIVE_ENDINGS = [
  ['fjordur', 'firdi'],
  ['stadir', 'stodum'],
  ['stadur', 'stad'],
  ['vollur', 'velli'],
  ['klaustur', 'klaustri'],
  ['dalur', 'dal'],
  ['baer', 'bae'],
  ['bakki', 'bakka'],
  ['ur', 'i'],
  ['ar', 'um'],
  ['ir', 'um'],
  ['s', 'si'],
  ['a', 'u'],
] as const;

function listSpellings(town: Place): string[] {
  return listPlaceNames(town).flatMap((name) => {
    const nominative = fold(name);
    const endings = DATIVE_ENDINGS.find(([ending]) => nominative.endsWith(ending));
    return endings
      ? [nominative, nominative.slice(0, -endings[0].length) + endings[1]]
      : nominative;
  });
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
