import type { PassEvaluation } from '../../domain/summary/types';
import type { Formatter } from '../../i18n/formatter';
import type { Localization } from '../../i18n/localization';
import { formatChange, formatStiffnessValue } from './limitFormatting';
import type { Figure, FigureTable, LotResults } from './types';

export interface Evaluation {
  /** The mean over all cells of the change from the first to the last pass. */
  meanChange: Figure;
  figures: Figure[];
  passTable: FigureTable;
}

/** Two means are comparable when the smaller of their areas is at least this share of the larger. */
const MIN_COMPARABLE_AREA_RATIO = 0.8;

/** A pass over a soft spot alone has a low mean, which must not print as a fall in stiffness. */
function getPassChangePct(pass: PassEvaluation, previousPass?: PassEvaluation): number | null {
  if (previousPass === undefined) {
    return null;
  }
  const areasM2 = [pass.areaM2, previousPass.areaM2];
  return Math.min(...areasM2) >= MIN_COMPARABLE_AREA_RATIO * Math.max(...areasM2)
    ? (pass.meanStiffness / previousPass.meanStiffness - 1) * 100
    : null;
}

/** A pass that reached only a few cells must not print as an area of 0. */
export function formatPassArea({ areaM2 }: PassEvaluation, formatter: Formatter): string {
  return formatter.formatValue('area', areaM2, areaM2 < 1 ? 1 : 0);
}

function createPassTable(
  { lot, summary }: LotResults,
  { t, formatter }: Localization,
): FigureTable {
  return {
    columnLabels: [
      t('result.evaluation.pass'),
      `${t('result.statistics.mean')}, ${lot.stiffnessUnit}`,
      t('result.evaluation.change'),
      `${t('result.evaluation.area')}, ${formatter.getUnit('area').symbol}`,
    ],
    rows: summary.passEvaluations.map((pass, index, passes) => [
      formatter.formatNumber(pass.passNumber),
      formatStiffnessValue(pass.meanStiffness, lot, formatter),
      formatChange(getPassChangePct(pass, passes[index - 1]), lot, formatter),
      formatPassArea(pass, formatter),
    ]),
  };
}

/** Returns null on asphalt and without a stiffness reading. */
export function createEvaluation(
  results: LotResults,
  localization: Localization,
): Evaluation | null {
  const { t, formatter } = localization;
  const { lot, layerKind, summary } = results;
  if (layerKind !== 'earthwork' || summary.stiffness === null) {
    return null;
  }

  function createChangeFigure(label: string, changePct: number | undefined): Figure {
    return { label, value: formatChange(changePct ?? null, lot, formatter) };
  }

  const { stiffnessChangePct, lastPassChangePct } = summary;
  return {
    meanChange: createChangeFigure(t('result.evaluation.meanChange'), stiffnessChangePct?.mean),
    figures: [
      createChangeFigure(t('result.evaluation.minChange'), stiffnessChangePct?.min),
      createChangeFigure(t('result.evaluation.maxChange'), stiffnessChangePct?.max),
      createChangeFigure(t('result.evaluation.lastPassChange'), lastPassChangePct?.mean),
    ],
    passTable: createPassTable(results, localization),
  };
}
