import type { Point } from '@varda/core/geo';
import { onTestFinished } from 'vitest';
import type { Device } from '@/services/device/device';
import type { Client, Traveller } from '../client.ts';
import { createFix } from '../safety.ts';
import { createMemoryPhone } from './memory-phone.ts';

interface Options {
  position?: Point | null;
  device?: Partial<Device>;
}

/** Launches the app with full location permission. The phone is killed when the test ends. */
export async function launchSignedInPhone(
  server: Client,
  { token, user }: Traveller,
  { position, device }: Options = {}
) {
  const phone = await createMemoryPhone(server.url, device);
  onTestFinished(phone.kill);
  phone.location.grantPermission();
  if (position) phone.location.emitFix(createFix(position));
  const app = await phone.launch();
  await app.session.begin({ token, user });
  return { phone, app };
}
