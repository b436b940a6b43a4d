import type { MetOffice } from '@varda/server/met-office/met-office';
import type { StandIn } from './stand-in.ts';

export function createDevMetOffice(): StandIn<MetOffice> {
  return { service: {}, attach() {} };
}
