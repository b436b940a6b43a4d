import { normalizeModelText, promisesSafety, removeClaims } from '@varda/core/ai/claims';
import { fold } from '@varda/core/fold';
import { inLanguage, type Language } from '@varda/core/language';
import type { Place } from '@varda/core/places/place';
import { isBath } from './sights.ts';

const MAX_TIP_LENGTH = 400;
const LINK_PATTERN = /https?:|www\./i;

// These patterns match folded text, in English, German and Icelandic.
const BATHING_PATTERNS = [
  /\b(bath|swim|soak|dip\b|dips\b|plunge (in|into)\b|towel)|\b(jump|get|hop|slip|sit|relax\w*) in(to)? the (\w+ )?(water|pool|spring|river)/,
  /\b(ge)?bad(e\w*|est)\b|\b(ein|zum|\w+es) bad\b|schwimm|eintauch|planschen|handtuch|ins (\w+ )?wasser/,
  /\bbad(a|adu|ast|fot\w*|stad\w*)\b|\bi (\w+ )?bad\b|\bsynd[at]|\bsyntu|\bsund(fot\w*|sprett\w*)\b|\bi sund\b|handklaed|\bdyf[a-z]* (ser|ther)|\bofan i (laug|vatn|pott|hver)/,
];
const ROAD_PATTERN = /\broads?\b|strasse|\bpiste|veg(ur|urinn|ir|irnir)\b/;
const OPEN_PATTERN =
  /\b(is|are|stays?|remains?|always) (\w+ )?(open|passable|clear)\b|\b(offen|geoffnet|befahrbar)\b|\b(opinn|opnir|faer|faerir)\b/;

function isForbiddenSentence(sentence: string, place: Place): boolean {
  const folded = fold(sentence);
  const proposesBathing =
    !isBath(place) && BATHING_PATTERNS.some((pattern) => pattern.test(folded));
  const callsRoadOpen = ROAD_PATTERN.test(folded) && OPEN_PATTERN.test(folded);
  return (
    proposesBathing || callsRoadOpen || promisesSafety(sentence) || LINK_PATTERN.test(sentence)
  );
}

/**
 * Returns `modelTip` without its forbidden sentences, or the catalogue's text if nothing remains.
 * The catalogue's own sentences are exempt, because they include warnings against bathing.
 */
export function selectTip(place: Place, modelTip: string, language: Language): string {
  const catalogueText = inLanguage(place.tip ?? place.description, language);
  const visibleText = normalizeModelText(modelTip);
  if (visibleText.length > MAX_TIP_LENGTH) return catalogueText;
  const isRejected = (sentence: string): boolean =>
    !catalogueText.includes(sentence) && isForbiddenSentence(sentence, place);
  return removeClaims(visibleText, isRejected) || catalogueText;
}
