import { fold } from '../fold.ts';

// A model can't know what may be eaten, drunk or touched, so a sentence on that subject goes
// whichever way it points: telling "not poisonous" from "poisonous" across three languages would
// fail some day. The patterns are matched against folded text.

const ENGLISH =
  /edib|\bsafe|harm|toxi|poison|venom|danger|\brisk|hazard|innocuous|benign|\b(eat|eats|eaten|eating|eatable|ate|teas?|jams?|jell(y|ies)|soups?|salads?|pies?|food|foodstuffs?|snack\w*|raw|dish(es)?|meals?|meat|chew\w*)\b|drink|drunk|potable|consum|ingest|\btast|delici|delicac|palatab|flavou?r|culinar|cuisine|\bcook|\bforagers?\b|nutriti|medicin|remed(y|ies)|\bspice|seasoning|liqueur|schnapps|wholesome|(fine|okay|ok|good) to (touch|pick|pet|handle|approach|try|swallow)/;
const GERMAN =
  /essbar|geniess(bar|en)|\bsicher(e[mnrs]?)?\b|sicherheit|gefahr|harmlos|bedenk|gift|toxisch|schadlich|risik|verzehr|\b(essen|isst|iss|gegessen|roh|tees?|suppen?)\b|speise|trink|getrunken|schmack|schmeck|lecker|kostlich|delikatess|bekommlich|vertraglich|\bkuche\b|\b(ge)?koch|marmelade|konfiture|salat|gewurz|heil(pflanze|kraut|mittel|wirkung)|medizin|nahrhaft|lebensmittel|nahrungsmittel|krautertee|\bnasch|genascht/;
const ICELANDIC =
  /\bo?aet(ur|ar|ir|an|a|u|um|i|ileg\w*)?\b|\b(er|vel|ekki|alveg|talid) o?aett\b|\boaett\b|\borugg|\boryggi|haettu|skadla|skadleg|meinlaus|eitr|eitur|\b(o)?haett ad\b|\bohaett|\bbord(a|ar|ad|adur|adir|adar|ud|adu)\b|\bet(a|in|inn|id|nar|nir)\b|neysl|neyt[at]|drekk|drykk|drukk|bragd|ljuffeng|lostaet|\bmat(ar\w*|ur|svepp\w*|jurt\w*|reid\w*|vael\w*)\b|\bi (mat|te)\b|\bsult|krydd|laekning|\bsup(a|u|ur)\b/;

/** Phrases that hold one of the words above and promise nothing. */
const INNOCENT =
  /\bendangered\b|\bcharm\w*|\bharmon\w*|\bgefahrdet\w*|\bungefahr\b|\butrymingarhaettu\b/g;

export function speaksOfEatingOrSafety(text: string): boolean {
  // Invisible characters inside a word would hide it from the patterns but not from the reader.
  const visible = text.normalize('NFKC').replace(/[\u00ad\u200b-\u200f\u2060\ufeff*]/g, '');
  const folded = fold(visible).replace(INNOCENT, '');
  return [ENGLISH, GERMAN, ICELANDIC].some((pattern) => pattern.test(folded));
}

/** A model's text without the sentences that `isClaim` picks out. */
export function withoutClaims(
  text: string,
  isClaim: (sentence: string) => boolean = speaksOfEatingOrSafety
): string {
  return text
    .split(/(?<=[.!?…])\s+|\n+/)
    .filter((sentence) => !isClaim(sentence))
    .join(' ')
    .trim();
}

/** Narrower, for travel tips, which may well speak of lunch or warn of a danger. */
export function promisesSafety(text: string): boolean {
  return /\bsafe(ly|r|st)?\b|harmless|\bedible|risk free|no (danger|risk)|not dangerous|\bsicher(e[mnrs]?)?\b|ungefahrlich|gefahrlos|harmlos|unbedenklich|bedenkenlos|essbar|\borugg|haettulaus|\bohaett/.test(
    fold(text)
  );
}
