import { existsSync } from 'node:fs';
import { z } from 'zod';

const port = z.coerce.number().int().min(0).max(65_535);
const count = z.coerce.number().int().positive();
const httpUrl = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));
const list = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must begin with postgres://'),
  DATABASE_POOL_SIZE: count.min(8).default(12),
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(4000),
  PUBLIC_URL: httpUrl,
  TRUSTED_PROXIES: list,
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  REQUESTS_PER_MINUTE: count.default(600),
  AUTH_SECRET: z
    .string()
    .min(32, 'must have at least 32 characters')
    .refine((secret) => new Set(secret).size >= 12, 'must be random'),
  APPLE_CLIENT_IDS: list,
  GOOGLE_CLIENT_IDS: list,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  SMTP_IN_HOST: z.string().optional(),
  SMTP_IN_PORT: port.default(2525),
  SMTP_IN_TLS_FILE: z.string().refine(existsSync, 'must name an existing PEM file').optional(),
  IMPORT_DOMAIN: z.hostname().toLowerCase(),
  MEDIA_DIR: z.string(),
  MODEL_URL: httpUrl,
  MODEL_NAME: z.string(),
  MODEL_API_KEY: z.string().optional(),
  MODEL_TIMEOUT_SECONDS: count.default(60),
  MET_OFFICE_URL: httpUrl.default('https://api.vedur.is'),
  MET_OFFICE_QUAKES_VERSION: z.string().default('2026-08-06'),
  MET_OFFICE_WARNINGS_VERSION: z.string().default('2026-04-14'),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** Throws one line for each setting that is missing or wrong. A blank value counts as missing. */
export function readSettings(environment: Environment): Settings {
  const given = Object.entries(environment).map(([name, text]) => [
    name,
    text?.trim() || undefined,
  ]);
  const result = settingsSchema.safeParse(Object.fromEntries(given), {
    error: (issue) => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n')
  );
}
