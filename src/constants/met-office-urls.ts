import type { Language } from '@varda/core/language';

export const MET_OFFICE_URLS: Record<Language, string> = {
  de: 'https://en.vedur.is',
  en: 'https://en.vedur.is',
  is: 'https://www.vedur.is',
};
