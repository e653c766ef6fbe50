import type { Size } from '../../graphics/map/viewport';
import {
  createDivider,
  createGraphic,
  createRow,
  createSpacer,
  createStack,
  type Box,
  type Layout,
} from '../layout/boxes';
import { createCaption, createText } from '../layout/text';
import { createMapFigure, layoutMap, MAX_LEGEND_HEIGHT } from '../maps/mapFigure';
import type { ReportContext } from '../reportContext';
import { createLotIdentity } from './lotIdentity';
import { listWeakAreaMarkers } from './mapsSection';
import { createCriteriaTable, createNoteList, createVerdictPanel } from './verdictPanel';

const PART_GAP = 14;

// With the legend.
const PREFERRED_MAP_HEIGHT = MAX_LEGEND_HEIGHT + 140;
const MIN_MAP_HEIGHT = MAX_LEGEND_HEIGHT + 60;

interface CoverPage {
  page: Box;
  /** True when long texts displace the notes and shrink the map. Later pages then show both. */
  isFull: boolean;
}

function createSignatures({ localization: { t } }: ReportContext): Layout {
  const columns = (['contractor', 'client'] as const).map(party => {
    const labels = [
      { width: 110, layout: createText(t(`report.signature.${party}`), { variant: 'label' }) },
      { layout: createCaption(t('report.signature.hint'), 'right') },
    ];
    return { layout: createStack([createSpacer(22), createDivider('dark'), createRow(labels)], 4) };
  });
  return createRow(columns, { gap: 32 });
}

/** The result is exactly `height` high, which keeps the signatures at the bottom of the page. */
async function createOverviewMap({ width, height }: Size, context: ReportContext): Promise<Layout> {
  const maxHeight = height - MAX_LEGEND_HEIGHT;
  const mapLayout = await layoutMap(
    { maxHeight, maxPanelHeight: maxHeight, minPanelHeight: maxHeight },
    context,
  );
  const markers = listWeakAreaMarkers(context);
  const { panels, legend } = await createMapFigure(
    mapLayout,
    { view: 'targets', markers },
    context,
  );
  return createGraphic(createStack([...panels, legend])(width).content, height);
}

/** States the result without the other pages. The map takes the space that the text leaves. */
export async function layoutCoverPage(
  { width, height }: Size,
  context: ReportContext,
): Promise<CoverPage> {
  const { t } = context.localization;
  const results = [
    createLotIdentity(context),
    createVerdictPanel(context),
    createCriteriaTable(context),
  ];

  function layoutPage(notes: Layout | null, map = createSpacer(0)): Box {
    return createStack([...results, notes, map, createSignatures(context)], PART_GAP)(width);
  }

  const noteList = createNoteList(context);
  const isFull = height - layoutPage(noteList).height < PREFERRED_MAP_HEIGHT;
  const reference = createText(t('report.notesReference'), { variant: 'label', color: 'warning' });
  const notes = isFull && noteList ? reference : noteList;
  const mapHeight = height - layoutPage(notes).height;
  const map =
    mapHeight < MIN_MAP_HEIGHT
      ? createSpacer(mapHeight)
      : await createOverviewMap({ width, height: mapHeight }, context);
  return { page: layoutPage(notes, map), isFull };
}
