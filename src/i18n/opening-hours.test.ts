import { loadBundledPlaces } from '@varda/content/catalogue';
import { expect, test } from 'vitest';
import { formatOpeningHours } from './opening-hours';
import { WORDING } from './wording';

function formatLines(openingHours, language) {
  return formatOpeningHours(openingHours, WORDING[language]).map(({ period, hours }) =>
    `${period} | ${hours}`.replaceAll('\u00a0', ' ')
  );
}

test.each([
  ['24/7', 'en', ['Every day | Open 24 hours']],
  ['Mo-Su 10:00-16:00', 'is', ['Alla daga | 10:00–16:00']],
  ['Tu-Th 9:00-17:00;Su,PH off', 'de', ['Di.–Do. | 9:00–17:00', 'So., Feiertage | geschlossen']],
  ['Mo-Fr 08:00-12:00,13:00-17:00', 'is', ['mán.–fös. | 08:00–12:00, 13:00–17:00']],
  [
    'Su-Th 11:00-22:00, Fr,Sa 11:00-23:00',
    'en',
    ['Sun–Thu | 11:00–22:00', 'Fri, Sat | 11:00–23:00'],
  ],
  ['May 17-Oct 04 10:00-17:00', 'de', ['17. Mai–4. Okt. | 10:00–17:00']],
  ['Mar-Oct: Mo-Su 09:00-20:00', 'en', ['Mar–Oct | 09:00–20:00']],
  ['easter -2 days off', 'de', ['Karfreitag | geschlossen']],
  ['Sa 17:30+', 'en', ['Sat | 17:30 onwards']],
  ['Mo 11:30-14:00 "Lunch"', 'en', ['Mon | 11:30–14:00 (Lunch)']],
  ['15th of April', 'de', ['15th of April | ']],
  ['Dec 24-26 off', 'en', ['24–26 Dec | closed']],
  ['jun-aug: 13:00-17:00', 'is', ['júní–ágúst | 13:00–17:00']],
  ['Sa "we may open; call"', 'de', ['Sa. | we may open; call']],
  ['"self-service"', 'de', ['self-service | ']],
  ['Fr 20:00-28:00', 'en', ['Fri | 20:00–04:00']],
])('formats %j in %s', (openingHours, language, expectedLines) => {
  expect(formatLines(openingHours, language)).toEqual(expectedLines);
});

test('formatting preserves the number of times in every bundled value', () => {
  const countTimes = (text) => text.match(/\d:\d\d/g)?.length;
  for (const { openingHours = '' } of loadBundledPlaces()) {
    expect(countTimes(formatLines(openingHours, 'de').join()), openingHours).toBe(
      countTimes(openingHours)
    );
  }
});
