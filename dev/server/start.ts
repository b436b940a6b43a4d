import type { Server } from '@varda/server/create-server';
import type { Environment } from '@varda/server/settings';
import { createDevServer } from './create-dev-server.ts';
import { addSampleTravellers } from './sample-travellers.ts';

export async function startDevServer(environment: Environment): Promise<Server> {
  const server = await createDevServer(environment);
  await server.api.ready();
  await addSampleTravellers(server);
  await server.listen();
  await server.startJobs();
  server.startPreload();

  const { PUBLIC_URL, HOST, SMTP_IN_PORT } = server.context.settings;
  console.log(`API          ${PUBLIC_URL}`);
  console.log(`Dev console  ${PUBLIC_URL}/dev`);
  console.log(`Mail in      smtp://${HOST}:${SMTP_IN_PORT}`);
  return server;
}
