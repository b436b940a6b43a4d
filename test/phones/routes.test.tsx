import { readdirSync } from 'node:fs';
import { afterAll, afterEach, beforeAll, describe, expect, jest, test } from '@jest/globals';
import axios, { AxiosError } from 'axios';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { Providers } from '@/components/layout/providers';
import { createApp } from '@/services/create-app';
import { createPhone } from '@/services/device/phone';
import { SAMPLE_USER } from './sample-user';

axios.defaults.adapter = () => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK'));

const UNKNOWN_ID = '5c1d8a52-0e7b-4f0a-8a55-3d1b9c7e4f10';

const routePatterns = readdirSync('app', { recursive: true })
  .filter((file) => /^[^_+]+\.tsx$/.test(file))
  .map((file) => `/${file.replace(/\(tabs\)\/|\/?index|\.tsx/g, '')}`);

const consoleError = jest.spyOn(console, 'error');
afterEach(() => consoleError.mockClear());

function createSampleTrip(app) {
  const date = '2027-07-01';
  return app.trips.createTrip(
    { title: 'South coast', startDate: date, endDate: '2027-07-03', vehicle: '2wd' },
    [
      { kind: 'place', title: 'Gullfoss', date, placeId: 'gullfoss', lat: 64.327, lng: -20.121 },
      { kind: 'hotel', title: 'Hotel in Vík', date, lat: 63.419, lng: -19.006 },
    ]
  );
}

describe.each([
  { role: 'guest', isSignedIn: false },
  { role: 'signed-in user', isSignedIn: true },
])('offline $role', ({ isSignedIn }) => {
  const app = createApp(createPhone());
  // A dynamic segment without an entry receives UNKNOWN_ID.
  const paramByPattern = { '/place/[id]': 'gullfoss', '/article/[slug]': 'weather' };

  beforeAll(async () => {
    await app.start();
    if (!isSignedIn) return;
    await app.session.begin({ token: 'test-token', user: SAMPLE_USER });
    const tripId = await createSampleTrip(app);
    for (const pattern of routePatterns) {
      if (pattern.startsWith('/trip/[id]')) paramByPattern[pattern] = tripId;
    }
  });
  afterAll(app.stop);

  test.each(routePatterns)('%s mounts with the production services', async (pattern) => {
    const path = pattern.replace(/\[\w+\]/, paramByPattern[pattern] ?? UNKNOWN_ID);
    await app.preferences.change({ onboarded: !path.startsWith('/onboarding') });

    const view = renderRouter('./app', {
      initialUrl: path === '/navigate' ? `${path}?lat=64.327&lng=-20.121` : path,
      wrapper: ({ children }) => <Providers app={app}>{children}</Providers>,
    });
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(view.getPathname()).toBe(path);
    expect(screen.queryByText(app.wording().t('common.crash.title'))).toBeNull();
    expect(screen.getAllByRole('button')).not.toHaveLength(0);
    expect(consoleError).not.toHaveBeenCalled();
  });
});
