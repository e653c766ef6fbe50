import { RADIANS_PER_DEGREE } from '../../src/domain/geometry/localProjection';
import type { Point } from '../../src/domain/geometry/types';
import type { Lot } from '../../src/domain/records';
import type { VibrationMode } from '../../src/domain/sample';
import type { Strip } from './strips';

/** The roller brakes and reverses outside the lot. */
const OVERRUN_M = 1.5;
const CURVE_LENGTH_PER_OFFSET = 3;
const MIN_ROUND_TRIP_COUNT = 2;

/** One pass over a strip. Before `strip.minY` the track curves to `turnX`, toward the next strip. */
export interface PlannedPass {
  strip: Strip;
  /** Counts from 1 on each strip. Odd passes are in forward gear. */
  passNumber: number;
  startY: number;
  endY: number;
  turnX: number;
}

export interface DrumPose {
  point: Point;
  /** Direction of the machine's front, clockwise from the y axis. */
  frontAngleDeg: number;
}

interface RoundTrip {
  strip: Strip;
  stripIndex: number;
  tripIndex: number;
}

/** The even number of passes on each strip, at least one above the target. */
export function getPassCount(lot: Lot): number {
  return 2 * Math.max(MIN_ROUND_TRIP_COUNT, Math.ceil((lot.targetPasses + 1) / 2));
}

export function getVibrationMode(passNumber: number, passCount: number): VibrationMode {
  if (passNumber === passCount) {
    return 'static';
  }
  return passNumber === passCount - 1 ? 'oscillation' : 'vibration';
}

/** Lanes are finished one by one. On an area, each strip is one round trip ahead of the next. */
function listRoundTrips(lot: Lot, strips: Strip[]): RoundTrip[] {
  const trips = strips.flatMap((strip, stripIndex) =>
    Array.from({ length: getPassCount(lot) / 2 }, (_, tripIndex) => ({
      strip,
      stripIndex,
      tripIndex,
    })),
  );
  if (lot.mode === 'lane') {
    return trips;
  }
  return trips.sort(
    (first, second) =>
      first.stripIndex + first.tripIndex - (second.stripIndex + second.tripIndex) ||
      first.tripIndex - second.tripIndex,
  );
}

function getTurnPoint(first: Strip, second: Strip): Point {
  const curveLengthM = (CURVE_LENGTH_PER_OFFSET * Math.abs(second.x - first.x)) / 2;
  return {
    x: (first.x + second.x) / 2,
    y: Math.min(first.minY, second.minY) - OVERRUN_M - curveLengthM,
  };
}

export function planPasses(lot: Lot, strips: Strip[]): PlannedPass[] {
  const trips = listRoundTrips(lot, strips);
  return trips.flatMap(({ strip, tripIndex }, index) => {
    const start =
      index === 0 ? { x: strip.x, y: strip.minY } : getTurnPoint(trips[index - 1].strip, strip);
    const end = getTurnPoint(strip, trips[index + 1]?.strip ?? strip);
    const farY = strip.maxY + OVERRUN_M;
    return [
      { strip, passNumber: 2 * tripIndex + 1, startY: start.y, endY: farY, turnX: start.x },
      { strip, passNumber: 2 * tripIndex + 2, startY: farY, endY: end.y, turnX: end.x },
    ];
  });
}

/** The curve is half a cosine period, so the roller is parallel to the strips at both ends. */
export function getDrumPose(
  { strip, startY, endY, turnX }: PlannedPass,
  distanceM: number,
): DrumPose {
  const y = startY + Math.sign(endY - startY) * distanceM;
  if (y >= strip.minY) {
    return { point: { x: strip.x, y }, frontAngleDeg: 0 };
  }
  const radiansPerMetre = Math.PI / (strip.minY - Math.min(startY, endY));
  const phaseRad = (strip.minY - y) * radiansPerMetre;
  const amplitudeM = (turnX - strip.x) / 2;
  const slope = -amplitudeM * radiansPerMetre * Math.sin(phaseRad);
  return {
    point: { x: strip.x + amplitudeM * (1 - Math.cos(phaseRad)), y },
    frontAngleDeg: Math.atan(slope) / RADIANS_PER_DEGREE,
  };
}
