import { classifyChange, type CellClass } from '../grid/cellClasses';
import type { LayerKind, Lot, Verdict } from '../records';
import type { LotSummary } from '../summary/types';
import { removeRoundingError } from '../units';
import { evaluateCalibration, type Calibration } from './calibration';
import { listValidSpotTests, type EvaluatedSpotTest } from './spotTests';

/** The class of the mean stiffness change over the last pass. */
export type GainStatus = CellClass<'change'>;

export interface VerificationInput {
  lot: Lot;
  layerKind: LayerKind;
  summary: LotSummary;
  spotTests: readonly EvaluatedSpotTest[];
}

export interface LotVerification {
  /** Null on a lane lot without `laneLengthM`, as is `isMethodPassed`. */
  verdict: Verdict | null;
  isMethodPassed: boolean | null;
  /** Null on asphalt, as is `calibration`. */
  gain: GainStatus | null;
  calibration: Calibration | null;
}

/** Returns null on a lane lot without `laneLengthM`. */
export function checkMethod(
  lot: Lot,
  { lotCompliancePct }: Pick<LotSummary, 'lotCompliancePct'>,
): boolean | null {
  return lotCompliancePct === null
    ? null
    : removeRoundingError(lotCompliancePct) >= lot.requiredCompliancePct;
}

function classifyGain(lot: Lot, { lastPassChangePct }: LotSummary): GainStatus {
  return classifyChange(lastPassChangePct && removeRoundingError(lastPassChangePct.mean), lot);
}

function decideVerdict(isMethodPassed: boolean, calibration: Calibration | null): Verdict {
  const isCalibrationFailed = calibration?.isUsable === true && !calibration.isPassed;
  return isMethodPassed && !isCalibrationFailed ? 'met' : 'notMet';
}

/** The only source of the verdict. Compaction gain and weak areas are advisory. */
export function verifyLot({
  lot,
  layerKind,
  summary,
  spotTests,
}: VerificationInput): LotVerification {
  const rules = lot.verificationRules;
  const isEarthwork = layerKind === 'earthwork';
  const calibration = isEarthwork
    ? evaluateCalibration(listValidSpotTests(spotTests), rules, summary)
    : null;
  const isMethodPassed = checkMethod(lot, summary);
  return {
    verdict: isMethodPassed === null ? null : decideVerdict(isMethodPassed, calibration),
    isMethodPassed,
    gain: isEarthwork ? classifyGain(lot, summary) : null,
    calibration,
  };
}
