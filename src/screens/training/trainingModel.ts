import type { MapMarker } from '../../components/map/MarkerLayer';
import type { Lot, TrainingRun } from '../../domain/records';
import type { LotSummary } from '../../domain/summary/types';
import type { MarkComparison, TrainingComparison } from '../../domain/training/compareTrainingRun';
import { MISSING_VALUE } from '../../i18n/formatter';
import type { Localization } from '../../i18n/localization';
import { formatStiffness } from '../../report/figures/limitFormatting';

export interface MeasuredRun extends TrainingRun {
  lastSampleMs: number;
}

export interface EstimateRow {
  label: string;
  estimated: string;
  measured: string;
  /** Null when the estimate or the measurement is missing. */
  isMatch: boolean | null;
}

export interface MarkRow {
  marker: MapMarker;
  title: string;
  subtitle: string;
}

/** In time order. A run whose session is excluded or has no samples is omitted. */
export function listMeasuredRuns(runs: readonly TrainingRun[], summary: LotSummary): MeasuredRun[] {
  return summary.sessions.flatMap(({ sessionId, lastSampleMs }) => {
    const run = runs.find(candidate => candidate.sessionId === sessionId);
    return run && lastSampleMs !== null ? { ...run, lastSampleMs } : [];
  });
}

function createEstimateRow<T>(
  label: string,
  estimated: T | null,
  measured: T | null,
  formatValue: (value: T) => string,
): EstimateRow {
  return {
    label,
    estimated: estimated === null ? MISSING_VALUE : formatValue(estimated),
    measured: measured === null ? MISSING_VALUE : formatValue(measured),
    isMatch: estimated === null || measured === null ? null : estimated === measured,
  };
}

export function createEstimateRows(
  run: TrainingRun,
  { medianPassCount, isReady, weakAreas, detectedWeakAreaCount }: TrainingComparison,
  { t }: Localization,
): EstimateRow[] {
  const weakAreaCount = weakAreas?.rankedAreas.length ?? null;
  return [
    createEstimateRow(t('training.passes'), run.estimatedPassCount, medianPassCount, String),
    createEstimateRow(t('training.readiness'), run.isEstimatedReady, isReady, value =>
      t(value ? 'live.training.ready' : 'live.training.notReady'),
    ),
    createEstimateRow(
      t('training.weakAreas'),
      weakAreas && detectedWeakAreaCount,
      weakAreaCount,
      String,
    ),
  ];
}

function describeMark(
  { weakAreaNumbers, isBelowTarget }: MarkComparison,
  { t }: Localization,
): string {
  if (weakAreaNumbers.length > 0) {
    return t('training.marks.inWeakArea', { numbers: weakAreaNumbers.join(', ') });
  }
  if (isBelowTarget === null) {
    return t('training.marks.notComparable');
  }
  return t(isBelowTarget ? 'training.marks.belowTarget' : 'training.marks.onTarget');
}

export function createMarkRows(
  { marks }: TrainingComparison,
  lot: Lot,
  localization: Localization,
): MarkRow[] {
  const { t, formatter } = localization;
  return marks.map((mark, index) => ({
    marker: { key: `mark${index}`, point: mark.point, label: String(index + 1), shape: 'square' },
    title: describeMark(mark, localization),
    subtitle: t('training.marks.minimum', {
      stiffness: formatStiffness(mark.minStiffness, lot, formatter),
    }),
  }));
}
