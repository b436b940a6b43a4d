import { z } from 'zod';
import { wallDateSchema } from '../fields.ts';
import { includesDate, type DateRange } from '../trips/date-range.ts';
import { shiftDate } from '../wall-time.ts';
import { isValidPlanRange, MAX_PLAN_DAY_COUNT, planRequestSchema } from './plan.ts';

const { interests, pace, startTown, vehicle } = planRequestSchema.shape;

export const planFormSchema = z
  .object({
    dates: z
      .object({ startDate: wallDateSchema, endDate: wallDateSchema })
      .refine(isValidPlanRange),
    interests,
    pace,
    startTown,
    vehicle: vehicle.unwrap(),
  })
  .transform(({ dates, ...fields }) => ({ ...fields, ...dates }));
export type PlanFormValues = z.input<typeof planFormSchema>;
export type PlanOptions = z.output<typeof planFormSchema>;

/** Returns the remaining dates of `trip`, up to `MAX_PLAN_DAY_COUNT`. */
export function getDefaultPlanRange(trip: DateRange, today: string): DateRange {
  const startDate = includesDate(trip, today) ? today : trip.startDate;
  const maxEndDate = shiftDate(startDate, MAX_PLAN_DAY_COUNT - 1);
  return { startDate, endDate: trip.endDate < maxEndDate ? trip.endDate : maxEndDate };
}
