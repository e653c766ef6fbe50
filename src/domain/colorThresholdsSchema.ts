import type { ObjectSchema } from 'yup';
import { closedObjectSchema, createIntegerSchema, createNumberSchema } from './fieldSchemas';
import { MIN_MOVING_SPEED_KMH } from './sample';
import type { ColorThresholds } from './settings';

const speedSchema = createNumberSchema({ min: MIN_MOVING_SPEED_KMH, max: 30 });

export const colorThresholdsSchema: ObjectSchema<ColorThresholds> = closedObjectSchema.shape({
  stiffnessFarBelowPct: createNumberSchema({ min: 1, max: 99 }),
  stiffnessAbovePct: createNumberSchema({ min: 101, max: 1000 }),
  farBelowMissingPassCount: createIntegerSchema({ min: 2, max: 30 }),
  allowedExtraPassCount: createIntegerSchema({ min: 0, max: 30 }),
  slowSpeedKmh: speedSchema,
  mediumSpeedKmh: speedSchema,
  maxSpeedKmh: speedSchema,
  maxJumpPct: createNumberSchema({ min: 1, max: 100 }),
  warningDelayS: createNumberSchema({ min: 0, max: 30 }),
});
