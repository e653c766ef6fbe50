import { MISSING_VALUE } from '../../i18n/formatter';
import type { Localization } from '../../i18n/localization';
import type { Figure } from '../figures/types';
import {
  createDivider,
  createFrame,
  createRow,
  createSpacer,
  createStack,
  type Column,
  type Layout,
} from '../layout/boxes';
import { CONTENT_WIDTH } from '../layout/styleSheet';
import { createCaption, createText } from '../layout/text';
import { measureText } from '../layout/wrapText';
import type { ReportContext } from '../reportContext';
import type { ReportInputs } from '../reportInputs';

const LABEL_WIDTH = 72;

const FIELD_ROWS = [
  ['client', 'site'],
  ['layer', 'material'],
  ['extent', 'machine'],
  ['period', 'author'],
] as const;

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

function createFieldColumns({ label, value }: Figure): Column[] {
  return [
    { width: LABEL_WIDTH, layout: createCaption(label) },
    { layout: createText(value || MISSING_VALUE, { variant: 'caption' }) },
  ];
}

function createFieldRows({ inputs, issue, localization }: ReportContext): Layout[] {
  const { project, layer, lot } = inputs;
  const { t } = localization;
  const values = {
    client: project.client,
    site: project.site,
    layer: layer.name,
    material: describeLayer(inputs, localization),
    extent: describeExtent(inputs, localization),
    machine: t(`common.machineType.${lot.machineType}`),
    period: describePeriod(inputs, localization),
    author: issue.authorName,
  };
  return FIELD_ROWS.map(keys => {
    const columns = keys.flatMap(key =>
      createFieldColumns({ label: t(`report.identity.${key}`), value: values[key] }),
    );
    return createStack([
      createDivider(),
      createFrame(createRow(columns, { gap: 8 }), { paddingY: 4 }),
    ]);
  });
}

export function createLotIdentity(context: ReportContext): Layout {
  const { project, lot } = context.inputs;
  const isLongName = measureText(lot.name, 'title') > CONTENT_WIDTH;
  return createStack([
    createSpacer(6),
    createText(project.name, { variant: 'subtitle', color: 'success' }),
    createText(lot.name, { variant: isLongName ? 'heading' : 'title' }),
    createSpacer(10),
    ...createFieldRows(context),
  ]);
}
