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
const MAX_DESCRIPTION_LENGTH = 400;
/** A genus, optionally followed by up to three lower-case epithets or rank abbreviations. */
const SCIENTIFIC_NAME_PATTERN = /^[A-Z][a-z]{1,24}( [a-z×.-]{1,24}){0,3}$/;
/** Links, and the emoji and non-Latin letters that the vocabulary check cannot read. */
const UNCHECKABLE_PATTERN = /https?:|www\.|\p{Extended_Pictographic}|[^\P{L}\p{Script=Latin}]/iu;

const FALLBACK_TEXTS: Record<Language, { name: string; explanation: string }> = {
  en: { name: 'Unidentified', explanation: 'There is no description for this photo.' },
  de: { name: 'Nicht bestimmt', explanation: 'Zu diesem Foto gibt es keine Beschreibung.' },
  is: { name: 'Ógreint', explanation: 'Engin lýsing fylgir þessari mynd.' },
};

type SanitizedAnswer = Pick<
  Identification,
  'name' | 'scientificName' | 'type' | 'confidence' | 'explanation'
>;

function isAllowedText(text: string, maxLength: number): boolean {
  return (
    /\p{L}/u.test(text) &&
    text.length <= maxLength &&
    !UNCHECKABLE_PATTERN.test(text) &&
    !mentionsEdibilityOrSafety(text)
  );
}

function normalizeField(rawText: string): string {
  return normalizeModelText(rawText).replace(/\s+/g, ' ');
}

function sanitizeName(rawName: string): string | null {
  const name = normalizeField(rawName);
  return isAllowedText(name, MAX_NAME_LENGTH) ? name : null;
}

function sanitizeScientificName(rawName: string): string | null {
  const name = sanitizeName(rawName);
  return name && SCIENTIFIC_NAME_PATTERN.test(name) ? name : null;
}

/** No denylist covers every paraphrase, so each sentence must also match a permitted topic. */
function isAllowedDescription(text: string, language: Language): boolean {
  return (
    isAllowedText(text, MAX_DESCRIPTION_LENGTH) &&
    splitSentences(text).every((sentence) => isDescriptiveSentence(sentence, language))
  );
}

/** A field is kept or dropped whole, because the sentences next to a claim often continue it. */
function buildExplanation(answer: IdentifyAnswer, language: Language): string {
  return [answer.classification, answer.appearance, answer.occurrence]
    .map(normalizeField)
    .filter((text) => isAllowedDescription(text, language))
    .map((text) => (/[.!?]$/.test(text) ? text : `${text}.`))
    .join(' ');
}

/** Removes mentions of edibility or safety. `name` and `explanation` are never empty. */
export function sanitizeAnswer(answer: IdentifyAnswer, language: Language): SanitizedAnswer {
  const fallback = FALLBACK_TEXTS[language];
  const scientificName = sanitizeScientificName(answer.scientificName ?? '');
  const name = sanitizeName(answer.name) ?? scientificName;
  const explanation = buildExplanation(answer, language);
  // Joining the remaining fields can form a phrase that no single field contains.
  const hasExplanation = explanation !== '' && !mentionsEdibilityOrSafety(explanation);
  return {
    name: name ?? fallback.name,
    scientificName: scientificName === name ? null : scientificName,
    type: answer.type,
    confidence: name && answer.type !== 'unknown' ? answer.confidence : 'low',
    explanation: hasExplanation ? explanation : fallback.explanation,
  };
}
