import { z } from 'zod';
import { MINUTE_MS, type Clock } from '../clock.ts';
import { idSchema, wallTimeSchema } from '../fields.ts';
import { pointSchema } from '../geo.ts';
import { instantOf } from '../wall-time.ts';
import { isValidExpectedArrival } from './deadlines.ts';
import { MAX_DEST_NAME_LENGTH, type StartRequest } from './safety-trip.ts';

const destinationSchema = pointSchema.extend({ name: z.string() });
export type NamedPoint = z.infer<typeof destinationSchema>;

/** Either a duration from the tap, or with `durationMinutes: null` a date and time in Iceland. */
const arrivalSchema = z.object({
  durationMinutes: z.number().nullable(),
  date: z.string(),
  time: z.string(),
});
export type ArrivalInput = z.infer<typeof arrivalSchema>;

export interface StartForm {
  destination: NamedPoint;
  arrival: ArrivalInput;
  contactUserId: string;
}

export type TripPlan = Omit<StartRequest, 'id' | 'fix' | 'requiresDeparture'>;

/** Returns null unless `arrival` lies 15 minutes to 48 hours after `now`. */
export function resolveArrival(
  { durationMinutes, date, time }: ArrivalInput,
  now: Date
): Date | null {
  if (durationMinutes === null && !wallTimeSchema.safeParse(time).success) return null;
  const expectedArrival =
    durationMinutes === null
      ? instantOf(date, time)
      : new Date(now.getTime() + durationMinutes * MINUTE_MS);
  return isValidExpectedArrival(expectedArrival, now) ? expectedArrival : null;
}

/** Drops half of a surrogate pair at the cut, which `startRequestSchema` would reject. */
function truncateName(name: string): string {
  return name.slice(0, MAX_DEST_NAME_LENGTH).replace(/[\ud800-\udbff]$/, '');
}

export function createStartFormSchema(clock: Clock): z.ZodType<TripPlan, StartForm> {
  const timesSchema = arrivalSchema.transform((input, context) => {
    const tappedAt = clock.now();
    const expectedArrival = resolveArrival(input, tappedAt);
    if (expectedArrival) {
      return { tappedAt: tappedAt.toISOString(), expectedArrival: expectedArrival.toISOString() };
    }
    context.issues.push({ code: 'custom', input });
    return z.NEVER;
  });

  return z
    .object({ destination: destinationSchema, arrival: timesSchema, contactUserId: idSchema })
    .transform(({ destination, arrival, contactUserId }) => ({
      destLat: destination.lat,
      destLng: destination.lng,
      destName: truncateName(destination.name),
      contactUserId,
      ...arrival,
    }));
}
