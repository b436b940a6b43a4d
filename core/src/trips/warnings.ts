import type { Point } from '../geo.ts';
import type { Place } from '../places/place.ts';
import { ACCESS_LEVEL, getAccessLevel } from '../roads/access-level.ts';
import { calculateDaylight, isDark } from './daylight.ts';
import type { FuelGap } from './fuel.ts';
import type { Item } from './items.ts';
import type { ScheduledEntry } from './schedule.ts';

const MAX_FUEL_GAP_KM = 150;

type AccessWarningType = 'needs_4x4' | 'out_of_season' | 'highland_out_of_season';

export type DayWarning =
  | { type: 'late'; item: Item; minutes: number }
  | { type: 'dark'; item: Item; dawn: number; dusk: number }
  | { type: 'short_daylight'; requiredMinutes: number; availableMinutes: number }
  | { type: AccessWarningType; item: Item }
  | ({ type: 'fuel' } & FuelGap<Place>);

export interface PlannedEntry extends ScheduledEntry {
  place: Place | undefined;
  isOutdoor: boolean;
  visitMinutes: number;
}

type OutdoorStop = PlannedEntry & { point: Point };

function isOutdoorStop(entry: PlannedEntry): entry is OutdoorStop {
  return entry.isOutdoor && entry.point !== null;
}

function listLateWarnings(entries: readonly PlannedEntry[]): DayWarning[] {
  return entries
    .filter((entry) => entry.lateMinutes > 0)
    .map(({ item, lateMinutes }) => ({ type: 'late', item, minutes: lateMinutes }));
}

function listDarkWarnings(date: string, entries: readonly PlannedEntry[]): DayWarning[] {
  return entries
    .filter(isOutdoorStop)
    .filter(({ expectedStart, fixedEnd, point }) =>
      [expectedStart, fixedEnd].some((minutes) => minutes !== null && isDark(date, minutes, point))
    )
    .map(({ item, point }) => {
      const { dawn, dusk } = calculateDaylight(date, point);
      return { type: 'dark', item, dawn, dusk };
    });
}

/** For stops without times: checks that the first to the last outdoor stop fits in daylight. */
function listShortDaylightWarnings(date: string, entries: readonly PlannedEntry[]): DayWarning[] {
  const stops = entries.filter(isOutdoorStop).filter((stop) => stop.expectedStart === null);
  if (stops.length === 0) return [];
  const firstStop = stops[0];
  const requiredMinutes = entries
    .slice(entries.indexOf(firstStop) + 1, entries.indexOf(stops[stops.length - 1]) + 1)
    .reduce((sum, entry) => sum + entry.travelMinutes + entry.visitMinutes, firstStop.visitMinutes);
  const { dawn, dusk } = calculateDaylight(date, firstStop.point);
  const availableMinutes = dusk - dawn;
  if (requiredMinutes <= availableMinutes) return [];
  return [{ type: 'short_daylight', requiredMinutes, availableMinutes }];
}

function getAccessWarningType({ leg, place }: PlannedEntry): AccessWarningType | null {
  switch (leg?.status) {
    case 'routed':
      return leg.route.needs4x4 ? 'needs_4x4' : null;
    case 'no_route':
      return leg.reason === 'needs_4x4' || leg.reason === 'out_of_season' ? leg.reason : null;
    default:
      // Without a cached leg, the catalogue still identifies a place that only a 4x4 reaches.
      return place?.access?.by === '4x4' ? 'needs_4x4' : null;
  }
}

/** Consecutive legs with the same restriction produce one warning. */
function listAccessWarnings(date: string, entries: readonly PlannedEntry[]): DayWarning[] {
  const stops = entries.filter((entry) => entry.point && entry.phase !== 'check_out');
  // Outside the highland season, "needs a 4x4" alone would imply that a 4x4 is sufficient.
  const isHighlandSeason = getAccessLevel('4x4', date) === ACCESS_LEVEL.highland;
  const types = stops
    .map(getAccessWarningType)
    .map((type) => (type === 'needs_4x4' && !isHighlandSeason ? 'highland_out_of_season' : type));
  return types.flatMap((type, index) =>
    type && type !== types[index - 1] ? { type, item: stops[index].item } : []
  );
}

export function listDayWarnings(
  date: string,
  entries: readonly PlannedEntry[],
  fuelGap: FuelGap<Place>
): DayWarning[] {
  return [
    ...listAccessWarnings(date, entries),
    ...listLateWarnings(entries),
    ...listDarkWarnings(date, entries),
    ...listShortDaylightWarnings(date, entries),
    ...(fuelGap.km >= MAX_FUEL_GAP_KM ? [{ type: 'fuel' as const, ...fuelGap }] : []),
  ];
}
