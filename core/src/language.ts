import { z } from 'zod';

export const LANGUAGES = ['de', 'en', 'is'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** Curated text. English is always there; the others may be missing. */
export const localTextSchema = z.object({
  en: z.string(),
  de: z.string().optional(),
  is: z.string().optional(),
});
export type LocalText = z.infer<typeof localTextSchema>;

export function inLanguage(text: LocalText, language: Language): string {
  return text[language] || text.en;
}

/** The first of a device's language codes that we speak, else English. */
export function pickLanguage(codes: readonly (string | null)[]): Language {
  return codes.find((code): code is Language => languageSchema.safeParse(code).success) ?? 'en';
}
