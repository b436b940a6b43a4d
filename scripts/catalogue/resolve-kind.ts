import { KINDS, type Kind } from '@varda/content/kinds';

/** Lists only the source kinds whose name differs from the catalogue kind. */
const KIND_BY_SOURCE_KIND: Record<string, Kind> = {
  alpine_hut: 'mountain_hut',
  apartment: 'self_catering',
  arch: 'rock',
  artwork: 'monument',
  camp_site: 'campsite',
  cave_entrance: 'cave',
  chalet: 'self_catering',
  clinic: 'health',
  concert_hall: 'building',
  convenience: 'grocery',
  doctors: 'health',
  guest_house: 'guesthouse',
  hamlet: 'town',
  hiking_path: 'trail',
  hiking_route: 'trail',
  hospital: 'health',
  motel: 'guesthouse',
  natural_area: 'nature_area',
  nature_reserve: 'nature_area',
  peak: 'mountain',
  peninsula: 'nature_area',
  pub: 'bar',
  // The source does not record whether a bath is staffed, so `spa` requires a correction.
  public_bath: 'hot_pool',
  supermarket: 'grocery',
  swimming: 'swimming_pool',
  urban_area: 'town',
};

/** Refines generic source kinds by the Icelandic noun in the name. */
const NAME_RULES: [sourceKinds: string[], namePattern: RegExp, kind: Kind][] = [
  [['public_bath'], /^Sundlaug/, 'swimming_pool'],
  [['hot_spring', 'spring'], /laug\b/i, 'hot_pool'],
  [['spring', 'attraction'], /hver$/, 'hot_spring'],
  [['attraction'], /foss(ar)?$/, 'waterfall'],
  [['attraction'], /kirkja$/, 'church'],
  [['attraction'], /hellir$/, 'cave'],
  [['attraction'], /viti$/, 'lighthouse'],
  [['attraction'], /(gil|gljúfur)$/, 'canyon'],
];

export function resolveKind(sourceKind: string, name: string): Kind | undefined {
  const nameRule = NAME_RULES.find(
    ([kinds, pattern]) => kinds.includes(sourceKind) && pattern.test(name)
  );
  const identicalKind = sourceKind in KINDS ? (sourceKind as Kind) : undefined;
  return nameRule?.[2] ?? KIND_BY_SOURCE_KIND[sourceKind] ?? identicalKind;
}
