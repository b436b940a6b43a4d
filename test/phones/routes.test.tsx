import { readdirSync } from 'node:fs';
import { afterAll, afterEach, beforeAll, describe, expect, jest, test } from '@jest/globals';
import axios, { AxiosError } from 'axios';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { Providers } from '@/components/layout/providers';
import { createApp } from '@/services/create-app';
import { createPhone } from '@/services/device/phone';

// The phone has no signal.
axios.defaults.adapter = () => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK'));

const routes = readdirSync('app', { recursive: true })
  .filter((file) => /^[^_+]+\.tsx$/.test(file))
  .map((file) => `/${file.replace(/\(tabs\)\/|\/?index|\.tsx/g, '')}`);

const errors = jest.spyOn(console, 'error');
afterEach(() => errors.mockClear());

describe.each(['a guest'])('for %s', () => {
  const app = createApp(createPhone());
  beforeAll(app.start);
  afterAll(app.stop);

  test.each(routes)('%s mounts with the production services', async (route) => {
    await app.preferences.change({ onboarded: route !== '/onboarding' });
    const view = renderRouter('./app', {
      initialUrl: route,
      wrapper: ({ children }) => <Providers app={app}>{children}</Providers>,
    });
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(view.getPathname()).toBe(route);
    expect(screen.queryByText(app.wording().t('common.crash.title'))).toBeNull();
    expect(screen.getAllByRole('button')).not.toHaveLength(0);
    expect(errors).not.toHaveBeenCalled();
  });
});
