import { systemClock } from '@varda/core/clock';
import { createModel } from './src/ai/model.ts';
import { createAppleClient } from './src/auth/apple-client.ts';
import { createSocialVerifier } from './src/auth/social-verifier.ts';
import { createServer } from './src/create-server.ts';
import { createSmtpMailer } from './src/mail/mailer.ts';
import { createMetOffice } from './src/met-office/met-office.ts';
import { runUntilSignalled } from './src/process.ts';
import { readSettings } from './src/settings.ts';

runUntilSignalled(async () => {
  const settings = readSettings(process.env);
  const server = await createServer(settings, {
    clock: systemClock,
    mailer: createSmtpMailer(settings),
    model: createModel(settings),
    metOffice: createMetOffice(settings),
    socialVerifier: createSocialVerifier(settings),
    appleClient: createAppleClient(settings),
  });
  await server.listen();
  await server.startJobs();
  server.startPreload();
  return server;
});
