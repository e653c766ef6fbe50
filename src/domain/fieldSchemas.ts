import {
  boolean,
  number,
  object,
  string,
  ValidationError,
  type NumberSchema,
  type Schema,
  type StringSchema,
} from 'yup';
import type { BoundaryProblem } from './geometry/validateBoundary';
import { MAX_MEASURED_VALUE, TEXT_LIMITS, type NumberRange } from './recordLimits';

/** The message of every `ValidationError` of a record schema. Forms translate it. */
export type Violation =
  | { code: 'required' }
  | { code: 'invalid' }
  | { code: 'tooLong'; max: number }
  | { code: 'notANumber' }
  | { code: 'notAnInteger' }
  | { code: 'notPositive' }
  | { code: 'outOfRange'; min: number; max: number }
  | { code: 'temperatureRange' }
  | { code: BoundaryProblem };

export const REQUIRED: Violation = { code: 'required' };
export const INVALID: Violation = { code: 'invalid' };

const RECORD_ID_PATTERN = /^[A-Za-z0-9][A-Za-z0-9_-]*$/;

/** A record id is safe as a file name, a Firestore document id and a URL parameter. */
export function isRecordId(id: string): boolean {
  return id.length <= TEXT_LIMITS.id && RECORD_ID_PATTERN.test(id);
}

const stringSchema = string().typeError(INVALID).defined(REQUIRED).nonNullable(REQUIRED);
const numberSchema = number()
  .typeError({ code: 'notANumber' } satisfies Violation)
  .required(REQUIRED);

export function createFormatSchema(isValid: (text: string) => boolean): StringSchema<string> {
  return stringSchema.test({ name: 'format', message: INVALID, skipAbsent: true, test: isValid });
}

/** Accepts the empty string. */
export function createTextSchema(max: number): StringSchema<string> {
  return stringSchema.max(max, { code: 'tooLong', max } satisfies Violation);
}

export function createRequiredTextSchema(max: number): StringSchema<string> {
  return createTextSchema(max).matches(/\S/, { message: REQUIRED });
}

export function createEnumSchema<const T extends string>(values: readonly T[]): StringSchema<T> {
  return stringSchema.oneOf(values, INVALID);
}

export function createNumberSchema({ min, max }: NumberRange): NumberSchema<number> {
  const violation: Violation = { code: 'outOfRange', min, max };
  return numberSchema.min(min, violation).max(max, violation);
}

export function createIntegerSchema(range: NumberRange): NumberSchema<number> {
  return createNumberSchema(range).integer({ code: 'notAnInteger' } satisfies Violation);
}

/** The base of every object schema: it refuses unknown fields. */
export const closedObjectSchema = object()
  .typeError(INVALID)
  .required(REQUIRED)
  .noUnknown(true, INVALID);

export const countSchema = createIntegerSchema({ min: 0, max: Number.MAX_SAFE_INTEGER });
export const nameSchema = createRequiredTextSchema(TEXT_LIMITS.name);
export const stiffnessUnitSchema = createRequiredTextSchema(TEXT_LIMITS.stiffnessUnit);
export const machineTypeSchema = createEnumSchema(['tandem', 'compactor']);
export const booleanSchema = boolean().typeError(INVALID).required(REQUIRED);
export const idSchema = createFormatSchema(isRecordId);
export const timestampSchema = createFormatSchema(text => new Date(text).toJSON() === text);

export const measuredValueSchema = numberSchema
  .positive({ code: 'notPositive' } satisfies Violation)
  .max(MAX_MEASURED_VALUE, {
    code: 'outOfRange',
    min: 0,
    max: MAX_MEASURED_VALUE,
  } satisfies Violation);

/** Returns the first violation of each field by its path, such as `verificationRules.gainLimitPct`. */
export function findViolations(schema: Schema, value: unknown): Record<string, Violation> {
  try {
    schema.validateSync(value, { strict: true, abortEarly: false, disableStackTrace: true });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    const violationsByPath: Record<string, Violation> = {};
    for (const { path = '', errors } of error.inner) {
      // yup passes an object message through, but declares `errors` as strings.
      violationsByPath[path] ??= errors[0] as unknown as Violation;
    }
    return violationsByPath;
  }
}
