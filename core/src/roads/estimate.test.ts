import { expect, test } from 'vitest';
import { estimateDrive } from './estimate.ts';

test('estimates 1.3 times the straight-line distance at 70 km/h', () => {
  const estimate = estimateDrive({ lat: 64, lng: -20 }, { lat: 65, lng: -20 });
  expect(estimate).toEqual({ km: expect.closeTo(144.55, 1), minutes: 124 });
});
