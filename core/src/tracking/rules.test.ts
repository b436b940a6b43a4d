import fc from 'fast-check';
import { expect, test } from 'vitest';
import { detectTransition } from './arrival.ts';
import { calculateAlertAt, calculateExtendedArrival, isExtensionExpired } from './deadlines.ts';
import { createStartFormSchema, resolveArrival } from './start-form.ts';

const NOW = new Date('2027-07-01T12:00:00Z');
const TRIP = { destLat: 64, destLng: -20, startedAt: NOW };
const SEEDED = { seed: 5 };

const instants = fc
  .integer({ min: -5000, max: 5000 })
  .map((minutes) => new Date(NOW.getTime() + minutes * 60_000));

function createFix(distanceM, accuracyM) {
  return { lat: 64 + distanceM / 111_195, lng: -20, accuracyM, fixAt: NOW.toISOString() };
}

test('the alarm is at least 45 minutes after the expected time and 15 after receipt', () => {
  const property = fc.property(instants, instants, (expectedArrival, receivedAt) => {
    const alertAt = calculateAlertAt(expectedArrival, receivedAt);
    return alertAt - expectedArrival >= 45 * 60_000 && alertAt - receivedAt >= 15 * 60_000;
  });
  fc.assert(property, SEEDED);
});

test('an extension ends at least 30 minutes after both now and the expected time', () => {
  const property = fc.property(instants, instants, (expectedArrival, now) => {
    const extended = calculateExtendedArrival(expectedArrival, now);
    return Math.min(extended - now, extended - expectedArrival) === 30 * 60_000;
  });
  fc.assert(property, SEEDED);
});

test('an extension received within 75 minutes of its tap is never expired', () => {
  const property = fc.property(
    instants,
    instants,
    fc.nat(75 * 60_000 - 1),
    (expectedArrival, tappedAt, delayMs) =>
      !isExtensionExpired(expectedArrival, tappedAt, new Date(tappedAt.getTime() + delayMs))
  );
  fc.assert(property, SEEDED);
});

test('a phone inside the radius never departs through an error within its accuracy', () => {
  const property = fc.property(
    fc.nat(300),
    fc.nat(3000),
    fc.nat(100),
    (trueDistanceM, accuracyM, errorPercent) => {
      const fix = createFix(trueDistanceM + (accuracyM * errorPercent) / 100, accuracyM);
      return detectTransition(fix, { ...TRIP, departedAt: null }) === null;
    }
  );
  fc.assert(property, SEEDED);
});

test('a fix with accuracyM above 300 causes no transition', () => {
  const property = fc.property(
    fc.nat(50_000),
    fc.integer({ min: 301, max: 9000 }),
    fc.constantFrom(null, NOW),
    (distanceM, accuracyM, departedAt) =>
      detectTransition(createFix(distanceM, accuracyM), { ...TRIP, departedAt }) === null
  );
  fc.assert(property, SEEDED);
});

test.each([
  ['2027-07-01', '12:14', false],
  ['2027-07-01', '12:15', true],
  ['2027-07-03', '12:00', true],
  ['2027-07-03', '12:01', false],
  ['2027-07-01', '', false],
])('resolveArrival for %s %s is valid: %s', (date, time, isValid) => {
  expect(resolveArrival({ durationMinutes: null, date, time }, NOW) !== null).toBe(isValid);
});

test('a long destination name is not cut inside an emoji', () => {
  const prefix = 'a'.repeat(119);
  const { destName } = createStartFormSchema({ now: () => NOW }).parse({
    destination: { lat: 64, lng: -20, name: `${prefix}🌋` },
    arrival: { durationMinutes: 60, date: '', time: '' },
    contactUserId: crypto.randomUUID(),
  });
  expect(destName).toBe(prefix);
});
