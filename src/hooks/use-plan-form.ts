import { findNearest } from '@varda/content/find-nearest';
import type { Place } from '@varda/core/places/place';
import {
  getDefaultPlanRange,
  planFormSchema,
  type PlanFormValues,
  type PlanOptions,
} from '@varda/core/planner/form';
import { isStartPlace } from '@varda/core/planner/plan';
import { getItemPoint } from '@varda/core/trips/items';
import type { Itinerary } from '@varda/core/trips/itinerary';
import type { UseFormReturn } from 'react-hook-form';
import { useCheckedForm } from './use-checked-form';
import { usePlaces } from './use-places';
import { useToday } from './use-today';

export type PlanFormState = UseFormReturn<PlanFormValues, unknown, PlanOptions>;

const DEFAULT_START_PLACE_ID = 'reykjavik';

/** Returns the start place nearest to the trip's car rental, if it has one with a position. */
function getDefaultStartPlaceId(places: readonly Place[], itinerary?: Itinerary): string {
  const rental = itinerary?.items.find(({ kind }) => kind === 'car_rental');
  const pickUpPoint = rental && getItemPoint(rental);
  return pickUpPoint
    ? findNearest(pickUpPoint, places.filter(isStartPlace)).id
    : DEFAULT_START_PLACE_ID;
}

export function usePlanForm(itinerary?: Itinerary): PlanFormState {
  const today = useToday();
  const places = usePlaces();
  return useCheckedForm(
    planFormSchema,
    {
      dates: itinerary && getDefaultPlanRange(itinerary.trip, today),
      interests: [],
      pace: 'normal',
      startTown: getDefaultStartPlaceId(places, itinerary),
      vehicle: itinerary?.trip.vehicle ?? '2wd',
    },
    { dates: 'planner.form.datesHint', interests: 'planner.form.noInterest' }
  );
}
