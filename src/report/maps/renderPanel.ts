import { RADIANS_PER_DEGREE } from '../../domain/geometry/localProjection';
import type { MapView } from '../../domain/grid/cellClasses';
import type { LotGeometry } from '../../domain/grid/types';
import { buildCellPaths, type CellPathBuilder } from '../../graphics/map/cellPaths';
import { buildGridPath, getGridSpacing } from '../../graphics/map/gridLines';
import type { Localization } from '../../i18n/localization';
import type { LotCompaction } from '../../storage/compaction/types';
import { LIGHT_COLORS } from '../../theme/tokens';
import { markup, trustMarkup, type Markup } from '../layout/markup';
import { CONTENT_WIDTH } from '../layout/styleSheet';
import type { ReportContext } from '../reportContext';
import {
  getPanelHeight,
  getPlaneBounds,
  hasDistanceAxis,
  toPanelPoint,
  type MapPanel,
} from './mapPanel';
import { renderMarkers, type ReportMarker } from './markers';
import {
  renderCornerLabels,
  renderDistanceAxis,
  renderLanes,
  renderNorthArrow,
} from './panelAnnotations';
import { renderOutline } from './renderOutline';
import { formatPoint } from './svgElements';

/** Paper resolves smaller cells than a screen, so cells merge later. */
const PRINT_DETAIL_FACTOR = 2.5;

/** Pixels per metre. At a smaller scale the outline would hide the cells of a narrow lot. */
const MIN_TRIMMED_SCALE = 1;

export interface MapContent {
  view: MapView;
  markers: ReportMarker[];
}

async function renderCells(
  panel: MapPanel,
  pathBuilder: CellPathBuilder,
  context: ReportContext,
): Promise<Markup> {
  const { inputs, yieldWhenDue } = context;
  const { compaction } = inputs;
  const { cellWidthM, cellHeightM } = compaction.geometry;
  const { scaleX, scaleY } = panel.viewport;
  // The two scales differ only on lane lots, whose rotation swaps the axes.
  const region = {
    bounds: getPlaneBounds(panel),
    scaleX: scaleY * PRINT_DETAIL_FACTOR,
    scaleY: scaleX * PRINT_DETAIL_FACTOR,
  };
  const paths = await buildCellPaths(pathBuilder, compaction, region, yieldWhenDue);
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

function renderGrid({ viewport }: MapPanel, { formatter }: Localization): Markup {
  const gridPath = buildGridPath(viewport, getGridSpacing(viewport, formatter).lengthM, false);
  return markup`<path d="${gridPath}" stroke="${LIGHT_COLORS.text}" stroke-opacity="0.08"/>`;
}

/** The nested `svg` element clips its content to the panel. */
function renderLot(
  panel: MapPanel,
  cells: Markup,
  { outline }: LotGeometry,
  localization: Localization,
): Markup {
  const { width, height, scaleY } = panel.viewport;
  const outlineShape = outline && renderOutline(panel, outline);
  return markup`<svg width="${width}" height="${height}">
    ${scaleY < MIN_TRIMMED_SCALE ? [outlineShape, cells] : [cells, outlineShape]}
    ${hasDistanceAxis(panel) ? null : renderGrid(panel, localization)}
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
  const cornerLabels =
    !hasDistanceAxis(panel) && geometry.outline
      ? renderCornerLabels(panel, geometry.outline)
      : null;
  return markup`${renderNorthArrow(panel, t('report.map.north'))}${cornerLabels}`;
}

export async function renderPanel(
  panel: MapPanel,
  { view, markers }: MapContent,
  pathBuilder: CellPathBuilder,
  context: ReportContext,
): Promise<Markup> {
  const { inputs, localization, yieldWhenDue } = context;
  const { lot, compaction } = inputs;
  const { t } = localization;
  const label = t('map.label', { lotName: lot.name, viewName: t(`map.view.${view}`) });
  const cells = await renderCells(panel, pathBuilder, context);
  await yieldWhenDue();
  return markup`<svg width="${CONTENT_WIDTH}" height="${getPanelHeight(panel)}"
    overflow="visible" role="img" aria-label="${label}">
    ${renderLot(panel, cells, compaction.geometry, localization)}
    ${renderOrientation(panel, compaction, localization)}
    ${renderDistanceAxis(panel)}
    ${renderMarkers(panel, markers)}
  </svg>`;
}
