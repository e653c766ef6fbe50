import type { MapView } from '../../domain/grid/cellClasses';
import type { LotSummary, Statistics } from '../../domain/summary/types';
import { buildLegend, listMapViews } from '../../graphics/map/legend';
import { getLotBounds } from '../../graphics/map/lotBounds';
import { createSpotTestRows } from '../figures/calibrationFigures';
import { createSpacer, createStack } from '../layout/boxes';
import { createBlock, type Block, type Section } from '../layout/pagination';
import { createCaption, createText } from '../layout/text';
import { createMapFigure, layoutMap } from '../maps/mapFigure';
import { sumPanelHeights, type MapLayout } from '../maps/mapPanel';
import type { ReportMarker } from '../maps/markers';
import type { ReportContext } from '../reportContext';

// Panel heights at which a page holds two maps, or one map, with titles and legends.
const HALF_PAGE_HEIGHT = 320;
const FULL_PAGE_HEIGHT = 720;

/** Pixels per metre. Below this scale a map gets a full page. */
const MIN_HALF_PAGE_SCALE = 4;
const LOT_LENGTH_PER_PAGE_M = 3000;
const MAX_PAGE_COUNT_PER_MAP = 4;

export function listWeakAreaMarkers({ weakAreas }: ReportContext): ReportMarker[] {
  return (weakAreas?.rankedAreas ?? []).map(({ number, point }) => ({
    kind: 'weakArea',
    number,
    point,
  }));
}

function listSpotTestMarkers({ inputs, localization }: ReportContext): ReportMarker[] {
  return createSpotTestRows(inputs, localization).map(({ number, spotTest }) => ({
    kind: 'spotTest',
    number,
    point: inputs.compaction.geometry.projectLocation(spotTest.location),
  }));
}

function isViewMeasured(view: MapView, summary: LotSummary): boolean {
  const statisticsByView: Record<MapView, Statistics | null> = {
    targets: summary.passCount,
    stiffness: summary.stiffness,
    passes: summary.passCount,
    lastTemperature: summary.tempC,
    evaluatedTemperature: summary.tempC,
    speed: summary.speedKmh,
    change: summary.stiffnessChangePct,
  };
  return statisticsByView[view] !== null;
}

async function layoutDetailMap(context: ReportContext): Promise<MapLayout> {
  const { minX, minY, maxX, maxY } = getLotBounds(context.inputs.compaction);
  const pageCount = Math.ceil(Math.hypot(maxX - minX, maxY - minY) / LOT_LENGTH_PER_PAGE_M);
  const maxHeight = Math.min(pageCount, MAX_PAGE_COUNT_PER_MAP) * FULL_PAGE_HEIGHT;
  const halfPageLayout = await layoutMap(
    { maxHeight: HALF_PAGE_HEIGHT, maxPanelHeight: HALF_PAGE_HEIGHT },
    context,
  );
  return halfPageLayout.panels[0].viewport.scaleX >= MIN_HALF_PAGE_SCALE
    ? halfPageLayout
    : layoutMap({ maxHeight, maxPanelHeight: FULL_PAGE_HEIGHT }, context);
}

function listMarkers(view: MapView, context: ReportContext): ReportMarker[] {
  if (view === 'stiffness') {
    return [...listWeakAreaMarkers(context), ...listSpotTestMarkers(context)];
  }
  return view === 'targets' ? listWeakAreaMarkers(context) : [];
}

async function createMapBlock(
  view: MapView,
  mapLayout: MapLayout,
  context: ReportContext,
): Promise<Block> {
  const { inputs, localization, thresholds } = context;
  const { title } = buildLegend({ view, lot: inputs.lot, thresholds }, localization);
  const heading = createText(title, { variant: 'strong' });
  const markers = listMarkers(view, context);
  const { panels, legend } = await createMapFigure(mapLayout, { view, markers }, context);
  // A map of several pages repeats its legend at the top of each.
  return sumPanelHeights(mapLayout.panels) > FULL_PAGE_HEIGHT
    ? { header: createStack([heading, legend, createSpacer(6)]), rows: panels }
    : createBlock(createStack([heading, createSpacer(6), ...panels, legend]));
}

export async function createMapsSection(
  context: ReportContext,
  isCoverFull: boolean,
  onProgress: (progressRatio: number) => void,
): Promise<Section> {
  const { lot, layerKind, summary } = context.inputs;
  const { t } = context.localization;
  const mapLayout = await layoutDetailMap(context);
  const isLargerThanCover = isCoverFull || sumPanelHeights(mapLayout.panels) > HALF_PAGE_HEIGHT;
  const views = listMapViews(lot, layerKind).filter(
    view => view !== 'targets' || isLargerThanCover,
  );
  const measuredViews = views.filter(view => isViewMeasured(view, summary));
  const blocks: Block[] = [];
  for (const view of measuredViews) {
    blocks.push(await createMapBlock(view, mapLayout, context));
    onProgress(blocks.length / measuredViews.length);
  }
  const viewNames = views
    .filter(view => !measuredViews.includes(view))
    .map(view => t(`map.view.${view}`))
    .join(', ');
  if (blocks.length > 0 && viewNames !== '') {
    blocks.push(createBlock(createCaption(t('report.map.omitted', { viewNames }))));
  }
  return { title: t('report.map.title'), blocks };
}
