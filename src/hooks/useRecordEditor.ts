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

/** Fields that are valid or meaningful only together. Two edits of a group must never be mixed. */
const FIELD_GROUPS: { [C in CollectionName]?: (keyof RecordFields<C> & string)[][] } = {
  lots: [
    ['mode', 'boundary', 'laneCount', 'laneWidthM', 'laneLengthM'],
    ['layerId', 'machineType', 'targetTempMin', 'targetTempMax'],
    ['targetStiffness', 'stiffnessUnit'],
  ],
};

function addGroupedNames(collection: CollectionName, names: string[]): string[] {
  const groups: string[][] = FIELD_GROUPS[collection] ?? [];
  return [names, ...groups.filter(group => group.some(name => names.includes(name)))].flat();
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
 * fields and their groups, so it keeps what another device changed in the others in the meantime.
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
    const changedNames = Object.entries(draft)
      .filter(([name, value]) => value !== initialFields[name as keyof RecordFields<C>])
      .map(([name]) => name);
    const savedNames = addGroupedNames(collection, changedNames);
    const savedEntries = Object.entries(draft).filter(([name]) => savedNames.includes(name));
    if (savedEntries.length > 0) {
      repository.updateRecord(
        collection,
        recordId,
        Object.fromEntries(savedEntries) as Partial<RecordFields<C>>,
      );
    }
  }

  return { recordId, initialFields, saveFields };
}
