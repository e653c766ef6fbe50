import type { Localization } from '../../i18n/localization';
import { createSessionRows, type SessionRow } from '../figures/sessionRows';
import { sortByTimestamp } from '../figures/sortByTimestamp';
import type { Figure } from '../figures/types';
import { createDivider, createRow, createStack, type Layout } from '../layout/boxes';
import type { Section } from '../layout/pagination';
import { createTableRow } from '../layout/table';
import { createCaption, createText } from '../layout/text';
import type { ReportContext } from '../reportContext';

function createFigureLines(figures: readonly Figure[], labelWidth: number): Layout {
  const lines = figures.map(({ label, value }) =>
    createRow(
      [
        { width: labelWidth, layout: createCaption(label) },
        { layout: createText(value, { variant: 'caption' }) },
      ],
      { gap: 4 },
    ),
  );
  return createStack(lines, 1);
}

function createSessionEntry(row: SessionRow, { t }: Localization): Layout {
  const identity = [
    createText(row.machineName, { variant: 'strong' }),
    createText(row.period, { variant: 'caption' }),
    createCaption(row.machineDescription),
    row.exclusion &&
      createText(t('report.excludedSession', { reason: row.exclusion.reason }), {
        variant: 'label',
        color: 'warning',
      }),
  ];
  const columns = [
    { width: 22, layout: createText(String(row.number), { variant: 'strong' }) },
    { layout: createStack(identity, 1) },
    { width: 200, layout: createFigureLines(row.figures, 104) },
    { width: 176, layout: createFigureLines(row.machineFigures, 102) },
  ];
  return createTableRow(createRow(columns), 7);
}

/** Formats one session at a time: a hundred at once would block the JavaScript thread. */
export async function createSessionsSection({
  inputs,
  localization,
  yieldWhenDue,
}: ReportContext): Promise<Section> {
  const rows: Layout[] = [];
  for (const session of sortByTimestamp(inputs.sessions, 'startedAt')) {
    const [row] = createSessionRows({ ...inputs, sessions: [session] }, localization);
    rows.push(createSessionEntry({ ...row, number: rows.length + 1 }, localization));
    await yieldWhenDue();
  }
  return {
    title: localization.t('report.sessions'),
    blocks: rows.length === 0 ? [] : [{ header: createDivider(), rows }],
  };
}
