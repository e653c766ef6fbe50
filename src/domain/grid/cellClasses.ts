import type { Lot } from '../records';
import type { ColorThresholds } from '../settings';
import { encodeStiffness, encodeTemperature, NOT_MEASURED } from './cellEncoding';
import {
  createCellTargets,
  meetsStiffnessTarget,
  meetsTemperatureTarget,
  type CellTargets,
  type LotTargets,
} from './cellTargets';

const TEMPERATURE_CLASSES = ['cold', 'onTarget', 'hot', 'notMeasured', 'noTarget'] as const;

/**
 * In legend order. `noTarget` is a measured value on a lot without that target. In the `targets`
 * view, `farBelow` and `below` lack passes, and only `onTarget` is compliant.
 */
const CLASSES_BY_VIEW = {
  targets: ['farBelow', 'below', 'targetMissed', 'notMeasured', 'onTarget'],
  stiffness: ['farBelow', 'below', 'onTarget', 'above', 'notMeasured', 'noTarget'],
  passes: ['farBelow', 'below', 'onTarget', 'above'],
  lastTemperature: TEMPERATURE_CLASSES,
  evaluatedTemperature: TEMPERATURE_CLASSES,
  speed: ['slow', 'medium', 'fast', 'tooFast', 'notMeasured'],
  change: ['decreased', 'unchanged', 'increased', 'notMeasured'],
} as const;

export type MapView = keyof typeof CLASSES_BY_VIEW;
export type CellClass<V extends MapView = MapView> = (typeof CLASSES_BY_VIEW)[V][number];

export const CELL_CLASSES_BY_VIEW: Record<MapView, readonly CellClass[]> = CLASSES_BY_VIEW;

export function classifyStiffnessCode(
  code: number,
  targets: CellTargets,
  thresholds: ColorThresholds,
): CellClass<'stiffness'> {
  if (code === NOT_MEASURED) {
    return 'notMeasured';
  }
  if (!targets.hasStiffnessTarget) {
    return 'noTarget';
  }
  const targetPct = (code * 100) / targets.minStiffnessCode;
  if (meetsStiffnessTarget(code, targets)) {
    return targetPct > thresholds.stiffnessAbovePct ? 'above' : 'onTarget';
  }
  return targetPct < thresholds.stiffnessFarBelowPct ? 'farBelow' : 'below';
}

export function classifyStiffness(
  stiffness: number | null,
  lot: LotTargets,
  thresholds: ColorThresholds,
): CellClass<'stiffness'> {
  return classifyStiffnessCode(encodeStiffness(stiffness), createCellTargets(lot), thresholds);
}

export function classifyTemperatureCode(
  code: number,
  targets: CellTargets,
): CellClass<'lastTemperature'> {
  if (code === NOT_MEASURED) {
    return 'notMeasured';
  }
  if (!targets.hasTemperatureTarget) {
    return 'noTarget';
  }
  if (meetsTemperatureTarget(code, targets)) {
    return 'onTarget';
  }
  return code < targets.minTemperatureCode ? 'cold' : 'hot';
}

export function classifyTemperature(
  tempC: number | null,
  lot: LotTargets,
): CellClass<'lastTemperature'> {
  return classifyTemperatureCode(encodeTemperature(tempC), createCellTargets(lot));
}

export function classifyPassCount(
  passCount: number,
  { targetPasses }: Pick<Lot, 'targetPasses'>,
  thresholds: ColorThresholds,
): CellClass<'passes'> {
  if (passCount >= targetPasses) {
    return passCount - targetPasses > thresholds.allowedExtraPassCount ? 'above' : 'onTarget';
  }
  return targetPasses - passCount >= thresholds.farBelowMissingPassCount ? 'farBelow' : 'below';
}

export function classifySpeed(
  speedKmh: number | null,
  thresholds: ColorThresholds,
): CellClass<'speed'> {
  if (speedKmh === null) {
    return 'notMeasured';
  }
  if (speedKmh > thresholds.maxSpeedKmh) {
    return 'tooFast';
  }
  if (speedKmh >= thresholds.mediumSpeedKmh) {
    return 'fast';
  }
  return speedKmh >= thresholds.slowSpeedKmh ? 'medium' : 'slow';
}

export function classifyChange(
  changePct: number | null,
  { verificationRules }: Pick<Lot, 'verificationRules'>,
): CellClass<'change'> {
  if (changePct === null) {
    return 'notMeasured';
  }
  if (changePct < -verificationRules.looseningLimitPct) {
    return 'decreased';
  }
  return changePct < verificationRules.gainLimitPct ? 'unchanged' : 'increased';
}
