import type { Point } from '../../domain/geometry/types';
import type { Lot } from '../../domain/records';
import { formatStiffnessTarget } from '../../report/figures/limitFormatting';
import { createDashedLine } from './chartPaths';
import type { Chart, ChartContext } from './types';

export type ChartLayer = Partial<Pick<Chart, 'paths' | 'labels' | 'legend'>>;

/** `layers` are in paint order. The legend lists the topmost layer first. */
export function composeChart(
  text: Pick<Chart, 'title' | 'description'>,
  layers: ChartLayer[],
  { width, height }: ChartContext,
): Chart {
  return {
    ...text,
    width,
    height,
    paths: layers.flatMap(layer => layer.paths ?? []),
    labels: layers.flatMap(layer => layer.labels ?? []),
    legend: layers.toReversed().flatMap(layer => layer.legend ?? []),
  };
}

export function createTargetLayer(
  lot: Lot,
  getLinePoints: (stiffness: number) => Point[],
  { colors, localization: { t, formatter } }: ChartContext,
): ChartLayer {
  if (lot.targetStiffness === null) {
    return {};
  }
  const label = t('result.charts.target', { value: formatStiffnessTarget(lot, formatter) });
  return {
    paths: [createDashedLine(getLinePoints(lot.targetStiffness), colors.text)],
    legend: [{ label, color: colors.text, symbol: 'dashedLine' }],
  };
}
