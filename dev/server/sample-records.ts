import { randomUUID } from 'node:crypto';
import type { Rating } from '@varda/core/ratings/rating';
import type { Draft, Kind } from '@varda/core/sync/kinds';
import type { Edit } from '@varda/core/sync/protocol';
import { createItem } from '@varda/core/trips/items';
import { SORT_INDEX_GAP } from '@varda/core/trips/order';
import { shiftDate, wallDateOf } from '@varda/core/wall-time';
import type { Context } from '@varda/server/context';
import { getPlace } from '@varda/server/places/places.service';

type SampleRating = Pick<Rating, 'id' | 'stars' | 'comment' | 'recommend'>;

export const ANNA_RATINGS: SampleRating[] = [
  { id: 'bruarfoss', stars: 5, recommend: true, comment: 'The water really is that blue.' },
  { id: 'kerid', stars: 3, recommend: false, comment: 'Pretty, but a short stop.' },
];

export const BJORN_RATINGS: SampleRating[] = [
  { id: 'gljufrabui', stars: 5, recommend: true, comment: 'Wear waterproofs. You will get wet.' },
  { id: 'hengifoss', stars: 4, recommend: true, comment: 'Uphill all the way, and worth it.' },
];

const TRIP_STOPS = [
  { dayIndex: 0, startTime: '11:00', placeId: 'seljalandsfoss' },
  { dayIndex: 0, startTime: '13:30', placeId: 'skogafoss' },
  { dayIndex: 1, startTime: '11:00', placeId: 'dyrholaey' },
  { dayIndex: 1, startTime: '14:00', placeId: 'fjadrargljufur' },
  { dayIndex: 2, startTime: '11:00', placeId: 'jokulsarlon' },
];

function createEdit<K extends Kind>(kind: K, record: Draft<K> & { id: string }, now: Date): Edit {
  const updatedAt = now.toISOString();
  return { editId: randomUUID(), kind, id: record.id, updatedAt, record: { ...record, updatedAt } };
}

export function createRatingEdits(ratings: SampleRating[], now: Date): Edit[] {
  const createdAt = now.toISOString();
  return ratings.map((rating) => createEdit('rating', { ...rating, createdAt }, now));
}

/** A three-day trip that starts today. */
export async function createTripEdits(context: Context): Promise<Edit[]> {
  const now = context.clock.now();
  const dates = [0, 1, 2].map((index) => shiftDate(wallDateOf(now), index));
  const trip: Draft<'trip'> = {
    id: randomUUID(),
    title: 'South Coast',
    startDate: dates[0],
    endDate: dates[2],
    vehicle: '2wd',
    createdAt: now.toISOString(),
  };
  const edits = [createEdit('trip', trip, now)];

  for (const [index, { dayIndex, startTime, placeId }] of TRIP_STOPS.entries()) {
    const { name, lat, lng } = await getPlace(context, placeId);
    const fields = { title: name.en, date: dates[dayIndex], startTime, placeId, lat, lng };
    const item = createItem({ ...fields, kind: 'place' }, randomUUID(), trip.id);
    edits.push(createEdit('planItem', { ...item, sortIndex: index * SORT_INDEX_GAP }, now));
  }
  return edits;
}
