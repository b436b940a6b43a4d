import { shiftDate, wallDateOf } from '@varda/core/wall-time';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { devModel } from '../../../dev/server/model/dev-model.ts';
import { createJsonLdScript } from '../../../dev/server/sample-mails/attachments.ts';
import { SAMPLE_LEAD_DAYS } from '../../../dev/server/sample-mails/send-sample.ts';
import { buildHotelMail, buildLodgingReservation, sendMail } from '../../../test/support/mail.ts';
import { skipMidnight } from '../../../test/support/midnight.ts';
import { startTestServer } from '../../../test/support/server.ts';
import { createItem, createTrip } from '../../../test/support/sync/fixtures.ts';
import { pushTrip } from '../../../test/support/sync/push-trip.ts';
import { ModelFailure } from '../ai/model.ts';

const DAY_MINUTES = 24 * 60;
const MODEL_BOOKING = {
  kind: 'hotel',
  title: 'Gästehaus Lóa',
  startDate: '5. Jan',
  startTime: null,
  endDate: null,
  endTime: null,
  location: null,
  bookingRef: 'L-77',
  isCancelled: false,
};
const TEXT_MAIL = { subject: 'Zimmer', text: 'Gästehaus Lóa, Anreise 5. Jan, Nummer L-77' };

const askModel = vi.fn(devModel.ask);
const server = await startTestServer({
  settings: { LOG_LEVEL: 'silent' },
  outside: { model: { ask: askModel } },
});
afterAll(server.close);
beforeEach(() => skipMidnight(server));

let user;
beforeEach(async () => {
  askModel.mockReset();
  user = await server.signIn();
});

async function listImports(advanceMinutes = 0) {
  await server.advance(advanceMinutes);
  return (await user.get('/imports')).body.imports;
}

async function importMail(options) {
  await sendMail(server, user.user.importAddress, { date: await server.now(), ...options });
  return (await listImports())[0];
}

async function importSample(name) {
  await server.guest.post('/dev/sample-mails', { email: user.email, name });
  return (await listImports())[0];
}

function mockModelBooking(overrides = {}) {
  askModel.mockResolvedValue({ bookings: [{ ...MODEL_BOOKING, ...overrides }] });
}

describe('markup', () => {
  const buildPackageMail = (reservations) => ({
    html: createJsonLdScript(reservations.map(buildLodgingReservation)),
  });

  test('a complete booking needs no model', async () => {
    expect(await importMail(buildHotelMail())).toMatchObject({
      status: 'parsed',
      parsed: { title: 'Hótel Kea' },
    });
    expect(askModel).not.toHaveBeenCalled();
  });

  test('the model supplies only the fields that incomplete markup lacks', async () => {
    mockModelBooking();
    const { parsed } = await importMail({ ...TEXT_MAIL, ...buildHotelMail({ checkinTime: null }) });
    expect(parsed).toMatchObject({
      title: 'Hótel Kea',
      bookingRef: 'KEA-1042',
      start: expect.stringMatching(/-01-05$/),
    });
  });

  test('a reservation repeated for each guest is one import', async () => {
    await importMail(buildPackageMail([{ underName: 'Anna' }, { underName: 'Björn' }]));
    expect(await listImports()).toHaveLength(1);
  });

  test('two stays under one reference are independent imports', async () => {
    await importMail(buildPackageMail([{}, { checkinTime: '2027-11-09' }]));
    expect(await listImports()).toMatchObject([{ flag: null }, { flag: null }]);
  });

  test('more than 20 bookings fail as one import', async () => {
    await importMail(
      buildPackageMail(Array.from({ length: 21 }, (_, index) => ({ reservationNumber: index })))
    );
    expect(await listImports()).toMatchObject([{ status: 'failed', error: 'too_many_bookings' }]);
  });
});

