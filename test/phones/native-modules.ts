import './mapbox';
import 'react-native-gesture-handler/jestSetup';
import { jest } from '@jest/globals';

// The native side of the libraries that jest-expo doesn't cover. A test of one library's behaviour
// replaces its entry with a `jest.mock` of its own.

process.env.EXPO_PUBLIC_API_URL = 'https://api.varda.test';
process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
process.env.EXPO_PUBLIC_OPERATOR_NAME = 'Example ehf.';
process.env.EXPO_PUBLIC_OPERATOR_EMAIL = 'privacy@varda.test';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('@notifee/react-native', () => {
  const notifeeMock = jest.requireActual<{ default: object }>('@notifee/react-native/jest-mock');
  Object.assign(notifeeMock.default, { getInitialNotification: jest.fn(async () => null) });
  return notifeeMock;
});
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo/fetch', () => ({ fetch: jest.fn(() => Promise.reject(new Error('offline'))) }));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock')
);

jest.mock('expo-asset', () => {
  const assetModule = jest.requireActual<{ Asset: object }>('expo-asset');
  const loadAsync = jest.fn(async () => [{ localUri: 'file:///app/asset' }]);
  Object.assign(assetModule.Asset, { loadAsync });
  return assetModule;
});

jest.mock('expo-crypto', () => ({
  ...jest.requireActual<object>('expo-crypto'),
  randomUUID: () => crypto.randomUUID(),
}));

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK: 0,
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: jest.fn(async (key, secret) => void keychain.set(key, secret)),
    deleteItemAsync: jest.fn(async (key) => void keychain.delete(key)),
  };
});

jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const { all, script } = await jest.requireActual('../support/device/sql.ts').openMemorySql();
    return {
      execAsync: script,
      prepareAsync: async (source) => ({
        async executeAsync(values) {
          const rows = await all(source, values);
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: jest.fn(),
      }),
    };
  },
}));

jest.mock('expo-location', () => {
  const undetermined = { granted: false, canAskAgain: true };
  return {
    ...jest.requireActual<object>('expo-location'),
    getForegroundPermissionsAsync: jest.fn(async () => undetermined),
    getBackgroundPermissionsAsync: jest.fn(async () => undetermined),
    hasServicesEnabledAsync: jest.fn(async () => true),
    getCurrentPositionAsync: jest.fn(),
    getLastKnownPositionAsync: jest.fn(async () => null),
    watchPositionAsync: jest.fn(async () => ({ remove: jest.fn() })),
    startLocationUpdatesAsync: jest.fn(),
    startGeofencingAsync: jest.fn(),
  };
});

jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: jest.fn(async () => true),
  unregisterTaskAsync: jest.fn(),
}));

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

jest.mock('expo-camera', () => {
  const permission = { granted: true, canAskAgain: true };
  const readPermission = async () => permission;
  return {
    CameraView: 'CameraView',
    useCameraPermissions: () => [permission, readPermission, readPermission],
  };
});
