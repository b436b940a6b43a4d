import { distanceKm } from '@varda/core/geo';
import { inLanguage } from '@varda/core/language';
import type { Plan, PlanDay, PlanRequest, PlanStop } from '@varda/core/planner/plan';
import { timeOfMinutes } from '@varda/core/wall-time';
import type { Router } from '../roads/router.ts';
import type { Waypoint } from './bookings.ts';
import { listPathPoints, type DayDraft } from './day-draft.ts';
import type { DayChoice } from './day-prompt.ts';
import { selectTip } from './tips.ts';

export function toNamedPoint({ name, point }: Waypoint): Plan['startsAt'] {
  return { name, lat: point.lat, lng: point.lng };
}

function toPlanStops(
  { day, schedule }: DayDraft,
  choice: DayChoice,
  { language }: PlanRequest
): PlanStop[] {
  const itemIds = schedule.stops.map((stop) =>
    'fixedStop' in stop ? stop.fixedStop.itemId : null
  );
  return schedule.stops.flatMap((stop, index) => {
    if (!('visit' in stop)) return [];
    const { place, durationMinutes } = stop.visit;
    const modelTip = choice.stops.find(({ placeId }) => placeId === place.id)?.tip ?? '';
    return {
      ...toNamedPoint({ name: inLanguage(place.name, language), point: place }),
      placeId: place.id,
      startTime: timeOfMinutes(stop.start),
      endTime: timeOfMinutes(stop.start + durationMinutes),
      driveMinutesFromPrev: stop.driveMinutes,
      tip: selectTip(place, modelTip, language),
      nextItemId: itemIds.slice(index).find((itemId) => itemId !== null) ?? day.finalItemId,
    };
  });
}

/** A trip returns to its hotel by itself. Any other item ends the day only if no stop follows it. */
function endsAtTripItem({ day, schedule }: DayDraft): boolean {
  if (!day.bookedNight) return false;
  if (day.bookedNight.item.kind === 'hotel' || day.finalItemId !== null) return true;
  return distanceKm(schedule.stops.at(-1)?.point ?? day.start.point, day.end.point) === 0;
}

export function toPlanDay(
  draft: DayDraft,
  choice: DayChoice,
  request: PlanRequest,
  router: Router
): PlanDay {
  const { date, end } = draft.day;
  const path = listPathPoints(draft).map(({ lat, lng }) => ({ lat, lng }));
  return {
    date,
    items: toPlanStops(draft, choice, request),
    endsAt: toNamedPoint(end),
    endsAtTripItem: endsAtTripItem(draft),
    legs: path.slice(1).map((to, index) => {
      const from = path[index];
      return { from, to, route: router.findRoute({ from, to, vehicle: request.vehicle, date }) };
    }),
  };
}