describe('model', () => {
  test.each([
    ['hotel', 'hotel', 1, '15:00'],
    ['car-german', 'car_rental', 0, '16:30'],
    ['guesthouse-icelandic-pdf', 'hotel', 4, '16:00'],
    ['hotel-markup', 'hotel', 5, '15:00'],
    ['tour-calendar', 'tour', 6, '13:30'],
  ])('the sample %s is parsed', async (name, kind, dayOffset, time) => {
    const date = shiftDate(wallDateOf(await server.now()), SAMPLE_LEAD_DAYS + dayOffset);
    expect((await importSample(name)).parsed).toMatchObject({ kind, start: `${date}T${time}:00Z` });
  });

  test('the year follows the original mail, not the forward', async () => {
    mockModelBooking();
    const header = 'Von: loa@example.test\nDatum: 20. Dezember 2024 um 09:31\nBetreff: Zimmer';
    expect((await importMail({ text: `${header}\n\n${TEXT_MAIL.text}` })).parsed.start).toBe(
      '2025-01-05'
    );
  });

  test('a reference that is not in the mail is dropped', async () => {
    mockModelBooking({ bookingRef: 'INVENTED-1' });
    expect((await importMail(TEXT_MAIL)).parsed.bookingRef).toBeNull();
  });

  test.each([
    [{ startDate: null }, 'missing_date'],
    [{ kind: null }, 'missing_kind'],
  ])('an answer with %j fails with %s', async (overrides, error) => {
    mockModelBooking(overrides);
    expect(await importMail(TEXT_MAIL)).toMatchObject({ status: 'failed', error });
  });

  test('a mail without a booking fails and stays readable', async () => {
    const { id } = await importMail(TEXT_MAIL);
    expect((await user.get(`/imports/${id}`)).body).toMatchObject({
      status: 'failed',
      error: 'no_booking',
      text: TEXT_MAIL.text,
    });
  });

  test('the third failed request sets the status to failed', async () => {
    askModel.mockRejectedValue(new ModelFailure('unavailable'));
    await importMail(TEXT_MAIL);
    expect(await listImports(1)).toMatchObject([{ status: 'parsing' }]);
    expect(await listImports(1)).toMatchObject([{ status: 'failed', error: 'model_unavailable' }]);
  });

  test('a mail is parsed when the model recovers after three days', async () => {
    askModel.mockRejectedValue(new ModelFailure('unavailable'));
    await importMail(TEXT_MAIL);
    for (let dayCount = 0; dayCount < 3; dayCount++) await server.advance(DAY_MINUTES);
    mockModelBooking();
    expect(await listImports(15)).toMatchObject([{ status: 'parsed', error: null }]);
  });

  test('a late answer does not overwrite the decision of the user', async () => {
    await sendMail(server, user.user.importAddress, TEXT_MAIL);
    const [{ id }] = (await user.get('/imports')).body.imports;
    askModel.mockImplementation(async () => {
      await user.patch(`/imports/${id}`, { status: 'ignored' });
      return { bookings: [MODEL_BOOKING] };
    });
    expect(await listImports()).toMatchObject([{ status: 'ignored' }]);
  });
});

describe('known references', () => {
  test('a second copy is flagged with the item of the first', async () => {
    const itemId = crypto.randomUUID();
    await user.patch(`/imports/${(await importSample('hotel')).id}`, {
      status: 'confirmed',
      itemId,
    });
    expect(await importSample('hotel')).toMatchObject({ flag: 'duplicate', itemId });
  });

  test('new dates are flagged as a change', async () => {
    await importSample('hotel');
    expect((await importSample('hotel-change')).flag).toBe('change');
  });

  test.each(['hotel-change', 'hotel-cancellation'])(
    'a confirmation forwarded after %s is superseded',
    async (name) => {
      await importSample(name);
      expect((await importSample('hotel')).flag).toBe('superseded');
    }
  );

  test('a cancellation without dates takes them from the confirmation', async () => {
    const { start } = (await importSample('hotel')).parsed;
    expect(await importSample('hotel-cancellation')).toMatchObject({
      status: 'parsed',
      flag: 'cancellation',
      parsed: { start },
    });
  });

  test('a cancellation without dates takes them from a manual plan item', async () => {
    const trip = createTrip();
    const item = createItem(trip.id, { kind: 'hotel', bookingRef: 'dy 48213' });
    await pushTrip(user, trip, [item]);
    expect((await importSample('hotel-cancellation')).parsed.start).toBe(item.date);
  });

  test('the mail of another user is not a duplicate', async () => {
    await importSample('hotel');
    user = await server.signIn();
    expect((await importSample('hotel')).flag).toBeNull();
  });
});

describe('retention', () => {
  test('a deleted mail is no longer listed', async () => {
    await user.delete(`/imports/${(await importMail(TEXT_MAIL)).id}`);
    expect(await listImports()).toEqual([]);
  });

  test('a mail without a booking expires after 30 days', async () => {
    await importMail(TEXT_MAIL);
    expect(await listImports(29 * DAY_MINUTES)).toHaveLength(1);
    expect(await listImports(DAY_MINUTES)).toHaveLength(0);
  });

  test('a booking expires 30 days after its end', async () => {
    await importSample('hotel');
    expect(await listImports((SAMPLE_LEAD_DAYS + 32) * DAY_MINUTES)).toHaveLength(1);
    expect(await listImports(2 * DAY_MINUTES)).toHaveLength(0);
  });
});
