import type { PlanOptions } from '@varda/core/planner/form';
import { useEffect, useRef, useState } from 'react';
import type { FailureTexts } from '@/lib/failure-text';
import type { PlanDraft } from '@/services/planner/planner.service';
import { useAction, type Action } from './use-action';
import { useApp } from './use-app';

interface PlanDraftState {
  draft: PlanDraft | null;
  request: Action<[PlanOptions]>;
  cancelRequest(): void;
  discardDraft(): void;
}

const FAILURE_TEXTS: FailureTexts = {
  server_error: 'planner.failure.general',
  daily_limit: 'planner.failure.dailyLimit',
  unknown_town: 'planner.failure.town',
  town_unreachable: 'planner.failure.town',
  no_sights: 'planner.failure.noSights',
  outside_trip: 'planner.failure.outsideTrip',
  trip_full: 'planner.failure.tripFull',
  hotel_unreachable: 'planner.failure.hotelUnreachable',
  hotel_without_location: 'planner.failure.hotelWithoutLocation',
};

/** Requests and holds a draft. Unmounting cancels a pending request. */
export function usePlanDraft(tripId?: string): PlanDraftState {
  const { planner } = useApp();
  const [draft, setDraft] = useState<PlanDraft | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function requestDraft(options: PlanOptions): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    try {
      setDraft(await planner.createDraft(options, tripId, signal));
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  }

  return {
    draft,
    request: useAction(requestDraft, { inline: true, failures: FAILURE_TEXTS }),
    cancelRequest: () => controllerRef.current?.abort(),
    discardDraft: () => setDraft(null),
  };
}
