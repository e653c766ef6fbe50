import type { Schema } from 'yup';
import type { Refusal, SyncOperation } from '../../../src/domain/api/syncRequests';
import {
  createEnumSchema,
  findViolations,
  timestampSchema,
} from '../../../src/domain/fieldSchemas';
import { RECORD_FIELD_SCHEMAS } from '../../../src/domain/recordSchemas';

function createRecordSchema({ collection, id }: SyncOperation, userId: string): Schema {
  return RECORD_FIELD_SCHEMAS[collection].shape({
    id: createEnumSchema([id]),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    ...(collection === 'projects' ? { ownerId: createEnumSchema([userId]) } : {}),
  });
}

/** Returns null for a deletion and for a valid record of `userId`. */
export function findRefusal(operation: SyncOperation, userId: string): Refusal | null {
  if (operation.record === null) {
    return null;
  }
  const violationsByPath = findViolations(createRecordSchema(operation, userId), operation.record);
  const [fieldPath] = Object.keys(violationsByPath);
  return fieldPath === undefined ? null : { fieldPath, violation: violationsByPath[fieldPath] };
}
