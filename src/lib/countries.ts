import { fold } from '@varda/core/fold';
import { LANGUAGES, type Language } from '@varda/core/language';
import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import is from 'i18n-iso-countries/langs/is.json';

export interface Country {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
}

/** A country's name, or an array of its name and aliases. */
const NAMES: Record<Language, Record<string, string | string[]>> = {
  de: de.countries,
  // The common names replace the formal ISO names, as in the other two languages.
  en: { ...en.countries, CN: 'China', TW: 'Taiwan' },
  is: is.countries,
};

function listNames(code: string, language: Language): string[] {
  return Object.hasOwn(NAMES[language], code) ? [NAMES[language][code]].flat() : [];
}

/** Returns `code` unchanged if it is not a known country code. */
export function getCountryName(code: string, language: Language): string {
  return listNames(code, language)[0] ?? code;
}

function matchesQuery(code: string, foldedQuery: string): boolean {
  const names = LANGUAGES.flatMap((language) => listNames(code, language));
  return ` ${fold(names.join(' '))}`.includes(` ${foldedQuery}`);
}

/** Matches `query` against word prefixes in all three languages. Sorted by name in `language`. */
export function searchCountries(query: string, language: Language): Country[] {
  const foldedQuery = fold(query);
  const collator = new Intl.Collator(language);
  return Object.keys(NAMES[language])
    .filter((code) => matchesQuery(code, foldedQuery))
    .map((code) => ({ code, name: getCountryName(code, language) }))
    .sort((a, b) => collator.compare(a.name, b.name));
}
