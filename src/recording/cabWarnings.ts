import type { Lot } from '../domain/records';
import type { Sample } from '../domain/sample';
import type { ColorThresholds } from '../domain/settings';
import type { CabWarning } from './types';

interface WarningInputs {
  sample: Sample;
  lot: Lot;
  thresholds: ColorThresholds;
  /** Stiffness change over the last pass around the machine. Null on asphalt or when unknown. */
  soilGainPct: number | null;
}

const WARNINGS_BY_PRIORITY: CabWarning[] = ['drumJump', 'coldAsphalt', 'tooFast', 'noFurtherGain'];

function isBelow(value: number | null, limit: number | null): boolean {
  return value !== null && limit !== null && value < limit;
}

/** Lists the warnings whose condition holds for this sample. All require a running exciter. */
export function listWarningConditions({
  sample,
  lot,
  thresholds,
  soilGainPct,
}: WarningInputs): CabWarning[] {
  if (sample.vibMode === null || sample.vibMode === 'static') {
    return [];
  }
  const conditions: Record<CabWarning, boolean> = {
    drumJump: (sample.jumpPct ?? 0) > thresholds.maxJumpPct,
    coldAsphalt: isBelow(sample.tempC, lot.targetTempMin),
    tooFast: (sample.speedKmh ?? 0) > thresholds.maxSpeedKmh,
    noFurtherGain: isBelow(soilGainPct, lot.verificationRules.gainLimitPct),
  };
  return WARNINGS_BY_PRIORITY.filter(warning => conditions[warning]);
}
