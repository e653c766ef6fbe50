import { findViolations, REQUIRED, type Violation } from '../../domain/fieldSchemas';
import {
  DEFAULT_DRUM_WIDTH_M,
  DEFAULT_REQUIRED_COMPLIANCE_PCT,
  DEFAULT_STIFFNESS_UNIT,
  DEFAULT_VERIFICATION_RULES,
  isTemperatureApplicable,
} from '../../domain/lotRules';
import type { Layer, LayerKind, RecordFields } from '../../domain/records';
import { RECORD_FIELD_SCHEMAS } from '../../domain/recordSchemas';
import type { Draft } from '../../hooks/useRecordEditor';
import type { RecordRepository } from '../../storage/records/recordRepository';

type LotDraft = Draft<RecordFields<'lots'>>;

/** Hidden fields keep their value, so switching a mode or target off and on loses nothing. */
export interface LotFormValues extends LotDraft {
  isStiffnessJudged: boolean;
  isTemperatureJudged: boolean;
}

function findLatest<T>(records: readonly T[], getTimestamp: (record: T) => string): T | undefined {
  return [...records].sort(
    (first, second) => Date.parse(getTimestamp(second)) - Date.parse(getTimestamp(first)),
  )[0];
}

/** Lots of one layer usually share their targets, so a new lot starts with those of the latest. */
export function createLotDraft(repository: RecordRepository, layer: Layer): LotDraft {
  const measuringMachines = repository
    .listRecords('machines')
    .filter(machine => machine.stiffnessUnit);
  const lastMachine = findLatest(measuringMachines, machine => machine.lastConnectedAt);
  const lastLot = findLatest(repository.listChildRecords('lots', layer.id), lot => lot.createdAt);
  return {
    projectId: layer.projectId,
    layerId: layer.id,
    name: '',
    machineType: lastLot?.machineType ?? (layer.kind === 'asphalt' ? 'tandem' : 'compactor'),
    mode: lastLot?.mode ?? 'area',
    boundary: null,
    laneCount: null,
    laneWidthM: lastMachine?.drumWidthM ?? DEFAULT_DRUM_WIDTH_M,
    laneLengthM: null,
    targetStiffness: lastLot?.targetStiffness ?? null,
    stiffnessUnit: lastLot?.stiffnessUnit ?? lastMachine?.stiffnessUnit ?? DEFAULT_STIFFNESS_UNIT,
    targetTempMin: lastLot?.targetTempMin ?? null,
    targetTempMax: lastLot?.targetTempMax ?? null,
    targetPasses: lastLot?.targetPasses ?? null,
    requiredCompliancePct: lastLot?.requiredCompliancePct ?? DEFAULT_REQUIRED_COMPLIANCE_PCT,
    verificationRules: lastLot?.verificationRules ?? DEFAULT_VERIFICATION_RULES,
    isTraining: false,
    trainerNote: '',
  };
}

/** A new lot judges every applicable target: an exclusion is always an explicit choice. */
export function convertToFormValues(
  draft: LotDraft,
  layerKind: LayerKind,
  isNew: boolean,
): LotFormValues {
  const isTemperatureExcluded =
    isTemperatureApplicable(layerKind, draft.machineType) && draft.targetTempMin === null;
  return {
    ...draft,
    isStiffnessJudged: isNew || draft.targetStiffness !== null,
    isTemperatureJudged: isNew || !isTemperatureExcluded,
  };
}

function hasTemperatureTarget(
  values: Pick<LotFormValues, 'isTemperatureJudged' | 'machineType'>,
  layerKind: LayerKind,
): boolean {
  return values.isTemperatureJudged && isTemperatureApplicable(layerKind, values.machineType);
}

export function convertToDraft(values: LotFormValues, layerKind: LayerKind): LotDraft {
  const { isStiffnessJudged, isTemperatureJudged, ...draft } = values;
  const hasTemperature = hasTemperatureTarget(
    { isTemperatureJudged, machineType: draft.machineType },
    layerKind,
  );
  return {
    ...draft,
    ...(draft.mode === 'area'
      ? { boundary: draft.boundary ?? [], laneCount: null, laneWidthM: null, laneLengthM: null }
      : { boundary: null }),
    ...(!isStiffnessJudged && { targetStiffness: null }),
    ...(!hasTemperature && { targetTempMin: null, targetTempMax: null }),
  };
}

export function validateLotForm(
  values: LotFormValues,
  layerKind: LayerKind,
): Record<string, Violation> {
  const violations = findViolations(RECORD_FIELD_SCHEMAS.lots, convertToDraft(values, layerKind));
  if (values.isStiffnessJudged && values.targetStiffness === null) {
    violations.targetStiffness = REQUIRED;
  }
  for (const name of ['targetTempMin', 'targetTempMax'] as const) {
    if (hasTemperatureTarget(values, layerKind) && values[name] === null) {
      violations[name] = REQUIRED;
    }
  }
  return violations;
}
