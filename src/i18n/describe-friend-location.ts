import { findNearestTown } from '@varda/content/towns';
import type { FriendLocation } from '@varda/core/community/location';
import { distanceKm, isInIceland, type Point } from '@varda/core/geo';
import type { Wording } from './wording';

const MAX_NEAR_DISTANCE_KM = 10;

function describeArea(point: Point, { t, format }: Wording): string {
  if (!isInIceland(point)) return t('locationSharing.abroad');
  const town = findNearestTown(point);
  const townDistanceKm = distanceKm(point, town);
  if (townDistanceKm < MAX_NEAR_DISTANCE_KM) return t('locationSharing.near', { town: town.name });
  const distance = format.distance(townDistanceKm);
  return t('locationSharing.awayFrom', { town: town.name, distance });
}

/** Returns text such as "Near Vík · 5 minutes ago". */
export function describeFriendLocation(
  location: FriendLocation,
  wording: Wording,
  now: Date
): string {
  return `${describeArea(location, wording)} · ${wording.format.age(location.lastSeenAt, now)}`;
}
