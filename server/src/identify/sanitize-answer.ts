import {
  mentionsEdibilityOrSafety,
  normalizeModelText,
  splitSentences,
} from '@varda/core/ai/claims';
import { isDescriptiveSentence } from '@varda/core/ai/description';
import type { Identification } from '@varda/core/identify/identification';
import type { Language } from '@varda/core/language';
import type { IdentifyAnswer } from './prompt.ts';

const MAX_NAME_LENGTH = 80;
const MAX_SENTENCE_LENGTH = 400;
const MAX_SENTENCE_COUNT = 6;
/** A genus, optionally followed by up to three lower-case epithets or rank abbreviations. */
const SCIENTIFIC_NAME_PATTERN = /^[A-Z][a-z]{1,24}( [a-z×.-]{1,24}){0,3}$/;
/** Links, and the emoji and non-Latin letters that the vocabulary check cannot read. */
const UNCHECKABLE_PATTERN = /https?:|www\.|\p{Extended_Pictographic}|[^\P{L}\p{Script=Latin}]/iu;

const FALLBACK_TEXTS: Record<Language, { name: string; explanation: string }> = {
  en: { name: 'Unidentified', explanation: 'There is no description for this photo.' },
  de: { name: 'Nicht bestimmt', explanation: 'Zu diesem Foto gibt es keine Beschreibung.' },
  is: { name: 'Ógreint', explanation: 'Engin lýsing fylgir þessari mynd.' },
};

type SanitizedAnswer = Pick<Identification, keyof IdentifyAnswer>;

function isAllowedText(text: string, maxLength: number): boolean {
  return (
    /\p{L}/u.test(text) &&
    text.length <= maxLength &&
    !UNCHECKABLE_PATTERN.test(text) &&
    !mentionsEdibilityOrSafety(text)
  );
}

function sanitizeName(rawName: string): string | null {
  const name = normalizeModelText(rawName).replaceAll('\n', ' ');
  return isAllowedText(name, MAX_NAME_LENGTH) ? name : null;
}

function sanitizeScientificName(rawName: string): string | null {
  const name = sanitizeName(rawName);
  return name && SCIENTIFIC_NAME_PATTERN.test(name) ? name : null;
}

/** No denylist covers every paraphrase, so a sentence must also match a permitted topic. */
function sanitizeExplanation(rawExplanation: string): string {
  return splitSentences(normalizeModelText(rawExplanation))
    .filter((sentence) => isAllowedText(sentence, MAX_SENTENCE_LENGTH))
    .filter(isDescriptiveSentence)
    .slice(0, MAX_SENTENCE_COUNT)
    .join(' ');
}

/** Removes mentions of edibility or safety. `name` and `explanation` are never empty. */
export function sanitizeAnswer(answer: IdentifyAnswer, language: Language): SanitizedAnswer {
  const fallback = FALLBACK_TEXTS[language];
  const scientificName = sanitizeScientificName(answer.scientificName ?? '');
  const name = sanitizeName(answer.name) ?? scientificName;
  const explanation = sanitizeExplanation(answer.explanation);
  // Joining the remaining lines can form a phrase that no single line contains.
  const hasExplanation = explanation !== '' && !mentionsEdibilityOrSafety(explanation);
  return {
    name: name ?? fallback.name,
    scientificName: scientificName === name ? null : scientificName,
    type: answer.type,
    confidence: name && answer.type !== 'unknown' ? answer.confidence : 'low',
    explanation: hasExplanation ? explanation : fallback.explanation,
  };
}
