// Removes what Node has and Hermes lacks, so that a use fails here as it would on a phone.

const MISSING_INTL_CONSTRUCTORS = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

for (const name of MISSING_INTL_CONSTRUCTORS) Reflect.deleteProperty(Intl, name);
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
Reflect.deleteProperty(Intl.DateTimeFormat.prototype, 'formatRange');
