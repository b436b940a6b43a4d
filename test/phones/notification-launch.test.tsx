import { expect, jest, test } from '@jest/globals';
import notifee from '@notifee/react-native';
import { act, renderRouter } from 'expo-router/testing-library';
import { Providers } from '@/components/layout/providers';
import { createApp } from '@/services/create-app';
import { createPhone } from '@/services/device/phone';

test('the notification that launched the app opens its route', async () => {
  const notification = { data: { path: '/tracking' } };
  notifee.getInitialNotification.mockResolvedValueOnce({ notification });
  const app = createApp({
    ...createPhone(),
    watchConditions: (listener) => listener({ online: false }),
  });
  await app.start();

  const view = renderRouter('./app', {
    wrapper: ({ children }) => <Providers app={app}>{children}</Providers>,
  });
  await act(() => jest.advanceTimersByTimeAsync(100));
  const pathname = view.getPathname();
  view.unmount();
  // renderRouter installs fake timers, and app.stop must clear real ones.
  jest.useRealTimers();
  app.stop();

  expect(pathname).toBe('/tracking');
});
