import { calculateDistance } from '../geometry/polygon';
import type { Point } from '../geometry/types';
import { getMinRunLengthM } from '../minRunLength';
import { KMH_PER_METRE_PER_MS, MIN_MOVING_SPEED_KMH, type Sample } from '../sample';

const MIN_STEP_LENGTH_M = 0.25;
const STEP_TOLERANCE_M = 1;
/** A step that determines a direction is this many times the position accuracy. */
const DIRECTION_ACCURACY_FACTOR = 4;
const MAX_DIRECTION_STEP_LENGTH_M = 1.5;
/** The positions are frozen or invalid when the machine travels this far without a step. */
const MAX_PENDING_DISTANCE_M = 5;
const MAX_STATIONARY_DRIFT_M = 0.5;
/** Bounds the length of a step when a speed reading is invalid. */
const MAX_SPEED_KMH = 100;

/** A straight movement of the antenna that the drum sweeps. */
export interface TravelStep {
  start: Point;
  end: Point;
  /** The vector from `start` to `end`. */
  direction: Point;
  lengthM: number;
  /** Excludes the time for which the machine was stationary. */
  durationMs: number;
  /** True when `start` is the end of the previous step. */
  isConnected: boolean;
  isReversal: boolean;
}

interface TrackPoint {
  point: Point;
  timestampMs: number;
  odometerM: number;
}

export interface TravelState {
  /** Sum of speed × interval. */
  odometerM: number;
  /** `odometerM` at the latest stationary sample. */
  stopOdometerM: number;
  previousSpeedKmh: number;
  stepStart: TrackPoint | null;
  /** The latest position, when it was too far from `stepStart`. */
  outlier: TrackPoint | null;
  /** The position at which the machine became stationary. */
  stopPoint: Point | null;
  direction: Point | null;
  isConnected: boolean;
}

export function createTravelState(): TravelState {
  return {
    odometerM: 0,
    stopOdometerM: 0,
    previousSpeedKmh: 0,
    stepStart: null,
    outlier: null,
    stopPoint: null,
    direction: null,
    isConnected: false,
  };
}

/** The next step starts at `stepStart`, or at the next position when that is null. */
export function restartTravel(state: TravelState, stepStart: TrackPoint | null): void {
  state.stepStart = stepStart;
  state.outlier = null;
  state.stopPoint = null;
  state.isConnected = false;
}

function trackStop(state: TravelState, stepStart: TrackPoint, current: TrackPoint): void {
  state.stopPoint ??= current.point;
  stepStart.timestampMs = current.timestampMs;
  if (calculateDistance(state.stopPoint, current.point) > MAX_STATIONARY_DRIFT_M) {
    restartTravel(state, current);
  }
}

function createStep(state: TravelState, start: TrackPoint, end: TrackPoint): TravelStep {
  const x = end.point.x - start.point.x;
  const y = end.point.y - start.point.y;
  const { direction, isConnected } = state;
  return {
    start: start.point,
    end: end.point,
    direction: { x, y },
    lengthM: Math.sqrt(x * x + y * y),
    durationMs: end.timestampMs - start.timestampMs,
    isConnected,
    isReversal: direction !== null && direction.x * x + direction.y * y < 0,
  };
}

function exceedsNoise(step: TravelStep, sample: Sample): boolean {
  const { lengthM } = step;
  if (lengthM < MIN_STEP_LENGTH_M) {
    return false;
  }
  // A lane distance does not come from the position.
  const accuracyM = sample.laneDistanceM === null ? (sample.accuracyM ?? 0) : 0;
  const determinesDirection = step.isReversal || sample.headingDeg === null;
  return (
    !determinesDirection ||
    lengthM >= Math.min(DIRECTION_ACCURACY_FACTOR * accuracyM, MAX_DIRECTION_STEP_LENGTH_M)
  );
}

/** A single outlier is skipped. After a lasting jump, the steps continue from its end. */
function completeStep(
  state: TravelState,
  stepStart: TrackPoint,
  current: TrackPoint,
  sample: Sample,
): TravelStep | null {
  const { outlier } = state;
  const step = createStep(state, stepStart, current);
  if (outlier !== null && calculateDistance(outlier.point, current.point) < step.lengthM) {
    restartTravel(state, outlier);
    return completeStep(state, outlier, current, sample);
  }
  const isOutlier = step.lengthM > STEP_TOLERANCE_M + 2 * (current.odometerM - stepStart.odometerM);
  state.outlier = isOutlier ? current : null;
  if (isOutlier || !exceedsNoise(step, sample)) {
    return null;
  }
  state.stepStart = current;
  state.direction = step.direction;
  state.isConnected = true;
  return step;
}

/** Returns the step that ends at `point`, or null when `sample` completes none. */
export function advanceTravel(
  state: TravelState,
  sample: Sample,
  point: Point,
  intervalMs: number,
): TravelStep | null {
  const { stepStart, odometerM: previousOdometerM } = state;
  const { timestampMs } = sample;
  // iOS reports no speed while the phone is stationary.
  const reportedSpeedKmh = sample.speedKmh ?? 0;
  const isStationary = reportedSpeedKmh < MIN_MOVING_SPEED_KMH;
  const speedKmh = isStationary ? 0 : Math.min(reportedSpeedKmh, MAX_SPEED_KMH);
  const odometerM =
    previousOdometerM +
    (Math.max(speedKmh, state.previousSpeedKmh) * intervalMs) / KMH_PER_METRE_PER_MS;
  state.odometerM = odometerM;
  state.previousSpeedKmh = speedKmh;
  if (isStationary) {
    state.stopOdometerM = odometerM;
  }

  if (stepStart !== null && isStationary) {
    trackStop(state, stepStart, { point, timestampMs, odometerM });
    return null;
  }
  if (stepStart === null || previousOdometerM - stepStart.odometerM > MAX_PENDING_DISTANCE_M) {
    restartTravel(state, { point, timestampMs, odometerM });
    return null;
  }
  state.stopPoint = null;
  // Neither position noise nor speed noise must complete a step.
  return odometerM - stepStart.odometerM < MIN_STEP_LENGTH_M ||
    odometerM - state.stopOdometerM < getMinRunLengthM(sample)
    ? null
    : completeStep(state, stepStart, { point, timestampMs, odometerM }, sample);
}
