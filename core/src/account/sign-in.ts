import { z } from 'zod';
import { languageSchema } from '../language.ts';
import { INVISIBLE_CHARACTERS } from './profile.ts';

export const CODE_LENGTH = 6;
export const CODE_TTL_MINUTES = 10;

/** Also removes the spaces that phone keyboards insert after a dot or an autocompleted word. */
function normalizeEmail(input: string): string {
  return input
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s*([@.])\s*/g, '$1')
    .trim()
    .toLowerCase();
}

export const emailSchema = z
  .string()
  .max(254, { abort: true })
  .overwrite(normalizeEmail)
  .pipe(z.email());

export const codeSchema = z
  .string()
  .overwrite((input) => input.replace(/\D/g, ''))
  .length(CODE_LENGTH);

/** If omitted, the account's stored language applies and is left unchanged. */
const optionalLanguageSchema = languageSchema.optional();

export const codeRequestSchema = z.object({ email: emailSchema, language: optionalLanguageSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeCredentialsSchema = codeRequestSchema.extend({ code: codeSchema });
export type CodeCredentials = z.infer<typeof codeCredentialsSchema>;

export const SOCIAL_METHODS = ['apple', 'google'] as const;
const socialMethodSchema = z.enum(SOCIAL_METHODS);
export type SocialMethod = z.infer<typeof socialMethodSchema>;

export const socialCredentialsSchema = z.object({
  method: socialMethodSchema,
  idToken: z.string().min(1).max(8192),
  /** The raw nonce. The `nonce` claim of `idToken` must be its hex-encoded SHA-256. */
  nonce: z.string().min(16).max(200).optional(),
  /** Apple only. The server exchanges it for a token that it revokes on account deletion. */
  authorizationCode: z.string().min(1).max(1024).optional(),
  language: optionalLanguageSchema,
});
export type SocialCredentials = z.infer<typeof socialCredentialsSchema>;

export const signInMethodsSchema = z.object({ social: z.array(socialMethodSchema) });
