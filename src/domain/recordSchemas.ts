import { array, lazy, type ObjectSchema } from 'yup';
import {
  booleanSchema,
  closedObjectSchema,
  countSchema,
  createEnumSchema,
  createFormatSchema,
  createIntegerSchema,
  createNumberSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  INVALID,
  machineTypeSchema,
  measuredValueSchema,
  nameSchema,
  REQUIRED,
  stiffnessUnitSchema,
  timestampSchema,
  type Violation,
} from './fieldSchemas';
import { lotSchema } from './lotSchema';
import { MAX_SOFT_SPOT_COUNT, NUMBER_LIMITS, TEXT_LIMITS } from './recordLimits';
import type { CollectionName, MachineSettings, RecordFields } from './records';
import { isReportFileKey } from './reportFiles';

const MAX_LANE_DISTANCE_M = 1_000_000;

export const machineSettingsSchema: ObjectSchema<MachineSettings> = closedObjectSchema.shape({
  name: nameSchema,
  type: machineTypeSchema,
  dataSource: createEnumSchema(['roller', 'gnssReceiver', 'phone']),
  drumWidthM: createNumberSchema(NUMBER_LIMITS.drumWidthM),
  antennaOffsetM: createNumberSchema(NUMBER_LIMITS.antennaOffsetM),
  stiffnessUnit: stiffnessUnitSchema.nullable(),
});

const latLngSchema = closedObjectSchema.shape({
  lat: createNumberSchema({ min: -90, max: 90 }),
  lng: createNumberSchema({ min: -180, max: 180 }),
});

const laneLocationSchema = closedObjectSchema.shape({
  laneIndex: createIntegerSchema({ min: 0, max: NUMBER_LIMITS.laneCount.max - 1 }),
  laneDistanceM: createNumberSchema({ min: -MAX_LANE_DISTANCE_M, max: MAX_LANE_DISTANCE_M }),
});

const lotLocationSchema = lazy(value =>
  value?.lat === undefined ? laneLocationSchema : latLngSchema,
);

/** The fields of each collection without `RecordMetadata`. The forms and the functions share them. */
export const RECORD_FIELD_SCHEMAS: { [C in CollectionName]: ObjectSchema<RecordFields<C>> } = {
  projects: closedObjectSchema.shape({
    ownerId: createRequiredTextSchema(TEXT_LIMITS.id),
    name: nameSchema,
    site: createTextSchema(TEXT_LIMITS.description),
    client: createTextSchema(TEXT_LIMITS.description),
    notes: createTextSchema(TEXT_LIMITS.note),
    archived: booleanSchema,
  }),
  layers: closedObjectSchema.shape({
    projectId: idSchema,
    name: nameSchema,
    kind: createEnumSchema(['asphalt', 'earthwork']),
    material: createTextSchema(TEXT_LIMITS.name),
    thicknessCm: createNumberSchema(NUMBER_LIMITS.thicknessCm),
    order: createIntegerSchema(NUMBER_LIMITS.order),
  }),
  lots: lotSchema,
  machines: machineSettingsSchema.shape({ lastConnectedAt: timestampSchema }),
  sessions: closedObjectSchema.shape({
    lotId: idSchema,
    machineId: idSchema,
    machineSettings: machineSettingsSchema,
    installationId: idSchema,
    state: createEnumSchema(['recording', 'paused', 'completed']),
    startedAt: timestampSchema,
    endedAt: timestampSchema.nullable(),
    sampleCount: countSchema,
  }),
  sessionExclusions: closedObjectSchema.shape({
    lotId: idSchema,
    sessionId: idSchema,
    reason: createRequiredTextSchema(TEXT_LIMITS.description),
  }),
  spotTests: closedObjectSchema.shape({
    lotId: idSchema,
    location: lotLocationSchema,
    referenceValue: measuredValueSchema,
    rollerValue: measuredValueSchema,
    sessionIds: array(idSchema).typeError(INVALID).required(REQUIRED),
  }),
  trainingRuns: closedObjectSchema.shape({
    lotId: idSchema,
    sessionId: idSchema,
    softSpotLocations: array(lotLocationSchema)
      .typeError(INVALID)
      .required(REQUIRED)
      .max(MAX_SOFT_SPOT_COUNT, {
        code: 'outOfRange',
        min: 0,
        max: MAX_SOFT_SPOT_COUNT,
      } satisfies Violation),
    estimatedPassCount: createIntegerSchema(NUMBER_LIMITS.estimatedPassCount).nullable(),
    isEstimatedReady: booleanSchema.nullable(),
  }),
  reports: closedObjectSchema.shape({
    lotId: idSchema,
    revisionNumber: countSchema,
    inputDigest: createTextSchema(TEXT_LIMITS.description),
    verdict: createEnumSchema(['met', 'notMet']).nullable(),
    lotCompliancePct: createNumberSchema({ min: 0, max: 100 }).nullable(),
    requiredCompliancePct: createNumberSchema(NUMBER_LIMITS.requiredCompliancePct),
    fileUri: createFormatSchema(isReportFileKey),
    remoteKey: createFormatSchema(isReportFileKey).nullable(),
    uploadState: createEnumSchema(['pending', 'uploaded', 'failed']),
  }),
};
