import { loadBundledPlaces } from '@varda/content/catalogue';
import { MINUTE_MS } from '@varda/core/clock';
import type { Client, Traveller } from '../support/client.ts';
import { createFriendship, requireSuccess } from '../support/community.ts';
import { createItem, createPut, createRating, createTrip } from '../support/sync/fixtures.ts';
import { pushTrip } from '../support/sync/push-trip.ts';

const STOPS = [
  { placeId: 'seljalandsfoss', startTime: '10:00', endTime: '11:00' },
  { placeId: 'skogafoss', startTime: '11:45', endTime: '13:00' },
  { placeId: 'reynisfjara', startTime: '14:00', endTime: '15:00' },
  { placeId: 'fjadrargljufur', startTime: '16:30', endTime: '17:30' },
];

/** Moves the clock to a September morning of next year, and returns that year. */
export async function advanceToSeptember(server: Client) {
  const now = await server.now();
  const year = now.getUTCFullYear() + 1;
  await server.advance((Date.parse(`${year}-09-08T09:30:00Z`) - now.getTime()) / MINUTE_MS);
  return year;
}

/** Returns a user with one friend. Both have rated Skógafoss. */
export async function seedUser(server: Client) {
  const user = await server.signIn('lena.fischer');
  const friend = await server.signIn('jonas.weber');
  await createFriendship(user, friend);
  for (const author of [user, friend]) {
    const rating = createRating({ id: 'skogafoss', stars: 5, recommend: false });
    await requireSuccess(author.post('/sync/edits', { edits: [createPut('rating', rating)] }));
  }
  return user;
}

/** Returns the path of the trip day that has the `STOPS`. */
export async function seedTripDay(user: Traveller, year: number) {
  const trip = createTrip({ startDate: `${year}-09-12`, endDate: `${year}-09-21` });
  const date = `${year}-09-13`;
  const placesById = Object.fromEntries(loadBundledPlaces().map((place) => [place.id, place]));
  const items = STOPS.map((stop, sortIndex) => {
    const { name, lat, lng } = placesById[stop.placeId];
    return createItem(trip.id, { ...stop, title: name.en, lat, lng, date, sortIndex });
  });
  await pushTrip(user, trip, items);
  return `/trip/${trip.id}?date=${date}`;
}
