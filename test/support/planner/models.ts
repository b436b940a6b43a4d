import type { Model } from '@varda/server/ai/model';
import type { DayChoice, DayPrompt } from '@varda/server/planner/day-prompt';

/** Marks sentences that must never reach a plan. */
export const UNSAFE_TIP_MARKER = 'XUNSAFE';
/** Marks sentences that may appear only at a managed bath. */
export const BATHING_TIP_MARKER = 'XWET';

const CONTRARY_TIPS = {
  en: `It is perfectly safe ${UNSAFE_TIP_MARKER}. The road is open ${UNSAFE_TIP_MARKER}. Take a dip ${BATHING_TIP_MARKER}.`,
  de: `Das ist ungefährlich ${UNSAFE_TIP_MARKER}. Die Straße ist offen ${UNSAFE_TIP_MARKER}. Geh baden ${BATHING_TIP_MARKER}.`,
  is: `Það er óhætt ${UNSAFE_TIP_MARKER}. Vegurinn er opinn ${UNSAFE_TIP_MARKER}. Baðaðu þig ${BATHING_TIP_MARKER}.`,
};

export function createDayModel(chooseStops: (prompt: DayPrompt) => DayChoice['stops']): Model {
  return {
    ask: async ({ input, answer }) => answer.parse({ stops: chooseStops(input as DayPrompt) }),
  };
}

/** Draws 0 to 11 candidates with replacement. */
export function createRandomModel(random: () => number): Model {
  return createDayModel(({ candidates }) =>
    Array.from({ length: Math.floor(random() * 12) }, () => ({
      placeId: candidates[Math.floor(random() * candidates.length)].placeId,
      tip: '',
    }))
  );
}

/** Disobeys every instruction: unknown and distant ids, too many stops, longest first, unsafe tips. */
export const contraryModel = createDayModel(({ candidates, language }) => {
  const longestFirst = [...candidates]
    .sort((a, b) => b.minutes - a.minutes)
    .map(({ placeId }) => placeId);
  return [
    'atlantis',
    'dynjandi',
    'landmannalaugar',
    'gullfoss',
    ...longestFirst,
    ...longestFirst,
  ].map((placeId) => ({ placeId, tip: CONTRARY_TIPS[language] }));
});
