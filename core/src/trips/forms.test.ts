import { expect, test } from 'vitest';
import { TRIP } from '../../../test/support/trips.ts';
import { createEmptyDraft, itemFormSchema, toItemFormValues, tripFormSchema } from './forms.ts';

const SINGLE_DAY = { startDate: TRIP.startDate, endDate: TRIP.startDate };

function parseItemForm(kind, fields = {}) {
  const values = toItemFormValues(createEmptyDraft(kind, TRIP.startDate, TRIP));
  return itemFormSchema.safeParse({ ...values, title: 'Title', ...fields });
}

test('blank optional fields parse as null', () => {
  expect(parseItemForm('tour', { note: ' \n' }).data).toMatchObject({
    note: null,
    startTime: null,
  });
});

test('a new rental ends on the last date of the trip', () => {
  expect(parseItemForm('car_rental').data?.endDate).toBe(TRIP.endDate);
});

test('a tour may end after midnight', () => {
  expect(parseItemForm('tour', { startTime: '23:30', endTime: '02:00' }).success).toBe(true);
});

test.each([
  ['hotel', { dates: SINGLE_DAY }, 'dates'],
  ['car_rental', { dates: SINGLE_DAY, startTime: '18:00', endTime: '09:00' }, 'dates'],
  ['tour', { startTime: '25:00' }, 'startTime'],
  ['note', { title: '  ' }, 'title'],
])('a %s with %j has an error on %s', (kind, fields, expectedField) => {
  expect(parseItemForm(kind, fields).error?.issues).toMatchObject([{ path: [expectedField] }]);
});

test.each(['2027-12-02', '2028-12-03'])('a trip from 2027-12-03 to %s is invalid', (endDate) => {
  const values = { title: 'Trip', vehicle: '2wd', dates: { startDate: '2027-12-03', endDate } };
  expect(tripFormSchema.safeParse(values).error?.issues).toMatchObject([{ path: ['dates'] }]);
});
