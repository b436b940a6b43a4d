import { isStop, listLegs, type TripDay } from '@varda/core/trips/days';
import type { MapMarker, MapOverlay } from '@/services/maps/overlay';
import { listLegLines } from '@/services/trips/day-overlay';

function listDayMarkers({ date, dayNumber, entries }: TripDay): MapMarker[] {
  const stops = entries.filter(isStop);
  const middleStop = stops.at(Math.floor((stops.length - 1) / 2));
  return middleStop
    ? [{ id: date, ...middleStop.point, kind: 'stop', badge: dayNumber?.toString() }]
    : [];
}

/** Returns the whole route with one marker per day. A marker's id is the date. */
export function createPlanOverlay(days: readonly TripDay[]): MapOverlay {
  return { markers: days.flatMap(listDayMarkers), lines: listLegs(days).flatMap(listLegLines) };
}
