import { findUserByEmail, insertUserIfNew } from '../account/account.repo.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/connect.ts';
import { Refusal } from '../http/refusal.ts';
import { findLinkedUserId, insertSocialLink } from './auth.repo.ts';
import type { SocialIdentity } from './social-identity.ts';

/** Links to an existing user only if both that user and `identity` have verified the email. */
async function linkIdentity(db: Db, identity: SocialIdentity, createdAt: Date): Promise<void> {
  const { method, subject, email, isAuthoritative } = identity;
  if (!email) return;
  const isNewUser = await insertUserIfNew(db, { email, emailVerified: isAuthoritative, createdAt });
  const user = await findUserByEmail(db, email);
  if (user && (isNewUser || (isAuthoritative && user.emailVerified))) {
    await insertSocialLink(db, {
      userId: user.id,
      providerId: method,
      accountId: subject,
      createdAt,
    });
  }
}

/** Looks up by `identity.subject`, because later tokens may change or omit the email. */
export async function resolveSocialUserId(
  { db, clock }: Context,
  identity: SocialIdentity
): Promise<string> {
  const { method, subject } = identity;
  const existingUserId = await findLinkedUserId(db, method, subject);
  if (existingUserId) return existingUserId;

  await db.transaction((transaction) => linkIdentity(transaction, identity, clock.now()));
  const linkedUserId = await findLinkedUserId(db, method, subject);
  if (linkedUserId) return linkedUserId;

  const message = `${method} idToken does not prove ownership of its email; use POST /auth/code`;
  throw new Refusal(409, 'email_code_required', message);
}
