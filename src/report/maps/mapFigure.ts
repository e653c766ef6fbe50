import { createCellPathBuilder } from '../../graphics/map/cellPaths';
import { getScaleBar } from '../../graphics/map/scaleBar';
import type { Localization } from '../../i18n/localization';
import { LIGHT_COLORS } from '../../theme/tokens';
import { formatLocation } from '../figures/formatLocation';
import {
  createFrame,
  createGraphic,
  createRow,
  createStack,
  type Column,
  type Layout,
} from '../layout/boxes';
import { markup } from '../layout/markup';
import { createSymbolLabel } from '../layout/symbolLabel';
import { createCaption } from '../layout/text';
import type { ReportContext } from '../reportContext';
import { layoutAreaPanels } from './areaPanels';
import { layoutLanePanels } from './lanePanels';
import { createMapLegend } from './mapLegend';
import { getPanelHeight, type MapLayout, type MapPanel } from './mapPanel';
import { renderBadge } from './markers';
import { renderPanel, type MapContent } from './renderPanel';
import type { PanelOptions } from './strips';

/** An upper limit for the height of `MapFigure.legend` in the targets view. */
export const MAX_LEGEND_HEIGHT = 100;

const MAX_SCALE_BAR_LENGTH = 110;

interface MapFigure {
  panels: Layout[];
  /** The scale, the key to the markers, and the area of each class. */
  legend: Layout;
}

export async function layoutMap(
  heights: Omit<PanelOptions, 'formatter' | 'yieldWhenDue'>,
  { inputs: { compaction }, localization: { formatter }, yieldWhenDue }: ReportContext,
): Promise<MapLayout> {
  const { mode, outline } = compaction.geometry;
  const options = { ...heights, formatter, yieldWhenDue };
  return mode === 'area' && outline !== null
    ? layoutAreaPanels(outline, options)
    : { panels: await layoutLanePanels(compaction, options), axisOrigin: null };
}

function createScaleBar({ viewport }: MapPanel, { formatter }: Localization): Column {
  const { card, text } = LIGHT_COLORS;
  const { length, label } = getScaleBar(viewport.scaleX, MAX_SCALE_BAR_LENGTH, formatter);
  const bar = markup`<rect x="0.5" y="6" width="${length.toFixed(1)}" height="4" fill="${card}" stroke="${text}"/>
    <rect x="0.5" y="6" width="${(length / 2).toFixed(1)}" height="4" fill="${text}"/>`;
  return createSymbolLabel(bar, label, Math.ceil(length) + 1);
}

function describeDistances(
  { axisOrigin }: MapLayout,
  { inputs: { compaction }, localization }: ReportContext,
): string {
  const { t } = localization;
  if (axisOrigin === null) {
    return compaction.lot.mode === 'lane' ? t('report.map.laneDistances') : '';
  }
  const location = formatLocation(compaction.geometry.unprojectPoint(axisOrigin), localization);
  return t('report.map.stripDistances', { location });
}

function createMapKey(
  mapLayout: MapLayout,
  { markers }: MapContent,
  context: ReportContext,
): Layout {
  const { localization } = context;
  const markerKeys = Array.from(new Set(markers.map(marker => marker.kind)), kind =>
    createSymbolLabel(renderBadge(kind, { x: 8, y: 8 }, '#'), localization.t(`report.map.${kind}`)),
  );
  const caption = { layout: createCaption(describeDistances(mapLayout, context), 'right') };
  return createRow([createScaleBar(mapLayout.panels[0], localization), ...markerKeys, caption], {
    isCentered: true,
  });
}

export async function createMapFigure(
  mapLayout: MapLayout,
  content: MapContent,
  context: ReportContext,
): Promise<MapFigure> {
  const { inputs, thresholds } = context;
  // Adjacent strips have tiles in common, which the builder caches.
  const pathBuilder = createCellPathBuilder({
    view: content.view,
    lot: inputs.compaction.lot,
    thresholds,
  });
  const panels: Layout[] = [];
  for (const panel of mapLayout.panels) {
    const graphic = await renderPanel(panel, content, pathBuilder, context);
    panels.push(createGraphic(graphic, getPanelHeight(panel)));
  }
  const key = createFrame(createMapKey(mapLayout, content, context), { paddingY: 7 });
  return { panels, legend: createStack([key, await createMapLegend(content.view, context)]) };
}
