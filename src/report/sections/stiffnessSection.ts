import { layoutHistogramChart } from '../../graphics/charts/histogramChart';
import { layoutPassChart } from '../../graphics/charts/passChart';
import { createEvaluation, type Evaluation } from '../figures/evaluationFigures';
import { createFrame, createRow } from '../layout/boxes';
import { createBlock, type Block, type Section } from '../layout/pagination';
import { createFigureTable } from '../layout/table';
import { createField } from '../layout/text';
import type { ReportContext } from '../reportContext';
import { createChartContext, createChartFigure, createTwoColumns } from './chartFigure';

function createEvaluationBlocks({ meanChange, figures, passTable }: Evaluation): Block[] {
  const columns = [meanChange, ...figures].map((figure, index) => ({
    width: index === 0 ? 200 : undefined,
    layout: createField(figure, 'heading'),
  }));
  return [
    createBlock(
      createFrame(createRow(columns), { className: 'rounded inset', paddingX: 16, paddingY: 10 }),
    ),
    createFigureTable(passTable, 180),
  ];
}

export function createStiffnessSection({
  inputs,
  localization,
  histogram,
}: ReportContext): Section {
  const chartContext = createChartContext(localization);
  const passChart = layoutPassChart(inputs.lot, inputs.summary, chartContext);
  const histogramChart = layoutHistogramChart(inputs.lot, histogram, chartContext);
  const evaluation = createEvaluation(inputs, localization);
  const blocks: Block[] = [];
  if (passChart !== null && histogramChart !== null) {
    blocks.push(
      createBlock(
        createTwoColumns(createChartFigure(passChart), createChartFigure(histogramChart)),
      ),
    );
  }
  if (evaluation !== null) {
    blocks.push(...createEvaluationBlocks(evaluation));
  }
  return { title: localization.t('report.stiffnessEvaluation'), blocks };
}
