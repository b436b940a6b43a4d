import { createPrivateKey } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { isAbsolute } from 'node:path';
import { z } from 'zod';

const port = z.coerce.number().int().min(0).max(65_535);
const count = z.coerce.number().int().positive();
export const httpUrl = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));
const list = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));

const PLACEHOLDER_PATTERN = /development|example|change.?me|password|placeholder/i;
const SECURE_URL_PATTERN = /^(https:|http:\/\/(localhost|127\.0\.0\.1|\[::1\])([:/]|$))/;

const proxyAddress = z
  .union(
    [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
    'must be an IP address, a CIDR range, loopback, linklocal or uniquelocal'
  )
  .refine((address) => !address.endsWith('/0'), 'must not trust every address');

const appleId = z.string().regex(/^[A-Z0-9]{10}$/, 'must be 10 upper-case letters or digits');

function isEs256KeyFile(path: string): boolean {
  try {
    return createPrivateKey(readFileSync(path)).asymmetricKeyDetails?.namedCurve === 'prime256v1';
  } catch {
    return false;
  }
}

export const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must begin with postgres://'),
  DATABASE_POOL_SIZE: count.min(8).default(12),
  DATABASE_TIMEOUT_SECONDS: count.max(3600).default(20),
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(4000),
  PUBLIC_URL: httpUrl.refine(
    (url) => SECURE_URL_PATTERN.test(url),
    'must use https, except on loopback'
  ),
  TRUSTED_PROXIES: list.pipe(z.array(proxyAddress)),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  REQUESTS_PER_MINUTE: count.default(600),
  AUTH_SECRET: z
    .string()
    .min(32, 'must have at least 32 characters')
    .refine((secret) => new Set(secret).size >= 12, 'must be random')
    .refine((secret) => !PLACEHOLDER_PATTERN.test(secret), 'must not be a placeholder'),
  APPLE_CLIENT_IDS: list,
  APPLE_TEAM_ID: appleId.optional(),
  APPLE_KEY_ID: appleId.optional(),
  APPLE_PRIVATE_KEY_FILE: z
    .string()
    .refine(isEs256KeyFile, 'must name a readable .p8 file with a P-256 private key')
    .optional(),
  GOOGLE_CLIENT_IDS: list,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  SMTP_IN_HOST: z.string().optional(),
  SMTP_IN_PORT: port.default(2525),
  SMTP_IN_TLS_FILE: z.string().refine(existsSync, 'must name an existing PEM file').optional(),
  IMPORT_DOMAIN: z.hostname().toLowerCase(),
  MEDIA_DIR: z.string().refine(isAbsolute, 'must be an absolute path'),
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

/** Sign in with Apple may be offered only if account deletion can revoke its tokens. */
function checkAppleSettings(settings: Settings, refinement: z.RefinementCtx): void {
  if (settings.APPLE_CLIENT_IDS.length === 0) return;
  for (const name of ['APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY_FILE'] as const) {
    if (settings[name]) continue;
    refinement.addIssue({
      code: 'custom',
      path: [name],
      message: 'is required with APPLE_CLIENT_IDS',
    });
  }
}

/** Throws one line for each setting that is missing or wrong. A blank value counts as missing. */
export function readSettings(
  environment: Environment,
  schema: z.ZodType<Settings> = settingsSchema
): Settings {
  const entries = Object.entries(environment).map(([name, text]) => [
    name,
    text?.trim() || undefined,
  ]);
  const result = schema.superRefine(checkAppleSettings).safeParse(Object.fromEntries(entries), {
    error: (issue) => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('\n')
  );
}
