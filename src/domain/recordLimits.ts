export interface NumberRange {
  min: number;
  max: number;
}

/** Maximum lengths in UTF-16 code units. */
export const TEXT_LIMITS = {
  id: 128,
  name: 80,
  description: 200,
  note: 2000,
  stiffnessUnit: 16,
};

/** Inclusive ranges in the stored, metric units. */
export const NUMBER_LIMITS = {
  thicknessCm: { min: 0.1, max: 500 },
  order: { min: 1, max: 999 },
  laneCount: { min: 1, max: 20 },
  laneWidthM: { min: 0.25, max: 20 },
  laneLengthM: { min: 1, max: 20_000 },
  temperatureC: { min: 0, max: 300 },
  targetPasses: { min: 1, max: 30 },
  requiredCompliancePct: { min: 1, max: 100 },
  changeLimitPct: { min: 0, max: 100 },
  minWeakAreaM2: { min: 0.25, max: 1000 },
  minSpotTestCount: { min: 3, max: 100 },
  minCorrelationCoefficient: { min: 0, max: 1 },
  standardDeviationFactor: { min: 0, max: 5 },
  drumWidthM: { min: 0.3, max: 5 },
  antennaOffsetM: { min: -10, max: 10 },
  estimatedPassCount: { min: 0, max: 99 },
} satisfies Record<string, NumberRange>;

/** Upper limit of stiffness and reference values, which must also be greater than 0. */
export const MAX_MEASURED_VALUE = 100_000;
export const MAX_SOFT_SPOT_COUNT = 500;
