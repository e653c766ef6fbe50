import { CELL_CLASSES_BY_VIEW, type MapView } from '../../domain/grid/cellClasses';
import { classifyTile } from '../../domain/grid/classifyTile';
import type { Lot } from '../../domain/records';
import { buildLegend, type LegendEntry } from '../../graphics/map/legend';
import type { Localization } from '../../i18n/localization';
import type { LotCompaction } from '../../storage/compaction/types';
import { LIGHT_COLORS } from '../../theme/tokens';
import { createGraphic, createRow, createStack, type Layout } from '../layout/boxes';
import { markup } from '../layout/markup';
import { createCaption, createText } from '../layout/text';
import type { ReportContext } from '../reportContext';

const SWATCH_HEIGHT = 8;

/** A smaller area gets a decimal, so that a single failing cell does not print as 0. */
const MIN_ROUNDED_AREA_M2 = 10;

interface ClassArea extends Omit<LegendEntry, 'cellClass'> {
  areaM2: number | null;
}

/** Derived from `coveragePct`, because the cells of a lot do not add up to its polygon exactly. */
function calculateUnrolledAreaM2({ geometry, summary }: LotCompaction): number | null {
  const { coveragePct, coveredAreaM2 } = summary;
  return coveragePct ? coveredAreaM2 * (100 / coveragePct - 1) : geometry.areaM2;
}

/** The screen's labels tell a driver what is left to roll. These state a result. */
function relabelTargetClass(entry: LegendEntry, lot: Lot, { t }: Localization): LegendEntry {
  const parameterNames = [
    lot.targetStiffness === null ? [] : t('common.parameter.stiffness'),
    lot.targetTempMin === null ? [] : t('common.parameter.temperature'),
  ].flat();
  switch (entry.cellClass) {
    case 'farBelow':
    case 'below':
      return { ...entry, label: t('report.map.tooFewPasses') };
    case 'onTarget':
      return { ...entry, label: t('map.cellClass.onTarget'), range: '' };
    case 'targetMissed':
      return { ...entry, label: t('report.map.targetMissed'), range: parameterNames.join(' / ') };
    default:
      return entry;
  }
}

async function calculateClassAreas(
  view: MapView,
  { inputs, localization, thresholds, yieldWhenDue }: ReportContext,
): Promise<ClassArea[]> {
  const { compaction, lot } = inputs;
  const style = { view, lot, thresholds };
  const cellClasses = CELL_CLASSES_BY_VIEW[view];
  let totalsM2 = cellClasses.map(() => 0);
  for (const tile of compaction.grid.listTiles()) {
    const { areasM2 } = classifyTile(tile, style);
    totalsM2 = totalsM2.map((totalM2, classIndex) => totalM2 + areasM2[classIndex]);
    await yieldWhenDue();
  }
  const classAreas = buildLegend(style, localization).entries.map(entry => ({
    ...(view === 'targets' ? relabelTargetClass(entry, lot, localization) : entry),
    areaM2: totalsM2[cellClasses.indexOf(entry.cellClass)],
  }));
  const areaM2 = calculateUnrolledAreaM2(compaction);
  return [
    ...classAreas,
    { color: LIGHT_COLORS.card, label: localization.t('report.map.notRolled'), range: '', areaM2 },
  ];
}

function createClassColumn(
  { color, label, range, areaM2 }: ClassArea,
  { formatter }: Localization,
): Layout {
  const borderColor = color === LIGHT_COLORS.card ? LIGHT_COLORS.inputOutline : color;
  const swatch = markup`<div style="height:${SWATCH_HEIGHT - 2}px;border:1px solid ${borderColor};background:${color}"></div>`;
  const decimalCount = areaM2 && areaM2 < MIN_ROUNDED_AREA_M2 ? 1 : 0;
  return createStack([
    createGraphic(swatch, SWATCH_HEIGHT + 4),
    createText(formatter.formatQuantity('area', areaM2, decimalCount), { variant: 'strong' }),
    createText(label, { variant: 'caption' }),
    createCaption(range),
  ]);
}

export async function createMapLegend(view: MapView, context: ReportContext): Promise<Layout> {
  const classAreas = await calculateClassAreas(view, context);
  return createRow(
    classAreas.map(classArea => ({ layout: createClassColumn(classArea, context.localization) })),
    { gap: 6 },
  );
}
