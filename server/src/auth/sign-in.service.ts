import type { CodeCredentials, CodeRequest, SocialCredentials } from '@varda/core/account/sign-in';
import type { SignedIn } from '@varda/core/account/user';
import { findUserByEmail } from '../account/account.repo.ts';
import { updateProfile } from '../account/account.service.ts';
import type { Context } from '../context.ts';
import { Refusal } from '../http/refusal.ts';
import { enforceRateLimit, type RateLimit } from '../limits/limits.service.ts';
import { getNetworkPrefix } from '../limits/network-prefix.ts';
import { queueAppleCode } from './apple-grants.service.ts';
import type { EmailOtp } from './email-otp.ts';
import { openSession } from './session.service.ts';
import { buildSignInMail } from './sign-in-mail.ts';
import { parseSocialIdentity } from './social-identity.ts';
import { resolveSocialUserId } from './social-link.service.ts';

const CODE_LIMITS_PER_EMAIL: RateLimit[] = [
  { name: 'codes-burst', max: 5, windowSeconds: 15 * 60 },
  { name: 'codes-daily', max: 20, windowSeconds: 24 * 3600 },
];

/** Scales with REQUESTS_PER_MINUTE, because hotel and carrier NAT puts many users on one IP. */
function getCodeLimitPerNetwork({ settings }: Context): RateLimit {
  const max = Math.ceil(settings.REQUESTS_PER_MINUTE / 5);
  return { name: 'codes-network', max, windowSeconds: 3600 };
}

const emailOtpCache = new WeakMap<Context, EmailOtp>();

/** Imports better-auth on first use to keep it out of the server's startup time. */
async function loadEmailOtp(context: Context): Promise<EmailOtp> {
  const { createEmailOtp } = await import('./email-otp.ts');
  const emailOtp = emailOtpCache.get(context) ?? createEmailOtp(context);
  emailOtpCache.set(context, emailOtp);
  return emailOtp;
}

/** The outcome does not reveal whether `request.email` has an account. */
export async function sendCode(context: Context, request: CodeRequest, ip: string): Promise<void> {
  const { email } = request;
  await enforceRateLimit(context, getCodeLimitPerNetwork(context), getNetworkPrefix(ip));
  for (const limit of CODE_LIMITS_PER_EMAIL) await enforceRateLimit(context, limit, email);

  const language = request.language ?? (await findUserByEmail(context.db, email))?.language ?? 'en';
  const emailOtp = await loadEmailOtp(context);
  const code = await emailOtp.issueCode(email);
  try {
    await context.mailer.send(buildSignInMail(email, code, language));
  } catch (error) {
    context.log.error({ err: error }, 'sign-in mail delivery failed');
    throw new Refusal(503, 'mail_failed', 'SMTP server did not accept the sign-in mail');
  }
}

export async function signInWithCode(
  context: Context,
  { email, code, language }: CodeCredentials
): Promise<SignedIn> {
  const emailOtp = await loadEmailOtp(context);
  const { userId, token } = await emailOtp.redeemCode(email, code);
  return { token, user: await updateProfile(context, userId, { language }) };
}

export async function signInWithIdToken(
  context: Context,
  credentials: SocialCredentials
): Promise<SignedIn> {
  const claims = await context.socialVerifier.verifyIdToken(credentials, context.clock.now());
  const identity = parseSocialIdentity(credentials, claims);
  const userId = await resolveSocialUserId(context, identity);
  if (identity.method === 'apple' && credentials.authorizationCode) {
    await queueAppleCode(context, userId, identity, credentials.authorizationCode);
  }
  return {
    token: await openSession(context, userId),
    user: await updateProfile(context, userId, { language: credentials.language }),
  };
}
