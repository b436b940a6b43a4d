import { shiftDate } from '@varda/core/wall-time';
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { is } from 'date-fns/locale/is';
import { parseISO } from 'date-fns/parseISO';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { resolvePeriod } from './resolve-period.ts';

const EMPTY_PERIOD = { startDate: null, startTime: null, endDate: null, endTime: null };

function resolve(
  period,
  { sentDate = '2026-12-20', text = Object.values(period).join('\n') } = {}
) {
  return resolvePeriod({ ...EMPTY_PERIOD, ...period }, { text, sentAt: new Date(sentDate) });
}

test.each([
  '03.11.',
  '03.11',
  '3.11.27',
  '03.11.2027',
  '3. 11. 2027',
  '2027-11-03',
  '2027/11/03',
  '2027.11.03',
  '03-Nov-2027',
  '3NOV27',
  'Nov 3rd',
  'the 3rd of November',
  'Wednesday, November 3, 2027',
  'Mi., 3. Nov. 2027',
  'Mittwoch, den 3. November',
  'miðvikudaginn 3. nóvember 2027',
  'mið. 3. nóv.',
  '3\u00a0NOV\u00a02027',
])('"%s" is 3 November', (startDate) => {
  expect(resolve({ startDate })).toEqual({
    start: '2027-11-03',
    end: null,
    isDateAmbiguous: false,
  });
});

test('"5. Jan" in a December mail is in the next year', () => {
  expect(resolve({ startDate: '5. Jan' }).start).toBe('2027-01-05');
});

test('"29 Feb" is in the next leap year', () => {
  expect(resolve({ startDate: '29 Feb' }, { sentDate: '2027-10-01' }).start).toBe('2028-02-29');
});

test.each(['31.02.2027', 'November 2027', 'tomorrow', 'N/A', '3 Nov 1999', ''])(
  '"%s" is not a date',
  (startDate) => {
    expect(resolve({ startDate }).start).toBeNull();
  }
);

test.each([
  ['30 Dec', '2 Jan', '2026-12-30', '2027-01-02'],
  ['30 Dec', '2 Jan 2028', '2027-12-30', '2028-01-02'],
  ['3.', '5. November 2027', '2027-11-03', '2027-11-05'],
  ['Nov 3', '5, 2027', '2027-11-03', '2027-11-05'],
  ['3.–5. nóv. 2027', null, '2027-11-03', '2027-11-05'],
  ['3. bis 5. November', '3. bis 5. November', '2027-11-03', '2027-11-05'],
  ['03.11. - 05.11.2027', null, '2027-11-03', '2027-11-05'],
  ['03.-05.11.2027', null, '2027-11-03', '2027-11-05'],
  ['Nov 3 – Nov 5, 2027', null, '2027-11-03', '2027-11-05'],
])('the range "%s" to "%s" shares its month and year', (startDate, endDate, start, end) => {
  expect(resolve({ startDate, endDate })).toMatchObject({ start, end });
});

test.each([
  '15:00',
  '3 PM',
  'from 3:00 p.m.',
  '3.00pm',
  'ab 15 Uhr',
  '15.00 Uhr',
  'kl. 15',
  'frá kl. 15.00',
  '15:00–22:00',
  '15-22 Uhr',
  '15:00 IST',
  'kl. 3 e.h.',
])('the start time "%s" is 15:00 in Iceland', (startTime) => {
  expect(resolve({ startDate: '03.11.', startTime }).start).toBe('2027-11-03T15:00:00Z');
});

test.each([
  '03.11. 10:05',
  '03.11.2027 10.05',
  '03.11.2027, 10.05 Uhr',
  '3. nóvember kl. 10.05',
  'Nov 3 at 10:05 AM',
])('the time in "%s" is read from the date', (startDate) => {
  expect(resolve({ startDate }).start).toBe('2027-11-03T10:05:00Z');
});

test('a check-out window ends at its last time', () => {
  const period = { startDate: '3 Nov', endDate: '5 Nov', endTime: '07:00 - 11:00' };
  expect(resolve(period).end).toBe('2027-11-05T11:00:00Z');
});

test('an explicit offset is preserved', () => {
  expect(resolve({ startDate: '2027-11-03T16:00:00-08:00' }).start).toBe(
    '2027-11-03T16:00:00-08:00'
  );
});

test('an end time before the start time is on the next date', () => {
  const period = { startDate: '3 Nov', startTime: '21:30', endTime: '01:00' };
  expect(resolve(period).end).toBe('2027-11-04T01:00:00Z');
});

test.each([{ startDate: '3 Nov, 2 nights' }, { endDate: '2 Nächte' }, { endTime: '3h' }])(
  'the duration in %j is not a day or a time',
  (period) => {
    expect(resolve({ startDate: '3 Nov', ...period })).toMatchObject({
      start: '2027-11-03',
      end: null,
    });
  }
);

test('an end almost a year after the start is dropped', () => {
  expect(resolve({ startDate: '3 Nov 2027', endDate: '1 Nov' }).end).toBeNull();
});

test('a date that contradicts its weekday is ambiguous', () => {
  expect(resolve({ startDate: 'Wed 5 Jan' }).isDateAmbiguous).toBe(true);
});

test('a slashed date without further evidence is day-first and ambiguous', () => {
  expect(resolve({ startDate: '03/11/2027' })).toMatchObject({
    start: '2027-11-03',
    isDateAmbiguous: true,
  });
});

test.each([
  ['the weekday', { startDate: 'Wed 11/03/2027' }, {}],
  ['the duration', { startDate: '11/03/2027', endDate: '11/05/2027' }, {}],
  [
    'another date in the mail',
    { startDate: '11/03/2027' },
    { text: '11/03/2027, paid 12/19/2026' },
  ],
  ['the date of the mail', { startDate: '11/03/2027' }, { sentDate: '2027-06-01' }],
])('%s identifies a month-first date', (_evidence, period, mail) => {
  expect(resolve(period, mail)).toMatchObject({ start: '2027-11-03', isDateAmbiguous: false });
});

test('a year that is not in the mail is replaced', () => {
  expect(resolve({ startDate: '2024-01-05' }, { text: 'Anreise 5. Jan' }).start).toBe('2027-01-05');
});

test('a day that is not in the mail is dropped', () => {
  expect(resolve({ startDate: '17 Jan 2027' }, { text: 'See you in Jan 2027' }).start).toBeNull();
});

test('any date up to 11 months after the mail round-trips in each language', () => {
  const patterns = ['dd.MM.', 'd.M.yy', 'dd.MM.yyyy', 'd. MMM', 'EEE d MMM', 'PP', 'PPP', 'PPPP'];
  fc.assert(
    fc.property(
      fc.nat(1500),
      fc.nat(335),
      fc.constantFrom(...patterns),
      fc.constantFrom(de, enGB, is),
      (sentOffset, leadDays, pattern, locale) => {
        const sentDate = shiftDate('2026-01-01', sentOffset);
        const expectedDate = shiftDate(sentDate, leadDays);
        const startDate = format(parseISO(expectedDate), pattern, { locale });
        expect(resolve({ startDate }, { sentDate }).start, startDate).toBe(expectedDate);
      }
    ),
    { seed: 20271103, numRuns: 1000 }
  );
});
