import type { SignedIn } from '@varda/core/account/user';
import { test as baseTest, onTestFinished, vi } from 'vitest';
import type { Device } from '@/services/device/device';
import { createMemoryPhone } from '../device/memory-phone.ts';
import { startFaultProxy, type FaultProxy } from './fault-proxy.ts';
import { startMemoryServer, type MemoryServer } from './memory-server.ts';

/** A signed-in phone that is offline except during `syncOnce`, so a test controls each exchange. */
export async function launchOfflinePhone(
  apiUrl: string,
  signedIn: SignedIn,
  overrides: Partial<Device> = {}
) {
  const device = await createMemoryPhone(apiUrl, overrides);
  onTestFinished(device.kill);
  device.set({ online: false });
  const phone = {
    ...device,
    app: await device.launch(),
    async relaunch() {
      phone.app = await device.launch();
    },
    /** Resolves with whether the exchange succeeded. */
    async syncOnce() {
      device.set({ online: true });
      const succeeded = await phone.app.sync.flush();
      device.set({ online: false });
      return succeeded;
    },
  };
  await phone.app.session.begin(signedIn);
  return phone;
}

export type OfflinePhone = Awaited<ReturnType<typeof launchOfflinePhone>>;

interface Fixtures {
  server: MemoryServer;
  proxy: FaultProxy;
  user: Awaited<ReturnType<MemoryServer['signIn']>>;
  /** Reaches `server` through `proxy`. */
  phone: OfflinePhone;
  /** The same user's other phone, which reaches `server` directly. */
  secondPhone: OfflinePhone;
}

export const test = baseTest.extend<Fixtures>({
  async server({ task: _task }, provide) {
    const server = await startMemoryServer();
    await provide(server);
    await server.close();
  },
  async proxy({ server }, provide) {
    const proxy = await startFaultProxy(server.url);
    // The app logs each injected failure.
    const warn = vi.spyOn(console, 'warn').mockReturnValue();
    await provide(proxy);
    await proxy.close();
    warn.mockRestore();
  },
  user: async ({ server }, provide) => provide(await server.signIn()),
  phone: async ({ proxy, user }, provide) => provide(await launchOfflinePhone(proxy.url, user)),
  secondPhone: async ({ server, user }, provide) =>
    provide(await launchOfflinePhone(server.url, user)),
});
