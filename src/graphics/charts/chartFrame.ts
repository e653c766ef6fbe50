import type { Point } from '../../domain/geometry/types';
import type { Axis } from './axis';
import { createDashedLine, createLine } from './chartPaths';
import { CHART_FONT_SIZE, type ChartContext, type ChartLabel, type ChartPath } from './types';

const CHARACTER_WIDTH = 0.62 * CHART_FONT_SIZE;
const BASELINE_OFFSET = 0.35 * CHART_FONT_SIZE;
const LABEL_GAP = 6;
const MARGINS = { top: 28, right: 14, bottom: 38 };

/** The plot area of a chart with its grid and axis labels. */
export interface ChartFrame {
  paths: ChartPath[];
  labels: ChartLabel[];
  projectValues(xValue: number, yValue: number): Point;
  getHorizontalLine(yValue: number): Point[];
  getVerticalLine(xValue: number): Point[];
}

function interpolateAxis(axis: Axis, value: number, start: number, end: number): number {
  return start + ((value - axis.min) / (axis.max - axis.min)) * (end - start);
}

export function estimateTextWidth(texts: string[]): number {
  return Math.max(...texts.map(text => text.length)) * CHARACTER_WIDTH;
}

export function layoutChartFrame(xAxis: Axis, yAxis: Axis, context: ChartContext): ChartFrame {
  const { width, height, colors, localization } = context;
  const formatTick = (tick: number): string => localization.formatter.formatSetting(tick);
  const left = estimateTextWidth(yAxis.ticks.map(formatTick)) + LABEL_GAP + 2;
  const right = width - MARGINS.right;
  const bottom = height - MARGINS.bottom;

  function projectValues(xValue: number, yValue: number): Point {
    return {
      x: interpolateAxis(xAxis, xValue, left, right),
      y: interpolateAxis(yAxis, yValue, bottom, MARGINS.top),
    };
  }

  function getHorizontalLine(yValue: number): Point[] {
    return [projectValues(xAxis.min, yValue), projectValues(xAxis.max, yValue)];
  }

  function createLabel(
    text: string,
    x: number,
    y: number,
    textAnchor: ChartLabel['textAnchor'],
  ): ChartLabel {
    return { text, x, y, textAnchor, fill: colors.muted };
  }

  const xLabels = xAxis.ticks.map(tick => {
    const { x } = projectValues(tick, yAxis.min);
    return createLabel(formatTick(tick), x, bottom + LABEL_GAP + CHART_FONT_SIZE, 'middle');
  });
  const yLabels = yAxis.ticks.map(tick => {
    const { y } = projectValues(xAxis.min, tick);
    return createLabel(formatTick(tick), left - LABEL_GAP, y + BASELINE_OFFSET, 'end');
  });

  return {
    paths: [
      createLine(getHorizontalLine(yAxis.min), colors.inputOutline, 1),
      ...yAxis.ticks
        .slice(1)
        .map(tick => createDashedLine(getHorizontalLine(tick), colors.outline, 1)),
    ],
    labels: [
      createLabel(yAxis.title, 0, CHART_FONT_SIZE, 'start'),
      createLabel(xAxis.title, (left + right) / 2, height - BASELINE_OFFSET, 'middle'),
      ...xLabels,
      ...yLabels,
    ],
    projectValues,
    getHorizontalLine,
    getVerticalLine: xValue => [projectValues(xValue, yAxis.min), projectValues(xValue, yAxis.max)],
  };
}
