import { systemClock } from '@varda/core/clock';
import { createPhoneSocial } from '@/services/account/phone-social';
import { createPhoneMaps } from '@/services/maps/phone-maps';
import { createPhonePhotos } from '@/services/photos/phone-photos';
import { createPhoneLocation } from '@/services/position/phone-location';
import { createPhoneAlerts } from '@/services/push/phone-alerts';
import { buildSettings } from './build-settings';
import type { Device } from './device';
import { expoBasics } from './expo-basics';
import { phoneHandover } from './phone-handover';
import { phoneSecrets } from './phone-secrets';

export function createPhone(): Device {
  return {
    ...expoBasics,
    apiUrl: buildSettings.apiUrl,
    operator: buildSettings.operator,
    clock: systemClock,
    secrets: phoneSecrets,
    handover: phoneHandover,
    location: createPhoneLocation(),
    maps: createPhoneMaps(),
    alerts: createPhoneAlerts(),
    social: createPhoneSocial(),
    photos: createPhonePhotos(),
  };
}
