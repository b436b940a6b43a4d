import { SECOND_MS } from '@varda/core/clock';
import { PROFILE_TOPIC } from '@/services/account/profile.service';
import { getAlertOrigin, type AlertOrigin } from '@/services/safety/quakes.service';
import { useApp } from './use-app';
import { useLocationPermission } from './use-position';
import { useRemote } from './use-remote';
import { useStored } from './use-stored';
import { useUser } from './use-user';

const ORIGIN_REFRESH_INTERVAL_MS = 60 * SECOND_MS;

/** What the server does with a new quake for this user. */
export type QuakeAlertStatus =
  | { type: 'off' | 'unsent' | 'all_iceland' | 'locating' | 'no_origin' }
  | { type: 'radius'; origin: AlertOrigin };

export function useQuakeAlertStatus(): QuakeAlertStatus {
  const { account, quakes } = useApp();
  const user = useUser();
  const { granted } = useLocationPermission();
  const { data: unsentChange = {} } = useStored(
    ['unsent-profile-change'],
    [PROFILE_TOPIC],
    account.getUnsentProfileChange
  );
  const usesRadius = user !== null && user.quakeAlerts && user.quakeRadiusKm !== null;
  const originQuery = useRemote(['quake-alert-origin', granted], quakes.fetchAlertOrigin, {
    enabled: usesRadius,
    refetchInterval: ORIGIN_REFRESH_INTERVAL_MS,
  });

  const { quakeAlerts, quakeMinMag, quakeRadiusKm } = unsentChange;
  if ([quakeAlerts, quakeMinMag, quakeRadiusKm].some((value) => value !== undefined)) {
    return { type: 'unsent' };
  }
  if (!user?.quakeAlerts) return { type: 'off' };
  if (!usesRadius) return { type: 'all_iceland' };

  // Without a connection, the last downloaded profile stands in for the server's.
  const origin = originQuery.data === undefined ? getAlertOrigin(user) : originQuery.data;
  if (origin) return { type: 'radius', origin };
  return { type: originQuery.isLoading ? 'locating' : 'no_origin' };
}
