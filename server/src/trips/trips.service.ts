import { planItemSchema, tripSchema, type Trip } from '@varda/core/trips/trip';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { notFound } from '../http/refusal.ts';
import { selectTripJson, selectTrips } from './trips.repo.ts';

export const tripWithItemsSchema = z.object({ trip: tripSchema, items: z.array(planItemSchema) });
export type TripWithItems = z.infer<typeof tripWithItemsSchema>;

export async function listTrips({ db }: Context, userId: string): Promise<Trip[]> {
  return z.array(tripSchema).parse(await selectTrips(db, userId));
}

/** Returns `TripWithItems` as JSON text. Records are validated when written, so not again here. */
export async function getTripJson(
  { pool }: Context,
  userId: string,
  tripId: string
): Promise<string> {
  const json = await selectTripJson(pool, { userId, tripId });
  if (!json) throw notFound('trip');
  return json;
}

/** Throws a 404 if `tripId` is unknown, deleted or another user's. */
export async function getTripWithItems(
  context: Context,
  userId: string,
  tripId: string
): Promise<TripWithItems> {
  return tripWithItemsSchema.parse(JSON.parse(await getTripJson(context, userId, tripId)));
}
