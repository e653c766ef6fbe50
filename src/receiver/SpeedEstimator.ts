import { sum } from 'simple-statistics';
import { createLocalProjection } from '../domain/geometry/localProjection';
import { calculateBounds, calculateDistance } from '../domain/geometry/polygon';
import type { Point } from '../domain/geometry/types';
import { KMH_PER_METRE_PER_MS } from '../domain/sample';
import { getElapsedMs, type Fix, type MeasurementTime } from './measurement';

/** Tolerates the jitter of a 1 Hz position source. */
const MIN_INTERVAL_MS = 900;
const MAX_INTERVAL_MS = 3000;
const MAX_TRACK_LENGTH = 16;
/** A faster displacement of a roller is a position outlier. */
const MAX_SPEED_KMH = 20;
/** The position of a stationary source can jump by this multiple of its accuracy. */
const JUMP_TO_ACCURACY_RATIO = 2;
/** The largest extent of its drift, as a multiple of its accuracy. */
const DRIFT_TO_ACCURACY_RATIO = 5;
const MIN_COLLINEARITY = 0.65;

interface Step {
  lengthM: number;
  angleRad: number;
}

function listSteps(points: Point[]): Step[] {
  return points.slice(1).map((end, index) => ({
    lengthM: calculateDistance(points[index], end),
    angleRad: Math.atan2(end.y - points[index].y, end.x - points[index].x),
  }));
}

/** Returns 1 for steps along one axis, in either direction, and about 0 for a random walk. */
function calculateCollinearity(steps: Step[]): number {
  const x = sum(steps.map(step => step.lengthM * Math.cos(2 * step.angleRad)));
  const y = sum(steps.map(step => step.lengthM * Math.sin(2 * step.angleRad)));
  return Math.hypot(x, y) / sum(steps.map(step => step.lengthM));
}

/** One step of a roller is shorter than the accuracy of a phone, so the whole track decides. */
function isMoving(points: Point[], accuracyM: number): boolean {
  const steps = listSteps(points);
  const longestStepM = Math.max(...steps.map(step => step.lengthM));
  const jumpM = Math.min(longestStepM, JUMP_TO_ACCURACY_RATIO * accuracyM);
  const isStraight = calculateCollinearity(steps) >= MIN_COLLINEARITY;
  const driftM = isStraight ? accuracyM : DRIFT_TO_ACCURACY_RATIO * accuracyM;
  const { minX, minY, maxX, maxY } = calculateBounds(points);
  return Math.hypot(maxX - minX, maxY - minY) > jumpM + driftM;
}

/** `intervalMs` is the duration of the last step of `track`. */
function calculateSpeedKmh(track: Fix[], intervalMs: number): number | null {
  const lastFix = track[track.length - 1];
  const points = track.map(createLocalProjection(lastFix).projectPosition);
  if (!isMoving(points, lastFix.accuracyM ?? 0)) {
    return 0;
  }
  const [start, end] = points.slice(-2);
  const speedKmh = (calculateDistance(start, end) / intervalMs) * KMH_PER_METRE_PER_MS;
  return speedKmh <= MAX_SPEED_KMH ? speedKmh : null;
}

/** Derives the speed from positions, for a source that reports none. */
export class SpeedEstimator {
  /** About one fix per second since the last reported speed, oldest first. */
  private track: Fix[] = [];
  private trackEndTime: MeasurementTime | null = null;
  private speedKmh: number | null = null;

  /** A reported speed is returned unchanged and bridges a lost `RMC` sentence. */
  estimateSpeedKmh(fix: Fix, time: MeasurementTime): number | null {
    const { trackEndTime } = this;
    const intervalMs =
      trackEndTime === null ? Infinity : Math.abs(getElapsedMs(trackEndTime, time));
    if (fix.speedKmh !== null || intervalMs > MAX_INTERVAL_MS) {
      this.track = [fix];
      this.trackEndTime = time;
      this.speedKmh = fix.speedKmh;
    } else if (intervalMs >= MIN_INTERVAL_MS) {
      this.track = [...this.track, fix].slice(-MAX_TRACK_LENGTH);
      this.trackEndTime = time;
      this.speedKmh = calculateSpeedKmh(this.track, intervalMs);
    }
    return this.speedKmh;
  }
}
