import { signInByEmail, submitEmail } from '../support/controls.ts';
import { expect, expectAccessible, test } from '../support/journey.ts';
import { createIncorrectCode, createUniqueEmail, readLatestCode } from '../support/sign-in.ts';

test('a new user enters a code and a name, then returns to the calling screen', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ path: '/settings' });
  await page.getByRole('button', { name: /^Sign in Save places/ }).click();
  await page.getByRole('button', { name: 'Sign in with Apple' }).waitFor();
  await expectAccessible(page);

  await signInByEmail(page, server, createUniqueEmail());
  await page.getByRole('textbox', { name: 'Display name' }).fill('Þóra');
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('button', { name: 'Display name Þóra' })).toBeVisible();
});

test('the action that required sign-in runs afterwards', async ({ openApp, server }) => {
  const { email } = await server.signIn();
  const page = await openApp({ path: '/place/gullfoss' });
  await page.getByRole('button', { name: 'Save place', exact: true }).click();
  await signInByEmail(page, server, email);
  await expect(page.getByRole('button', { name: 'Remove from saved' })).toBeVisible();
});

test('an incorrect code shows an error at the field', async ({ openApp, server }) => {
  const email = createUniqueEmail();
  const page = await openApp({ path: '/sign-in' });
  await submitEmail(page, email);
  await page
    .getByLabel('Six-digit code')
    .fill(createIncorrectCode(await readLatestCode(server, email)));
  await expect(page.getByRole('alert')).toContainText('That code is wrong');
});

test('Apple sign-in prefills the display name', async ({ openApp }) => {
  const page = await openApp({ path: '/sign-in' });
  page.once('dialog', (dialog) => dialog.accept(createUniqueEmail()));
  await page.getByRole('button', { name: 'Sign in with Apple' }).click();
  await expect(page.getByRole('textbox', { name: 'Display name' })).toHaveValue(
    'Sigrún Jónsdóttir'
  );
});

test('a 401 opens Sign in, which returns to the previous screen', async ({ openApp, server }) => {
  const user = await server.signIn();
  const page = await openApp({ as: user, path: '/settings' });
  await page.getByRole('button', { name: 'About Varða' }).click();
  await page.getByText('Data credits').waitFor();
  await server.sql('delete from sessions where user_id = $1', [user.id]);
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();
  await signInByEmail(page, server, user.email);

  await expect(page.getByRole('heading', { name: 'About Varða' })).toBeVisible();
});

test('a start with a stored user but no token opens Sign in', async ({ openApp, server }) => {
  const user = await server.signIn();
  const page = await openApp({ as: user, path: '/about' });
  await page.evaluate(() => localStorage.removeItem('varda.dev.session-token'));
  await page.goto('/about');
  await expect(page.getByRole('textbox', { name: 'Email address' })).toHaveValue(user.email);
});

test('sign-out with an unsent change requires confirming its loss', async ({ openApp, server }) => {
  const page = await openApp({ as: await server.signIn(), path: '/settings' });
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Home country' }).click();
  await page.getByRole('button', { name: 'Albania' }).click();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('1 change hasn’t been sent yet and will be lost.')).toBeVisible();
  await page.getByRole('button', { name: 'Sign out anyway' }).click();

  await expect(page.getByText('Signed out')).toBeVisible();
});
