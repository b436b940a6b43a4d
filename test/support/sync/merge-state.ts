import type { MergeState } from '@varda/core/sync/merge';

export function createMergeState(placeIds: Iterable<string>): MergeState {
  return {
    version: 0,
    liveCount: 0,
    totalCount: 0,
    records: new Map(),
    clampedEditIds: new Set(),
    placeIds: new Set(placeIds),
  };
}
