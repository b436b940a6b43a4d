import type { Server } from '@varda/server/create-server';
import { notFound, Refusal } from '@varda/server/http/refusal';
import { z } from 'zod';
import { MARKUP_SAMPLES } from './sample-mails/markup-samples.ts';
import { TEXT_SAMPLES } from './sample-mails/text-samples.ts';
import { OPEN } from './stand-in.ts';
import { testLogin } from './test-logins.ts';

const SAMPLES = [...TEXT_SAMPLES, ...MARKUP_SAMPLES];

const requestSchema = z.object({
  email: z.string().trim().toLowerCase().pipe(z.email()),
  name: z.string(),
});

export function addSampleMails({ api, context }: Server): void {
  api.get('/dev/sample-mails', OPEN, () => ({
    samples: SAMPLES.map(({ name, subject }) => ({ name, subject })),
  }));

  api.post('/dev/sample-mails', { ...OPEN, schema: { body: requestSchema } }, async ({ body }) => {
    const sample = SAMPLES.find(({ name }) => name === body.name);
    if (!sample) throw notFound(`sample mail with name ${body.name}`);
    const { user } = await testLogin(context, body.email);
    // Imported lazily to keep date-fns and nodemailer out of the server's start.
    const { sendSample } = await import('./sample-mails/send-sample.ts');
    await sendSample(context, sample, user).catch((error: Error) => {
      throw new Refusal(422, 'mail_rejected', error.message);
    });
    return { to: user.importAddress };
  });
}
