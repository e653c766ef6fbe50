import type {
  LayerKind,
  LotStatus,
  MachineType,
  Session,
  SessionState,
  VerificationRules,
} from './records';

export const DEFAULT_DRUM_WIDTH_M = 1.5;
export const DEFAULT_STIFFNESS_UNIT = 'CMV';
export const COMMON_STIFFNESS_UNITS = [DEFAULT_STIFFNESS_UNIT, 'HMV', 'MN/m²'];
export const DEFAULT_REQUIRED_COMPLIANCE_PCT = 90;

export const DEFAULT_VERIFICATION_RULES: VerificationRules = {
  gainLimitPct: 5,
  looseningLimitPct: 5,
  minWeakAreaM2: 2,
  minSpotTestCount: 9,
  minCorrelationCoefficient: 0.7,
  standardDeviationFactor: 1.28,
  referenceKind: 'plateLoadModulus',
  requiredReferenceValue: null,
};

const SESSION_STATES_BY_PRIORITY: SessionState[] = ['recording', 'paused', 'completed'];

export function getLotStatus(sessions: readonly Session[]): LotStatus {
  const status = SESSION_STATES_BY_PRIORITY.find(state =>
    sessions.some(session => session.state === state),
  );
  return status ?? 'planned';
}

/** Whether a lot has a temperature target unless the user excludes it. */
export function isTemperatureApplicable(layerKind: LayerKind, machineType: MachineType): boolean {
  return layerKind === 'asphalt' && machineType === 'tandem';
}

function normalizeStiffnessUnit(unit: string): string {
  return unit.replace(/\s/g, '').replace(/²|\^2/, '2').toLowerCase();
}

/** Ignores case, spaces and the notation of the exponent: `MN/m²` equals `mn/m2`. */
export function isSameStiffnessUnit(firstUnit: string, secondUnit: string): boolean {
  return normalizeStiffnessUnit(firstUnit) === normalizeStiffnessUnit(secondUnit);
}
