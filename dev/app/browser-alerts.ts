import type { Clock } from '@varda/core/clock';
import type { AlertProvider } from '@/services/push/alert-provider';

export function createBrowserAlerts(_clock: Clock): AlertProvider {
  return { requestPermission: async () => true };
}
