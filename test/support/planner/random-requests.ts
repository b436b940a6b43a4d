import { LANGUAGES } from '@varda/core/language';
import { INTERESTS, type Place } from '@varda/core/places/place';
import {
  isStartPlace,
  MAX_PLAN_DAY_COUNT,
  PACES,
  type PlanRequest,
} from '@varda/core/planner/plan';
import { VEHICLES } from '@varda/core/roads/route';
import { shiftDate } from '@varda/core/wall-time';

/** Cycles through all start towns from a random offset, and draws every other field uniformly. */
export function createRandomRequests(
  places: readonly Place[],
  count: number,
  random: () => number
): PlanRequest[] {
  const drawInteger = (limit: number) => Math.floor(random() * limit);
  const drawElement = <T>(values: readonly T[]) => values[drawInteger(values.length)];
  const towns = places.filter(isStartPlace);
  const townOffset = drawInteger(towns.length);

  return Array.from({ length: count }, (_, index) => {
    const startDate = shiftDate('2027-03-01', drawInteger(366));
    return {
      startDate,
      endDate: shiftDate(startDate, drawInteger(MAX_PLAN_DAY_COUNT)),
      interests: [
        ...new Set(Array.from({ length: 1 + drawInteger(4) }, () => drawElement(INTERESTS))),
      ],
      pace: drawElement(PACES),
      startTown: towns[(townOffset + index) % towns.length].id,
      language: drawElement(LANGUAGES),
      vehicle: drawElement(VEHICLES),
    };
  });
}
