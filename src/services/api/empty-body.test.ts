import { expect, onTestFinished, test, vi } from 'vitest';
import { startCaptivePortal } from '../../../test/support/captive-portal.ts';
import { createMemoryPhone } from '../../../test/support/device/memory-phone.ts';

// The app logs each background request that reaches the portal.
vi.spyOn(console, 'warn').mockReturnValue();

test.each([
  ['deletePhoto', (app) => app.photos.deletePhoto({ id: crypto.randomUUID() })],
  ['deleteImport', (app) => app.imports.deleteImport(crypto.randomUUID())],
  ['requestCode', (app) => app.account.requestCode('anna@example.test')],
])('%s rejects if a captive portal answers with status 200', async (_name, sendRequest) => {
  const phone = await createMemoryPhone(await startCaptivePortal());
  onTestFinished(phone.kill);
  await expect(sendRequest(await phone.launch())).rejects.toThrow();
});
