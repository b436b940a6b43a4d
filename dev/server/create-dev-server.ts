import { join } from 'node:path';
import type { Outside } from '@varda/server/context';
import { createServer, type Server } from '@varda/server/create-server';
import type { Logger } from '@varda/server/log';
import { SERVER_DIRECTORY } from '@varda/server/package-directory';
import { httpUrl, readSettings, settingsSchema, type Environment } from '@varda/server/settings';
import { z } from 'zod';
import { addBaseMap } from './base-map.ts';
import { addConsole } from './console.ts';
import { devDatabaseUrl, ensureDatabase } from './databases.ts';
import { devAppleClient } from './dev-apple-client.ts';
import { createDevClock } from './dev-clock.ts';
import { createDevMetOffice } from './dev-met-office.ts';
import { addDevPosition } from './dev-position.ts';
import { createDevSocialVerifier } from './dev-social-verifier.ts';
import { prepareDevValues } from './dev-values.ts';
import { createMailbox } from './mailbox.ts';
import { devModel } from './model/dev-model.ts';
import { addPushLog } from './push-log.ts';
import { addSampleMails } from './sample-mails.ts';
import { addTestLogins } from './test-logins.ts';

/** Accepts the published AUTH_SECRET below, and the plain HTTP address that a phone on the LAN uses. */
const devSettingsSchema = settingsSchema.extend({ AUTH_SECRET: z.string(), PUBLIC_URL: httpUrl });

/** Settings that need no .env. The mail and model addresses go unused, as both have stand-ins. */
export function createDevEnvironment(overrides: Environment): Environment {
  return {
    DATABASE_URL: devDatabaseUrl,
    PUBLIC_URL: `http://127.0.0.1:${overrides.PORT || 4000}`,
    LOG_LEVEL: 'warn',
    REQUESTS_PER_MINUTE: '10000000',
    AUTH_SECRET: 'only-for-development-0123456789-abcdef',
    SMTP_URL: 'smtp://127.0.0.1:1025',
    MAIL_FROM: 'Varða <varda@example.test>',
    IMPORT_DOMAIN: 'import.varda.test',
    MEDIA_DIR: join(SERVER_DIRECTORY, '../.cache/media'),
    MODEL_URL: 'http://127.0.0.1:8080/v1',
    MODEL_NAME: 'stand-in',
    ...overrides,
  };
}

/** The real server around stand-ins, with the dev routes. `serviceOverrides` swaps single stand-ins. */
export async function createDevServer(
  environment: Environment,
  serviceOverrides: Partial<Outside> = {},
  log?: Logger
): Promise<Server> {
  const settings = readSettings(createDevEnvironment(environment), devSettingsSchema);
  await ensureDatabase(settings.DATABASE_URL);

  const clock = createDevClock();
  const mailbox = createMailbox();
  const metOffice = createDevMetOffice();
  const socialVerifier = createDevSocialVerifier();
  const outside: Outside = {
    clock: clock.service,
    mailer: mailbox.service,
    metOffice: metOffice.service,
    socialVerifier: socialVerifier.service,
    appleClient: devAppleClient,
    model: devModel,
    ...serviceOverrides,
  };
  const server = await createServer(settings, outside, log);

  await prepareDevValues(server.context);
  for (const standIn of [clock, mailbox, metOffice, socialVerifier]) await standIn.attach(server);
  for (const addRoutes of [
    addTestLogins,
    addPushLog,
    addDevPosition,
    addSampleMails,
    addBaseMap,
    addConsole,
  ]) {
    addRoutes(server);
  }
  return server;
}
