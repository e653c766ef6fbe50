import { mixed, type ObjectSchema, type Schema } from 'yup';
import {
  booleanSchema,
  closedObjectSchema,
  createEnumSchema,
  createIntegerSchema,
  createNumberSchema,
  createTextSchema,
  idSchema,
  INVALID,
  machineTypeSchema,
  measuredValueSchema,
  nameSchema,
  REQUIRED,
  stiffnessUnitSchema,
  type Violation,
} from './fieldSchemas';
import type { LatLng } from './geometry/types';
import { validateBoundary } from './geometry/validateBoundary';
import { NUMBER_LIMITS, TEXT_LIMITS } from './recordLimits';
import type { RecordFields, RecordingMode, VerificationRules } from './records';

const verificationRulesSchema: ObjectSchema<VerificationRules> = closedObjectSchema.shape({
  gainLimitPct: createNumberSchema(NUMBER_LIMITS.changeLimitPct),
  looseningLimitPct: createNumberSchema(NUMBER_LIMITS.changeLimitPct),
  minWeakAreaM2: createNumberSchema(NUMBER_LIMITS.minWeakAreaM2),
  minSpotTestCount: createIntegerSchema(NUMBER_LIMITS.minSpotTestCount),
  minCorrelationCoefficient: createNumberSchema(NUMBER_LIMITS.minCorrelationCoefficient),
  standardDeviationFactor: createNumberSchema(NUMBER_LIMITS.standardDeviationFactor),
  referenceKind: createEnumSchema(['plateLoadModulus', 'density']),
  requiredReferenceValue: measuredValueSchema.nullable(),
});

function isLatLng(value: Partial<LatLng> | null): boolean {
  return (
    typeof value?.lat === 'number' &&
    typeof value.lng === 'number' &&
    Object.keys(value).length === 2
  );
}

// A yup schema for each of 2,000 points would block the thread on every keystroke in the form.
const boundarySchema = mixed(
  (value): value is LatLng[] => Array.isArray(value) && value.every(isLatLng),
)
  .typeError(INVALID)
  .defined(REQUIRED)
  .nullable()
  .test('boundary', (boundary, context) => {
    const code = boundary && validateBoundary(boundary);
    return code ? context.createError({ message: { code } satisfies Violation }) : true;
  });

/** The field is null on lots of the other mode. */
function restrictToMode<S extends Schema>(schema: S, mode: RecordingMode): S {
  return schema.test(
    'mode',
    INVALID,
    (value, { parent }) => value === null || parent.mode === mode,
  );
}

function requireInMode<S extends Schema>(schema: S, mode: RecordingMode): S {
  return restrictToMode(schema, mode).test(
    'requiredInMode',
    REQUIRED,
    (value, { parent }) => value !== null || parent.mode !== mode,
  );
}

const temperatureLimitSchema = createNumberSchema(NUMBER_LIMITS.temperatureC)
  .nullable()
  .test(
    'tandemOnly',
    INVALID,
    (value, { parent }) => value === null || parent.machineType === 'tandem',
  )
  .test(
    'bothOrNeither',
    REQUIRED,
    (value, { parent }) => value !== null || parent.targetTempMin === parent.targetTempMax,
  );

export const lotSchema: ObjectSchema<RecordFields<'lots'>> = closedObjectSchema.shape({
  projectId: idSchema,
  layerId: idSchema,
  name: nameSchema,
  machineType: machineTypeSchema,
  mode: createEnumSchema(['area', 'lane']),
  boundary: requireInMode(boundarySchema, 'area'),
  laneCount: requireInMode(createIntegerSchema(NUMBER_LIMITS.laneCount).nullable(), 'lane'),
  laneWidthM: requireInMode(createNumberSchema(NUMBER_LIMITS.laneWidthM).nullable(), 'lane'),
  laneLengthM: restrictToMode(createNumberSchema(NUMBER_LIMITS.laneLengthM).nullable(), 'lane'),
  targetStiffness: measuredValueSchema.nullable(),
  stiffnessUnit: stiffnessUnitSchema,
  targetTempMin: temperatureLimitSchema,
  targetTempMax: temperatureLimitSchema.test(
    'temperatureRange',
    { code: 'temperatureRange' } satisfies Violation,
    (value, { parent }) =>
      value === null || parent.targetTempMin === null || !(parent.targetTempMin >= value),
  ),
  targetPasses: createIntegerSchema(NUMBER_LIMITS.targetPasses),
  requiredCompliancePct: createNumberSchema(NUMBER_LIMITS.requiredCompliancePct),
  verificationRules: verificationRulesSchema,
  isTraining: booleanSchema,
  trainerNote: createTextSchema(TEXT_LIMITS.note),
});
