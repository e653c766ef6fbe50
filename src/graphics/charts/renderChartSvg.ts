import { escapeHtml } from '../../domain/escapeHtml';
import { CHART_FONT_SIZE, type Chart, type ChartLabel, type ChartPath } from './types';

function renderPath(path: ChartPath): string {
  const { d, fill, stroke = 'none', strokeWidth = 0, strokeDasharray = 'none' } = path;
  return `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-dasharray="${strokeDasharray}"/>`;
}

function renderLabel({ text, x, y, fill, textAnchor }: ChartLabel): string {
  return `<text x="${x.toFixed(1)}" y="${y.toFixed(1)}" fill="${fill}" text-anchor="${textAnchor}">${escapeHtml(text)}</text>`;
}

/** The element has no size and inherits its font family. */
export function renderChartSvg({ description, width, height, paths, labels }: Chart): string {
  return [
    `<svg viewBox="0 0 ${width} ${height}" font-size="${CHART_FONT_SIZE}" role="img" aria-label="${escapeHtml(description)}">`,
    ...paths.map(renderPath),
    ...labels.map(renderLabel),
    '</svg>',
  ].join('');
}
