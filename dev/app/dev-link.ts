import { signedInSchema } from '@varda/core/account/user';
import { report } from '@/lib/report';
import type { App } from '@/services/create-app';

/** `?as=guest` skips onboarding, and `?as=<address>` also signs in with a test login. */
export async function followDevLink({ preferences, session, api }: App): Promise<void> {
  const url = new URL(location.href);
  const who = url.searchParams.get('as');
  if (!who) return;

  try {
    await Promise.all([preferences.load(), session.load()]);
    await preferences.change({ onboarded: true });
    if (who !== 'guest') {
      const body = { email: who };
      await session.begin(await api.call('POST', '/dev/login', { body, reply: signedInSchema }));
    }
    url.searchParams.delete('as');
    history.replaceState(null, '', url);
  } catch (error) {
    report(error);
  }
}
