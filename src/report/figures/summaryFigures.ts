import { isTemperatureApplicable } from '../../domain/lotRules';
import { MISSING_VALUE } from '../../i18n/formatter';
import type { Localization } from '../../i18n/localization';
import { formatShare, formatStiffnessTarget } from './limitFormatting';
import type { Figure, LotResults } from './types';

/** Always shown together: one good strip in an unrolled lot has 100 % compliance. */
export type HeadlineFigures = Record<'compliance' | 'coverage' | 'lotCompliance', Figure>;

export type TargetResults = Pick<LotResults, 'lot' | 'layerKind' | 'summary'>;

export interface TargetRow extends Figure {
  requirement: string;
  /** Share of the covered cells. Null when the target is excluded or nothing is covered. */
  metPct: number | null;
}

export function createHeadlineFigures(
  { lot, summary }: Pick<LotResults, 'lot' | 'summary'>,
  { t, formatter }: Localization,
): HeadlineFigures {
  function createFigure(key: keyof HeadlineFigures): Figure {
    return {
      label: t(`result.headline.${key}`),
      value: formatShare(summary[`${key}Pct`], lot, formatter),
    };
  }
  return {
    compliance: createFigure('compliance'),
    coverage: createFigure('coverage'),
    lotCompliance: createFigure('lotCompliance'),
  };
}

export function createTargetRows(
  { lot, layerKind, summary }: TargetResults,
  { t, formatter }: Localization,
): TargetRow[] {
  function createRow(label: string, requirement: string | null, metPct: number | null): TargetRow {
    return requirement === null
      ? { label, requirement: t('result.target.excluded'), value: MISSING_VALUE, metPct: null }
      : { label, requirement, value: formatShare(metPct, lot, formatter), metPct };
  }

  const stiffness =
    lot.targetStiffness === null
      ? null
      : t('result.target.atLeast', { value: formatStiffnessTarget(lot, formatter) });
  const passes = t('result.target.atLeast', { value: lot.targetPasses });
  const temperature =
    lot.targetTempMin === null || lot.targetTempMax === null
      ? null
      : formatter.formatSettingRange(lot.targetTempMin, lot.targetTempMax, 'temperature');

  const rows = [
    createRow(t('common.parameter.stiffness'), stiffness, summary.stiffnessMetPct),
    createRow(t('common.parameter.passes'), passes, summary.passesMetPct),
  ];
  if (temperature !== null || isTemperatureApplicable(layerKind, lot.machineType)) {
    rows.push(createRow(t('common.parameter.temperature'), temperature, summary.temperatureMetPct));
  }
  return rows;
}

export function createRecordingFigures(
  { summary }: LotResults,
  { t, formatter }: Localization,
): Figure[] {
  return [
    { label: t('result.recording.time'), value: formatter.formatDuration(summary.recordingTimeS) },
    {
      label: t('result.recording.area'),
      value: formatter.formatQuantity('area', summary.coveredAreaM2),
    },
    {
      label: t('result.recording.accuracy'),
      value: formatter.formatAccuracy(summary.medianAccuracyM),
    },
    { label: t('result.recording.samples'), value: formatter.formatNumber(summary.sampleCount) },
  ];
}
