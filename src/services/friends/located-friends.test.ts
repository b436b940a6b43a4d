import { expect, test } from 'vitest';
import { WORDING } from '@/i18n/wording';
import { listLocatedFriends, toFriendMarker } from './located-friends';

const LOCATION = { userId: 'bjorn', lat: 64, lng: -20, lastSeenAt: '2027-07-01T12:00:00Z' };
const FRIEND = { id: 'bjorn', displayName: 'Björn Ari Þórsson' };
const TWO_HOURS_LATER = new Date('2027-07-01T14:00:00Z');

test('a marker shows the initials, the first name and the age of the fix', () => {
  const [friend] = listLocatedFriends([LOCATION], [FRIEND], TWO_HOURS_LATER);
  const marker = toFriendMarker(friend, WORDING.en.format, TWO_HOURS_LATER);
  expect(marker).toMatchObject({ badge: 'BÞ', label: 'Björn\n2 hours ago' });
});

test('a cached location is dropped at an age of 24 hours', () => {
  expect(listLocatedFriends([LOCATION], [FRIEND], new Date('2027-07-02T12:00:00Z'))).toEqual([]);
});

test('a cached location of a former friend is dropped', () => {
  expect(listLocatedFriends([LOCATION], [], TWO_HOURS_LATER)).toEqual([]);
});
