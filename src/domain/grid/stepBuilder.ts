import { calculateDistance } from '../geometry/polygon';
import type { Point } from '../geometry/types';
import type { SampleRun } from '../sampleRun';
import { getSampleValue } from '../sampleTable';

const { min, sqrt } = Math;

export const MIN_STEP_LENGTH_M = 0.25;
const STEP_TOLERANCE_M = 1;
/** A step that determines a direction is this many times the position accuracy. */
const DIRECTION_ACCURACY_FACTOR = 4;
const MAX_DIRECTION_STEP_LENGTH_M = 1.5;
const MAX_STATIONARY_DRIFT_M = 0.5;

export interface TrackPoint extends Point {
  timestampMs: number;
  odometerM: number;
}

/**
 * A step is a straight movement of the antenna to the sample at `sampleIndex`. It is connected
 * when it starts at the end of the previous one.
 */
export type SweepStep = (
  sampleIndex: number,
  startX: number,
  startY: number,
  endX: number,
  endY: number,
  lengthM: number,
  isConnected: boolean,
) => void;

export interface StepListener {
  /** Precedes `sweepStep`. `durationMs` excludes the time for which the machine was stationary. */
  startStep(sampleIndex: number, durationMs: number, isReversal: boolean): void;
  sweepStep: SweepStep;
}

export interface StepState {
  start: TrackPoint;
  /** The latest position, when it was too far from `start`. */
  outlier: TrackPoint | null;
  /** The position at which the machine last became stationary. */
  stopPoint: Point | null;
  /** The vector of the previous step. */
  direction: Point;
  isConnected: boolean;
}

export const INITIAL_STEP_STATE: StepState = {
  start: { x: 0, y: 0, timestampMs: 0, odometerM: 0 },
  outlier: null,
  stopPoint: null,
  direction: { x: 0, y: 0 },
  isConnected: false,
};

/**
 * Separates the steps of a run from position noise, drift and outliers. Each method that takes a
 * position returns the odometer at the start of the next step.
 */
export interface StepBuilder {
  restartSteps(start: TrackPoint): number;
  /** For a sample of a stationary machine. */
  addStop(point: TrackPoint, wasMoving: boolean): number;
  /** Completes a step when the position can end one. */
  addPosition(sampleIndex: number, x: number, y: number, odometerM: number): number;
  getState(): StepState;
}

function getMinDirectionLengthM(run: SampleRun, sampleIndex: number): number {
  // A lane distance does not come from the position.
  const isLaneSample = run.codes.laneDistanceM[sampleIndex] !== null;
  const accuracyM = isLaneSample ? 0 : (getSampleValue(run, 'accuracyM', sampleIndex) ?? 0);
  return min(DIRECTION_ACCURACY_FACTOR * accuracyM, MAX_DIRECTION_STEP_LENGTH_M);
}

export function createStepBuilder(
  state: StepState,
  run: SampleRun,
  { startStep, sweepStep }: StepListener,
): StepBuilder {
  const { timestampsMs } = run;
  const headingCodes = run.codes.headingDeg;
  let { x: startX, y: startY, timestampMs: startMs, odometerM: startOdometerM } = state.start;
  let { x: directionX, y: directionY } = state.direction;
  let { outlier, stopPoint, isConnected } = state;

  function restartSteps(start: TrackPoint): number {
    ({ x: startX, y: startY, timestampMs: startMs, odometerM: startOdometerM } = start);
    outlier = null;
    stopPoint = null;
    isConnected = false;
    return startOdometerM;
  }

  function addStop(point: TrackPoint, wasMoving: boolean): number {
    stopPoint = wasMoving ? point : (stopPoint ?? point);
    startMs = point.timestampMs;
    const hasDrifted = calculateDistance(stopPoint, point) > MAX_STATIONARY_DRIFT_M;
    return hasDrifted ? restartSteps(point) : startOdometerM;
  }

  /** A single outlier is skipped. After a lasting jump, the steps continue from its end. */
  function addPosition(sampleIndex: number, x: number, y: number, odometerM: number): number {
    const timestampMs = timestampsMs[sampleIndex];
    const offsetX = x - startX;
    const offsetY = y - startY;
    const lengthM = sqrt(offsetX * offsetX + offsetY * offsetY);
    if (outlier !== null && calculateDistance(outlier, { x, y }) < lengthM) {
      restartSteps(outlier);
      return addPosition(sampleIndex, x, y, odometerM);
    }
    const isOutlier = lengthM > STEP_TOLERANCE_M + 2 * (odometerM - startOdometerM);
    const isReversal = directionX * offsetX + directionY * offsetY < 0;
    const determinesDirection = isReversal || headingCodes[sampleIndex] === null;
    const isNoise =
      lengthM < MIN_STEP_LENGTH_M ||
      (determinesDirection && lengthM < getMinDirectionLengthM(run, sampleIndex));
    outlier = isOutlier ? { x, y, timestampMs, odometerM } : null;
    if (!isOutlier && !isNoise) {
      startStep(sampleIndex, timestampMs - startMs, isReversal);
      sweepStep(sampleIndex, startX, startY, x, y, lengthM, isConnected);
      startX = x;
      startY = y;
      startMs = timestampMs;
      startOdometerM = odometerM;
      directionX = offsetX;
      directionY = offsetY;
      isConnected = true;
    }
    return startOdometerM;
  }

  return {
    restartSteps,
    addStop,
    addPosition,
    getState: () => ({
      start: { x: startX, y: startY, timestampMs: startMs, odometerM: startOdometerM },
      direction: { x: directionX, y: directionY },
      outlier,
      stopPoint,
      isConnected,
    }),
  };
}
