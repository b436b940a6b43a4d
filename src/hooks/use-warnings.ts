import { findWarningsForDay } from '@varda/core/hazards/day-warnings';
import {
  getWarningListStatus,
  isWarningExpired,
  type Warning,
  type WarningListStatus,
} from '@varda/core/hazards/warning';
import type { TripDay } from '@varda/core/trips/days';
import { useMemo } from 'react';
import { useApp } from './use-app';
import { useCachedResource } from './use-cached-resource';
import { useNow } from './use-now';

export interface WarningsState {
  /** Unexpired, most severe first. Empty means "no warnings" only if `status` is `fresh`. */
  warnings: Warning[];
  status: WarningListStatus | 'loading';
  fetchedAt: string | null;
  now: Date;
}

/** Returns the cached warnings for all Iceland, or those that affect `day`. */
export function useWarnings(day?: TripDay): WarningsState {
  const { data: list, isPending } = useCachedResource(useApp().warnings);
  const now = useNow();
  const cachedWarnings = list?.warnings;
  const warnings = useMemo(
    () => (day ? findWarningsForDay(cachedWarnings ?? [], day) : (cachedWarnings ?? [])),
    [cachedWarnings, day]
  );

  if (!list) return { warnings, status: isPending ? 'loading' : 'missing', fetchedAt: null, now };
  return {
    warnings: warnings.filter((warning) => !isWarningExpired(warning, now)),
    status: getWarningListStatus(list, now),
    fetchedAt: list.fetchedAt,
    now,
  };
}
