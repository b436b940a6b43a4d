import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@varda/core/clock';
import type { Point } from '@varda/core/geo';
import { instantOf, shiftDate, wallDateOf } from '@varda/core/wall-time';
import type { CapMessageReference } from '@varda/server/met-office/met-office';

// Invented data in the Met Office's formats.

export interface QuakeFeatureOptions extends Point {
  time: Date | string;
  magnitude: number;
  id?: string;
  /** Overrides the feature's other properties, such as `type`. */
  properties?: object;
}

export function buildQuakeFeature(options: QuakeFeatureOptions): object {
  const { lat, lng, time, magnitude, id = `DEV${randomUUID()}`, properties } = options;
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lng, lat] },
    properties: {
      event_id: id,
      time: new Date(time).toISOString(),
      magnitude,
      depth: 5.2,
      region: 'Iceland Region',
      type: 'earthquake',
      evaluation_mode: 'manual',
      updated_time: new Date(time).toISOString(),
      ...properties,
    },
  };
}

export function buildQuakeReply(features: unknown[] | null): object {
  return { type: 'FeatureCollection', features };
}

export interface CapMessageOptions {
  onset: Date | string;
  expires: Date | string;
  identifier?: string;
  color?: string;
  /** Overrides fields of the `alert` element. */
  alert?: object;
  /** Overrides fields of both `info` elements. */
  info?: object;
}

export type CapMessageBody = { alert: CapMessageReference };

const SOUTHEAST_POLYGON =
  '63.36,-19.05 63.75,-19.0 64.1,-17.6 64.6,-15.3 64.5,-14.4 64.15,-14.9 63.72,-16.6 63.36,-18.2 63.36,-19.05';

function formatCapTime(time: Date | string): string {
  return `${new Date(time).toISOString().slice(0, 19)}-00:00`;
}

/** A wind warning for the coast between Vík and Höfn. */
export function buildCapMessage(options: CapMessageOptions): CapMessageBody {
  const { onset, expires, identifier = `dev-${randomUUID()}`, color = 'Yellow' } = options;
  const sharedInfo = {
    severity: 'Moderate',
    onset: formatCapTime(onset),
    expires: formatCapTime(expires),
    parameter: { valueName: 'Color', value: color },
    ...options.info,
  };
  const alert = {
    identifier,
    sender: 'IMO-Icelandic_Met_Office',
    sent: formatCapTime(new Date(new Date(onset).getTime() - DAY_MS)),
    status: 'Actual',
    msgType: 'Alert',
    info: [
      {
        language: 'is-IS',
        event: 'Veðurviðvörun: Vindur',
        headline: 'Norðaustan hvassviðri',
        description: 'Sýnigögn. Norðaustan 15-23 m/s og hviður allt að 35 m/s í Öræfum.',
        area: { areaDesc: 'Suðausturland', polygon: SOUTHEAST_POLYGON },
        ...sharedInfo,
      },
      {
        language: 'en-US',
        event: 'Weather Warning: Wind',
        headline: 'Northeast gale',
        description: 'Sample data. Northeast 15-23 m/s, with gusts of up to 35 m/s in Öræfi.',
        area: { areaDesc: 'Southeast Iceland', polygon: SOUTHEAST_POLYGON },
        ...sharedInfo,
      },
    ],
    ...options.alert,
  };
  return { alert };
}

const DAILY_SAMPLE_QUAKES = [
  { wallTime: '02:14', lat: 63.89, lng: -22.27, magnitude: 1.42 },
  { wallTime: '07:41', lat: 64.63, lng: -17.48, magnitude: 3.13 },
  { wallTime: '12:05', lat: 66.41, lng: -17.72, magnitude: 2.27 },
  { wallTime: '18:52', lat: 63.64, lng: -19.12, magnitude: 0.68 },
];
/** Above the age limit for alerts, so that samples never cause a push. */
const MIN_SAMPLE_AGE_MS = 3 * HOUR_MS;

export function buildSampleQuakeReply(now: Date): object {
  const dates = [-2, -1, 0].map((dayOffset) => shiftDate(wallDateOf(now), dayOffset));
  const quakes = dates.flatMap((date) =>
    DAILY_SAMPLE_QUAKES.map(({ wallTime, ...quake }, index) => ({
      ...quake,
      id: `SAMPLE-${date}-${index}`,
      time: instantOf(date, wallTime),
    }))
  );
  return buildQuakeReply(
    quakes
      .filter(({ time }) => now.getTime() - time.getTime() >= MIN_SAMPLE_AGE_MS)
      .map(buildQuakeFeature)
  );
}

export function buildSampleCapMessages(now: Date): CapMessageBody[] {
  const today = wallDateOf(now);
  const period = {
    onset: instantOf(today, '06:00'),
    expires: instantOf(shiftDate(today, 1), '12:00'),
  };
  return [buildCapMessage({ identifier: `sample-${today}`, ...period })];
}
