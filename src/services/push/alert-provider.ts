import type { PushChannel } from '@varda/core/push/message';

/** `quake_swarm` and `connection` are silent. */
export type NotificationChannel = PushChannel | 'quake_swarm' | 'connection';

export interface LocalNotification {
  /** A notification replaces a displayed or scheduled one with the same id. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** The app route that a tap opens. */
  path: string;
  /** On Android, repeats the sound until the notification is seen. */
  isInsistent?: boolean;
}

export interface NotificationPermission {
  /** Notifications are permitted, and on Android the alarm channel is not blocked. */
  granted: boolean;
  /** Android only: scheduled reminders can fire late. */
  lacksExactAlarms: boolean;
  /** Android only: the system may stop the keep-alive service or refuse to restart it. */
  isBatteryOptimized: boolean;
}

type SettingsPage = 'exact_alarms' | 'battery';

interface StreamResponse {
  status: number;
  body: ReadableStream<Uint8Array> | null;
}

export interface AlertProvider {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  openSettings(page: SettingsPage): Promise<void>;
  /** Creates the Android channels, or renames them. */
  setChannelNames(names: Record<NotificationChannel, string>): Promise<void>;
  displayNotification(notification: LocalNotification): Promise<void>;
  /** `fireAt` must be in the future. */
  scheduleNotification(notification: LocalNotification, fireAt: Date): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  listDisplayedIds(): Promise<string[]>;
  listScheduledIds(): Promise<string[]>;
  /** Starts or (with null) stops the Android foreground service that keeps the app running. */
  setKeepAlive(notification: LocalNotification | null): Promise<void>;
  /** A `fetch` whose response body can be read as it arrives. */
  fetchStream(
    url: string,
    init: { headers: Record<string, string>; signal: AbortSignal }
  ): Promise<StreamResponse>;
  /** Handlers must be set while the entry module runs: a background launch mounts nothing. */
  onTap(handler: (path: string) => void): void;
  onBackgroundRun(handler: () => Promise<void>): void;
}
