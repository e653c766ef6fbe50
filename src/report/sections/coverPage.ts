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
const MIN_MAP_HEIGHT = 240;

interface CoverPage {
  page: Box;
  /** False when the notes would leave too little space for the map. The page then refers to them. */
  hasNotes: boolean;
}

function createSignatures({ localization: { t } }: ReportContext): Layout {
  const columns = (['contractor', 'client'] as const).map(party => {
    const labels = [
      { width: 110, layout: createText(t(`report.signature.${party}`), { variant: 'label' }) },
      { layout: createCaption(t('report.signature.hint'), 'right') },
    ];
    return { layout: createStack([createSpacer(30), createDivider('dark'), createRow(labels)], 4) };
  });
  return createRow(columns, { gap: 32 });
}

/** The result is exactly `height` high, which keeps the signatures at the bottom of the page. */
async function createOverviewMap({ width, height }: Size, context: ReportContext): Promise<Layout> {
  const maxHeight = height - MAX_LEGEND_HEIGHT;
  const mapLayout = await layoutMap({ maxHeight, maxPanelHeight: maxHeight }, context);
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
  const hasNotes = noteList === null || height - layoutPage(noteList).height >= MIN_MAP_HEIGHT;
  const notes = hasNotes
    ? noteList
    : createText(t('report.notesReference'), { variant: 'label', color: 'warning' });
  const map = await createOverviewMap(
    { width, height: height - layoutPage(notes).height },
    context,
  );
  return { page: layoutPage(notes, map), hasNotes };
}
