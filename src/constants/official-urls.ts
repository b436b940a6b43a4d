import type { Language } from '@varda/core/language';

export const OFFICIAL_URLS: Record<Language, { roads: string; forecast: string }> = {
  de: { roads: 'https://umferdin.is/en', forecast: 'https://en.vedur.is' },
  en: { roads: 'https://umferdin.is/en', forecast: 'https://en.vedur.is' },
  is: { roads: 'https://umferdin.is', forecast: 'https://www.vedur.is' },
};
