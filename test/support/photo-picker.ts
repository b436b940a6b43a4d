import type { Page } from '@playwright/test';

/** Taps the button named `buttonName` and picks a file with the content `buffer`. */
export async function pickPhoto(page: Page, buttonName: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}
