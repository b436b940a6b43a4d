import { create } from 'zustand';

/** The id of the last opened or created trip, which "Add to a trip" preselects. */
export const useActiveTripId = create<string | null>(() => null);

export function setActiveTripId(tripId: string): void {
  useActiveTripId.setState(tripId);
}
