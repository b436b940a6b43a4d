import { afterAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../../../test/support/server.ts';
import { findRoute } from './roads.service.ts';

const REYKJAVIK = { lat: 64.1466, lng: -21.9426 };
const AKUREYRI = { lat: 65.683, lng: -18.1122 };
const LANDMANNALAUGAR = { lat: 63.9908, lng: -19.0605 };

const server = await startTestServer();
afterAll(server.close);
const user = await server.signIn();

describe('POST /route', () => {
  test('returns the signposted 388 km from Reykjavík to Akureyri within 5 km', async () => {
    const response = await user.post('/route', { from: REYKJAVIK, to: AKUREYRI });
    expect(response.body.km).toBeCloseTo(388, -1);
  });

  test('vehicle defaults to 2wd', async () => {
    const response = await user.post('/route', {
      from: REYKJAVIK,
      to: LANDMANNALAUGAR,
      date: '2027-07-15',
    });
    expect(response).toMatchObject({ status: 422, body: { code: 'needs_4x4' } });
  });

  test('date defaults to the current date of the clock', async () => {
    const context = { ...server.context, clock: { now: () => new Date('2031-02-03T12:00:00Z') } };
    const route = findRoute(context, { from: REYKJAVIK, to: LANDMANNALAUGAR, vehicle: '4x4' });
    await expect(route).rejects.toThrow('out of season on date 2031-02-03');
  });

  test.each([
    { from: REYKJAVIK },
    { from: REYKJAVIK, to: { lat: 91, lng: 0 } },
    { from: REYKJAVIK, to: AKUREYRI, vehicle: 'bicycle' },
    { from: REYKJAVIK, to: AKUREYRI, date: '2027-02-30' },
  ])('returns 400 for body %j', async (body) => {
    expect((await user.post('/route', body)).status).toBe(400);
  });

  test('returns 401 for a guest', async () => {
    expect((await server.guest.post('/route', { from: REYKJAVIK, to: AKUREYRI })).status).toBe(401);
  });
});

describe('GET /roads', () => {
  test('returns GeoJSON to a guest', async () => {
    const { features } = (await server.guest.get('/roads')).body;
    expect(features.map(({ properties }) => properties)).toContainEqual({
      class: 'mountain',
      number: 'F26',
      needs4x4: true,
    });
  });

  test('returns 304 for a matching ETag', async () => {
    const { headers } = await server.api.inject('/roads');
    const response = await server.api.inject({
      url: '/roads',
      headers: { 'if-none-match': headers.etag },
    });
    expect(response.statusCode).toBe(304);
  });
});
