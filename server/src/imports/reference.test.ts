import { expect, test } from 'vitest';
import { findLabelledReference, verifyReference } from './reference.ts';

test.each([
  'Booking reference: AB-1234.',
  'Your confirmation number is AB-1234',
  'Reservation #AB-1234',
  'Buchungsnr.: AB-1234',
  'Bókunarnúmer:\nAB-1234',
  'Your booking 12 July, booking no. AB-1234',
])('findLabelledReference reads %j', (text) => {
  expect(findLabelledReference(text)).toBe('AB-1234');
});

test.each(['Booking confirmed', 'Booking: 03.11.2027', 'Booking: 2 adults'])(
  'findLabelledReference rejects "%s"',
  (text) => {
    expect(findLabelledReference(text)).toBeNull();
  }
);

test('verifyReference returns the spelling of the mail', () => {
  expect(verifyReference('ab4021557', 'Number: AB 4021.557')).toBe('AB 4021.557');
});

test('verifyReference drops a reference that is not in the mail', () => {
  expect(verifyReference('AB-1235', 'Number: AB-1234')).toBeNull();
});

test('verifyReference drops a fragment of a longer number', () => {
  expect(verifyReference('123', 'Phone 5551234')).toBeNull();
});
