import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { connect } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import pg from 'pg';
import { afterAll, describe, expect, test } from 'vitest';
import { createDevEnvironment } from '../../dev/server/create-dev-server.ts';
import { ROOT } from '../../scripts/expo-cli.ts';
import {
  spawnProductionServer,
  startLoopbackServices,
  startProductionServer,
} from '../support/production.ts';
import { startTcpProxy } from '../support/tcp-proxy.ts';

const services = await startLoopbackServices();
const server = await startProductionServer(services.settings);
afterAll(() => Promise.all([server.close(), services.close()]));

async function runUntilExit(overrides) {
  const { exitCode, readOutput } = spawnProductionServer({ ...server.environment, ...overrides });
  return { exitCode: await exitCode, output: readOutput().trim() };
}

describe('startup', () => {
  test('fails with one line for each missing or weak setting', async () => {
    const { AUTH_SECRET } = createDevEnvironment({});

    expect(await runUntilExit({ AUTH_SECRET, MODEL_NAME: undefined })).toEqual({
      exitCode: 1,
      output: 'AUTH_SECRET: must not be a placeholder\nMODEL_NAME: is not set',
    });
  });

  test('names DATABASE_URL if PostgreSQL is unreachable', async ({ onTestFinished }) => {
    const proxy = await startTcpProxy(server.environment.DATABASE_URL);
    onTestFinished(proxy.close);
    proxy.reset();

    expect(await runUntilExit({ DATABASE_URL: proxy.url })).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/^DATABASE_URL: cannot connect to PostgreSQL \(.+\)$/),
    });
  });
});

describe('release', () => {
  test('has no dev route', async () => {
    const { paths } = (await server.guest.get('/openapi.json')).body;

    expect(Object.keys(paths).filter((path) => path.startsWith('/dev'))).toEqual([]);
    expect((await server.guest.post('/dev/login', { email: 'a@example.test' })).status).toBe(404);
  });

  test.each(['server', 'core', 'content'])('%s imports only its dependencies', (workspace) => {
    const readSource = (path) => readFileSync(join(ROOT, workspace, path), 'utf8');
    const { dependencies = {} } = JSON.parse(readSource('package.json'));
    const importPattern =
      /(?:^(?:import|export) (?!type)[^;]*?from |import\()'((?:@[\w-]+\/)?\w[^/']*)/gm;

    const packageNames = readdirSync(join(ROOT, workspace), { recursive: true, encoding: 'utf8' })
      .filter(
        (path) => /\.[jt]s$/.test(path) && !/node_modules|\bdist\b|\.(test|config)\./.test(path)
      )
      .flatMap((path) => [...readSource(path).matchAll(importPattern)].map((match) => match[1]));

    expect(packageNames).not.toEqual([]);
    expect(packageNames.filter((name) => !isBuiltin(name) && !dependencies[name])).toEqual([]);
  });
});

test('a failed job completion does not end the process', async ({ onTestFinished }) => {
  const client = new pg.Client(server.environment.DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());

  await client.query(`
    create function fail() returns trigger language plpgsql as $$ begin raise 'injected fault'; end $$;
    create trigger fault before delete on graphile_worker._private_jobs execute function fail();
    select graphile_worker.add_job('raise_alarms')`);

  await expect.poll(server.readOutput, { timeout: 20_000 }).toContain('injected fault');
  expect((await server.guest.get('/health')).status).toBe(200);
});

// Runs last, because it stops the shared server.
test('SIGTERM closes an unused socket, completes a request in flight and exits with 0', async () => {
  const port = Number(server.environment.PORT);
  const unusedSocket = connect(port, '127.0.0.1').resume();
  const requestSocket = connect(port, '127.0.0.1');
  const body = JSON.stringify({ email: 'not an address' });
  requestSocket.write(
    'POST /auth/code HTTP/1.1\r\nhost: localhost\r\nexpect: 100-continue\r\n' +
      `content-type: application/json\r\ncontent-length: ${body.length}\r\n\r\n`
  );
  await once(requestSocket, 'readable');

  const exitCode = server.sendSignal('SIGTERM');
  await once(unusedSocket, 'close');
  requestSocket.write(body);

  expect(await text(requestSocket)).toContain('"code":"invalid"');
  expect(await exitCode).toBe(0);
  expect(server.readOutput()).not.toContain('shutdown timed out');
});
