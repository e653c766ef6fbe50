import type { Lot } from '../records';
import { encodeStiffness, encodeTemperature, NOT_MEASURED } from './cellEncoding';

export type LotTargets = Pick<
  Lot,
  'targetPasses' | 'targetStiffness' | 'targetTempMin' | 'targetTempMax'
>;

/** The targets of a lot as cell codes. Every code meets a target that the lot does not have. */
export interface CellTargets {
  passCount: number;
  hasStiffnessTarget: boolean;
  minStiffnessCode: number;
  hasTemperatureTarget: boolean;
  minTemperatureCode: number;
  maxTemperatureCode: number;
}

export function createCellTargets(lot: LotTargets): CellTargets {
  const hasTemperatureTarget = lot.targetTempMin !== null && lot.targetTempMax !== null;
  return {
    passCount: lot.targetPasses,
    hasStiffnessTarget: lot.targetStiffness !== null,
    minStiffnessCode: encodeStiffness(lot.targetStiffness),
    hasTemperatureTarget,
    minTemperatureCode: hasTemperatureTarget ? encodeTemperature(lot.targetTempMin) : NOT_MEASURED,
    maxTemperatureCode: hasTemperatureTarget ? encodeTemperature(lot.targetTempMax) : Infinity,
  };
}

export function meetsStiffnessTarget(code: number, targets: CellTargets): boolean {
  return code >= targets.minStiffnessCode;
}

export function meetsTemperatureTarget(code: number, targets: CellTargets): boolean {
  return code >= targets.minTemperatureCode && code <= targets.maxTemperatureCode;
}
