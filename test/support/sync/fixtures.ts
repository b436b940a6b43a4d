import type { Edit } from '@varda/core/sync/protocol';

/** In the past for every test server, so it is never clamped. */
const BASE_TIME_MS = Date.parse('2026-06-01T12:00:00Z');

/** An ISO instant `seconds` after a fixed time in the past. */
export function createTimestamp(seconds = 0) {
  return new Date(BASE_TIME_MS + seconds * 1000).toISOString();
}

export function createTrip(overrides = {}) {
  return {
    id: crypto.randomUUID() as string,
    title: 'Ring Road',
    startDate: '2027-07-01',
    endDate: '2027-07-10',
    vehicle: '2wd' as const,
    createdAt: createTimestamp(),
    ...overrides,
  };
}

export function createItem(tripId: string, overrides = {}) {
  return {
    id: crypto.randomUUID() as string,
    tripId,
    date: '2027-07-01',
    endDate: null,
    startTime: '10:00',
    endTime: '11:00',
    kind: 'place' as const,
    title: 'Gullfoss',
    note: null,
    placeId: 'gullfoss',
    lat: 64.3271,
    lng: -20.1199,
    address: null,
    bookingRef: null,
    driveMinutesFromPrev: null,
    sortIndex: 1024,
    source: 'manual' as const,
    ...overrides,
  };
}

export function createSavedPlace(placeId = 'gullfoss') {
  return { id: placeId, savedAt: createTimestamp() };
}

export function createRating(overrides = {}) {
  return {
    id: 'gullfoss',
    stars: 4,
    comment: 'Bring a raincoat',
    recommend: true,
    createdAt: createTimestamp(),
    ...overrides,
  };
}

export function createPut(
  kind: string,
  record: { id: string } & Record<string, unknown>,
  updatedAt = createTimestamp()
): Edit {
  return { ...createDeletion(kind, record.id, updatedAt), record: { ...record, updatedAt } };
}

export function createDeletion(kind: string, id: string, updatedAt = createTimestamp()): Edit {
  return { editId: crypto.randomUUID(), kind, id, updatedAt, record: null };
}
