/** Nominative and dative endings of the names in content/towns.json. The first match applies. */
const DATIVE_SUFFIXES = Object.entries({
  Djúpavík: 'Djúpuvík',
  Djúpivogur: 'Djúpavogi',
  Garður: 'Garði',
  Hafnir: 'Höfnum',
  Hella: 'Hellu',
  'Litli-Árskógssandur': 'Litla-Árskógssandi',
  Rif: 'Rifi',
  Þykkvibær: 'Þykkvabæ',
  bakki: 'bakka',
  bær: 'bæ',
  dalur: 'dal',
  fell: 'felli',
  fjörður: 'firði',
  foss: 'fossi',
  holt: 'holti',
  hólmur: 'hólmi',
  klaustur: 'klaustri',
  krókur: 'króki',
  lækur: 'læk',
  nes: 'nesi',
  reykir: 'reykjum',
  sandur: 'sandi',
  sker: 'skeri',
  staðir: 'stöðum',
  staður: 'stað',
  stapi: 'stapa',
  tangi: 'tanga',
  vatn: 'vatni',
  vogur: 'vogi',
  völlur: 'velli',
  ás: 'ási',
  ós: 'ósi',
  ar: 'um',
  ir: 'um',
});

/** Returns the Icelandic dative of a town's name, which the preposition "af" requires. */
export function toTownDative(name: string): string {
  const [baseName, ...qualifiers] = name.split(' ');
  const match = DATIVE_SUFFIXES.find(([suffix]) => baseName.endsWith(suffix));
  if (!match) return name;
  const [nominativeSuffix, dativeSuffix] = match;
  return [baseName.slice(0, -nominativeSuffix.length) + dativeSuffix, ...qualifiers].join(' ');
}
