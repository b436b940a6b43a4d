import type { Locator, Page } from '@playwright/test';
import type { Client } from './client.ts';
import { readLatestCode } from './sign-in.ts';

/** A string must match the whole accessible name. */
export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getOfflineBanner(page: Page) {
  return page.getByRole('status').getByText('Offline', { exact: true });
}

/** Sets the Dates field to the 10th to 12th of next month. */
export async function selectThreeDays(page: Page) {
  await getButton(page, /^Dates/).click();
  await getButton(page, 'Next month').click();
  await getButton(page, /day,? 10 /).click();
  await getButton(page, /day,? 12 /).click();
  await getButton(page, 'Done').click();
}

export async function submitEmail(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await getButton(page, 'Send code').click();
  await page.getByLabel('Six-digit code').waitFor();
}

export async function signInByEmail(page: Page, server: Client, email: string) {
  await submitEmail(page, email);
  await page.getByLabel('Six-digit code').fill(await readLatestCode(server, email));
}
