import type {
  AlertProvider,
  LocalNotification,
  NotificationPermission,
} from '@/services/push/alert-provider';

export interface NotificationCenter extends AlertProvider {
  system: {
    permission: NotificationPermission;
    keepAlive: LocalNotification | null;
    displayed: Map<string, LocalNotification>;
    scheduled: Map<string, { notification: LocalNotification; fireAt: Date }>;
    /** Every display call, oldest first. */
    history: LocalNotification[];
  };
  tapNotification(id: string): void;
  fireDueNotifications(now: Date): void;
  runBackgroundTask(): Promise<void>;
}

/** An in-memory `AlertProvider` for the browser and for tests in Node. */
export function createNotificationCenter(
  onDisplay?: (notification: LocalNotification) => void
): NotificationCenter {
  const system: NotificationCenter['system'] = {
    permission: { granted: true, lacksExactAlarms: false, isBatteryOptimized: false },
    keepAlive: null,
    displayed: new Map(),
    scheduled: new Map(),
    history: [],
  };
  let handleTap: (path: string) => void;
  let handleBackgroundRun: () => Promise<void>;

  function addNotification(notification: LocalNotification): void {
    system.scheduled.delete(notification.id);
    system.displayed.set(notification.id, notification);
    system.history.push(notification);
    onDisplay?.(notification);
  }

  return {
    system,
    getPermission: async () => system.permission,
    requestPermission: async () => {},
    openSettings: async () => {},
    setChannelNames: async () => {},
    displayNotification: async (notification) => addNotification(notification),
    async scheduleNotification(notification, fireAt) {
      system.scheduled.set(notification.id, { notification, fireAt });
    },
    async cancelNotification(id) {
      system.displayed.delete(id);
      system.scheduled.delete(id);
    },
    listDisplayedIds: async () => [...system.displayed.keys()],
    listScheduledIds: async () => [...system.scheduled.keys()],
    async setKeepAlive(notification) {
      system.keepAlive = notification;
    },
    fetchStream: (url, init) => fetch(url, init),
    onTap: (handler) => void (handleTap = handler),
    onBackgroundRun: (handler) => void (handleBackgroundRun = handler),

    tapNotification(id) {
      const notification = system.displayed.get(id);
      system.displayed.delete(id);
      if (notification) handleTap(notification.path);
    },
    fireDueNotifications(now) {
      for (const { notification, fireAt } of system.scheduled.values()) {
        if (fireAt <= now) addNotification(notification);
      }
    },
    runBackgroundTask: () => handleBackgroundRun(),
  };
}
