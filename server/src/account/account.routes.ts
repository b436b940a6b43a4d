import { profileChangeSchema } from '@varda/core/account/profile';
import { userSchema } from '@varda/core/account/user';
import type { Feature } from '../feature.ts';
import { readUser, updateProfile } from './account.service.ts';

const config = { access: 'traveller' } as const;
const response = { 200: userSchema };

export const account: Feature = {
  routes(api, context) {
    api.get('/me', { config, schema: { response } }, ({ userId }) => readUser(context, userId));

    api.patch(
      '/me',
      { config, schema: { body: profileChangeSchema, response } },
      ({ userId, body }) => updateProfile(context, userId, body)
    );
  },
};
