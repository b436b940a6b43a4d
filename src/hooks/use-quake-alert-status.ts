import { SECOND_MS } from '@varda/core/clock';
import { useStore } from 'zustand';
import { getAlertOrigin, type AlertOrigin } from '@/services/safety/quakes.service';
import { useApp } from './use-app';
import { useLocationPermission } from './use-position';
import { useRemote } from './use-remote';
import { useUnsentProfileChange } from './use-unsent-profile-change';
import { useUser } from './use-user';

const ORIGIN_REFRESH_INTERVAL_MS = 60 * SECOND_MS;

/** Whether a new quake would be announced on this phone, and if not, why. */
export type QuakeAlertStatus =
  | { type: 'signed_out' }
  | { type: 'notifications_denied' }
  | { type: 'off' | 'unsent' | 'all_iceland' | 'locating' | 'no_origin' }
  | { type: 'radius'; origin: AlertOrigin };

export function useQuakeAlertStatus(): QuakeAlertStatus {
  const { push, quakes, session } = useApp();
  const user = useUser();
  const isSessionExpired = useStore(session.state, ({ expired }) => expired);
  const notificationPermission = useStore(push.permission);
  const { granted } = useLocationPermission();
  const unsentChange = useUnsentProfileChange();
  const usesRadius = user !== null && user.quakeAlerts && user.quakeRadiusKm !== null;
  const originQuery = useRemote(['quake-alert-origin', granted], quakes.fetchAlertOrigin, {
    enabled: usesRadius && !isSessionExpired,
    refetchInterval: ORIGIN_REFRESH_INTERVAL_MS,
  });

  if (!user || isSessionExpired) return { type: 'signed_out' };
  const { quakeAlerts, quakeMinMag, quakeRadiusKm } = unsentChange;
  if ([quakeAlerts, quakeMinMag, quakeRadiusKm].some((value) => value !== undefined)) {
    return { type: 'unsent' };
  }
  if (!user.quakeAlerts) return { type: 'off' };
  if (notificationPermission?.granted === false) return { type: 'notifications_denied' };
  if (!usesRadius) return { type: 'all_iceland' };

  // Without a connection, the last downloaded profile stands in for the server's.
  const origin = originQuery.data === undefined ? getAlertOrigin(user) : originQuery.data;
  if (origin) return { type: 'radius', origin };
  return { type: originQuery.isLoading ? 'locating' : 'no_origin' };
}
