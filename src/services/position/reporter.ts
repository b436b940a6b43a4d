import { MINUTE_MS, SECOND_MS } from '@varda/core/clock';
import type { Fix, PositionReport } from '@varda/core/position/fix';
import { createStore } from 'zustand/vanilla';
import { combineUnsubscribes } from '@/lib/combine-unsubscribes';
import { report } from '@/lib/report';
import { PROFILE_TOPIC } from '@/services/account/profile.service';
import { emptyBodySchema } from '@/services/api/empty-body';
import type { Foundation } from '@/services/foundation';
import { onEachOccasion } from '@/services/occasions';
import { reconcileState } from '@/services/reconcile';
import type { Sync } from '@/services/sync/sync.service';
import type { BackgroundUpdateOptions } from './location-provider';
import type { Locator } from './locator';

/** Slightly under ten minutes, so that a background fix that comes early is not skipped. */
const REPORT_INTERVAL_MS = 9.5 * MINUTE_MS;
const RETRY_DELAY_MS = 30 * SECOND_MS;
const DUE_CHECK_INTERVAL_MS = 3 * SECOND_MS;
const TRACKING_FIX_INTERVAL_MS = MINUTE_MS;
const SHARING_FIX_INTERVAL_MS = 5 * MINUTE_MS;

export interface TrackingStatus {
  /** This phone is on an open safety trip. */
  isTracking: boolean;
  /** Keeps the location task running without reports, so that iOS does not suspend the sender. */
  hasUnsentCheckIn: boolean;
}

export interface Reporter {
  setTrackingStatus(status: TrackingStatus): void;
  /** Takes a new fix and sends it, if reporting is enabled. Never rejects. */
  reportNow(): Promise<void>;
  /** Sends the latest known fix if a report is due. Never rejects. */
  reportIfDue(): Promise<void>;
  run(): () => void;
}

/** Sends fixes only while tracking, location sharing or a quake radius is on. */
export function createReporter(
  dependencies: Foundation & { sync: Sync },
  locator: Locator
): Reporter {
  const { api, clock, conditions, db, device, preferences, session, sync, wording } = dependencies;
  const trackingStore = createStore<TrackingStatus>(() => ({
    isTracking: false,
    hasUnsentCheckIn: false,
  }));
  let dueAtMs = 0;

  function isEnabled(): boolean {
    const { user, expired } = session.state.getState();
    if (!user || expired) return false;
    const hasQuakeRadius = user.quakeAlerts && user.quakeRadiusKm !== null;
    return trackingStore.getState().isTracking || user.shareLocation || hasQuakeRadius;
  }

  const canSend = (): boolean => isEnabled() && conditions.getState().online;
  const isDue = (): boolean => clock.now().getTime() >= dueAtMs;

  function setDueIn(delayMs: number): void {
    dueAtMs = clock.now().getTime() + delayMs;
  }

  async function sendFix(fix: Fix | null): Promise<void> {
    if (!fix || !canSend()) return;
    // An old fix is followed up as soon as the receiver has had time for a new one.
    const isFresh = clock.now().getTime() - Date.parse(fix.fixAt) < SHARING_FIX_INTERVAL_MS;
    setDueIn(isFresh ? REPORT_INTERVAL_MS : RETRY_DELAY_MS);
    const forSharing = session.state.getState().user?.shareLocation ?? false;
    const body: PositionReport = {
      ...fix,
      forTracking: trackingStore.getState().isTracking,
      forSharing,
    };
    try {
      await api.call('POST', '/me/position', { body, reply: emptyBodySchema });
    } catch (error) {
      report(error);
      setDueIn(RETRY_DELAY_MS);
    }
  }

  async function reportNow(): Promise<void> {
    if (!canSend()) return;
    setDueIn(RETRY_DELAY_MS);
    try {
      await sendFix(await locator.refreshFix());
    } catch (error) {
      report(error);
    }
  }

  async function reportAfterProfileChange(): Promise<void> {
    if ((await sync.unsent(PROFILE_TOPIC)).length > 0) return;
    await reportNow();
    // Friends see only fixes taken after sharing began, and the first one can be cached.
    setDueIn(RETRY_DELAY_MS);
  }

  function getBackgroundOptions(): BackgroundUpdateOptions | null | undefined {
    const { permission } = locator.state.getState();
    const { isTracking, hasUnsentCheckIn } = trackingStore.getState();
    const isNeeded =
      isTracking || hasUnsentCheckIn ? permission.granted : permission.background && isEnabled();
    if (!isNeeded) return null;
    // Android cannot start the task from the background. A task that already runs continues.
    if (!conditions.getState().foreground) return undefined;
    const { t } = wording();
    return {
      highAccuracy: isTracking,
      intervalMs: isTracking ? TRACKING_FIX_INTERVAL_MS : SHARING_FIX_INTERVAL_MS,
      notification: { title: t('position.service.title'), body: t('position.service.body') },
    };
  }

  return {
    setTrackingStatus: (status) => trackingStore.setState(status),
    reportNow,
    async reportIfDue() {
      if (isDue()) await sendFix(locator.state.getState().fix);
    },
    run() {
      const timer = setInterval(() => {
        if (conditions.getState().foreground && isDue()) void reportNow();
      }, DUE_CHECK_INTERVAL_MS);
      return combineUnsubscribes([
        () => clearInterval(timer),
        onEachOccasion(dependencies, () => void reportNow()),
        db.watch((topics) => {
          if (topics.includes(PROFILE_TOPIC)) reportAfterProfileChange().catch(report);
        }),
        reconcileState({
          conditions,
          stores: [trackingStore, locator.state, session.state, preferences.state],
          getTarget: getBackgroundOptions,
          applyTarget: device.location.setBackgroundUpdates,
        }),
      ]);
    },
  };
}
