import { MINUTE_MS } from '@varda/core/clock';
import type { Fix } from '@varda/core/position/fix';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { report } from '@/lib/report';
import { createSerialQueue } from '@/lib/serial-queue';
import { readValue, writeValue } from '@/services/db/repositories/values.repo';
import type { Foundation, Startable } from '@/services/foundation';
import { NO_LOCATION_PERMISSION, type LocationPermission } from './location-provider';

export interface PositionState {
  permission: LocationPermission;
  /** The current fix, else the last stored one. Always null without permission. */
  fix: Fix | null;
}

type FixHandler = (fix: Fix) => Promise<void>;

/** The permission and the latest fix. It sends nothing to the server. */
export interface Locator extends Required<Startable> {
  state: StoreApi<PositionState>;
  /** Shows the system prompt if it is still available. Resolves with `permission.granted`. */
  requestPermission(): Promise<boolean>;
  /** Like `requestPermission`, but opens the system settings when no prompt is available. */
  enableLocation(): Promise<void>;
  /** Requests a new fix and resolves with `state.fix`. */
  refreshFix(): Promise<Fix | null>;
  /** Requests the next missing part of precise background access, by prompt or system settings. */
  enableBackgroundLocation(): Promise<void>;
  /** Stores `fix` unless a newer one is known, and passes it to the `onFix` handlers either way. */
  acceptFix(fix: Fix): Promise<void>;
  onFix(handler: FixHandler): void;
  /** Deletes the persisted fix. `state.fix` remains, because a guest needs it for 112. */
  deleteStoredFix(): Promise<void>;
}

const LAST_FIX_KEY = 'last-fix';
const PERSIST_INTERVAL_MS = MINUTE_MS;

export function createLocator({ device, db, clock, conditions }: Foundation): Locator {
  const { location } = device;
  const state = createStore<PositionState>(() => ({
    permission: NO_LOCATION_PERMISSION,
    fix: null,
  }));
  const enqueue = createSerialQueue();
  const fixHandlers: FixHandler[] = [];
  let stopWatching: (() => void) | undefined;
  let persistedAtMs = 0;
  let isRunning = false;
  let hasRequestedBackground = false;

  async function storeFix(fix: Fix): Promise<void> {
    const { fix: currentFix, permission } = state.getState();
    if (!permission.granted) return;
    const nowMs = clock.now().getTime();
    const currentMs = currentFix ? Date.parse(currentFix.fixAt) : 0;
    // A stored fix from the future predates a clock correction, and must not block new ones.
    if (Date.parse(fix.fixAt) < currentMs && currentMs <= nowMs) return;
    state.setState({ fix });
    if (Math.abs(nowMs - persistedAtMs) < PERSIST_INTERVAL_MS) return;
    persistedAtMs = nowMs;
    await db.write([], (sql) => writeValue(sql, LAST_FIX_KEY, fix));
  }

  async function acceptFix(fix: Fix): Promise<void> {
    await Promise.all([storeFix(fix), ...fixHandlers.map((handler) => handler(fix))]);
  }

  async function updateWatcher(): Promise<void> {
    const shouldWatch =
      isRunning && conditions.getState().foreground && state.getState().permission.granted;
    if (shouldWatch) {
      stopWatching ??= await location.watchFixes((fix) => acceptFix(fix).catch(report));
    } else {
      stopWatching?.();
      stopWatching = undefined;
    }
  }

  async function refreshPermission(): Promise<void> {
    const permission = await location.getPermission();
    if (!shallow(permission, state.getState().permission)) {
      state.setState(permission.granted ? { permission } : { permission, fix: null });
    }
    await enqueue(updateWatcher);
  }

  async function requestPermission(): Promise<boolean> {
    await location.requestForegroundPermission();
    await refreshPermission();
    return state.getState().permission.granted;
  }

  async function enableLocation(): Promise<void> {
    if (state.getState().permission.canRequest) await requestPermission();
    else await device.handover.openSettings();
  }

  async function enableBackgroundLocation(): Promise<void> {
    const { granted, background } = state.getState().permission;
    if (!granted) return enableLocation();
    // After "Allow Once", iOS denies the request without a prompt, so a retry opens the settings.
    const canPrompt = !background && !hasRequestedBackground;
    hasRequestedBackground = true;
    if (canPrompt && (await location.requestBackgroundPermission())) await refreshPermission();
    else await device.handover.openSettings();
  }

  return {
    state,
    requestPermission,
    enableLocation,
    enableBackgroundLocation,
    acceptFix,
    onFix: (handler) => void fixHandlers.push(handler),
    deleteStoredFix: () => db.write([], (sql) => writeValue(sql, LAST_FIX_KEY, null)),
    async refreshFix() {
      const fix = state.getState().permission.granted ? await location.getCurrentFix() : null;
      if (fix) await acceptFix(fix);
      return state.getState().fix;
    },
    async load() {
      const [permission, fix] = await Promise.all([
        location.getPermission(),
        db.read((sql) => readValue<Fix>(sql, LAST_FIX_KEY)),
      ]);
      state.setState({ permission, fix: permission.granted ? fix : null });
    },
    run() {
      isRunning = true;
      enqueue(updateWatcher).catch(report);
      const unsubscribe = conditions.subscribe((current, previous) => {
        if (current.foreground !== previous.foreground) refreshPermission().catch(report);
      });
      return () => {
        isRunning = false;
        unsubscribe();
        enqueue(updateWatcher).catch(report);
      };
    },
  };
}
