import { layoutCalibrationChart } from '../../graphics/charts/calibrationChart';
import type { Localization } from '../../i18n/localization';
import { createCalibrationFigures, type CalibrationFigures } from '../figures/calibrationFigures';
import { createBlock, type Block, type Section } from '../layout/pagination';
import { createFigureList, createTable } from '../layout/table';
import type { ReportContext } from '../reportContext';
import { createChartContext, createChartFigure, createTwoColumns } from './chartFigure';

function createSpotTestTable(
  { referenceLabel, rollerLabel, spotTestRows }: CalibrationFigures,
  { t }: Localization,
): Block {
  return createTable(
    [
      { label: t('report.number'), variant: 'strong', width: 30 },
      { label: t('verification.weakAreas.location') },
      { label: referenceLabel, align: 'right' },
      { label: rollerLabel, align: 'right' },
    ],
    spotTestRows.map(row => [
      String(row.number),
      row.location,
      row.referenceValue,
      row.rollerValue,
    ]),
  );
}

export function createCalibrationSection({ inputs, localization }: ReportContext): Section {
  const { t } = localization;
  const calibration = createCalibrationFigures(inputs, localization);
  const chart = layoutCalibrationChart(inputs, createChartContext(localization));
  const blocks: Block[] = [];
  if (chart !== null && calibration.figures.length > 0) {
    const figureList = createFigureList(t('report.regression'), calibration.figures);
    blocks.push(createBlock(createTwoColumns(createChartFigure(chart), figureList)));
  }
  if (inputs.spotTests.length > 0) {
    blocks.push(createSpotTestTable(calibration, localization));
  }
  return { title: t('verification.calibration.title'), blocks };
}
