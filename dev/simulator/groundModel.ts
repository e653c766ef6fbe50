import { calculateDistance } from '../../src/domain/geometry/polygon';
import type { Point } from '../../src/domain/geometry/types';
import type { Lot } from '../../src/domain/records';
import type { LotFrame } from './lotFrame';
import type { GenerateNoise } from './noiseGenerator';
import { getSoftSpotCenter } from './softSpot';

// The defaults apply to a lot that leaves the parameter out of its targets.
const DEFAULT_TARGET_STIFFNESS = 45;
const DEFAULT_MIN_TEMP_C = 100;
const DEFAULT_MAX_TEMP_C = 160;

const FINAL_TO_TARGET_STIFFNESS_RATIO = 1.2;
const INITIAL_STIFFNESS_DEFICIT = 0.4;
const STIFFNESS_GAIN_RATE = 4.5;
const STIFFNESS_VARIATION = 0.08;
const SOFT_SPOT_RADIUS_M = 2;
const SOFT_SPOT_STIFFNESS_DEFICIT = 0.45;

// Shares of the temperature window, measured from its minimum.
const INITIAL_TEMP_RATIO = 0.88;
const TEMP_VARIATION = 0.06;
const COOLING_RATE = 1.5;

/** `progressRatio` is 0 on the first pass over `point` and 1 on the last pass that measures it. */
export interface GroundModel {
  targetStiffness: number;
  getStiffness(point: Point, progressRatio: number): number;
  getTempC(point: Point, progressRatio: number): number;
}

/** The material meets the targets of `lot` after a complete run, except at the soft spot. */
export function createGroundModel(
  lot: Lot,
  frame: LotFrame,
  generateNoise: GenerateNoise,
): GroundModel {
  const targetStiffness = lot.targetStiffness ?? DEFAULT_TARGET_STIFFNESS;
  const minTempC = lot.targetTempMin ?? DEFAULT_MIN_TEMP_C;
  const windowC = (lot.targetTempMax ?? DEFAULT_MAX_TEMP_C) - minTempC;
  const softSpotCenter = getSoftSpotCenter(lot, frame);
  const phasesRad = [Math.PI * generateNoise(), Math.PI * generateNoise()];

  /** A smooth field in -1..1 with wavelengths of several metres. */
  function getVariation({ x, y }: Point): number {
    return (
      (Math.sin(x / 2.3 + y / 5.9 + phasesRad[0]) + Math.sin(y / 2.1 - x / 3.7 + phasesRad[1])) / 2
    );
  }

  function getSoftSpotFactor(point: Point): number {
    const relativeDistance = calculateDistance(point, softSpotCenter) / SOFT_SPOT_RADIUS_M;
    return 1 - SOFT_SPOT_STIFFNESS_DEFICIT * Math.max(0, 1 - relativeDistance ** 2);
  }

  return {
    targetStiffness,
    getStiffness(point, progressRatio) {
      const finalRatio =
        FINAL_TO_TARGET_STIFFNESS_RATIO * (1 + STIFFNESS_VARIATION * getVariation(point));
      const deficit = INITIAL_STIFFNESS_DEFICIT * Math.exp(-STIFFNESS_GAIN_RATE * progressRatio);
      return targetStiffness * finalRatio * (1 - deficit) * getSoftSpotFactor(point);
    },
    getTempC(point, progressRatio) {
      const windowRatio = INITIAL_TEMP_RATIO * Math.exp(-COOLING_RATE * progressRatio);
      return minTempC + windowC * (windowRatio + TEMP_VARIATION * getVariation(point));
    },
  };
}
