import type { StatusRowProps } from '@/components/ui/status-row';
import type { TripPhase } from '@/services/tracking/trip-phase';

export const PHASE_STATUS = {
  failed: 'danger',
  unsent: 'warning',
  unconfirmed: 'warning',
  noContact: 'danger',
  alerted: 'danger',
  alertDue: 'danger',
  overdue: 'danger',
  protected: 'ready',
} satisfies Record<TripPhase, StatusRowProps['status']>;
