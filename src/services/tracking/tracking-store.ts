import { isOpen, type SafetyOverview } from '@varda/core/tracking/safety-trip';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { readValue, writeValue } from '@/services/db/repositories/values.repo';
import type { Foundation } from '@/services/foundation';
import type { Sync } from '@/services/sync/sync.service';
import { projectTrip, toCommand, TRACKING_TOPIC, type LocalTrip } from './projection';

export interface FailedStart {
  destName: string;
  /** The API error code. */
  code: string;
}

interface StoredTracking extends SafetyOverview {
  /** When the overview was last fetched. */
  fetchedAt: string | null;
  /** The trip that this phone's fixes belong to. The user's other phones do not track it. */
  deviceTripId: string | null;
  /** This phone's own observation of `departedAt`, which may precede the server's. */
  deviceDepartedAt: string | null;
  failedStart: FailedStart | null;
}

export interface TrackingState extends StoredTracking {
  /** `ownTrip` with the unsent commands applied. */
  trip: LocalTrip | null;
  /** `ownTrip` is open on the server, and a check-in for it is still queued. */
  hasUnsentCheckIn: boolean;
}

export interface TrackingStore {
  state: StoreApi<TrackingState>;
  loadState(): Promise<void>;
  updateState(changes: Partial<StoredTracking>): Promise<void>;
  /** Recomputes `state` after a change to the request queue. */
  publishState(): Promise<void>;
}

const STORAGE_KEY = 'tracking';
const EMPTY: StoredTracking = {
  ownTrip: null,
  watchedTrips: [],
  contacts: [],
  fetchedAt: null,
  deviceTripId: null,
  deviceDepartedAt: null,
  failedStart: null,
};

/** Whether the user is the traveller or the contact of an open trip. */
export function hasOpenTrip({ trip, ownTrip, watchedTrips }: TrackingState): boolean {
  return [trip, ownTrip, ...watchedTrips].some((candidate) => candidate && isOpen(candidate));
}

/** Returns the open trip if this phone is the one that tracks it. */
export function getDeviceTrip({ trip, deviceTripId }: TrackingState): LocalTrip | null {
  return trip && isOpen(trip) && trip.id === deviceTripId ? trip : null;
}

export function createTrackingStore({
  db,
  session,
  sync,
}: Foundation & { sync: Sync }): TrackingStore {
  const state = createStore<TrackingState>(() => ({
    ...EMPTY,
    trip: null,
    hasUnsentCheckIn: false,
  }));
  let stored = EMPTY;

  async function publishState(): Promise<void> {
    const userId = session.getUserId();
    const commands = (await sync.unsent(TRACKING_TOPIC)).map(toCommand);
    if (userId !== session.getUserId()) return;
    const { ownTrip, contacts } = stored;
    const hasCheckIn = commands.some(
      ({ action, tripId }) => action !== 'start' && tripId === ownTrip?.id
    );
    state.setState({
      ...stored,
      trip: projectTrip(ownTrip, commands, contacts),
      hasUnsentCheckIn: ownTrip !== null && isOpen(ownTrip) && hasCheckIn,
    });
  }

  return {
    state,
    publishState,
    async loadState() {
      const userId = session.getUserId();
      stored = EMPTY;
      state.setState(state.getInitialState());
      if (!userId) return;
      const value = await db.read((sql) => readValue<StoredTracking>(sql, STORAGE_KEY, userId));
      if (userId !== session.getUserId()) return;
      stored = value ?? EMPTY;
      await publishState();
    },
    async updateState(changes) {
      const userId = session.getUserId();
      if (!userId) return;
      // Set before any await, so that a request that leaves the queue is never missing from both.
      const value = (stored = { ...stored, ...changes });
      await Promise.all([
        publishState(),
        db.write([], (sql) => writeValue(sql, STORAGE_KEY, value, userId)),
      ]);
    },
  };
}
