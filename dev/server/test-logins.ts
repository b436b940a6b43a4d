import type { SignedIn } from '@varda/core/account/user';
import { ensureUser } from '@varda/server/account/account.service';
import { openSession } from '@varda/server/auth/session.service';
import type { Context } from '@varda/server/context';
import type { Server } from '@varda/server/create-server';
import { z } from 'zod';
import { OPEN } from './stand-in.ts';

const body = z.object({ email: z.string().trim().toLowerCase().pipe(z.email()) });

/** Opens a real session without a code. "anna.berg@…" is named "Anna Berg". */
export async function testLogin(context: Context, email: string): Promise<SignedIn> {
  const words = email.split('@')[0].match(/[a-z0-9]+/g) ?? ['traveller'];
  const name = words.map((word) => word[0].toUpperCase() + word.slice(1)).join(' ');
  const user = await ensureUser(context, email, name);
  return { token: await openSession(context, user.id), user };
}

export function addTestLogins({ api, context }: Server): void {
  api.post('/dev/login', { ...OPEN, schema: { body } }, (request) =>
    testLogin(context, request.body.email)
  );
}
