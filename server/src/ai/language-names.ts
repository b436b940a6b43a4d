import type { Language } from '@varda/core/language';

/** For model instructions, which are in English. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  de: 'German',
  en: 'English',
  is: 'Icelandic',
};
