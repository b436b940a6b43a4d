import type { DayChoice, DayPrompt } from '@varda/server/planner/day-prompt';

/** Chooses the first candidates and repeats their guide tips. */
export function planDay({ candidates, maxStops }: DayPrompt): DayChoice {
  return {
    stops: candidates
      .slice(0, maxStops)
      .map(({ placeId, guideTip = '' }) => ({ placeId, tip: guideTip })),
  };
}
