import type { Foundation, Startable } from '@/services/foundation';

export interface PushService extends Startable {
  /** Shows the system prompt if it is still available. Resolves with whether it is granted. */
  requestPermission(): Promise<boolean>;
}

export function createPush({ device }: Foundation): PushService {
  return { requestPermission: device.alerts.requestPermission };
}
