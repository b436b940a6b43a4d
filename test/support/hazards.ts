import { HOUR_MS } from '@varda/core/clock';
import type { Point } from '@varda/core/geo';
import type { PushMessage } from '@varda/core/push/message';
import { shiftDate } from '@varda/core/wall-time';
import {
  buildCapMessage,
  buildQuakeFeature,
  buildQuakeReply,
  type CapMessageOptions,
  type QuakeFeatureOptions,
} from '../../dev/server/met-office-replies.ts';
import type { Client, Traveller } from './client.ts';
import { addMinutes } from './safety.ts';
import { createItem, createTrip } from './sync/fixtures.ts';
import { pushTrip } from './sync/push-trip.ts';

/** 3 km NE of Grindavík. */
export const EPICENTRE = { lat: 63.862, lng: -22.39 };
/** Inside the area of `buildCapMessage`. */
export const SKAFTAFELL = { lat: 64.016, lng: -16.966 };

/** Sets the Met Office stand-in's quakes, and runs the poll and the alerts. */
export async function publishQuakes(server: Client, quakes: QuakeFeatureOptions[]) {
  await server.guest.put('/dev/quakes', buildQuakeReply(quakes.map(buildQuakeFeature)));
  await server.advance(0);
}

/** Sets the stand-in's warnings and runs the poll. By default a warning is in force for 6 hours. */
export async function publishWarnings(server: Client, warnings: Partial<CapMessageOptions>[]) {
  const now = await server.now();
  const period = { onset: addMinutes(now, -60), expires: addMinutes(now, 360) };
  const messages = warnings.map((warning) => buildCapMessage({ ...period, ...warning }));
  await server.guest.put('/dev/warnings', messages);
  await server.advance(0);
}

export async function listQuakePushes(server: Client, user: Traveller): Promise<PushMessage[]> {
  return (await server.pushesTo(user.id)).filter(({ kind }: PushMessage) => kind === 'quake');
}

/** Spreads `count` events over the last 47 hours, with Gutenberg-Richter magnitudes. */
export function buildSwarm(
  count: number,
  now: Date,
  nextRandom: () => number
): QuakeFeatureOptions[] {
  return Array.from({ length: count }, (_, index) => ({
    lat: EPICENTRE.lat + (nextRandom() - nextRandom()) * 0.15,
    lng: EPICENTRE.lng + (nextRandom() - nextRandom()) * 0.5,
    time: new Date(now.getTime() - (index / count) * 47 * HOUR_MS),
    magnitude: Math.min(6, 0.5 - Math.log10(1 - nextRandom())),
    properties: { depth: nextRandom() * 10 },
  }));
}

/** Creates a trip with one stop per day, and returns its id. */
export async function seedTrip(user: Traveller, startDate: string, stops: Point[]) {
  const trip = createTrip({ startDate, endDate: shiftDate(startDate, stops.length - 1) });
  const items = stops.map((point, index) =>
    createItem(trip.id, {
      ...point,
      title: `Stop ${index + 1}`,
      placeId: null,
      date: shiftDate(startDate, index),
    })
  );
  await pushTrip(user, trip, items);
  return trip.id;
}
