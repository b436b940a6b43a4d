import type { Language } from '@varda/core/language';
import { formatsFor, type Formats } from './formats';
import { translatorFor, type Translate } from './translate';

/** All that it takes to speak one language. */
export interface Wording {
  language: Language;
  t: Translate;
  format: Formats;
}

function wordingFor(language: Language): Wording {
  const t = translatorFor(language);
  return { language, t, format: formatsFor(language, t) };
}

export const WORDING: Record<Language, Wording> = {
  de: wordingFor('de'),
  en: wordingFor('en'),
  is: wordingFor('is'),
};
