import { useState } from 'react';
import type { CollectionName, RecordByCollection, RecordFields } from '../domain/records';
import { RECORD_FIELD_SCHEMAS } from '../domain/recordSchemas';
import { generateId } from '../storage/generateId';
import { useRepository } from './useRecords';

/** The fields of a record in a form, where a number is null until the user enters it. */
export type Draft<F> = { [K in keyof F]: F[K] extends number ? number | null : F[K] };

interface RecordEditor<C extends CollectionName> {
  /** Fixed before the first save, so that a repeated save creates no duplicate. */
  recordId: string;
  initialFields: Draft<RecordFields<C>>;
  /** `draft` must satisfy the schema of the collection. */
  saveFields(draft: Draft<RecordFields<C>>): void;
}

function pickFields<C extends CollectionName>(
  collection: C,
  record: RecordByCollection[C],
): Draft<RecordFields<C>> {
  const entries = Object.entries(record).filter(
    ([name]) => name in RECORD_FIELD_SCHEMAS[collection].fields,
  );
  return Object.fromEntries(entries) as Draft<RecordFields<C>>;
}

/**
 * Edits the record `editedId`, or a new one when it is undefined. A save writes only the changed
 * fields, so it keeps what another device changed in the others while the form was open.
 */
export function useRecordEditor<C extends CollectionName>(
  collection: C,
  editedId: string | undefined,
  createDefaultFields: () => Draft<RecordFields<C>>,
): RecordEditor<C> {
  const repository = useRepository();
  const [recordId] = useState(() => editedId ?? generateId());
  const [initialFields] = useState(() => {
    const record = repository.getRecord(collection, recordId);
    return record ? pickFields(collection, record) : createDefaultFields();
  });

  function saveFields(draft: Draft<RecordFields<C>>): void {
    if (editedId === undefined) {
      repository.createRecord(collection, draft as RecordFields<C>, recordId);
      return;
    }
    const changedEntries = Object.entries(draft).filter(
      ([name, value]) => value !== initialFields[name as keyof RecordFields<C>],
    );
    if (changedEntries.length > 0) {
      repository.updateRecord(
        collection,
        recordId,
        Object.fromEntries(changedEntries) as Partial<RecordFields<C>>,
      );
    }
  }

  return { recordId, initialFields, saveFields };
}
