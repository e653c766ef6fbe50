import type { Lot } from '../../domain/records';
import type { Histogram, HistogramBin } from '../../domain/verification/histogram';
import { appendUnit } from '../../i18n/formatter';
import { formatStiffness, STIFFNESS_DECIMAL_COUNT } from '../../report/figures/limitFormatting';
import { MAP_COLORS } from '../../theme/tokens';
import { createAxis } from './axis';
import { layoutChartFrame, type ChartFrame } from './chartFrame';
import { createLine, createRectangle } from './chartPaths';
import { composeChart, createTargetLayer, type ChartLayer } from './composeChart';
import type { Chart, ChartContext } from './types';

const BAR_GAP = 0.5;
/** Keeps a small weak area visible on a large lot. */
const MIN_BAR_HEIGHT = 2;

function getBinColor(bin: HistogramBin, { targetStiffness }: Lot): string {
  if (targetStiffness === null) {
    return MAP_COLORS.notMeasured;
  }
  return bin.min < targetStiffness ? MAP_COLORS.below : MAP_COLORS.onTarget;
}

function createBinLayer(lot: Lot, { bins }: Histogram, frame: ChartFrame): ChartLayer {
  return {
    paths: bins.map(bin => {
      const bottomLeft = frame.projectValues(bin.min, 0);
      const { x, y } = frame.projectValues(bin.max, bin.areaPct);
      const topRight = { x: x - BAR_GAP, y: Math.min(y, bottomLeft.y - MIN_BAR_HEIGHT) };
      return createRectangle(bottomLeft, topRight, getBinColor(bin, lot));
    }),
  };
}

function getDeviationRange({ mean, standardDeviation }: Histogram): [number, number] {
  const deviation = standardDeviation ?? 0;
  return [Math.max(mean - deviation, 0), mean + deviation];
}

function createDeviationLayer(
  label: string,
  histogram: Histogram,
  frame: ChartFrame,
  { colors }: ChartContext,
): ChartLayer {
  const [[bottomLeft], [, topRight]] = getDeviationRange(histogram).map(frame.getVerticalLine);
  return {
    paths: [createRectangle(bottomLeft, topRight, colors.infoTint)],
    legend: [{ label, color: colors.infoTint, symbol: 'box' }],
  };
}

function createMeanLayer(
  label: string,
  { mean }: Histogram,
  frame: ChartFrame,
  { colors }: ChartContext,
): ChartLayer {
  return {
    paths: [createLine(frame.getVerticalLine(mean), colors.info)],
    legend: [{ label, color: colors.info, symbol: 'line' }],
  };
}

function layoutHistogramFrame(lot: Lot, histogram: Histogram, context: ChartContext): ChartFrame {
  const { t } = context.localization;
  const { bins, mean } = histogram;
  const binEdges = bins.flatMap(bin => [bin.min, bin.max]);
  return layoutChartFrame(
    createAxis(`${t('common.parameter.stiffness')}, ${lot.stiffnessUnit}`, [
      ...binEdges,
      ...getDeviationRange(histogram),
      lot.targetStiffness ?? mean,
    ]),
    createAxis(t('result.charts.areaShare'), [0, 1, ...bins.map(bin => bin.areaPct)]),
    context,
  );
}

/** The area per stiffness class, with the mean and one standard deviation on each side of it. */
export function layoutHistogramChart(
  lot: Lot,
  histogram: Histogram | null,
  context: ChartContext,
): Chart | null {
  if (histogram === null) {
    return null;
  }
  const { t, formatter } = context.localization;
  const frame = layoutHistogramFrame(lot, histogram, context);
  const mean = formatStiffness(histogram.mean, lot, formatter);
  const deviation = appendUnit(
    formatter.formatNumber(histogram.standardDeviation, STIFFNESS_DECIMAL_COUNT),
    lot.stiffnessUnit,
  );
  return composeChart(
    {
      title: t('result.charts.histogramTitle'),
      description: t('result.charts.histogramDescription', { mean, deviation }),
    },
    [
      frame,
      createDeviationLayer(t('result.charts.deviation', { deviation }), histogram, frame, context),
      createBinLayer(lot, histogram, frame),
      createMeanLayer(t('result.charts.mean', { mean }), histogram, frame, context),
      createTargetLayer(lot, frame.getVerticalLine, context),
    ],
    context,
  );
}
