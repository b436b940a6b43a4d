import { createScratchDatabase } from '../../dev/server/databases.ts';
import { startTestServer } from './server.ts';

/** Vitest's global setup. Migrates one database and loads the catalogue; test servers copy it. */
export default async function createTemplateDatabase() {
  const template = await createScratchDatabase();
  const server = await startTestServer({ settings: { DATABASE_URL: template.url } });
  await server.close();
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return template.drop;
}
