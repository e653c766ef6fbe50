import { createStatisticsTable } from '../figures/statisticsTable';
import { createRecordingFigures } from '../figures/summaryFigures';
import { createRow, createStack } from '../layout/boxes';
import { createBlock, type Section } from '../layout/pagination';
import { createFigureList, createFigureTable, joinTable } from '../layout/table';
import type { ReportContext } from '../reportContext';
import { createNoteList } from './verdictPanel';

export function createSummarySection(context: ReportContext, hasNotes: boolean): Section {
  const { inputs, localization } = context;
  const { t } = localization;
  const columns = [
    { layout: joinTable(createFigureTable(createStatisticsTable(inputs, localization))) },
    {
      width: 270,
      layout: createFigureList(t('report.recording'), createRecordingFigures(inputs, localization)),
    },
  ];
  const parts = [hasNotes ? createNoteList(context) : null, createRow(columns, { gap: 24 })];
  return { title: t('result.tabs.summary'), blocks: [createBlock(createStack(parts, 14))] };
}
