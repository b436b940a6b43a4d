import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createMemoryPhone } from '../../../test/support/device/memory-phone.ts';
import { reservePort } from '../../../test/support/ports.ts';
import { startTestServer } from '../../../test/support/server.ts';
import { createUniqueEmail } from '../../../test/support/sign-in.ts';
import { createTrip } from '../../../test/support/sync/fixtures.ts';

const server = await startTestServer();
afterAll(server.close);

async function launchSignedInApp({ online = true, apiUrl = server.url } = {}) {
  const user = await server.signIn();
  const phone = await createMemoryPhone(apiUrl);
  onTestFinished(phone.kill);
  phone.set({ online });
  const app = await phone.launch();
  await app.account.startSession(user);
  return { app, phone, user };
}

function suppressWarnings() {
  const spy = vi.spyOn(console, 'warn').mockReturnValue();
  onTestFinished(() => spy.mockRestore());
}

describe('profile', () => {
  test('an offline change survives a restart', async () => {
    const { app, phone } = await launchSignedInApp({ online: false });
    await app.account.updateProfile({ displayName: 'Þóra' });
    const restartedApp = await phone.launch();
    expect(restartedApp.session.state.getState().user?.displayName).toBe('Þóra');
  });

  test('offline changes reach the server in order', async () => {
    const { app, phone, user } = await launchSignedInApp({ online: false });
    await app.account.updateProfile({ shareLocation: true, homeCountry: 'DE' });
    await app.account.updateProfile({ shareLocation: false });
    phone.set({ online: true });
    await app.sync.flush();
    expect((await user.get('/me')).body).toMatchObject({ shareLocation: false, homeCountry: 'DE' });
  });

  test('the response to an older change never reverts a newer one', async () => {
    const { app, phone } = await launchSignedInApp({ online: false });
    await app.account.updateProfile({ shareLocation: true });
    await app.account.updateProfile({ shareLocation: false });
    const observedValues: unknown[] = [];
    app.session.state.subscribe(({ user }) => observedValues.push(user?.shareLocation));
    phone.set({ online: true });
    await app.sync.flush();
    expect(observedValues).not.toContain(true);
  });

  test('a change from another device is fetched on reconnect', async () => {
    const { app, phone, user } = await launchSignedInApp({ online: false });
    await user.patch('/me', { homeCountry: 'IS' });
    phone.set({ online: true });
    await expect.poll(() => app.session.state.getState().user?.homeCountry).toBe('IS');
  });

  test('setLanguage updates the account language', async () => {
    const { app, user } = await launchSignedInApp();
    await app.account.setLanguage('is');
    await app.sync.flush();
    expect((await user.get('/me')).body.language).toBe('is');
  });
});

describe('session expiry', () => {
  test('a network error does not expire the session', async () => {
    const { app } = await launchSignedInApp({ apiUrl: `http://127.0.0.1:${await reservePort()}` });
    expect(await app.sync.flush()).toBe(false);
    expect(app.session.state.getState().expired).toBe(false);
  });

  test('changes queued before a 401 are sent after the same user signs in', async () => {
    suppressWarnings();
    const { app, user } = await launchSignedInApp();
    await user.post('/auth/sign-out');
    await app.account.updateProfile({ homeCountry: 'DE' });
    await app.sync.flush();
    expect(app.session.state.getState().expired).toBe(true);

    const newSession = await server.signIn(user.email);
    await app.account.startSession(newSession);
    await app.sync.flush();
    expect((await newSession.get('/me')).body.homeCountry).toBe('DE');
  });

  test('a different user inherits none of the queued changes', async () => {
    const { app, phone } = await launchSignedInApp({ online: false });
    await app.account.updateProfile({ shareLocation: true });
    const nextUser = await server.signIn('bjorn');
    await app.account.startSession(nextUser);
    phone.set({ online: true });
    await app.sync.flush();
    expect(app.session.state.getState().user).toEqual(nextUser.user);
    expect((await nextUser.get('/me')).body).toEqual(nextUser.user);
  });
});

describe('sign-out', () => {
  test('warns with the count of unsent changes', async () => {
    const { app } = await launchSignedInApp({ online: false });
    await app.sync.put('trip', createTrip());
    await app.account.updateProfile({ homeCountry: 'DE' });
    expect(await app.account.getSignOutWarnings()).toEqual([
      '2 changes haven’t been sent yet and will be lost.',
    ]);
  });

  test('includes registered warnings', async () => {
    const { app } = await launchSignedInApp();
    app.account.addSignOutWarning(async () => 'common.offline');
    expect(await app.account.getSignOutWarnings()).toEqual(['Offline']);
  });

  test('leaves the user id in no SQLite table', async () => {
    const { app, phone, user } = await launchSignedInApp();
    await app.sync.put('trip', createTrip());
    await app.sync.flush();
    phone.set({ online: false });
    await app.sync.put('trip', createTrip());
    await app.account.updateProfile({ homeCountry: 'DE' });

    await app.account.signOut();

    const tables = await phone.file.all<{ name: string }>(
      "SELECT name FROM sqlite_master WHERE type = 'table'"
    );
    for (const { name } of tables) {
      expect(JSON.stringify(await phone.file.all(`SELECT * FROM ${name}`)), name).not.toContain(
        user.id
      );
    }
  });

  test('persists across a restart while offline', async () => {
    const { app, phone } = await launchSignedInApp({ online: false });
    await app.account.signOut();
    expect((await phone.launch()).session.token()).toBeNull();
  });

  test('made offline revokes the token after a restart and a reconnect', async () => {
    const { app, phone, user } = await launchSignedInApp({ online: false });
    await app.account.signOut();
    await phone.launch();
    phone.set({ online: true });
    await expect.poll(async () => (await user.get('/me')).status).toBe(401);
  });

  test('leaves no token in secure storage after the revocation', async () => {
    const { app, phone } = await launchSignedInApp();
    await app.account.signOut();
    await expect.poll(() => phone.secrets.size).toBe(0);
  });

  test('revokes the token on the server', async () => {
    const { app, user } = await launchSignedInApp();
    await app.account.signOut();
    await expect.poll(async () => (await user.get('/me')).status).toBe(401);
  });

  test('keeps the device preferences', async () => {
    const { app, phone } = await launchSignedInApp();
    await app.preferences.change({ theme: 'black' });
    await app.account.signOut();
    expect((await phone.launch()).preferences.state.getState().theme).toBe('black');
  });

  test('runs the remaining cleanups after one fails', async () => {
    suppressWarnings();
    const { app, user } = await launchSignedInApp();
    const cleanup = vi.fn();
    app.account.addSignOutCleanup(() => Promise.reject(new Error('cleanup failed')));
    app.account.addSignOutCleanup(cleanup);
    await app.account.signOut();
    expect(cleanup).toHaveBeenCalledWith(user.id);
  });
});

test('an Apple sign-in sends the authorization code', async () => {
  const [email, nonce] = [createUniqueEmail(), crypto.randomUUID()];
  const phone = await createMemoryPhone(server.url);
  onTestFinished(phone.kill);
  const authorization = { idToken: `${email} ${nonce}`, nonce, authorizationCode: email };
  phone.social.requestAuthorization = async () => authorization;
  const { user } = await (await phone.launch()).account.authenticateWithProvider('apple');
  expect(await server.sql('select from apple_grants where user_id = $1', [user.id])).toHaveLength(
    1
  );
});
