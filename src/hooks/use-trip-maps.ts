import { useMemo } from 'react';
import { useStore } from 'zustand';
import { summarizeTripMaps, type DownloadSummary } from '@/services/maps/download-status';
import { calculateTripCoverage, type TripGeometry } from '@/services/maps/trip-areas';
import { useApp } from './use-app';
import { useDownloadConsent } from './use-download-consent';

export interface TripMaps extends DownloadSummary {
  /** Starts the missing downloads. Resolves with false if the user refuses mobile data. */
  prepare(): Promise<boolean>;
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

  return {
    ...summary,
    async prepare() {
      if (summary.status === 'ready') return true;
      const options = await requestConsent(summary.sizeMb);
      if (options) await app.packs.downloadTrip(tripId, coverage, options);
      return options !== null;
    },
  };
}
