import { idParamsSchema } from '@varda/core/fields';
import {
  importDecisionSchema,
  importDetailSchema,
  importListSchema,
} from '@varda/core/imports/imported-email';
import type { Feature } from '../feature.ts';
import { decodeSweep } from './decode.service.ts';
import { extractSweep } from './extract.service.ts';
import { deleteImport, getImport, listImports, recordDecision } from './imports.service.ts';
import { expiredImportsSweep } from './retention.ts';
import { startSmtpReceiver, type SmtpReceiver } from './smtp-receiver.ts';

export const imports: Feature = {
  routes(api, context) {
    // Fastify awaits onReady before it opens the HTTP port, so /health implies that SMTP listens.
    let receiver: SmtpReceiver | undefined;
    api.addHook('onReady', async () => {
      receiver = await startSmtpReceiver(context);
    });
    api.addHook('onClose', async () => receiver?.close());

    api.get(
      '/imports',
      { config: { access: 'traveller' }, schema: { response: { 200: importListSchema } } },
      async ({ userId }) => ({ imports: await listImports(context, userId) })
    );

    api.get(
      '/imports/:id',
      {
        config: { access: 'owner' },
        schema: { params: idParamsSchema, response: { 200: importDetailSchema } },
      },
      ({ userId, params }) => getImport(context, userId, params.id)
    );

    api.patch(
      '/imports/:id',
      {
        config: { access: 'owner' },
        schema: { params: idParamsSchema, body: importDecisionSchema },
      },
      async ({ userId, params, body }, reply) => {
        await recordDecision(context, userId, params.id, body);
        return reply.status(204).send();
      }
    );

    api.delete(
      '/imports/:id',
      { config: { access: 'owner' }, schema: { params: idParamsSchema } },
      async ({ userId, params }, reply) => {
        await deleteImport(context, userId, params.id);
        return reply.status(204).send();
      }
    );
  },
  sweeps: [decodeSweep, extractSweep, expiredImportsSweep],
};
