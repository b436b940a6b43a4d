import { addEventListener, configure } from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import type { Device } from './device';
import { openDatabase } from './expo-database';

/** The device services that work the same on both phones and in a browser. */
export const expoBasics: Pick<Device, 'newId' | 'languages' | 'openDatabase' | 'watchConditions'> =
  {
    newId: randomUUID,
    languages: () => getLocales().map((locale) => locale.languageCode),
    openDatabase,
    watchConditions(listener) {
      // Left on, this probe would call a third party's server.
      configure({ reachabilityShouldRun: () => false });
      addEventListener(({ isConnected, type, details }) =>
        listener({
          online: isConnected !== false,
          metered: type === 'cellular' || details?.isConnectionExpensive === true,
        })
      );

      const reportPresence = (): void =>
        listener({ foreground: AppState.currentState !== 'background' });
      reportPresence();
      AppState.addEventListener('change', reportPresence);
    },
  };
