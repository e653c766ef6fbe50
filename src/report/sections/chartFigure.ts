import { renderChartSvg } from '../../graphics/charts/renderChartSvg';
import type { Chart, ChartContext, ChartLegendEntry } from '../../graphics/charts/types';
import type { Localization } from '../../i18n/localization';
import { LIGHT_COLORS } from '../../theme/tokens';
import { createGraphic, createRow, createStack, type Layout } from '../layout/boxes';
import { markup, trustMarkup, type Markup } from '../layout/markup';
import { CONTENT_WIDTH } from '../layout/styleSheet';
import { createSymbolLabel } from '../layout/symbolLabel';
import { createText } from '../layout/text';

const COLUMN_GAP = 24;

/** A chart is laid out larger than its column, which reduces its text to the size of a caption. */
const CHART_REDUCTION = 1.2;

function renderLegendSymbol({ symbol, color }: ChartLegendEntry): Markup {
  switch (symbol) {
    case 'box':
      return markup`<rect x="3" y="3" width="10" height="10" fill="${color}"/>`;
    case 'dot':
      return markup`<circle cx="8" cy="8" r="3.5" fill="${color}"/>`;
    case 'line':
      return markup`<path d="M0 8h16" stroke="${color}" stroke-width="2"/>`;
    case 'dashedLine':
      return markup`<path d="M0 8h16" stroke="${color}" stroke-width="2" stroke-dasharray="4 2"/>`;
  }
}

/** For a chart in one column of `createTwoColumns`. */
export function createChartContext(localization: Localization): ChartContext {
  const width = Math.round(((CONTENT_WIDTH - COLUMN_GAP) / 2) * CHART_REDUCTION);
  return { width, height: 250, colors: LIGHT_COLORS, localization };
}

export function createTwoColumns(left: Layout, right: Layout): Layout {
  return createRow([{ layout: left }, { layout: right }], { gap: COLUMN_GAP });
}

export function createChartFigure(chart: Chart): Layout {
  const graphic: Layout = width =>
    createGraphic(
      trustMarkup(renderChartSvg(chart)),
      Math.ceil((chart.height * width) / chart.width),
    )(width);
  const legend = chart.legend.map(
    entry => createSymbolLabel(renderLegendSymbol(entry), entry.label).layout,
  );
  return createStack(
    [createText(chart.title, { variant: 'strong' }), graphic, createStack(legend)],
    6,
  );
}
