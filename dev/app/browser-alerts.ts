import type { AlertProvider } from '@/services/push/alert-provider';

export function createBrowserAlerts(): AlertProvider {
  return {};
}
