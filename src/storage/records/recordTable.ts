import { getParentId } from '../../domain/collections';
import type { AnyRecord } from '../../domain/records';
import type { KeyValueStore } from '../../platform/keyValueStore';

/** The records of one collection. A returned array keeps its identity until its content changes. */
export interface RecordTable<T> {
  getRecord(id: string): T | undefined;
  listRecords(): readonly T[];
  listChildRecords(parentId: string): readonly T[];
  putRecord(record: T): void;
  removeRecord(id: string): void;
}

const NO_RECORDS: readonly never[] = [];

export function loadRecordTable<T extends AnyRecord>(
  store: KeyValueStore,
  keyPrefix: string,
  storedKeys: string[],
): RecordTable<T> {
  const recordsById = new Map<string, T>();
  const recordsByParentId = new Map<string, readonly T[]>();
  let allRecords: readonly T[] | null = null;

  function listChildRecords(parentId: string): readonly T[] {
    return recordsByParentId.get(parentId) ?? NO_RECORDS;
  }

  function addToIndexes(record: T): void {
    const parentId = getParentId(record);
    if (parentId !== null) {
      recordsByParentId.set(parentId, listChildRecords(parentId).concat(record));
    }
    recordsById.set(record.id, record);
    allRecords = null;
  }

  function removeFromIndexes(id: string): void {
    const record = recordsById.get(id);
    const parentId = record ? getParentId(record) : null;
    if (parentId !== null) {
      const siblings = listChildRecords(parentId).filter(sibling => sibling !== record);
      recordsByParentId.set(parentId, siblings);
    }
    recordsById.delete(id);
    allRecords = null;
  }

  for (const key of storedKeys) {
    const json = key.startsWith(keyPrefix) ? store.getString(key) : undefined;
    if (json !== undefined) {
      addToIndexes(JSON.parse(json));
    }
  }

  return {
    getRecord: id => recordsById.get(id),
    listRecords: () => (allRecords ??= Array.from(recordsById.values())),
    listChildRecords,
    putRecord(record) {
      store.setString(keyPrefix + record.id, JSON.stringify(record));
      removeFromIndexes(record.id);
      addToIndexes(record);
    },
    removeRecord(id) {
      store.removeKey(keyPrefix + id);
      removeFromIndexes(id);
    },
  };
}
