import { RADIANS_PER_DEGREE } from '../../domain/geometry/localProjection';
import { rotatePoint } from '../../domain/geometry/rotatePoint';
import type { MapView } from '../../domain/grid/cellClasses';
import type { LotGeometry } from '../../domain/grid/types';
import { buildCellPaths } from '../../graphics/map/cellPaths';
import { buildPolygonPath } from '../../graphics/map/viewport';
import type { Localization } from '../../i18n/localization';
import type { LotCompaction } from '../../storage/compaction/types';
import { LIGHT_COLORS } from '../../theme/tokens';
import { markup, trustMarkup, type Markup } from '../layout/markup';
import type { ReportContext } from '../reportContext';
import { getPanelHeight, getPlaneBounds, toPanelPoint, type MapPanel } from './mapPanel';
import { renderMarkers, type ReportMarker } from './markers';
import {
  PANEL_GUTTER_WIDTH,
  renderCornerLabels,
  renderDistanceAxis,
  renderLanes,
  renderNorthArrow,
} from './panelAnnotations';
import { formatPoint } from './svgElements';

/** Paper resolves smaller cells than a screen, so cells merge later. */
const PRINT_DETAIL_FACTOR = 2.5;

export interface MapContent {
  view: MapView;
  markers: ReportMarker[];
}

async function renderCells(
  panel: MapPanel,
  view: MapView,
  context: ReportContext,
): Promise<Markup> {
  const { inputs, thresholds, yieldWhenDue } = context;
  const { compaction } = inputs;
  const { cellWidthM, cellHeightM } = compaction.geometry;
  const { scaleX, scaleY } = panel.viewport;
  // The two scales differ only on lane lots, whose rotation swaps the axes.
  const region = {
    bounds: getPlaneBounds(panel),
    scaleX: scaleY * PRINT_DETAIL_FACTOR,
    scaleY: scaleX * PRINT_DETAIL_FACTOR,
  };
  const paths = await buildCellPaths({ compaction, view, thresholds }, region, yieldWhenDue);
  const transform = [
    `translate(${formatPoint(toPanelPoint(panel, { x: 0, y: 0 }))})`,
    `scale(${scaleX} ${-scaleY})`,
    `rotate(${panel.rotationRad / RADIANS_PER_DEGREE})`,
    `scale(${cellWidthM} ${cellHeightM})`,
  ].join(' ');
  const elements = paths.map(
    ({ color, pathData }) => markup`<path fill="${color}" d="${trustMarkup(pathData)}"/>`,
  );
  return markup`<g class="cells" transform="${transform}">${elements}</g>`;
}

/** The nested `svg` element clips the cells and the outline to the panel. */
function renderLot(
  { rotationRad, viewport }: MapPanel,
  cells: Markup,
  { outline }: LotGeometry,
): Markup {
  const { card, inset, text } = LIGHT_COLORS;
  const outlinePath =
    outline &&
    buildPolygonPath(
      viewport,
      outline.map(point => rotatePoint(point, rotationRad)),
    );
  return markup`<svg width="${viewport.width}" height="${viewport.height}">
    <rect width="${viewport.width}" height="${viewport.height}" fill="${outline ? inset : card}"/>
    <path d="${outlinePath}" fill="${card}"/>
    ${cells}
    <path d="${outlinePath}" fill="none" stroke="${text}" stroke-linejoin="round"/>
  </svg>`;
}

function renderOrientation(
  panel: MapPanel,
  { lot, geometry }: LotCompaction,
  { t }: Localization,
): Markup {
  if (lot.laneCount !== null) {
    return renderLanes(panel, lot.laneCount, number => t('common.lane', { number }));
  }
  const isWholeLot = panel.distanceTicks.length === 0;
  const cornerLabels =
    isWholeLot && geometry.outline ? renderCornerLabels(panel, geometry.outline) : null;
  return markup`${renderNorthArrow(panel, t('report.map.north'))}${cornerLabels}`;
}

export async function renderPanel(
  panel: MapPanel,
  { view, markers }: MapContent,
  context: ReportContext,
): Promise<Markup> {
  const { inputs, localization, yieldWhenDue } = context;
  const { lot, compaction } = inputs;
  const { t } = localization;
  const label = t('map.label', { lotName: lot.name, viewName: t(`map.view.${view}`) });
  const cells = await renderCells(panel, view, context);
  await yieldWhenDue();
  return markup`<svg width="${panel.viewport.width + PANEL_GUTTER_WIDTH}" height="${getPanelHeight(panel)}"
    overflow="visible" role="img" aria-label="${label}">
    ${renderLot(panel, cells, compaction.geometry)}
    ${renderOrientation(panel, compaction, localization)}
    ${renderDistanceAxis(panel)}
    ${renderMarkers(panel, markers)}
  </svg>`;
}
