import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { fastify } from 'fastify';
import { SMTPServer } from 'smtp-server';
import { buildSampleQuakeReply } from '../../dev/server/met-office-replies.ts';
import { callerOf } from './client.ts';
import { startModelServer } from './model-server.ts';
import { buildServerBundle } from './server-bundle.ts';
import { scratchSettings } from './storage.ts';

const HEALTH_POLL_INTERVAL_MS = 20;

/** Starts the mail, model and Met Office servers of the production entry on loopback. */
export async function startLoopbackServices() {
  const mails: { to: string; source: string }[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, callback) {
      text(stream).then((source) => {
        mails.push({ to: envelope.rcptTo[0].address, source });
        callback();
      }, callback);
    },
  });
  // A killed client causes an 'error' event, which would otherwise end the test process.
  const connectionErrors: Error[] = [];
  smtpServer.on('error', (error) => connectionErrors.push(error));
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

  const model = await startModelServer();
  const metOffice = fastify({ forceCloseConnections: true })
    .get('/quakes/events', () => buildSampleQuakeReply(new Date()))
    .get('/cap/*', () => []);

  return {
    mails,
    model,
    settings: {
      PUBLIC_URL: 'https://api.varda.test',
      AUTH_SECRET: randomBytes(32).toString('base64'),
      SMTP_URL: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
      MAIL_FROM: 'varda@example.test',
      IMPORT_DOMAIN: 'import.varda.test',
      MODEL_URL: model.url,
      MODEL_NAME: 'test-model',
      MET_OFFICE_URL: await metOffice.listen({ host: '127.0.0.1', port: 0 }),
    },
    async close() {
      smtpServer.close();
      model.close();
      await metOffice.close();
    },
  };
}

/** Runs the production entry with `environment` as its only variables. */
export function spawnProductionServer(environment: Record<string, string | undefined>) {
  const child = spawn(process.execPath, [buildServerBundle('production')], {
    env: environment as NodeJS.ProcessEnv,
  });
  const chunks: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => chunks.push(chunk));
  return {
    child,
    readOutput: () => Buffer.concat(chunks).toString(),
    exitCode: once(child, 'close').then(([code]) => code as number | null),
  };
}

/** `settings` must include those of `startLoopbackServices`. Resolves once /health responds. */
export async function startProductionServer(settings: Record<string, string>) {
  const { environment, discard } = await scratchSettings(settings);
  const server = spawnProductionServer(environment);
  const url = `http://127.0.0.1:${environment.PORT}`;
  const guest = callerOf(url);

  while (!(await guest.get('/health').catch(() => false))) {
    if (server.child.exitCode !== null) {
      await discard();
      throw new Error(`server exited during startup: ${server.readOutput()}`);
    }
    await setTimeout(HEALTH_POLL_INTERVAL_MS);
  }

  /** Resolves with the exit code. */
  function sendSignal(signal: NodeJS.Signals) {
    server.child.kill(signal);
    return server.exitCode;
  }
  const close = () => sendSignal('SIGKILL').then(discard);
  return { ...server, url, guest, environment, sendSignal, close };
}

export type ProductionServer = Awaited<ReturnType<typeof startProductionServer>>;
