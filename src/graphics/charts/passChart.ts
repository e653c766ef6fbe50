import type { Lot } from '../../domain/records';
import { getRoundStep } from '../../domain/roundStep';
import type { LotSummary, PassEvaluation } from '../../domain/summary/types';
import { formatPassArea } from '../../report/figures/evaluationFigures';
import { formatStiffness } from '../../report/figures/limitFormatting';
import { listMultiples } from '../map/gridLines';
import { createAxis, type Axis } from './axis';
import { estimateTextWidth, layoutChartFrame, type ChartFrame } from './chartFrame';
import { createDot, createLine, createRectangle } from './chartPaths';
import { composeChart, createTargetLayer, type ChartLayer } from './composeChart';
import type { Chart, ChartContext } from './types';

const MAX_PASS_TICK_COUNT = 12;
const BAR_HALF_WIDTH = 0.3;
const MAX_BAR_HEIGHT_RATIO = 0.3;
const BAR_LABEL_GAP = 4;

function createPassAxis(title: string, passes: PassEvaluation[]): Axis {
  const lastPassNumber = passes[passes.length - 1].passNumber;
  const step = getRoundStep(Math.max(lastPassNumber / MAX_PASS_TICK_COUNT, 1));
  return {
    title,
    min: 0.5,
    max: lastPassNumber + 0.5,
    ticks: listMultiples(step, 1, lastPassNumber),
  };
}

/** Late passes cover only overlaps, so a bar shows how much area is behind each mean. */
function createAreaLayer(
  passes: PassEvaluation[],
  frame: ChartFrame,
  yAxis: Axis,
  { colors, localization: { t, formatter } }: ChartContext,
): ChartLayer {
  const maxAreaM2 = Math.max(...passes.map(pass => pass.areaM2));
  const bars = passes.map(pass => ({
    passNumber: pass.passNumber,
    height: (pass.areaM2 / maxAreaM2) * MAX_BAR_HEIGHT_RATIO * yAxis.max,
    text: formatPassArea(pass, formatter),
  }));
  const passSpacing = frame.projectValues(1, 0).x - frame.projectValues(0, 0).x;
  const labelWidth = estimateTextWidth(bars.map(bar => bar.text));
  const labelledBars = labelWidth + BAR_LABEL_GAP < passSpacing ? bars : [];
  const label = t('result.charts.passArea', { unit: formatter.getUnit('area').symbol });
  return {
    paths: bars.map(({ passNumber, height }) =>
      createRectangle(
        frame.projectValues(passNumber - BAR_HALF_WIDTH, 0),
        frame.projectValues(passNumber + BAR_HALF_WIDTH, height),
        colors.outline,
      ),
    ),
    labels: labelledBars.map(({ passNumber, height, text }) => {
      const { x, y } = frame.projectValues(passNumber, height);
      return { text, x, y: y - BAR_LABEL_GAP, fill: colors.muted, textAnchor: 'middle' };
    }),
    legend: [{ label, color: colors.outline, symbol: 'box' }],
  };
}

function createMeanLayer(
  passes: PassEvaluation[],
  frame: ChartFrame,
  { colors, localization: { t } }: ChartContext,
): ChartLayer {
  const points = passes.map(pass => frame.projectValues(pass.passNumber, pass.meanStiffness));
  return {
    paths: [
      createLine(points, colors.success),
      ...points.map(point => createDot(point, colors.success, colors.card)),
    ],
    legend: [{ label: t('result.charts.meanStiffness'), color: colors.success, symbol: 'line' }],
  };
}

/** The mean stiffness of each pass. Returns null without a stiffness reading. */
export function layoutPassChart(
  lot: Lot,
  { passEvaluations: passes }: Pick<LotSummary, 'passEvaluations'>,
  context: ChartContext,
): Chart | null {
  if (passes.length === 0) {
    return null;
  }
  const { t, formatter } = context.localization;
  const yAxis = createAxis(`${t('common.parameter.stiffness')}, ${lot.stiffnessUnit}`, [
    0,
    1,
    lot.targetStiffness ?? 0,
    ...passes.map(pass => pass.meanStiffness),
  ]);
  const xAxis = createPassAxis(t('result.evaluation.pass'), passes);
  const frame = layoutChartFrame(xAxis, yAxis, context);
  const sentences = passes.map(pass =>
    t('result.charts.passDescription', {
      number: pass.passNumber,
      stiffness: formatStiffness(pass.meanStiffness, lot, formatter),
      area: formatPassArea(pass, formatter),
      unit: formatter.getUnit('area').symbol,
    }),
  );
  return composeChart(
    { title: t('result.charts.passTitle'), description: sentences.join(' ') },
    [
      frame,
      createAreaLayer(passes, frame, yAxis, context),
      createTargetLayer(lot, frame.getHorizontalLine, context),
      createMeanLayer(passes, frame, context),
    ],
    context,
  );
}
