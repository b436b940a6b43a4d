import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { CAIRN_STONES } from '../src/constants/cairn';

const NOTIFEE_SERVICE = 'app.notifee.core.ForegroundService';

const PERMISSIONS = [
  'POST_NOTIFICATIONS',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_SPECIAL_USE',
  'SCHEDULE_EXACT_ALARM',
  // expo-task-manager 57 schedules persisted jobs without declaring it.
  'RECEIVE_BOOT_COMPLETED',
].map((name) => `android.permission.${name}`);

/** Notifee declares its service as `shortService`, which Android 14 stops after three minutes. */
const withSpecialUseService: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const subtype = {
      'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
      'android:value': 'Holds the connection that delivers overdue-traveller and earthquake alerts',
    };
    const service = {
      $: {
        'android:name': NOTIFEE_SERVICE,
        'android:foregroundServiceType': 'specialUse',
        'tools:replace': 'android:foregroundServiceType',
      },
      property: [{ $: subtype }],
    };
    const otherServices = (application.service ?? []).filter(
      ({ $ }) => $['android:name'] !== NOTIFEE_SERVICE
    );
    application.service = [...otherServices, service];
    return modConfig;
  });

/** The status bar needs a single-colour icon. */
const withNotificationIcon: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/drawable');
      await mkdir(directory, { recursive: true });
      await writeFile(
        join(directory, 'ic_notification.xml'),
        `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp"
  android:viewportWidth="100" android:viewportHeight="100">
  <path android:fillColor="#FFFFFF" android:pathData="${CAIRN_STONES.join('')}" />
</vector>
`
      );
      return modConfig;
    },
  ]);

/** Lets an alarm break through an iOS Focus mode. */
const withTimeSensitiveNotifications: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    modConfig.modResults['com.apple.developer.usernotifications.time-sensitive'] = true;
    return modConfig;
  });

const withPushService: ConfigPlugin = (config) =>
  withPlugins(config, [
    [AndroidConfig.Permissions.withPermissions, PERMISSIONS],
    withSpecialUseService,
    withNotificationIcon,
    withTimeSensitiveNotifications,
  ]);

export default withPushService;
