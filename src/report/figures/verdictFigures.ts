import type { Verdict } from '../../domain/records';
import { verifyLot } from '../../domain/verification/verifyLot';
import type { Localization } from '../../i18n/localization';
import type { Tone } from '../../theme/tokens';
import { describeCalibrationCheck, describeMethodCheck } from './checkFigures';
import type { LotResults } from './types';

export interface VerdictLabel {
  label: string;
  tone: Tone;
}

export interface VerdictFigure extends VerdictLabel {
  verdict: Verdict | null;
  /** The findings of the checks that decide the verdict. */
  reasons: string[];
  rule: string;
}

const VERDICT_TONES: Record<Verdict | 'none', Tone> = {
  met: 'success',
  notMet: 'error',
  none: 'neutral',
};

export function getVerdictLabel(verdict: Verdict | null, { t }: Localization): VerdictLabel {
  const key = verdict ?? 'none';
  return { label: t(`result.verdict.${key}`), tone: VERDICT_TONES[key] };
}

export function createVerdictFigure(
  results: LotResults,
  localization: Localization,
): VerdictFigure {
  const { verdict, isMethodPassed, calibration } = verifyLot(results);
  const checks = [describeMethodCheck(isMethodPassed, results, localization)];
  if (calibration?.isUsable) {
    checks.push(describeCalibrationCheck(calibration, results, localization));
  }
  return {
    verdict,
    ...getVerdictLabel(verdict, localization),
    reasons: checks.map(check => check.finding),
    rule: checks.map(check => check.rule).join(' '),
  };
}
