import { createStore, type StoreApi } from 'zustand/vanilla';
import { combineUnsubscribes } from '@/lib/combine-unsubscribes';
import { report } from '@/lib/report';
import type { Foundation } from '@/services/foundation';
import type { NotificationPermission } from './alert-provider';

/** The notification permission and the Android channels. */
export interface NotificationSetup {
  /** Null until it has been read. */
  permission: StoreApi<NotificationPermission | null>;
  /** Shows the system prompt if it is still available. Resolves with whether it is granted. */
  requestPermission(): Promise<boolean>;
  /** Like `requestPermission`, but opens the system settings if the permission stays denied. */
  enableNotifications(): Promise<void>;
  /** Resolves once the channels exist. Android drops a notification for an unknown channel. */
  waitForChannels(): Promise<void>;
  run(): () => void;
}

export function createNotificationSetup(foundation: Foundation): NotificationSetup {
  const { conditions, device, preferences, wording } = foundation;
  const permission = createStore<NotificationPermission | null>(() => null);
  let channelCreation: Promise<void> | undefined;

  function createChannels(): Promise<void> {
    const { t } = wording();
    return device.alerts
      .setChannelNames({
        alarm: t('push.channels.alarm'),
        tracking: t('push.channels.tracking'),
        quake: t('push.channels.quake'),
        quake_swarm: t('push.channels.quakeSwarm'),
        community: t('push.channels.community'),
        connection: t('push.channels.connection'),
      })
      .catch(report);
  }

  async function refreshPermission(): Promise<boolean> {
    const current = await device.alerts.getPermission();
    permission.setState(current, true);
    return current.granted;
  }

  async function requestPermission(): Promise<boolean> {
    await device.alerts.requestPermission();
    return refreshPermission();
  }

  return {
    permission,
    requestPermission,
    async enableNotifications() {
      if (!(await requestPermission())) await device.handover.openSettings();
    },
    waitForChannels: () => (channelCreation ??= createChannels()),
    run() {
      refreshPermission().catch(report);
      return combineUnsubscribes([
        conditions.subscribe((current, previous) => {
          if (current.foreground && !previous.foreground) refreshPermission().catch(report);
        }),
        preferences.state.subscribe((current, previous) => {
          if (current.language !== previous.language) channelCreation = createChannels();
        }),
      ]);
    },
  };
}
