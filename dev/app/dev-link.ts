import { signedInSchema } from '@varda/core/account/user';
import { report } from '@/lib/report';
import type { App } from '@/services/create-app';

/** Removes the `as` parameter from the address bar and returns its value. */
function takeLoginParameter(): string | null {
  const url = new URL(location.href);
  const login = url.searchParams.get('as');
  url.searchParams.delete('as');
  history.replaceState(history.state, '', url);
  return login;
}

// expo-router reads the initial URL when it is imported, so this module must be imported first.
const login = takeLoginParameter();

/** `?as=guest` skips onboarding, and `?as=<address>` also signs in with a test login. */
export async function followDevLink({ preferences, session, api }: App): Promise<void> {
  if (!login) return;

  try {
    await Promise.all([preferences.load(), session.load()]);
    await preferences.change({ onboarded: true });
    if (login !== 'guest') {
      const body = { email: login };
      await session.begin(await api.call('POST', '/dev/login', { body, reply: signedInSchema }));
    }
  } catch (error) {
    report(error);
  }
}
