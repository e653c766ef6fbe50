import { createCheckFigures } from '../figures/checkFigures';
import { createWeakAreaRows } from '../figures/weakAreaRows';
import { createStack } from '../layout/boxes';
import type { Section } from '../layout/pagination';
import { createTable, type TableColumn } from '../layout/table';
import { createCaption, createChip, createText } from '../layout/text';
import type { ReportContext } from '../reportContext';

export function createChecksSection({ inputs, localization, weakAreas }: ReportContext): Section {
  const { t } = localization;
  const columns: TableColumn[] = [
    { label: t('report.checks.check'), width: 140 },
    { label: t('report.checks.finding') },
    { label: t('report.checks.status'), align: 'center', width: 90 },
  ];
  const rows = createCheckFigures(inputs, weakAreas, localization).map(check => [
    createStack([
      createText(check.title, { variant: 'strong' }),
      check.isAdvisory ? createCaption(t('verification.advisory')) : null,
    ]),
    createStack([createText(check.finding), createCaption(check.rule)], 2),
    createChip(check.status, check.tone).layout,
  ]);
  return { title: t('verification.title'), blocks: [createTable(columns, rows)] };
}

export function createWeakAreasSection({
  inputs,
  localization,
  weakAreas,
}: ReportContext): Section {
  const { t } = localization;
  const columns: TableColumn[] = [
    { label: t('report.number'), variant: 'strong', width: 30 },
    { label: t('verification.weakAreas.location') },
    { label: t('verification.weakAreas.area'), align: 'right' },
    { label: t('verification.weakAreas.minimum'), align: 'right' },
  ];
  const rows = createWeakAreaRows(inputs.lot, weakAreas, localization).map(
    ({ number, location, area, minimum }) => [String(number), location, area, minimum],
  );
  return {
    title: t('verification.weakAreas.title'),
    blocks: rows.length === 0 ? [] : [createTable(columns, rows)],
  };
}
