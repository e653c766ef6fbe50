import { RADIANS_PER_DEGREE } from '../geometry/localProjection';
import type { Point } from '../geometry/types';
import type { MachineSettings } from '../records';
import type { Sample } from '../sample';
import type { TravelStep } from './travelSteps';

/** Cosine of the largest rotation that a machine makes in one step. */
const MIN_ROTATION_COSINE = 0.5;
/** Around a reversal, the gear and the displacement disagree for a shorter distance than this. */
const MAX_GEAR_MISMATCH_M = 2;

export type DrumLayout = Pick<MachineSettings, 'drumWidthM' | 'antennaOffsetM'>;

export interface DrumState {
  /** Unit vector toward the front of the machine. It does not flip in reverse gear. */
  forward: Point | null;
  /** The distance for which the gear has contradicted `forward`. */
  gearMismatchM: number;
}

function calculateDotProduct(first: Point, second: Point): number {
  return first.x * second.x + first.y * second.y;
}

function negateVector({ x, y }: Point): Point {
  return { x: -x, y: -y };
}

function getAxis(step: TravelStep, headingDeg: number | null): Point {
  if (headingDeg === null) {
    return step.direction;
  }
  const headingRad = headingDeg * RADIANS_PER_DEGREE;
  return { x: Math.sin(headingRad), y: Math.cos(headingRad) };
}

function createSwath(
  { start, end }: TravelStep,
  startForward: Point,
  endForward: Point,
  { drumWidthM, antennaOffsetM }: DrumLayout,
): Point[] {
  const halfWidthM = drumWidthM / 2;
  const startX = start.x + antennaOffsetM * startForward.x;
  const startY = start.y + antennaOffsetM * startForward.y;
  const endX = end.x + antennaOffsetM * endForward.x;
  const endY = end.y + antennaOffsetM * endForward.y;
  return [
    { x: startX - halfWidthM * startForward.y, y: startY + halfWidthM * startForward.x },
    { x: startX + halfWidthM * startForward.y, y: startY - halfWidthM * startForward.x },
    { x: endX + halfWidthM * endForward.y, y: endY - halfWidthM * endForward.x },
    { x: endX - halfWidthM * endForward.y, y: endY + halfWidthM * endForward.x },
  ];
}

/**
 * Returns the quadrilateral that the drum sweeps during `step`. The heading is an axis: the front
 * stays on the side of the previous step, and the gear decides when there is none to continue.
 */
export function advanceDrum(
  state: DrumState,
  step: TravelStep,
  { headingDeg, gear }: Sample,
  layout: DrumLayout,
): Point[] {
  const previousForward = state.forward;
  const axis = getAxis(step, headingDeg);
  const cosine = calculateDotProduct(axis, previousForward ?? step.direction);
  let forward = cosine < 0 ? negateVector(axis) : axis;
  let startForward =
    step.isConnected && Math.abs(cosine) >= MIN_ROTATION_COSINE ? previousForward : null;

  const isMovingBackward = calculateDotProduct(forward, step.direction) < 0;
  const contradictsGear = gear !== null && isMovingBackward !== (gear === 'reverse');
  if (contradictsGear && (startForward === null || state.gearMismatchM > MAX_GEAR_MISMATCH_M)) {
    forward = negateVector(forward);
    startForward = null;
  }
  state.gearMismatchM = contradictsGear && startForward ? state.gearMismatchM + step.lengthM : 0;
  state.forward = forward;
  return createSwath(step, startForward ?? forward, forward, layout);
}
