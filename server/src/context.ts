import type { Clock } from '@varda/core/clock';
import type { Pool } from 'pg';
import type { Model } from './ai/model.ts';
import type { AppleClient } from './auth/apple-client.ts';
import type { SocialVerifier } from './auth/social-verifier.ts';
import type { Db } from './db/connect.ts';
import type { Logger } from './log.ts';
import type { Mailer } from './mail/mailer.ts';
import type { MetOffice } from './met-office/met-office.ts';
import type { Settings } from './settings.ts';

/** Everything that the server asks of the world beyond PostgreSQL and its media folder. */
export interface Outside {
  clock: Clock;
  mailer: Mailer;
  model: Model;
  metOffice: MetOffice;
  socialVerifier: SocialVerifier;
  appleClient: AppleClient;
}

/** The first argument of every service function. */
export interface Context extends Outside {
  settings: Settings;
  log: Logger;
  db: Db;
  pool: Pool;
}
