import { MISSING_VALUE } from '../../i18n/formatter';
import type { Localization } from '../../i18n/localization';
import { createRow, createStack, type Layout } from '../layout/boxes';
import { createField, createText } from '../layout/text';
import type { ReportContext } from '../reportContext';
import type { ReportInputs } from '../reportInputs';

function joinParts(parts: string[]): string {
  return parts.filter(Boolean).join(' · ');
}

function describeLayer({ layer }: ReportInputs, { t, formatter }: Localization): string {
  return joinParts([
    t(`common.layerKind.${layer.kind}`),
    layer.material,
    formatter.formatSetting(layer.thicknessCm, 'thickness'),
  ]);
}

function describeExtent({ lot, compaction }: ReportInputs, { t, formatter }: Localization): string {
  if (lot.laneCount === null) {
    return formatter.formatQuantity('area', compaction.geometry.areaM2);
  }
  const width = formatter.formatSetting(lot.laneWidthM, 'width');
  const length = formatter.formatSetting(lot.laneLengthM, 'distance');
  return joinParts([
    t('common.laneCount', { count: lot.laneCount }),
    lot.laneLengthM === null ? width : `${width} × ${length}`,
  ]);
}

function describePeriod({ summary }: ReportInputs, { formatter }: Localization): string {
  const timesMs = summary.sessions
    .flatMap(session => [session.firstSampleMs, session.lastSampleMs])
    .filter(timeMs => timeMs !== null);
  if (timesMs.length === 0) {
    return MISSING_VALUE;
  }
  const [firstDate, lastDate] = [Math.min(...timesMs), Math.max(...timesMs)].map(
    formatter.formatDate,
  );
  return firstDate === lastDate ? firstDate : `${firstDate} – ${lastDate}`;
}

export function createLotIdentity({ inputs, issue, localization }: ReportContext): Layout {
  const { project, layer, lot } = inputs;
  const { t } = localization;
  const fieldRows = [
    [
      ['client', project.client],
      ['site', project.site],
    ],
    [
      ['layer', layer.name],
      ['material', describeLayer(inputs, localization)],
    ],
    [
      ['extent', describeExtent(inputs, localization)],
      ['period', describePeriod(inputs, localization)],
      ['machine', t(`common.machineType.${lot.machineType}`)],
      ['author', issue.authorName],
    ],
  ] as const;
  const rows = fieldRows.map(fields =>
    createRow(
      fields.map(([key, value]) => ({
        layout: createField({ label: t(`report.identity.${key}`), value: value || MISSING_VALUE }),
      })),
    ),
  );
  const names = [
    createText(project.name, { variant: 'subtitle', color: 'success' }),
    createText(lot.name, { variant: 'title' }),
  ];
  return createStack([createStack(names), createStack(rows, 6)], 10);
}
