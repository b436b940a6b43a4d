import { distanceKm } from '@varda/core/geo';
import { interpolatePosition, toPoint, type LngLat } from '@varda/core/roads/section';

/** One mark per kilometre, or a shorter interval where the road is winding. */
const INTERVALS_M = [1000, 500, 250, 125];
/** The length that straight lines between marks may lose, compared with the road. */
const LENGTH_TOLERANCE = { ratio: 0.015, metres: 25 };

export function calculateLengthM(line: LngLat[]): number {
  let km = 0;
  for (let index = 1; index < line.length; index++) {
    km += distanceKm(toPoint(line[index - 1]), toPoint(line[index]));
  }
  return km * 1000;
}

function resampleLine(line: LngLat[], segmentCount: number): LngLat[] {
  const intervalM = calculateLengthM(line) / segmentCount;
  const marks = [line[0]];
  let offsetM = 0;
  for (let index = 1; index < line.length; index++) {
    const [start, end] = [line[index - 1], line[index]];
    const lengthM = calculateLengthM([start, end]);
    while (marks.length < segmentCount && marks.length * intervalM < offsetM + lengthM) {
      marks.push(interpolatePosition(start, end, (marks.length * intervalM - offsetM) / lengthM));
    }
    offsetM += lengthM;
  }
  return [...marks, line[line.length - 1]];
}

/** Returns the two ends of `line` and marks at equal intervals between them. */
export function createDistanceMarks(line: LngLat[]): LngLat[] {
  const lengthM = calculateLengthM(line);
  const minLengthM = lengthM * (1 - LENGTH_TOLERANCE.ratio) - LENGTH_TOLERANCE.metres;
  const candidates = INTERVALS_M.map((intervalM) =>
    resampleLine(line, Math.ceil(lengthM / intervalM))
  );
  return (
    candidates.find((marks) => calculateLengthM(marks) >= minLengthM) ??
    candidates[candidates.length - 1]
  );
}
