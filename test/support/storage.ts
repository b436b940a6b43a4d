import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createScratchDatabase } from '../../dev/server/databases.ts';
import { freePort } from './free-port.ts';

/** Settings for a server with its own ports and media folder, and its own database unless given one. */
export async function scratchSettings(given: Record<string, string> = {}) {
  const database = given.DATABASE_URL ? undefined : await createScratchDatabase();
  const mediaDir = await mkdtemp(join(tmpdir(), 'varda-media-'));
  return {
    environment: {
      DATABASE_URL: database?.url as string,
      MEDIA_DIR: mediaDir,
      HOST: '127.0.0.1',
      PORT: String(await freePort()),
      SMTP_IN_PORT: String(await freePort()),
      ...given,
    },
    async discard() {
      await database?.drop();
      await rm(mediaDir, { recursive: true, force: true });
    },
  };
}
