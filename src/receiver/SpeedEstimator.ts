import { createLocalProjection } from '../domain/geometry/localProjection';
import { KMH_PER_METRE_PER_MS } from '../domain/sample';
import { getElapsedMs, type Fix, type MeasurementTime } from './measurement';

const MIN_INTERVAL_MS = 1000;
const MAX_INTERVAL_MS = 3000;
/** A faster displacement of a roller is a position outlier. */
const MAX_SPEED_KMH = 20;
/** The position of a stationary receiver drifts by up to this share of its accuracy per interval. */
const DRIFT_TO_ACCURACY_RATIO = 0.25;

function calculateSpeedKmh(start: Fix, end: Fix, intervalMs: number): number | null {
  const { x, y } = createLocalProjection(start).projectPosition(end);
  const distanceM = Math.hypot(x, y);
  if (distanceM < (end.accuracyM ?? 0) * DRIFT_TO_ACCURACY_RATIO) {
    return 0;
  }
  const speedKmh = (distanceM / intervalMs) * KMH_PER_METRE_PER_MS;
  return speedKmh <= MAX_SPEED_KMH ? speedKmh : null;
}

/** Derives the speed from positions, for a receiver that reports none. */
export class SpeedEstimator {
  private intervalStart: { fix: Fix; time: MeasurementTime } | null = null;
  private speedKmh: number | null = null;

  /** A reported speed is returned unchanged and bridges a lost `RMC` sentence. */
  estimateSpeedKmh(fix: Fix, time: MeasurementTime): number | null {
    const start = this.intervalStart;
    const intervalMs = start === null ? Infinity : Math.abs(getElapsedMs(start.time, time));
    if (start === null || fix.speedKmh !== null || intervalMs > MAX_INTERVAL_MS) {
      this.speedKmh = fix.speedKmh;
      this.intervalStart = { fix, time };
    } else if (intervalMs >= MIN_INTERVAL_MS) {
      this.speedKmh = calculateSpeedKmh(start.fix, fix, intervalMs);
      this.intervalStart = { fix, time };
    }
    return this.speedKmh;
  }
}
