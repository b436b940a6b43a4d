import { readdirSync } from 'node:fs';
import { afterAll, afterEach, beforeAll, describe, expect, jest, test } from '@jest/globals';
import notifee from '@notifee/react-native';
import axios, { AxiosError } from 'axios';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { Providers } from '@/components/layout/providers';
import { createApp } from '@/services/create-app';
import { createPhone } from '@/services/device/phone';
import { OWN_SAFETY_TRIP, SAMPLE_ID, SAMPLE_RESPONSES } from './sample-responses';
import { SAMPLE_USER } from './sample-user';

// Every test that mounts the router is in this file, because loading the screens dominates its time.

const ROUTE_PATTERNS = readdirSync('app', { recursive: true })
  .filter((file) => /^[^_+]+\.tsx$/.test(file))
  .map((file) => `/${file.replace(/\(tabs\)\/|\/?index|\.tsx/g, '')}`);

/** Sample content that shows that a route is past its loading, empty and error states. */
const EXPECTED_TEXTS = {
  '/article/[slug]': /wind/i,
  '/community': /Go before the buses/,
  '/imports': /Hótel Höfn/,
  '/imports/[id]': /Hótel Höfn/,
  '/invite/[code]': /^Björn$/,
  '/journal': /Arctic thyme/,
  '/journal/[id]': /A low herb/,
  '/photo/[placeId]': /Björn/,
  '/place/[id]': /Bring a raincoat/,
  '/quakes': /4\.2/,
  '/ratings/[placeId]': /Bring a raincoat/,
  '/safety': /Severe gale/,
  '/tracking/new': /Björn/,
  '/trip/[id]': /Hotel in Vík/,
  '/trip/[id]/calendar': /Gullfoss/,
  '/trip/[id]/map': /Hotel in Vík/,
  '/trips': /South coast/,
  '/warning/[id]': /Gusts above/,
  '/watch/[id]': /64\.327/,
};

const consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
afterEach(() => consoleSpies.forEach((spy) => spy.mockClear()));

/** Starts the production services. A request without an entry in `responses` fails. */
async function startApp({ online, responses = {} }) {
  axios.defaults.adapter = async ({ method, url }) => {
    if (method === 'get' && url in responses) return { status: 200, data: responses[url] };
    throw new AxiosError('Network Error', 'ERR_NETWORK');
  };
  // renderRouter installs fake timers, and they cannot clear a real timer of the app.
  jest.useFakeTimers();
  const app = createApp({ ...createPhone(), watchConditions: (listener) => listener({ online }) });
  await app.start();
  return app;
}

async function renderPath(app, path, params = {}) {
  await app.preferences.change({ onboarded: !path.startsWith('/onboarding') });
  const view = renderRouter('./app', {
    initialUrl: `${path}?${new URLSearchParams(params)}`,
    wrapper: ({ children }) => <Providers app={app}>{children}</Providers>,
  });
  // `act` commits only when it ends, and each frame or loaded query can mount further components.
  for (let pass = 0; pass < 6; pass++) await act(() => jest.advanceTimersByTimeAsync(50));
  return view;
}

function toPath(pattern, tripId) {
  if (pattern.startsWith('/trip/')) return pattern.replace('[id]', tripId);
  if (pattern.startsWith('/place/')) return pattern.replace('[id]', 'gullfoss');
  const params = { id: SAMPLE_ID, placeId: 'gullfoss', slug: 'weather', code: 'A1B2-C3D4' };
  return pattern.replace(/\[(\w+)\]/, (_match, name) => params[name]);
}

/** A browser renders these strings, and React Native does not. */
function listStringsOutsideText() {
  const views = screen.UNSAFE_root.findAll(({ type }) => type === 'View');
  return views.flatMap(({ children }) => children.filter((child) => typeof child === 'string'));
}

/** Also fails on a console message. React logs one for each error that a boundary catches. */
function expectRenderedText(expectedText = /\w/) {
  expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  expect(screen.queryAllByText(expectedText).length).toBeGreaterThan(0);
  expect(listStringsOutsideText()).toEqual([]);
}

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
  { scenario: 'offline guest', hasContent: false },
  { scenario: 'online user with content', hasContent: true },
])('$scenario', ({ hasContent }) => {
  let app;
  let tripId = SAMPLE_ID;

  beforeAll(async () => {
    app = await startApp({ online: hasContent, responses: hasContent ? SAMPLE_RESPONSES : {} });
    if (!hasContent) return;
    await app.session.begin({ token: 'test-token', user: SAMPLE_USER });
    tripId = await createSampleTrip(app);
  });
  afterAll(() => app.stop());

  test.each(ROUTE_PATTERNS)('%s renders', async (pattern) => {
    const path = toPath(pattern, tripId);
    const paramsByPath = { '/navigate': { lat: 64.327, lng: -20.121 }, '/planner': { tripId } };
    const view = await renderPath(app, path, paramsByPath[path]);

    expect(view.getPathname()).toBe(path);
    expectRenderedText(hasContent ? EXPECTED_TEXTS[pattern] : undefined);
  });
});

describe('with a fresh app', () => {
  let app;
  afterEach(() => app.stop());

  test('the notification that launched the app opens its route', async () => {
    const notification = { data: { path: '/tracking' } };
    notifee.getInitialNotification.mockResolvedValueOnce({ notification });
    app = await startApp({ online: false });
    expect((await renderPath(app, '/')).getPathname()).toBe('/tracking');
  });

  test('/tracking renders an open safety trip', async () => {
    const overview = { ownTrip: OWN_SAFETY_TRIP, watchedTrips: [], contacts: [] };
    app = await startApp({ online: true, responses: { '/safety-trips': overview } });
    await app.session.begin({ token: 'test-token', user: SAMPLE_USER });
    await renderPath(app, '/tracking');
    expectRenderedText(/Landmannalaugar/);
  });
});
