import { linearRegression, sampleCorrelation } from 'simple-statistics';
import type { SpotTest } from '../records';

export type CalibrationPair = Pick<SpotTest, 'referenceValue' | 'rollerValue'>;

/** rollerValue = intercept + slope × referenceValue */
export interface RegressionLine {
  slope: number;
  intercept: number;
  correlationCoefficient: number;
}

function hasVariance(values: number[]): boolean {
  return values.some(value => value !== values[0]);
}

/** Least-squares fit. Returns null when either value is constant, which leaves r undefined. */
export function fitRegressionLine(pairs: readonly CalibrationPair[]): RegressionLine | null {
  const referenceValues = pairs.map(pair => pair.referenceValue);
  const rollerValues = pairs.map(pair => pair.rollerValue);
  if (!hasVariance(referenceValues) || !hasVariance(rollerValues)) {
    return null;
  }
  const { m, b } = linearRegression(pairs.map(pair => [pair.referenceValue, pair.rollerValue]));
  const line = {
    slope: m,
    intercept: b,
    correlationCoefficient: sampleCorrelation(referenceValues, rollerValues),
  };
  return Object.values(line).every(Number.isFinite) ? line : null;
}

export function predictRollerValue(line: RegressionLine, referenceValue: number): number {
  return line.intercept + line.slope * referenceValue;
}
