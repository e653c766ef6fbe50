import { RADIANS_PER_DEGREE } from '../geometry/localProjection';
import type { MachineSettings } from '../records';
import type { SampleRun } from '../sampleRun';
import { decodeGear, SAMPLE_SCALES } from '../sampleTable';
import { CELL_SIZE_M } from './lotGeometry';
import type { SetDrumEnds, SwathRasterizer } from './rasterizeSwath';
import type { SweepStep } from './stepBuilder';
import { createTurnFilter, INITIAL_TURN_FILTER_STATE, type TurnFilterState } from './turnFilter';

const { abs, atan2, cos, PI, round, sin } = Math;

/** A machine cannot turn further in one step, so the drum does not sweep such a rotation. */
const MAX_TURN_RAD = PI / 3;
/** Around a reversal, the gear and the displacement disagree for a shorter distance than this. */
const MAX_GEAR_MISMATCH_M = 2;

export type DrumLayout = Pick<MachineSettings, 'drumWidthM' | 'antennaOffsetM'>;

export interface DrumState {
  /** Measured direction of the machine's front, clockwise from north. Reverse gear does not flip it. */
  bearingRad: number | null;
  /** The distance for which the gear has contradicted `bearingRad`. */
  gearMismatchM: number;
  turnFilter: TurnFilterState;
}

export const INITIAL_DRUM_STATE: DrumState = {
  bearingRad: null,
  gearMismatchM: 0,
  turnFilter: INITIAL_TURN_FILTER_STATE,
};

/** Moves the drum along the steps of the antenna during one run. */
export interface DrumSweep {
  sweepStep: SweepStep;
  getState(): DrumState;
}

/**
 * The heading is an axis: the front stays on the side of the previous step, and the gear decides
 * when there is none to continue.
 */
export function createDrumSweep(
  state: DrumState,
  { flags, codes }: SampleRun,
  { antennaOffsetM, drumWidthM }: DrumLayout,
  { moveDrum, sweepDrum }: SwathRasterizer,
): DrumSweep {
  const headingCodes = codes.headingDeg;
  const halfWidthCells = drumWidthM / 2 / CELL_SIZE_M;
  let { bearingRad, gearMismatchM } = state;
  let turnFilter = createTurnFilter(state.turnFilter);
  let isFirstStep = true;

  /** Passes the ends of the drum to `setEnds`. `x` and `y` are those of the antenna. */
  function locateDrum(x: number, y: number, smoothedRad: number, setEnds: SetDrumEnds): void {
    const east = sin(smoothedRad);
    const north = cos(smoothedRad);
    const centerX = (x + antennaOffsetM * east) / CELL_SIZE_M;
    const centerY = (y + antennaOffsetM * north) / CELL_SIZE_M;
    const offsetX = halfWidthCells * north;
    const offsetY = halfWidthCells * east;
    setEnds(centerX - offsetX, centerY + offsetY, centerX + offsetX, centerY - offsetY);
  }

  return {
    sweepStep(sampleIndex, startX, startY, endX, endY, lengthM, isConnected) {
      const headingCode = headingCodes[sampleIndex];
      const gear = decodeGear(flags[sampleIndex]);
      const travelRad = atan2(endX - startX, endY - startY);
      const axisRad =
        headingCode === null
          ? travelRad
          : (headingCode / SAMPLE_SCALES.headingDeg) * RADIANS_PER_DEGREE;
      const previousBearingRad = bearingRad ?? travelRad;
      const differenceRad = axisRad - previousBearingRad;
      // The smallest rotation to either end of the axis.
      const turnRad = differenceRad - PI * round(differenceRad / PI);
      bearingRad = previousBearingRad + turnRad;
      const isMovingBackward = cos(bearingRad - travelRad) < 0;
      const contradictsGear = gear === (isMovingBackward ? 'forward' : 'reverse');
      gearMismatchM = contradictsGear ? gearMismatchM + lengthM : 0;
      const isContinuous =
        isConnected &&
        abs(turnRad) <= MAX_TURN_RAD &&
        gearMismatchM <= MAX_GEAR_MISMATCH_M + lengthM;

      let lagRad = 0;
      if (isContinuous) {
        if (isFirstStep) {
          // This is where the previous run left the drum.
          locateDrum(startX, startY, previousBearingRad - state.turnFilter.lagRad, moveDrum);
        }
        lagRad = turnFilter.addTurn(turnRad, isMovingBackward ? -lengthM : lengthM);
      } else {
        bearingRad += contradictsGear ? PI : 0;
        gearMismatchM = 0;
        turnFilter = createTurnFilter(INITIAL_TURN_FILTER_STATE);
        locateDrum(startX, startY, bearingRad, moveDrum);
      }
      isFirstStep = false;
      locateDrum(endX, endY, bearingRad - lagRad, sweepDrum);
    },
    getState: () => ({ bearingRad, gearMismatchM, turnFilter: turnFilter.getState() }),
  };
}
