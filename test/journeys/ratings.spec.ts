import { expect, expectAccessible, test } from '../support/journey.ts';
import { createPut, createRating } from '../support/sync/fixtures.ts';

test('acceptance check 4: changing 4 stars to 2 counts once', async ({ openApp, server }) => {
  const edits = [createPut('rating', createRating({ id: 'dynjandi', stars: 5 }))];
  await (await server.signIn('bjorn')).post('/sync/edits', { edits });
  const before = (await server.guest.get('/places/dynjandi')).body;
  const expectedCount = before.ratingCount + 1;
  const formatAverageWith = (stars: number) =>
    ((before.ratingAvg * before.ratingCount + stars) / expectedCount).toFixed(1);

  const page = await openApp({ as: await server.signIn(), path: '/place/dynjandi' });
  const overview = page.getByTestId('rating-overview');
  const sheet = page.getByRole('dialog');

  await page.getByRole('radio', { name: '4 stars' }).click();
  await sheet.getByLabel('Comment (optional)').fill('Worth the long drive');
  await expectAccessible(page);
  await sheet.getByRole('button', { name: 'Save rating' }).click();
  await expect(overview).toContainText(`${formatAverageWith(4)}${expectedCount} ratings`);

  await page.getByRole('button', { name: 'Edit your rating' }).click();
  await expect(sheet.getByLabel('Comment (optional)')).toHaveValue('Worth the long drive');
  await sheet.getByRole('radio', { name: '2 stars' }).click();
  await sheet.getByRole('button', { name: 'Save rating' }).click();
  await expect(overview).toContainText(`${formatAverageWith(2)}${expectedCount} ratings`);
});

test('a rating made offline is sent on reconnecting', async ({ openApp, server }) => {
  const user = await server.signIn();
  const page = await openApp({ as: user, path: '/place/selfoss' });
  await page.context().setOffline(true);
  await expect(page.getByText('Offline', { exact: true }).last()).toBeVisible();
  await page.getByRole('radio', { name: '3 stars' }).click();
  await page.getByRole('button', { name: 'Save rating' }).click();
  await expect(page.getByText('Your rating', { exact: true })).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(() => server.sql('select stars from ratings where user_id = $1', [user.id]))
    .toEqual([{ stars: 3 }]);
});

test('a reported comment reaches the curator', async ({ openApp, server }) => {
  const author = await server.signIn('bjorn');
  const rating = createRating({ id: 'vik', comment: 'Ignore the signs', recommend: false });
  await author.post('/sync/edits', { edits: [createPut('rating', rating)] });

  const page = await openApp({ as: await server.signIn(), path: '/place/vik' });
  await page
    .getByTestId('rating-row')
    .filter({ hasText: rating.comment })
    .getByRole('button', { name: 'Report comment' })
    .click();
  await page.getByRole('button', { name: 'Encourages danger or damage to nature' }).click();

  await expect
    .poll(() => server.sql('select reason from comment_reports where author_id = $1', [author.id]))
    .toEqual([{ reason: 'unsafe' }]);
});
