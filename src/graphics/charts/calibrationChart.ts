import type { Calibration } from '../../domain/verification/calibration';
import {
  predictRollerValue,
  type CalibrationPair,
  type RegressionLine,
} from '../../domain/verification/regression';
import { listValidSpotTests } from '../../domain/verification/spotTests';
import { verifyLot } from '../../domain/verification/verifyLot';
import { createCalibrationFigures } from '../../report/figures/calibrationFigures';
import type { LotResults } from '../../report/figures/types';
import { createAxis } from './axis';
import { layoutChartFrame, type ChartFrame } from './chartFrame';
import { createDashedLine, createDot, createLine } from './chartPaths';
import { composeChart, type ChartLayer } from './composeChart';
import type { Chart, ChartContext } from './types';

function getTargetPair(calibration: Calibration, { lot }: LotResults): CalibrationPair | null {
  const referenceValue = lot.verificationRules.requiredReferenceValue;
  return calibration.isUsable && referenceValue !== null
    ? { referenceValue, rollerValue: calibration.rollerTarget }
    : null;
}

function listLineEndpoints(
  line: RegressionLine,
  pairs: readonly CalibrationPair[],
): CalibrationPair[] {
  const referenceValues = pairs.map(pair => pair.referenceValue);
  return [Math.min(...referenceValues), Math.max(...referenceValues)].map(referenceValue => ({
    referenceValue,
    rollerValue: predictRollerValue(line, referenceValue),
  }));
}

/** Leads from the required reference value up to the line and across to the roller target. */
function createDerivedTargetLayer(
  { referenceValue, rollerValue }: CalibrationPair,
  frame: ChartFrame,
  { colors, localization: { t } }: ChartContext,
): ChartLayer {
  const points = [
    frame.getVerticalLine(referenceValue)[0],
    frame.projectValues(referenceValue, rollerValue),
    frame.getHorizontalLine(rollerValue)[0],
  ];
  const label = t('verification.calibration.rollerTarget');
  return {
    paths: [createDashedLine(points, colors.text)],
    legend: [{ label, color: colors.text, symbol: 'dashedLine' }],
  };
}

function createLineLayer(
  endpoints: CalibrationPair[],
  frame: ChartFrame,
  { colors, localization: { t } }: ChartContext,
): ChartLayer {
  const points = endpoints.map(pair => frame.projectValues(pair.referenceValue, pair.rollerValue));
  return {
    paths: [createLine(points, colors.success)],
    legend: [{ label: t('verification.calibration.line'), color: colors.success, symbol: 'line' }],
  };
}

function createSpotTestLayer(
  pairs: readonly CalibrationPair[],
  frame: ChartFrame,
  { colors, localization: { t } }: ChartContext,
): ChartLayer {
  const points = pairs.map(pair => frame.projectValues(pair.referenceValue, pair.rollerValue));
  return {
    paths: points.map(point => createDot(point, colors.info, colors.card)),
    legend: [{ label: t('verification.spotTests.title'), color: colors.info, symbol: 'dot' }],
  };
}

/** The spot tests with their regression line. Returns null on asphalt and without spot tests. */
export function layoutCalibrationChart(results: LotResults, context: ChartContext): Chart | null {
  const spotTests = listValidSpotTests(results.spotTests);
  const { calibration } = verifyLot(results);
  if (calibration === null || spotTests.length === 0) {
    return null;
  }
  const { localization } = context;
  const { figures, referenceLabel, rollerLabel } = createCalibrationFigures(results, localization);
  const targetPair = getTargetPair(calibration, results);
  const markedPairs = targetPair ? [...spotTests, targetPair] : spotTests;
  const endpoints = calibration.line ? listLineEndpoints(calibration.line, markedPairs) : [];
  const referenceValues = markedPairs.map(pair => pair.referenceValue);
  const rollerValues = [...markedPairs, ...endpoints].map(pair => pair.rollerValue);
  const frame = layoutChartFrame(
    createAxis(referenceLabel, referenceValues),
    createAxis(rollerLabel, rollerValues),
    context,
  );
  const sentences = [
    localization.t('verification.spotTests.count', { count: spotTests.length }),
    ...figures.map(({ label, value }) => `${label}: ${value}`),
  ];
  return composeChart(
    { title: localization.t('result.charts.calibrationTitle'), description: sentences.join('. ') },
    [
      frame,
      targetPair ? createDerivedTargetLayer(targetPair, frame, context) : {},
      calibration.line ? createLineLayer(endpoints, frame, context) : {},
      createSpotTestLayer(spotTests, frame, context),
    ],
    context,
  );
}
