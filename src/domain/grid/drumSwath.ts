import { RADIANS_PER_DEGREE } from '../geometry/localProjection';
import type { Point } from '../geometry/types';
import type { MachineSettings } from '../records';
import type { Sample } from '../sample';
import type { TravelStep } from './travelSteps';
import { addTurn, createTurnFilter, type TurnFilter } from './turnFilter';

/** A machine cannot turn further in one step, so the drum does not sweep such a rotation. */
const MAX_TURN_RAD = Math.PI / 3;
/** Around a reversal, the gear and the displacement disagree for a shorter distance than this. */
const MAX_GEAR_MISMATCH_M = 2;

export type DrumLayout = Pick<MachineSettings, 'drumWidthM' | 'antennaOffsetM'>;

interface DrumEnds {
  left: Point;
  right: Point;
}

export interface DrumState {
  /** Measured direction of the machine's front, clockwise from north. Reverse gear does not flip it. */
  bearingRad: number | null;
  turnFilter: TurnFilter;
  /** At the end of the previous step. */
  drumEnds: DrumEnds | null;
  /** The distance for which the gear has contradicted `bearingRad`. */
  gearMismatchM: number;
}

export function createDrumState(): DrumState {
  return {
    bearingRad: null,
    turnFilter: createTurnFilter(),
    drumEnds: null,
    gearMismatchM: 0,
  };
}

/** The smallest rotation from `bearingRad` to either end of an axis. */
function calculateTurnRad(bearingRad: number, axisRad: number): number {
  const differenceRad = axisRad - bearingRad;
  return differenceRad - Math.PI * Math.round(differenceRad / Math.PI);
}

function locateDrum({ x, y }: Point, bearingRad: number, layout: DrumLayout): DrumEnds {
  const { antennaOffsetM, drumWidthM } = layout;
  const east = Math.sin(bearingRad);
  const north = Math.cos(bearingRad);
  const centerX = x + antennaOffsetM * east;
  const centerY = y + antennaOffsetM * north;
  const halfWidthM = drumWidthM / 2;
  return {
    left: { x: centerX - halfWidthM * north, y: centerY + halfWidthM * east },
    right: { x: centerX + halfWidthM * north, y: centerY - halfWidthM * east },
  };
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
  const { direction, lengthM } = step;
  const travelRad = Math.atan2(direction.x, direction.y);
  const axisRad = headingDeg === null ? travelRad : headingDeg * RADIANS_PER_DEGREE;
  const previousBearingRad = state.bearingRad ?? travelRad;
  const turnRad = calculateTurnRad(previousBearingRad, axisRad);
  const isMovingBackward = Math.cos(previousBearingRad + turnRad - travelRad) < 0;
  const contradictsGear = gear !== null && isMovingBackward !== (gear === 'reverse');
  state.gearMismatchM = contradictsGear ? state.gearMismatchM + lengthM : 0;
  const isContinuous =
    step.isConnected &&
    Math.abs(turnRad) <= MAX_TURN_RAD &&
    state.gearMismatchM <= MAX_GEAR_MISMATCH_M + lengthM;

  state.bearingRad = previousBearingRad + turnRad;
  if (isContinuous) {
    addTurn(state.turnFilter, turnRad, isMovingBackward ? -lengthM : lengthM);
  } else {
    state.bearingRad += contradictsGear ? Math.PI : 0;
    state.gearMismatchM = 0;
    state.drumEnds = null;
    state.turnFilter = createTurnFilter();
  }
  const smoothedRad = state.bearingRad - state.turnFilter.lagRad;
  const start = state.drumEnds ?? locateDrum(step.start, smoothedRad, layout);
  const end = locateDrum(step.end, smoothedRad, layout);
  state.drumEnds = end;
  return [start.left, start.right, end.right, end.left];
}
