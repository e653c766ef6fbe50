import type { VerificationRules } from '../records';
import type { LotSummary } from '../summary/types';
import { removeRoundingError } from '../units';
import {
  fitRegressionLine,
  predictRollerValue,
  type CalibrationPair,
  type RegressionLine,
} from './regression';

type StiffnessSummary = Pick<LotSummary, 'stiffness' | 'stiffnessStandardDeviation'>;

export interface UsableCalibration {
  isUsable: true;
  line: RegressionLine;
  /** The roller value that corresponds to `requiredReferenceValue`. */
  rollerTarget: number;
  /** mean − `standardDeviationFactor` × sample standard deviation of the stiffness. */
  lowerStiffnessBound: number | null;
  isPassed: boolean;
}

export interface UnusableCalibration {
  isUsable: false;
  line: RegressionLine | null;
  problem:
    'tooFewSpotTests' | 'noVariance' | 'weakCorrelation' | 'noRequiredValue' | 'targetNotPositive';
}

export type Calibration = UsableCalibration | UnusableCalibration;

function calculateLowerBound(summary: StiffnessSummary, factor: number): number | null {
  const { stiffness, stiffnessStandardDeviation } = summary;
  return stiffness === null || stiffnessStandardDeviation === null
    ? null
    : removeRoundingError(stiffness.mean - factor * stiffnessStandardDeviation);
}

export function evaluateCalibration(
  pairs: readonly CalibrationPair[],
  rules: VerificationRules,
  summary: StiffnessSummary,
): Calibration {
  const line = fitRegressionLine(pairs);
  if (pairs.length < rules.minSpotTestCount) {
    return { isUsable: false, line, problem: 'tooFewSpotTests' };
  }
  if (line === null) {
    return { isUsable: false, line, problem: 'noVariance' };
  }
  if (removeRoundingError(line.correlationCoefficient) < rules.minCorrelationCoefficient) {
    return { isUsable: false, line, problem: 'weakCorrelation' };
  }
  if (rules.requiredReferenceValue === null) {
    return { isUsable: false, line, problem: 'noRequiredValue' };
  }
  const rollerTarget = removeRoundingError(predictRollerValue(line, rules.requiredReferenceValue));
  if (rollerTarget <= 0) {
    return { isUsable: false, line, problem: 'targetNotPositive' };
  }
  const lowerStiffnessBound = calculateLowerBound(summary, rules.standardDeviationFactor);
  const isPassed = lowerStiffnessBound !== null && lowerStiffnessBound >= rollerTarget;
  return { isUsable: true, line, rollerTarget, lowerStiffnessBound, isPassed };
}

/** The target as printed and adopted. It is rounded up, so it is never the more lenient one. */
export function roundRollerTarget({ rollerTarget }: UsableCalibration): number {
  return Math.ceil(removeRoundingError(rollerTarget * 10)) / 10;
}
