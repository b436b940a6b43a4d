import notifee, { AuthorizationStatus } from '@notifee/react-native';
import type { AlertProvider } from './alert-provider';

export function createPhoneAlerts(): AlertProvider {
  return {
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus === AuthorizationStatus.AUTHORIZED;
    },
  };
}
