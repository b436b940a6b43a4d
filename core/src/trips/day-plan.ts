import { isInIceland, type Point } from '../geo.ts';
import type { Place } from '../places/place.ts';
import { calculateDaylight, type Daylight } from './daylight.ts';
import { listDayPoints, listLegs, type TripDay } from './days.ts';
import { findLongestFuelGap } from './fuel.ts';
import type { Item } from './items.ts';
import { sumLegs, type DrivingTotal } from './legs.ts';
import { scheduleEntries } from './schedule.ts';
import { calculateMinDurationMinutes } from './walks.ts';
import { listDayWarnings, type DayWarning, type PlannedEntry } from './warnings.ts';

const REYKJAVIK: Point = { lat: 64.146, lng: -21.942 };

export interface PlaceLookup {
  findPlace(placeId: string): Place | undefined;
  isOutdoor(place: Place): boolean;
  fuelStations: readonly Place[];
}

/** Everything that the Day view displays for one date. */
export interface DayPlan extends TripDay {
  entries: PlannedEntry[];
  daylight: Daylight;
  driving: DrivingTotal;
  warnings: DayWarning[];
}

/** Morning values are for the day's first position and evening values for its last. */
function calculateTravelDaylight(day: TripDay): Daylight {
  const { date } = day;
  const points = listDayPoints(day).filter(isInIceland);
  const { dawn, sunrise } = calculateDaylight(date, points[0] ?? REYKJAVIK);
  return { ...calculateDaylight(date, points.at(-1) ?? REYKJAVIK), dawn, sunrise };
}

export function createDayPlan(
  day: TripDay,
  days: readonly TripDay[],
  lookup: PlaceLookup
): DayPlan {
  const findItemPlace = ({ placeId }: Item): Place | undefined =>
    placeId ? lookup.findPlace(placeId) : undefined;
  const getVisitMinutes = (item: Item): number =>
    item.kind === 'place' ? (findItemPlace(item)?.visitMinutes ?? 0) : 0;

  const entries = scheduleEntries(day.entries, getVisitMinutes).map((entry) => {
    const place = findItemPlace(entry.item);
    const isOutdoor = entry.item.kind === 'place' && place !== undefined && lookup.isOutdoor(place);
    const visitMinutes = Math.max(getVisitMinutes(entry.item), calculateMinDurationMinutes(entry));
    return { ...entry, place, isOutdoor, visitMinutes };
  });
  const fuelGap = findLongestFuelGap(listLegs(days), day.date, lookup.fuelStations);

  return {
    ...day,
    entries,
    daylight: calculateTravelDaylight(day),
    driving: sumLegs(listLegs([day])),
    warnings: listDayWarnings(day.date, entries, fuelGap),
  };
}
