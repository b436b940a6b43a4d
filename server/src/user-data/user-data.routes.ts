import { accountStatusSchema, userDataExportSchema } from '@varda/core/account/user-data';
import type { Feature } from '../feature.ts';
import { getBearerToken } from '../http/access.ts';
import { sendJpeg } from '../media/image-http.ts';
import { deleteAccount, deletedSessionsSweep, isAccountDeleted } from './deletion.service.ts';
import { exportUserData } from './export.service.ts';
import { imageLinkSchema, readLinkedImage } from './image-links.service.ts';

export const userData: Feature = {
  routes(api, context) {
    api.delete('/me', { config: { access: 'traveller' } }, async ({ userId }, reply) => {
      await deleteAccount(context, userId);
      return reply.status(204).send();
    });

    api.get(
      '/me/export',
      { config: { access: 'traveller' }, schema: { response: { 200: userDataExportSchema } } },
      ({ userId }) => exportUserData(context, userId)
    );

    api.get(
      '/media/export',
      { config: { access: 'guest' }, schema: { querystring: imageLinkSchema } },
      async ({ query }, reply) => sendJpeg(reply, await readLinkedImage(context, query), 'no-store')
    );

    api.get(
      '/auth/account-status',
      { config: { access: 'guest' }, schema: { response: { 200: accountStatusSchema } } },
      async (request) => ({ isDeleted: await isAccountDeleted(context, getBearerToken(request)) })
    );
  },
  sweeps: [deletedSessionsSweep],
};
