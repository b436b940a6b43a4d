import type { User } from '@varda/core/account/user';

export const SAMPLE_USER: User = {
  id: '0b0f6c1e-7c53-4a49-9d0c-5f3f6f1d2a01',
  email: 'anna@example.test',
  displayName: 'Anna',
  language: 'en',
  homeCountry: 'DE',
  shareLocation: false,
  lastLat: null,
  lastLng: null,
  lastSeenAt: null,
  importAddress: 'k7m2q9x4w1@import.varda.test',
  quakeMinMag: 3,
  quakeRadiusKm: null,
  quakeAlerts: true,
  communityAlerts: true,
  createdAt: '2027-01-01T12:00:00.000Z',
};
