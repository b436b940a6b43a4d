import { userSchema } from '@varda/core/account/user';
import type { Feature } from '../feature.ts';
import { readUser } from './account.service.ts';

export const account: Feature = {
  routes(api, context) {
    api.get(
      '/me',
      { config: { access: 'traveller' }, schema: { response: { 200: userSchema } } },
      (request) => readUser(context, request.userId)
    );
  },
};
