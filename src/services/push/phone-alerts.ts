import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type AndroidChannel,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { fetch } from 'expo/fetch';
import { Platform } from 'react-native';
import { report } from '@/lib/report';
import type { AlertProvider, LocalNotification, NotificationChannel } from './alert-provider';

const CATCH_UP_TASK = 'varda-catch-up';
/** The minimum that both systems accept. */
const CATCH_UP_INTERVAL_MINUTES = 15;

const CHANNELS: Record<NotificationChannel, Omit<AndroidChannel, 'id' | 'name'>> = {
  alarm: {
    importance: AndroidImportance.HIGH,
    sound: 'default',
    bypassDnd: true,
    vibrationPattern: [200, 900, 200, 900, 200, 900],
  },
  tracking: { importance: AndroidImportance.HIGH, sound: 'default' },
  quake: { importance: AndroidImportance.HIGH, sound: 'default' },
  community: { importance: AndroidImportance.DEFAULT, sound: 'default' },
  quake_swarm: { importance: AndroidImportance.LOW, vibration: false },
  connection: { importance: AndroidImportance.LOW, vibration: false, badge: false },
};

/** On Android, Notifee parses titles and bodies as HTML. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>');
}

function toNotifeeNotification(notification: LocalNotification): Notification {
  const { id, channel, path, isInsistent = false } = notification;
  const body = escapeText(notification.body);
  const isAlarm = channel === 'alarm';
  return {
    id,
    title: escapeText(notification.title),
    body,
    data: { path },
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      loopSound: isInsistent,
      ...(isAlarm && { category: AndroidCategory.ALARM }),
    },
    ios: {
      threadId: channel,
      ...(CHANNELS[channel].sound
        ? { sound: 'default', interruptionLevel: isAlarm ? 'timeSensitive' : 'active' }
        : { interruptionLevel: 'passive' }),
    },
  };
}

function createKeepAlive(): AlertProvider['setKeepAlive'] {
  if (Platform.OS !== 'android') return async () => {};
  let finishTask: (() => void) | undefined;
  // React Native runs timers in the background only while a headless task is pending.
  notifee.registerForegroundService(() => new Promise((resolve) => (finishTask = resolve)));

  return async (notification) => {
    if (!notification) {
      await notifee.stopForegroundService();
      return finishTask?.();
    }
    const { android, ...fields } = toNotifeeNotification(notification);
    await notifee.displayNotification({
      ...fields,
      android: {
        ...android,
        ongoing: true,
        asForegroundService: true,
        foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MANIFEST],
      },
    });
  };
}

async function getPermission(): ReturnType<AlertProvider['getPermission']> {
  const settings = await notifee.getNotificationSettings();
  const granted = settings.authorizationStatus === AuthorizationStatus.AUTHORIZED;
  if (Platform.OS !== 'android') {
    return { granted, lacksExactAlarms: false, isBatteryOptimized: false };
  }
  return {
    granted: granted && !(await notifee.isChannelBlocked('alarm')),
    lacksExactAlarms: settings.android.alarm === AndroidNotificationSetting.DISABLED,
    isBatteryOptimized: await notifee.isBatteryOptimizationEnabled(),
  };
}

export function createPhoneAlerts(): AlertProvider {
  return {
    getPermission,
    async requestPermission() {
      await notifee.requestPermission();
    },
    openSettings: (page) =>
      page === 'battery'
        ? notifee.openBatteryOptimizationSettings()
        : notifee.openAlarmPermissionSettings(),

    setChannelNames: (names) =>
      notifee.createChannels(
        Object.entries(names).map(([id, name]) => ({
          id,
          name,
          ...CHANNELS[id as NotificationChannel],
        }))
      ),

    async displayNotification(notification) {
      await notifee.cancelTriggerNotification(notification.id);
      await notifee.displayNotification(toNotifeeNotification(notification));
    },

    async scheduleNotification(notification, fireAt) {
      // Without the permission, Notifee silently drops an exact alarm.
      const { lacksExactAlarms } = await getPermission();
      const type = lacksExactAlarms
        ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
      await notifee.createTriggerNotification(toNotifeeNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: fireAt.getTime(),
        alarmManager: { type },
      });
    },

    cancelNotification: (id) => notifee.cancelNotification(id),
    async listDisplayedIds() {
      const displayed = await notifee.getDisplayedNotifications();
      return displayed.flatMap(({ notification }) => notification.id ?? []);
    },
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    setKeepAlive: createKeepAlive(),
    fetchStream: fetch,

    onTap(handler) {
      function handlePress(notification?: Notification): void {
        const path = notification?.data?.path;
        if (typeof path === 'string') handler(path);
      }
      async function handleEvent({ type, detail }: Event): Promise<void> {
        if (type === EventType.PRESS) handlePress(detail.notification);
      }
      notifee.onForegroundEvent(handleEvent);
      notifee.onBackgroundEvent(handleEvent);
      notifee.getInitialNotification().then((launch) => handlePress(launch?.notification), report);
    },

    onBackgroundRun(handler) {
      defineTask(CATCH_UP_TASK, async () => {
        await handler();
        return BackgroundTaskResult.Success;
      });
      registerTaskAsync(CATCH_UP_TASK, { minimumInterval: CATCH_UP_INTERVAL_MINUTES }).catch(
        report
      );
    },
  };
}
