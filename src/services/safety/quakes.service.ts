import { userSchema, type User } from '@varda/core/account/user';
import { isInside, type Point } from '@varda/core/geo';
import { QUAKE_ALERT_AREA, quakeListSchema, type QuakeList } from '@varda/core/hazards/quake';
import { combineUnsubscribes } from '@/lib/combine-unsubscribes';
import type { Foundation } from '@/services/foundation';
import type { Position } from '@/services/position/position.service';
import type { Push } from '@/services/push/push.service';
import { createCachedResource, type CachedResource } from './cached-resource';

/** The position that the server measures a user's alert radius from. */
export interface AlertOrigin extends Point {
  fixAt: string;
}

export interface Quakes extends CachedResource<QuakeList> {
  /** Reports the current position, then returns the origin that the server now uses. */
  fetchAlertOrigin(): Promise<AlertOrigin | null>;
}

/** Returns null if the server holds no fix in or near Iceland for `user`. */
export function getAlertOrigin({ lastLat, lastLng, lastSeenAt }: User): AlertOrigin | null {
  if (lastLat === null || lastLng === null || lastSeenAt === null) return null;
  const origin = { lat: lastLat, lng: lastLng, fixAt: lastSeenAt };
  return isInside(origin, QUAKE_ALERT_AREA) ? origin : null;
}

export function createQuakes(
  dependencies: Foundation & { position: Position; push: Push }
): Quakes {
  const { api, position, push } = dependencies;
  const resource = createCachedResource(dependencies, { path: '/quakes', schema: quakeListSchema });

  return {
    ...resource,
    async fetchAlertOrigin() {
      await position.reportNow();
      return getAlertOrigin(await api.call('GET', '/me', { reply: userSchema }));
    },
    run: () =>
      combineUnsubscribes([
        resource.run(),
        push.onReceive(({ kind }) => {
          if (kind === 'quake') void resource.refreshCache();
        }),
      ]),
  };
}
