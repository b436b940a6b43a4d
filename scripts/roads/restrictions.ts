import { ICELAND, isInside, type Box } from '@varda/core/geo';
import { ACCESS_LEVEL, type AccessLevel } from '@varda/core/roads/access-level';
import { toPoint, type RoadSection } from '@varda/core/roads/section';

// The source has no surface or season attribute, so these lists are model-labelled. The key is the
// road number, or the name of an unnumbered road; the value is the box where the restriction applies.

const [WEST, SOUTH, EAST, NORTH] = ICELAND;
const createLatitudeBand = (south: number, north: number): Box => [WEST, south, EAST, north];
const createLongitudeBand = (west: number, east: number): Box => [west, SOUTH, east, NORTH];

/** Roads without an F prefix that are as rough or remote as an F-road. */
const HIGHLAND_ROADS: Record<string, Box> = {
  26: createLongitudeBand(-19.04, EAST), // Sprengisandur, beyond the power stations
  35: createLatitudeBand(64.329, 65.42), // Kjölur, from the Gullfoss car parks to Blönduvirkjun
  208: createLatitudeBand(63.9, 64.16), // Sigalda to Landmannalaugar
  428: ICELAND, // Vigdísarvellir
  550: ICELAND, // Kaldidalur
  553: createLatitudeBand(64.68, NORTH), // Langavatn
  570: ICELAND, // Jökulháls
  578: createLatitudeBand(SOUTH, 65.15), // Arnarvatnsheiði
  622: createLongitudeBand(WEST, -23.62), // Svalvogar
  690: createLatitudeBand(65.44, 65.53), // Steinadalsheiði
  734: createLatitudeBand(SOUTH, 65.34), // Eyvindarstaðaheiði
  756: createLatitudeBand(SOUTH, 65.44), // Mælifellsdalur
  936: ICELAND, // Þórdalsheiði
};

/** Roads that suit any car but have no winter service. */
const SUMMER_ROADS: Record<string, Box> = {
  52: [-21.17, 64.3, EAST, NORTH], // Uxahryggir
  82: [-18.95, SOUTH, -18.72, 66.01], // Lágheiði
  95: createLatitudeBand(64.87, 64.95), // Breiðdalsheiði
  214: createLatitudeBand(63.46, NORTH), // Þakgil
  332: ICELAND, // Háifoss
  435: createLongitudeBand(-21.6, -21.27), // Nesjavallaleið
  608: ICELAND, // Þorskafjarðarheiði
  624: createLatitudeBand(65.95, NORTH), // Sandsheiði
  626: [WEST, 65.765, -23.4, 65.85], // Hrafnseyrarheiði
  630: createLongitudeBand(WEST, -23.3), // Bolafjall and Skálavík
  832: createLongitudeBand(-18.03, -17.92), // Vaðlaheiði
  862: createLatitudeBand(65.83, 65.99), // Dettifoss to Ásbyrgi
  864: createLatitudeBand(65.66, 66.0), // The east bank of Jökulsá á Fjöllum
  867: ICELAND, // Öxarfjarðarheiði
  Öxafjarðarheiði: ICELAND,
  901: createLongitudeBand(-15.86, EAST), // East of Möðrudalur
  907: ICELAND, // Jökuldalsheiði
  910: createLongitudeBand(WEST, -14.95), // Fljótsdalsheiði and Kárahnjúkar
  917: [-14.56, 65.705, EAST, NORTH], // Hellisheiði eystri
  939: ICELAND, // Öxi
  953: ICELAND, // Mjóafjarðarheiði
};

/** Returns the level that `edge` itself requires, ignoring the roads that lead to it. */
export function getEdgeAccessLevel(
  edge: Omit<RoadSection, 'accessLevel'>,
  name: string
): AccessLevel {
  function isListedIn(restrictions: Record<string, Box | undefined>): boolean {
    const box = restrictions[edge.roadNumber || name];
    return box !== undefined && edge.line.some((position) => isInside(toPoint(position), box));
  }

  const isRough = edge.roadClass === 'mountain' || edge.roadClass === 'track' || edge.fordCount > 0;
  if (isRough || isListedIn(HIGHLAND_ROADS)) return ACCESS_LEVEL.highland;
  return isListedIn(SUMMER_ROADS) ? ACCESS_LEVEL.summer : ACCESS_LEVEL.allYear;
}
