import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createScratchDatabase } from '../../dev/server/databases.ts';
import { reservePort } from './ports.ts';

/** Allocates ports, a media directory and, unless `overrides` has a DATABASE_URL, a database. */
export async function scratchSettings(overrides: Record<string, string> = {}) {
  const database = overrides.DATABASE_URL
    ? undefined
    : await createScratchDatabase(process.env.TEST_TEMPLATE_DATABASE);
  const mediaDir = await mkdtemp(join(tmpdir(), 'varda-media-'));
  return {
    environment: {
      DATABASE_URL: database?.url as string,
      MEDIA_DIR: mediaDir,
      HOST: '127.0.0.1',
      PORT: String(await reservePort()),
      SMTP_IN_PORT: String(await reservePort()),
      ...overrides,
    },
    async discard() {
      await database?.drop();
      await rm(mediaDir, { recursive: true, force: true });
    },
  };
}
