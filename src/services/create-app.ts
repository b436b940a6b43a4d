import { createStore, type StoreApi } from 'zustand/vanilla';
import { report } from '@/lib/report';
import { DatabaseInUse } from './db/database';
import type { Device } from './device/device';
import { createFeatures, type Features } from './features';
import { createFoundation, type Foundation, type Startable } from './foundation';

export type BootStage = 'loading' | 'ready' | 'failed' | 'open_elsewhere';

export interface App extends Foundation, Features {
  boot: StoreApi<BootStage>;
  /** Loads what is stored and begins ongoing work. After a failure it can be called again. */
  start(): Promise<void>;
  stop(): void;
}

/** Builds the whole app without React, because a background launch mounts nothing. */
export function createApp(device: Device): App {
  const boot = createStore<BootStage>(() => 'loading');
  const started = new Promise<void>((resolve) => {
    boot.subscribe((stage) => stage === 'ready' && resolve());
  });
  const foundation = createFoundation(device, started);
  const features = createFeatures(foundation);
  const services: Startable[] = Object.values(features);
  let stops: (() => void)[] = [];

  return {
    ...foundation,
    ...features,
    boot,
    async start() {
      boot.setState('loading');
      try {
        await Promise.all([foundation.preferences.load(), foundation.session.load()]);
        await Promise.all(services.map((service) => service.load?.()));
        stops = services.flatMap((service) => service.run?.() ?? []);
        boot.setState('ready');
      } catch (error) {
        report(error);
        boot.setState(error instanceof DatabaseInUse ? 'open_elsewhere' : 'failed');
      }
    },
    stop: () => stops.forEach((stop) => stop()),
  };
}
