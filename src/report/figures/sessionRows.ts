import type { MachineSettings, Session, SessionExclusion } from '../../domain/records';
import type { SessionSummary } from '../../domain/summary/types';
import { MISSING_VALUE } from '../../i18n/formatter';
import type { Localization } from '../../i18n/localization';
import { sortByTimestamp } from './sortByTimestamp';
import type { Figure, LotResults } from './types';

export interface SessionRow {
  session: Session;
  number: number;
  machineName: string;
  machineDescription: string;
  period: string;
  figures: Figure[];
  machineFigures: Figure[];
  exclusion: SessionExclusion | null;
}

function formatPeriod({ startedAt, endedAt }: Session, { t, formatter }: Localization): string {
  const start = formatter.formatDateTime(startedAt);
  if (endedAt === null) {
    return t('result.sessions.since', { start });
  }
  const isSameDay = formatter.formatDate(startedAt) === formatter.formatDate(endedAt);
  return `${start} – ${isSameDay ? formatter.formatTime(endedAt) : formatter.formatDateTime(endedAt)}`;
}

function formatGaps(
  { gapCount, gapTimeS }: SessionSummary,
  { t, formatter }: Localization,
): string {
  return gapCount === 0
    ? t('result.sessions.noGaps')
    : `${formatter.formatNumber(gapCount)} (${formatter.formatDuration(gapTimeS)})`;
}

/** An excluded session has no `summary`, because its samples are not read. */
function createSampleFigures(
  session: Session,
  summary: SessionSummary | undefined,
  localization: Localization,
): Figure[] {
  const { t, formatter } = localization;
  const sampleCountFigure = {
    label: t('result.recording.samples'),
    value: formatter.formatNumber((summary ?? session).sampleCount),
  };
  if (summary === undefined) {
    return [sampleCountFigure];
  }
  const figures: Figure[] = [
    { label: t('result.recording.time'), value: formatter.formatDuration(summary.recordingTimeS) },
    { label: t('result.sessions.gaps'), value: formatGaps(summary, localization) },
    {
      label: t('result.recording.accuracy'),
      value: formatter.formatAccuracy(summary.medianAccuracyM),
    },
    sampleCountFigure,
  ];
  if (summary.damagedBlockCount > 0) {
    figures.push({
      label: t('result.sessions.damagedBlocks'),
      value: formatter.formatNumber(summary.damagedBlockCount),
    });
  }
  return figures;
}

function createMachineFigures(
  settings: MachineSettings,
  summary: SessionSummary | undefined,
  { t, formatter }: Localization,
): Figure[] {
  const unit = settings.stiffnessUnit ?? MISSING_VALUE;
  return [
    {
      label: t('common.machine.drumWidth'),
      value: formatter.formatQuantity('width', settings.drumWidthM),
    },
    {
      label: t('common.machine.antennaOffset'),
      value: formatter.formatQuantity('width', settings.antennaOffsetM),
    },
    {
      label: t('common.machine.stiffnessUnit'),
      value: summary?.isStiffnessIgnored ? t('result.sessions.ignoredUnit', { unit }) : unit,
    },
  ];
}

export function createSessionRows(results: LotResults, localization: Localization): SessionRow[] {
  const { t } = localization;
  return sortByTimestamp(results.sessions, 'startedAt').map((session, index) => {
    const { name, type, dataSource } = session.machineSettings;
    const summary = results.summary.sessions.find(({ sessionId }) => sessionId === session.id);
    return {
      session,
      number: index + 1,
      machineName: name,
      machineDescription: `${t(`common.machineType.${type}`)} · ${t(`common.dataSource.${dataSource}`)}`,
      period: formatPeriod(session, localization),
      figures: createSampleFigures(session, summary, localization),
      machineFigures: createMachineFigures(session.machineSettings, summary, localization),
      exclusion: results.exclusions.find(({ sessionId }) => sessionId === session.id) ?? null,
    };
  });
}
