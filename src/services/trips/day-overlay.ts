import { toLngLat } from '@varda/core/roads/section';
import {
  getDepartureStop,
  isStop,
  listLegs,
  type Stop,
  type TripDay,
} from '@varda/core/trips/days';
import type { Leg } from '@varda/core/trips/legs';
import type { MapLine, MapMarker, MapOverlay } from '@/services/maps/overlay';
import { listRouteLines } from '@/services/maps/route-lines';

/** A leg without a cached route is drawn as a dashed straight line. */
export function listLegLines(leg: Leg): MapLine[] {
  const { from, to } = leg.request;
  if (leg.status === 'routed') return listRouteLines(leg.route, to);
  return [{ coordinates: [from, to].map(toLngLat), dashed: true }];
}

function toStopMarker({ item, point, stopNumber }: Stop): MapMarker {
  return { id: item.id, ...point, kind: 'stop', badge: stopNumber?.toString(), label: item.title };
}

/** Returns one marker per stop, with the item's id, and the lines of each leg. */
export function createDayOverlay(day: TripDay): MapOverlay {
  const departureStop = getDepartureStop(day);
  const stops = [
    ...(departureStop ? [{ ...departureStop, stopNumber: null }] : []),
    ...day.entries.filter(isStop),
  ];
  const markersById = new Map(stops.map((stop) => [stop.item.id, toStopMarker(stop)]));
  return { markers: [...markersById.values()], lines: listLegs([day]).flatMap(listLegLines) };
}
