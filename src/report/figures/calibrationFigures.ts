import type { Lot, ReferenceKind } from '../../domain/records';
import {
  roundRollerTarget,
  type Calibration,
  type UsableCalibration,
} from '../../domain/verification/calibration';
import type { RegressionLine } from '../../domain/verification/regression';
import { listValidSpotTests, type EvaluatedSpotTest } from '../../domain/verification/spotTests';
import { verifyLot } from '../../domain/verification/verifyLot';
import { appendUnit, roundDecimals, type Formatter } from '../../i18n/formatter';
import type { Localization } from '../../i18n/localization';
import { formatLocation } from './formatLocation';
import {
  formatLimit,
  formatStiffness,
  formatStiffnessValue,
  getDecimalCount,
  STIFFNESS_DECIMAL_COUNT,
} from './limitFormatting';
import { sortByTimestamp } from './sortByTimestamp';
import type { Figure, LotResults } from './types';

export const REFERENCE_UNITS: Record<ReferenceKind, string> = {
  plateLoadModulus: 'MN/m²',
  density: '%',
};

export interface SpotTestRow {
  spotTest: EvaluatedSpotTest;
  number: number;
  location: string;
  referenceValue: string;
  rollerValue: string;
}

export interface CalibrationFigures {
  figures: Figure[];
  referenceLabel: string;
  rollerLabel: string;
  spotTestRows: SpotTestRow[];
}

export function formatReferenceValue(value: number | null, lot: Lot, formatter: Formatter): string {
  return appendUnit(
    formatter.formatSetting(value),
    REFERENCE_UNITS[lot.verificationRules.referenceKind],
  );
}

function formatCorrelation(line: RegressionLine | null, lot: Lot, formatter: Formatter): string {
  const coefficient = line?.correlationCoefficient ?? null;
  const limit = lot.verificationRules.minCorrelationCoefficient;
  const decimalCount = getDecimalCount(coefficient, 3, value => value >= limit);
  return formatter.formatNumber(coefficient, decimalCount);
}

function formatEquation({ intercept, slope }: RegressionLine, formatter: Formatter): string {
  const operator = slope < 0 ? '−' : '+';
  const slopeText = formatter.formatNumber(Math.abs(slope), 4);
  return `y = ${formatter.formatNumber(intercept, 2)} ${operator} ${slopeText} x`;
}

/** Rounds the bound so that the two printed values compare as the exact values do. */
function roundLowerBound(calibration: UsableCalibration): number | null {
  const { lowerStiffnessBound, isPassed } = calibration;
  if (lowerStiffnessBound === null) {
    return null;
  }
  const bound = roundDecimals(lowerStiffnessBound, STIFFNESS_DECIMAL_COUNT, Math.floor);
  return isPassed ? Math.max(bound, roundRollerTarget(calibration)) : bound;
}

function formatComparison(
  calibration: UsableCalibration,
  lot: Lot,
  formatter: Formatter,
): { bound: string; target: string } {
  return {
    bound: formatStiffness(roundLowerBound(calibration), lot, formatter),
    target: formatStiffness(roundRollerTarget(calibration), lot, formatter),
  };
}

export function describeCalibration(
  calibration: Calibration,
  { lot, spotTests }: LotResults,
  { t, formatter }: Localization,
): string {
  if (calibration.isUsable) {
    const outcome = calibration.isPassed ? 'passed' : 'failed';
    return t(`verification.calibration.${outcome}`, formatComparison(calibration, lot, formatter));
  }
  return t(`verification.calibration.problem.${calibration.problem}`, {
    testCount: listValidSpotTests(spotTests).length,
    minTestCount: lot.verificationRules.minSpotTestCount,
    correlation: formatCorrelation(calibration.line, lot, formatter),
    minCorrelation: formatLimit(lot.verificationRules.minCorrelationCoefficient, formatter),
  });
}

export function describeCalibrationRule(lot: Lot, { t, formatter }: Localization): string {
  const rules = lot.verificationRules;
  return t('verification.calibration.rule', {
    minTestCount: rules.minSpotTestCount,
    minCorrelation: formatLimit(rules.minCorrelationCoefficient, formatter),
    factor: formatLimit(rules.standardDeviationFactor, formatter),
  });
}

function createLineFigures(
  line: RegressionLine,
  lot: Lot,
  { t, formatter }: Localization,
): Figure[] {
  return [
    { label: t('verification.calibration.line'), value: formatEquation(line, formatter) },
    {
      label: t('verification.calibration.correlation'),
      value: formatCorrelation(line, lot, formatter),
    },
  ];
}

function createTargetFigures(
  calibration: UsableCalibration,
  lot: Lot,
  { t, formatter }: Localization,
): Figure[] {
  const { requiredReferenceValue, standardDeviationFactor } = lot.verificationRules;
  const { bound, target } = formatComparison(calibration, lot, formatter);
  const factor = formatLimit(standardDeviationFactor, formatter);
  return [
    {
      label: t('verification.calibration.requiredValue'),
      value: formatReferenceValue(requiredReferenceValue, lot, formatter),
    },
    { label: t('verification.calibration.rollerTarget'), value: target },
    { label: t('verification.calibration.lowerBound', { factor }), value: bound },
  ];
}

/** Spot tests are numbered in the order of their creation. */
export function createSpotTestRows(
  { lot, spotTests }: Pick<LotResults, 'lot' | 'spotTests'>,
  localization: Localization,
): SpotTestRow[] {
  const { t, formatter } = localization;
  return sortByTimestamp(spotTests, 'createdAt').map((spotTest, index) => ({
    spotTest,
    number: index + 1,
    location: formatLocation(spotTest.location, localization),
    referenceValue: formatter.formatSetting(spotTest.referenceValue),
    rollerValue: spotTest.isOutdated
      ? t('verification.spotTests.outdated')
      : formatStiffnessValue(spotTest.rollerValue, lot, formatter),
  }));
}

export function createCalibrationFigures(
  results: LotResults,
  localization: Localization,
): CalibrationFigures {
  const { t } = localization;
  const { lot } = results;
  const { referenceKind } = lot.verificationRules;
  const { calibration } = verifyLot(results);
  return {
    figures: [
      ...(calibration?.line ? createLineFigures(calibration.line, lot, localization) : []),
      ...(calibration?.isUsable ? createTargetFigures(calibration, lot, localization) : []),
    ],
    referenceLabel: `${t(`verification.referenceKind.${referenceKind}`)}, ${REFERENCE_UNITS[referenceKind]}`,
    rollerLabel: `${t('verification.spotTests.rollerValue')}, ${lot.stiffnessUnit}`,
    spotTestRows: createSpotTestRows(results, localization),
  };
}
