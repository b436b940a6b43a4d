import { LANGUAGES, type Language } from '@varda/core/language';
import { I18n } from 'i18n-js';
import type { PathsOf } from './define-texts';
import * as texts from './texts';

export type TextKey = PathsOf<{ [Area in keyof typeof texts]: (typeof texts)[Area]['en'] }>;

/** Fills `%{name}` from `values`; a `count` chooses the plural form. */
export type Translate = (key: TextKey, values?: Record<string, string | number>) => string;

function bundleOf(language: Language): object {
  return Object.fromEntries(Object.entries(texts).map(([area, all]) => [area, all[language]]));
}

const i18n = new I18n(Object.fromEntries(LANGUAGES.map((each) => [each, bundleOf(each)])));

// Icelandic uses the singular for 21, 31 and 101 too.
i18n.pluralization.register('is', (_, count) => [
  count % 10 === 1 && count % 100 !== 11 ? 'one' : 'other',
]);

export function translatorFor(language: Language): Translate {
  // i18n-js resolves the locale chain and the key's path on every call.
  const staticTexts: Record<string, string> = {};
  return (key, values) => {
    if (values) return i18n.t(key, { ...values, locale: language });
    staticTexts[key] ??= i18n.t(key, { locale: language });
    return staticTexts[key];
  };
}
