import type { Lot } from '../../domain/records';
import type { Calibration } from '../../domain/verification/calibration';
import { verifyLot, type GainStatus } from '../../domain/verification/verifyLot';
import type { WeakAreaResult } from '../../domain/verification/weakAreas';
import type { Localization } from '../../i18n/localization';
import type { Tone } from '../../theme/tokens';
import { describeCalibration, describeCalibrationRule } from './calibrationFigures';
import { formatChange, formatPercentLimit, formatShare } from './limitFormatting';
import type { LotResults } from './types';

type CheckId = 'method' | 'gain' | 'weakAreas' | 'calibration';
type CheckStatus = 'passed' | 'failed' | 'flagged' | 'notChecked';

interface CheckOutcome {
  /** Null when the check could not be made. */
  isPassed: boolean | null;
  finding: string;
  rule: string;
}

export interface CheckFigure {
  id: CheckId;
  title: string;
  isAdvisory: boolean;
  status: string;
  tone: Tone;
  finding: string;
  rule: string;
}

const ADVISORY_CHECK_IDS: CheckId[] = ['gain', 'weakAreas'];

const STATUS_TONES: Record<CheckStatus, Tone> = {
  passed: 'success',
  failed: 'error',
  flagged: 'warning',
  notChecked: 'neutral',
};

export function describeMethodCheck(
  isPassed: boolean | null,
  { lot, summary }: LotResults,
  { t, formatter }: Localization,
): CheckOutcome {
  const required = formatPercentLimit(lot.requiredCompliancePct, formatter);
  const actual = formatShare(summary.lotCompliancePct, lot, formatter);
  return {
    isPassed,
    finding:
      isPassed === null
        ? t('verification.method.noLaneLength')
        : t('verification.method.finding', { actual, required }),
    rule: t('verification.method.rule', { required }),
  };
}

export function describeGainCheck(
  gain: GainStatus,
  { lot, summary }: LotResults,
  { t, formatter }: Localization,
): CheckOutcome {
  const change = formatChange(summary.lastPassChangePct?.mean ?? null, lot, formatter);
  return {
    isPassed: gain === 'notMeasured' ? null : gain === 'unchanged',
    finding: t(`verification.gain.${gain}`, { change }),
    rule: t('verification.gain.rule', {
      gain: formatPercentLimit(lot.verificationRules.gainLimitPct, formatter),
      loosening: formatPercentLimit(lot.verificationRules.looseningLimitPct, formatter),
    }),
  };
}

function describeWeakAreas(weakAreas: WeakAreaResult, { t, formatter }: Localization): string {
  const { areaCount, rankedAreas, totalAreaM2 } = weakAreas;
  if (areaCount === 0) {
    return t('verification.weakAreas.none');
  }
  const area = formatter.formatQuantity('area', totalAreaM2, 1);
  const finding = t('verification.weakAreas.found', { count: areaCount, area });
  return areaCount > rankedAreas.length
    ? `${finding} ${t('verification.weakAreas.truncated', { listedCount: rankedAreas.length })}`
    : finding;
}

export function describeWeakAreaCheck(
  weakAreas: WeakAreaResult | null,
  lot: Lot,
  localization: Localization,
): CheckOutcome {
  const { t, formatter } = localization;
  return {
    isPassed: weakAreas && weakAreas.areaCount === 0,
    finding: weakAreas
      ? describeWeakAreas(weakAreas, localization)
      : t('verification.weakAreas.notMeasured'),
    rule: t('verification.weakAreas.rule', {
      area: formatter.formatSetting(lot.verificationRules.minWeakAreaM2, 'area'),
    }),
  };
}

export function describeCalibrationCheck(
  calibration: Calibration,
  results: LotResults,
  localization: Localization,
): CheckOutcome {
  return {
    isPassed: calibration.isUsable ? calibration.isPassed : null,
    finding: describeCalibration(calibration, results, localization),
    rule: describeCalibrationRule(results.lot, localization),
  };
}

function getCheckStatus(isPassed: boolean | null, isAdvisory: boolean): CheckStatus {
  if (isPassed === null) {
    return 'notChecked';
  }
  if (isPassed) {
    return 'passed';
  }
  return isAdvisory ? 'flagged' : 'failed';
}

/** The checks that apply to the layer kind of the lot. */
export function createCheckFigures(
  results: LotResults,
  weakAreas: WeakAreaResult | null,
  localization: Localization,
): CheckFigure[] {
  const { t } = localization;
  const { isMethodPassed, gain, calibration } = verifyLot(results);

  function createFigure(id: CheckId, { isPassed, finding, rule }: CheckOutcome): CheckFigure {
    const isAdvisory = ADVISORY_CHECK_IDS.includes(id);
    const status = getCheckStatus(isPassed, isAdvisory);
    return {
      id,
      title: t(`verification.${id}.title`),
      isAdvisory,
      status: t(`verification.status.${status}`),
      tone: STATUS_TONES[status],
      finding,
      rule,
    };
  }

  return [
    createFigure('method', describeMethodCheck(isMethodPassed, results, localization)),
    gain && createFigure('gain', describeGainCheck(gain, results, localization)),
    createFigure('weakAreas', describeWeakAreaCheck(weakAreas, results.lot, localization)),
    calibration &&
      createFigure('calibration', describeCalibrationCheck(calibration, results, localization)),
  ].filter(figure => figure !== null);
}
