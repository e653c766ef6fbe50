import type { PointColumns } from '../geometry/types';
import { getMinMovementDistanceM, MAX_NOISE_DISTANCE_M } from '../minMovementDistance';
import { KMH_PER_METRE_PER_MS } from '../sample';
import { isGap, MAX_SAMPLE_INTERVAL_MS, type SampleRun } from '../sampleRun';
import { decodeMode, getSampleValue, MIN_MOVING_SPEED_CODE, SAMPLE_SCALES } from '../sampleTable';
import {
  createStepBuilder,
  INITIAL_STEP_STATE,
  MIN_STEP_LENGTH_M,
  type StepListener,
  type StepState,
} from './stepBuilder';

const { abs, max, min } = Math;

const CODES_PER_KMH = SAMPLE_SCALES.speedKmh;
/** Bounds the length of a step when a speed reading is invalid. */
const MAX_SPEED_CODE = 100 * CODES_PER_KMH;
/** The positions are frozen or invalid when the machine travels this far without a step. */
const MAX_PENDING_DISTANCE_M = 5;

export interface TravelListener extends StepListener {
  addGap(durationMs: number): void;
}

export interface TravelState {
  previousPositionMs: number;
  previousSpeedCode: number;
  /** Sum of speed × interval. */
  odometerM: number;
  /** `odometerM` at the start of the next step. Null after a gap. */
  startOdometerM: number | null;
  /** `odometerM` at the latest stationary sample. */
  stopOdometerM: number;
  steps: StepState;
}

export const INITIAL_TRAVEL_STATE: TravelState = {
  previousPositionMs: 0,
  previousSpeedCode: 0,
  odometerM: 0,
  startOdometerM: null,
  stopOdometerM: 0,
  steps: INITIAL_STEP_STATE,
};

/** `distanceM` is measured from the latest stop. */
function isSpeedNoise(run: SampleRun, index: number, distanceM: number): boolean {
  const vibMode = decodeMode(run.flags[index]);
  return (
    distanceM <
    getMinMovementDistanceM({ vibMode, accuracyM: getSampleValue(run, 'accuracyM', index) })
  );
}

/** Uses the speed to select the positions that can end a step. Returns the state after `run`. */
export function traceTravel(
  state: TravelState,
  run: SampleRun,
  { xs, ys }: PointColumns,
  listener: TravelListener,
): TravelState {
  const { sampleCount, timestampsMs } = run;
  const speedCodes = run.codes.speedKmh;
  const { restartSteps, addStop, addPosition, getState } = createStepBuilder(
    state.steps,
    run,
    listener,
  );
  let { previousPositionMs, previousSpeedCode, odometerM, startOdometerM, stopOdometerM } = state;
  // Within a run, only missing positions can cause a gap.
  let followsPosition = false;

  for (let index = 0; index < sampleCount; index++) {
    const timestampMs = timestampsMs[index];
    let intervalMs = timestampMs - previousPositionMs;
    if (!followsPosition && isGap(run.flags[index], intervalMs)) {
      listener.addGap(min(abs(intervalMs), MAX_SAMPLE_INTERVAL_MS));
      startOdometerM = null;
      intervalMs = 0;
    }
    const y = ys[index];
    followsPosition = y !== null;
    if (y === null) {
      continue;
    }
    // iOS reports no speed while the phone is stationary.
    const reportedSpeedCode = speedCodes[index] ?? 0;
    const isMoving = reportedSpeedCode >= MIN_MOVING_SPEED_CODE;
    const speedCode = isMoving ? min(reportedSpeedCode, MAX_SPEED_CODE) : 0;
    const previousOdometerM = odometerM;
    odometerM +=
      ((max(speedCode, previousSpeedCode) / CODES_PER_KMH) * intervalMs) / KMH_PER_METRE_PER_MS;
    if (!isMoving) {
      stopOdometerM = odometerM;
    }

    if (
      startOdometerM === null ||
      (isMoving && previousOdometerM - startOdometerM > MAX_PENDING_DISTANCE_M)
    ) {
      startOdometerM = restartSteps({ x: xs[index], y, timestampMs, odometerM });
    } else if (!isMoving) {
      startOdometerM = addStop({ x: xs[index], y, timestampMs, odometerM }, previousSpeedCode > 0);
    } else if (odometerM - startOdometerM >= MIN_STEP_LENGTH_M) {
      const distanceM = odometerM - stopOdometerM;
      if (distanceM >= MAX_NOISE_DISTANCE_M || !isSpeedNoise(run, index, distanceM)) {
        startOdometerM = addPosition(index, xs[index], y, odometerM);
      }
    }
    previousSpeedCode = speedCode;
    previousPositionMs = timestampMs;
  }
  return {
    previousPositionMs,
    previousSpeedCode,
    odometerM,
    startOdometerM,
    stopOdometerM,
    steps: getState(),
  };
}
