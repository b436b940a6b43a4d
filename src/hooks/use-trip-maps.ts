import { useMemo } from 'react';
import { useStore } from 'zustand';
import { summarizeTripMaps, type DownloadSummary } from '@/services/maps/download-status';
import { calculateTripCoverage, type TripGeometry } from '@/services/maps/trip-areas';
import { useApp } from './use-app';
import { useDownloadConsent } from './use-download-consent';

export interface TripMaps extends DownloadSummary {
  /** Starts the missing downloads. Resolves with false if the user refuses mobile data. */
  prepare(geometry?: TripGeometry): Promise<boolean>;
}

/** The state of a trip's offline maps. Memoize `stops` and `lines`. */
export function useTripMaps(tripId: string, { stops, lines }: TripGeometry): TripMaps {
  const app = useApp();
  const packsState = useStore(app.packs.state);
  const conditions = useStore(app.conditions);
  const requestConsent = useDownloadConsent();
  const coverage = useMemo(() => calculateTripCoverage({ stops, lines }), [stops, lines]);
  const summary = useMemo(
    () => summarizeTripMaps(tripId, coverage, packsState, conditions),
    [tripId, coverage, packsState, conditions]
  );

  async function prepare(geometry: TripGeometry = { stops, lines }): Promise<boolean> {
    const requiredCoverage = calculateTripCoverage(geometry);
    const { status, sizeMb } = summarizeTripMaps(
      tripId,
      requiredCoverage,
      app.packs.state.getState(),
      app.conditions.getState()
    );
    if (status === 'ready') return true;
    const options = await requestConsent(sizeMb);
    if (options) await app.packs.downloadTrip(tripId, requiredCoverage, options);
    return options !== null;
  }

  return { ...summary, prepare };
}
