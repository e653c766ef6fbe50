import type { RecordRepository } from '../../storage/records/recordRepository';
import { convertToFormValues, type LotFormValues } from './lotFormModel';

type FieldName = keyof LotFormValues;

const LANE_LAYOUT_NAMES: FieldName[] = ['laneCount', 'laneWidthM'];

/**
 * The stored values of the locked fields in which `values` differs from the lot, with those of the
 * fields that depend on them.
 */
export function findLockedValues(
  repository: RecordRepository,
  lotId: string,
  values: LotFormValues,
): Partial<LotFormValues> {
  const lot = repository.getRecord('lots', lotId);
  const layer = lot && repository.getRecord('layers', lot.layerId);
  if (lot === undefined || layer === undefined) {
    return {};
  }
  const storedValues = convertToFormValues(lot, layer.kind, false);
  const hasSessions = repository.listChildRecords('sessions', lotId).length > 0;
  const hasSpotTests = repository.listChildRecords('spotTests', lotId).length > 0;
  const selectedLayer = repository.getRecord('layers', values.layerId);

  const names: FieldName[] = [];
  if (hasSessions && values.mode !== lot.mode) {
    names.push('mode', 'boundary', 'laneLengthM');
  }
  if (hasSessions && LANE_LAYOUT_NAMES.some(name => values[name] !== storedValues[name])) {
    names.push(...LANE_LAYOUT_NAMES);
  }
  if (hasSessions && selectedLayer?.kind !== layer.kind) {
    names.push('layerId', 'machineType', 'isTemperatureJudged', 'targetTempMin', 'targetTempMax');
  }
  if (hasSpotTests && values.stiffnessUnit !== lot.stiffnessUnit) {
    names.push('stiffnessUnit', 'isStiffnessJudged', 'targetStiffness');
  }
  return Object.fromEntries(names.map(name => [name, storedValues[name]]));
}
