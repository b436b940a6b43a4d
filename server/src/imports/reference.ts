const REFERENCE_LABELS = [
  '(?:booking|reservation|confirmation|order)(?: (?:reference|ref|number|no|nr|code|id)){0,2}',
  'ref(?:erence)?(?: (?:number|no))?',
  '(?:buchungs|reservierungs|bestätigungs)-?(?:nummer|nr|code|referenz)',
  '(?:bókunar|pöntunar|staðfestingar)(?:númer|nr)',
  'buchung|bókun',
];

/** A label, then a token that includes a digit. */
const LABELLED_REFERENCE = new RegExp(
  `\\b(?:${REFERENCE_LABELS.join('|')})(?: is| lautet| er)?[.:#\\s]{1,6}((?=[a-z-]{0,20}\\d)[a-z\\d][a-z\\d./-]{0,40}[a-z\\d])`,
  'gi'
);
const DATE_OR_YEAR = /^(?:20\d{2}(?:-\d{2}-\d{2})?|\d{1,2}[./]\d{1,2}(?:[./]\d{2,4})?)$/;

/** Returns the first labelled booking reference in `text`, such as "Booking number: AB-12". */
export function findLabelledReference(text: string): string | null {
  for (const [match, reference] of text.matchAll(LABELLED_REFERENCE)) {
    // Without a colon or #, a short number is more likely a day: "Your booking 12 July".
    const isExplicit = /[:#]/.test(match) || reference.length > 4;
    if (isExplicit && !DATE_OR_YEAR.test(reference)) return reference;
  }
  return null;
}

/** Returns `reference` as `text` spells it, or null if it is not a whole token of `text`. */
export function verifyReference(reference: string | null, text: string): string | null {
  const characters = reference?.match(/[\p{L}\p{N}]/gu);
  if (!characters) return null;
  const pattern = `(?<![\\p{L}\\p{N}])${characters.join('[\\s._/\\p{Pd}]{0,3}')}(?![\\p{L}\\p{N}])`;
  return new RegExp(pattern, 'iu').exec(text)?.[0] ?? null;
}
