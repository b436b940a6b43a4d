import type { AlertProvider } from './alert-provider';

export function createPhoneAlerts(): AlertProvider {
  return {};
}
