import { MINUTE_MS } from '@varda/core/clock';
import type { Point } from '@varda/core/geo';
import type { PushBatch, PushMessage } from '@varda/core/push/message';
import { createParser } from 'eventsource-parser';
import type { Client, Traveller } from './client.ts';

type SqlClient = Client & { sql(statement: string, values?: unknown[]): Promise<unknown> };

export const DESTINATION = { lat: 64.3271, lng: -20.1199 };
export const ON_THE_WAY = { lat: 64.25551, lng: -21.12972 };

const METRES_PER_DEGREE_LAT = 111_195;

export function moveNorth({ lat, lng }: Point, distanceM: number): Point {
  return { lat: lat + distanceM / METRES_PER_DEGREE_LAT, lng };
}

export function createFix(point: Point, fixAt = new Date()) {
  return { ...point, accuracyM: 10, fixAt: fixAt.toISOString() };
}

export function addMinutes(instant: Date | string, minutes: number): string {
  return new Date(new Date(instant).getTime() + minutes * MINUTE_MS).toISOString();
}

export async function addFriend(server: SqlClient, traveller: Traveller, name = 'bjorn') {
  const friend = await server.signIn(name);
  await server.sql(
    `insert into friendships (requester_id, addressee_id, status, created_at)
     values ($1, $2, 'accepted', $3)`,
    [traveller.id, friend.id, await server.now()]
  );
  return friend;
}

/** A new traveller, their friend, and API shortcuts for one safety trip that has not started. */
export async function prepareSafetyTrip(server: SqlClient) {
  const traveller = await server.signIn('anna');
  const contact = await addFriend(server, traveller);
  const tripId = crypto.randomUUID();
  const path = `/safety-trips/${tripId}`;

  return {
    traveller,
    contact,
    tripId,
    path,
    /** The expected arrival defaults to 15 minutes from now. */
    async start(overrides: object = {}) {
      const now = await server.now();
      return traveller.post('/safety-trips', {
        id: tripId,
        contactUserId: contact.id,
        destLat: DESTINATION.lat,
        destLng: DESTINATION.lng,
        destName: 'Gullfoss',
        expectedArrival: addMinutes(now, 15),
        tappedAt: now,
        ...overrides,
      });
    },
    async checkIn(action: string, overrides: object = {}) {
      const body = { actionId: crypto.randomUUID(), tappedAt: await server.now(), ...overrides };
      return traveller.post(`${path}/${action}`, body);
    },
    async reportFix(point: Point, overrides: object = {}) {
      const body = { ...point, accuracyM: 10, fixAt: await server.now(), ...overrides };
      return traveller.post('/me/position', body);
    },
    getTrip: async () => (await traveller.get(path)).body,
  };
}

export async function startSafetyTrip(server: SqlClient) {
  const fixture = await prepareSafetyTrip(server);
  const response = await fixture.start();
  if (response.status !== 200) throw new Error(`POST /safety-trips returned ${response.status}`);
  return { ...fixture, trip: response.body };
}

export async function listPushKinds(server: Client, user: { id: string }): Promise<string[]> {
  return (await server.pushesTo(user.id)).map((push: PushMessage) => push.kind);
}

/** Opens the user's push stream and resolves once the replay has arrived. */
export async function openPushStream(url: string, token: string, since?: string) {
  const controller = new AbortController();
  const response = await fetch(`${url}/pushes/stream${since ? `?since=${since}` : ''}`, {
    headers: { authorization: `Bearer ${token}` },
    signal: controller.signal,
  });
  const stream = { pushes: [] as PushMessage[], isClosed: false, close: () => controller.abort() };

  await new Promise<void>((resolve) => {
    const parser = createParser({
      onEvent({ data }) {
        stream.pushes.push(...(JSON.parse(data) as PushBatch).pushes);
        resolve();
      },
    });
    const sink = new WritableStream<string>({ write: (chunk) => parser.feed(chunk) });
    const piping = response.body?.pipeThrough(new TextDecoderStream()).pipeTo(sink);
    void Promise.allSettled([piping]).then(() => (stream.isClosed = true));
  });
  return stream;
}
