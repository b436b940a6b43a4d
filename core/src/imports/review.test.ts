import { expect, test } from 'vitest';
import { buildItem, TRIP, VIK } from '../../../test/support/trips.ts';
import { toItemDraft } from './booking-draft.ts';
import { EMPTY_BOOKING } from './imported-email.ts';
import { findSavedBooking, getReviewState, mergeIntoItem } from './review.ts';

const BOOKING = {
  ...EMPTY_BOOKING,
  kind: 'hotel',
  title: 'Kría',
  start: '2027-12-03T15:00:00Z',
  end: '2027-12-06',
  bookingRef: 'KR-1',
  location: 'Vík',
};
const ITEM = buildItem('Kría', { ...toItemDraft(BOOKING, ''), ...VIK, note: 'Late arrival' });

/** Reviews a mail whose booking differs from `ITEM` by `overrides`. */
function reviewBooking(overrides, flag = null) {
  const parsed = { ...BOOKING, ...overrides };
  const email = { status: 'parsed', error: null, itemId: null, flag, parsed };
  const draft = toItemDraft(parsed, '2027-01-01');
  const saved = findSavedBooking(email, draft, [{ trip: TRIP, items: [ITEM] }]);
  return {
    saved,
    state: getReviewState(email, draft, saved?.item),
    merged: mergeIntoItem(ITEM, draft, parsed),
  };
}

test('an offset is converted to the date and time in Iceland', () => {
  const draft = toItemDraft({ ...BOOKING, start: '2027-12-04T00:30:00+01:00' }, '');
  expect(draft).toMatchObject({ date: '2027-12-03', startTime: '23:30' });
});

test('a hotel without an end lasts one night', () => {
  expect(toItemDraft({ ...BOOKING, end: null }, '').endDate).toBe('2027-12-04');
});

test.each([
  [
    'the reference in another spelling',
    { bookingRef: 'kr 1', title: 'Guesthouse', start: '2027-12-04' },
  ],
  ['title and date without a reference', { bookingRef: null, title: 'KRIA' }],
])('%s identifies the saved item', (_description, overrides) => {
  expect(reviewBooking(overrides).saved.item).toBe(ITEM);
});

test.each([
  ['a second room with its own reference', { bookingRef: 'KR-2' }],
  ['a car under the same reference', { kind: 'car_rental' }],
  ['another stay of the same package', { start: '2027-12-05', isReferenceShared: true }],
])('%s is a separate booking', (_description, overrides) => {
  expect(reviewBooking(overrides).saved).toBeUndefined();
});

test('an identical booking is already saved', () => {
  expect(reviewBooking({}).state).toBe('saved');
});

test('a new time opens the form', () => {
  expect(reviewBooking({ start: '2027-12-03T18:00:00Z' }).state).toBe('editable');
});

test('a duplicate does not revert a time that the user edited', () => {
  expect(reviewBooking({ start: '2027-12-03T18:00:00Z' }, 'duplicate').state).toBe('saved');
});

test('a change keeps the note and the location', () => {
  expect(reviewBooking({ start: '2027-12-04' }).merged).toMatchObject({
    note: 'Late arrival',
    ...VIK,
  });
});

test('a change without an end keeps the check-out date', () => {
  expect(reviewBooking({ start: '2027-12-04', end: null }).merged.endDate).toBe('2027-12-06');
});

test('a new address discards the previous location', () => {
  expect(reviewBooking({ location: 'Höfn' }).merged.lat).toBeUndefined();
});
