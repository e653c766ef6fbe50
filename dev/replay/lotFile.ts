import { array, object } from 'yup';
import {
  createEnumSchema,
  createNumberSchema,
  findViolations,
  INVALID,
} from '../../src/domain/fieldSchemas';
import type { LatLng } from '../../src/domain/geometry/types';
import {
  DEFAULT_REQUIRED_COMPLIANCE_PCT,
  DEFAULT_STIFFNESS_UNIT,
  DEFAULT_VERIFICATION_RULES,
  isTemperatureApplicable,
} from '../../src/domain/lotRules';
import { lotSchema } from '../../src/domain/lotSchema';
import { MAX_MEASURED_VALUE } from '../../src/domain/recordLimits';
import type { LayerKind, RecordFields, SpotTest } from '../../src/domain/records';
import { formatViolation } from '../../src/i18n/formatViolation';
import { createTestLocalization } from '../fixtures/localizationFixtures';

type LotFields = Omit<RecordFields<'lots'>, 'projectId' | 'layerId'>;

export interface LotFile {
  lotFields: LotFields;
  layerKind: LayerKind;
  spotTests: Pick<SpotTest, 'referenceValue' | 'rollerValue'>[];
}

/** The content of the file before validation. */
type LotJson = LotFields & Omit<LotFile, 'lotFields'>;

const spotValueSchema = createNumberSchema({ min: 0, max: MAX_MEASURED_VALUE });

const lotFileSchema = lotSchema.omit(['projectId', 'layerId']).shape({
  layerKind: createEnumSchema(['asphalt', 'earthwork']),
  spotTests: array(
    object({ referenceValue: spotValueSchema, rollerValue: spotValueSchema }).typeError(INVALID),
  ).typeError(INVALID),
});

/** Like the lot form, it ignores the fields that do not apply to the mode or the layer. */
function selectLotFields(json: LotJson): LotFields {
  const isLaneLot = json.mode === 'lane';
  const hasTemperature = isTemperatureApplicable(json.layerKind, json.machineType);
  return {
    name: json.name ?? 'Replayed lot',
    machineType: json.machineType,
    mode: json.mode,
    boundary: isLaneLot ? null : json.boundary,
    laneCount: isLaneLot ? json.laneCount : null,
    laneWidthM: isLaneLot ? json.laneWidthM : null,
    laneLengthM: isLaneLot ? (json.laneLengthM ?? null) : null,
    targetStiffness: json.targetStiffness,
    stiffnessUnit: json.stiffnessUnit ?? DEFAULT_STIFFNESS_UNIT,
    targetTempMin: hasTemperature ? json.targetTempMin : null,
    targetTempMax: hasTemperature ? json.targetTempMax : null,
    targetPasses: json.targetPasses,
    requiredCompliancePct: json.requiredCompliancePct ?? DEFAULT_REQUIRED_COMPLIANCE_PCT,
    verificationRules: { ...DEFAULT_VERIFICATION_RULES, ...json.verificationRules },
    isTraining: json.isTraining ?? false,
    trainerNote: json.trainerNote ?? '',
  };
}

/** `boundary` replaces the boundary in the file. */
export function parseLotFile(text: string, boundary?: LatLng[]): LotFile {
  const json: LotJson = { ...JSON.parse(text.trim()), ...(boundary && { boundary }) };
  if (boundary && json.mode === 'lane') {
    throw new Error('--boundary requires mode "area", received "lane"');
  }
  const lotFields = selectLotFields(json);
  const otherFields = { layerKind: json.layerKind, spotTests: json.spotTests ?? [] };
  const messages = Object.entries(
    findViolations(lotFileSchema, { ...lotFields, ...otherFields }),
  ).map(([path, violation]) => `${path}: ${formatViolation(violation, createTestLocalization())}`);
  if (messages.length > 0) {
    throw new Error(messages.join(' '));
  }
  return { lotFields, ...otherFields };
}
