import { inLanguage, type Language } from '@varda/core/language';
import type { Interest } from '@varda/core/places/place';
import type { PlanRequest } from '@varda/core/planner/plan';
import { z } from 'zod';
import { LANGUAGE_NAMES } from '../ai/language-names.ts';
import type { Question } from '../ai/model.ts';
import type { Shortlist } from './shortlists.ts';
import { isBath, servesInterest } from './sights.ts';
import type { Visit } from './visits.ts';

interface PromptCandidate {
  placeId: string;
  description: string;
  guideTip?: string;
  /** The requested interests that the place serves. */
  interests: Interest[];
  minutes: number;
  isRequired: boolean;
  isBath: boolean;
}

/** Contains catalogue text only. Nothing that a user typed reaches the model. */
export interface DayPrompt {
  date: string;
  language: Language;
  maxStops: number;
  candidates: PromptCandidate[];
}

const dayChoiceSchema = z.object({
  stops: z.array(z.object({ placeId: z.string(), tip: z.string() })),
});
export type DayChoice = z.infer<typeof dayChoiceSchema>;

const MAX_DESCRIPTION_LENGTH = 160;
const MAX_GUIDE_TIP_LENGTH = 240;
const MAX_OUTPUT_TOKENS = 900;

function createInstructions(language: Language): string {
  return [
    'You choose the stops for one day of a road trip in Iceland.',
    'The candidates are ordered by how well they fit the route.',
    'Choose maxStops of them, or all if there are fewer, and list the most important first.',
    'Include every candidate with isRequired. Prefer variety and candidates that have interests.',
    `For each stop, write one practical tip of at most 25 words in ${LANGUAGE_NAMES[language]}.`,
    'Use only facts from its description and guideTip. Give no prices, times or links.',
    'Never call anything safe or a road open. Mention bathing only if isBath is true.',
  ].join('\n');
}

export function createDayQuestion(
  { requiredDraft, optionalVisits }: Shortlist,
  { language, interests }: PlanRequest
): Question<DayChoice> {
  const toCandidate = (visit: Visit): PromptCandidate => {
    const { place } = visit;
    return {
      placeId: place.id,
      description: `${place.name.en}: ${place.description.en}`.slice(0, MAX_DESCRIPTION_LENGTH),
      guideTip: place.tip && inLanguage(place.tip, language).slice(0, MAX_GUIDE_TIP_LENGTH),
      interests: interests.filter((interest) => servesInterest(place, interest)),
      minutes: visit.durationMinutes,
      isRequired: requiredDraft.visits.includes(visit),
      isBath: isBath(place),
    };
  };
  const input: DayPrompt = {
    date: requiredDraft.day.date,
    language,
    maxStops: requiredDraft.day.limits.maxStopCount,
    candidates: [...requiredDraft.visits, ...optionalVisits].map(toCandidate),
  };
  return {
    task: 'plan_day',
    instructions: createInstructions(language),
    input,
    answer: dayChoiceSchema,
    maxOutputTokens: MAX_OUTPUT_TOKENS,
  };
}
