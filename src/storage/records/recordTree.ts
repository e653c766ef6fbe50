import { listChildCollections } from '../../domain/collections';
import { getParentKey, type RecordKey } from '../../domain/recordKey';
import type { AnyRecord, CollectionName, RecordByCollection, Session } from '../../domain/records';
import type { KeyValueStore } from '../../platform/keyValueStore';
import { loadRecordTable, type RecordTable } from './recordTable';

const RECORD_FORMAT_VERSION = 1;

export interface KeyedRecord extends RecordKey {
  record: AnyRecord;
}

type RecordTables = { [C in CollectionName]: RecordTable<RecordByCollection[C]> };

/** The tables of all collections, linked by their parent ids. */
export interface RecordTree {
  tables: RecordTables;
  getRecord(key: RecordKey): AnyRecord | undefined;
  /** Returns false, without a write, when the stored record is equal. */
  putRecord(target: KeyedRecord): boolean;
  /** Includes the root. Children precede their parent. */
  listSubtree(root: RecordKey): KeyedRecord[];
  listSessions(root: RecordKey): Session[];
  /** From the parent up to the project. */
  listAncestors(descendant: KeyedRecord): KeyedRecord[];
}

function loadRecordTables(store: KeyValueStore, storedKeys: string[]): RecordTables {
  function loadTable<C extends CollectionName>(collection: C): RecordTable<RecordByCollection[C]> {
    return loadRecordTable(store, `records/v${RECORD_FORMAT_VERSION}/${collection}/`, storedKeys);
  }
  return {
    projects: loadTable('projects'),
    layers: loadTable('layers'),
    lots: loadTable('lots'),
    machines: loadTable('machines'),
    sessions: loadTable('sessions'),
    sessionExclusions: loadTable('sessionExclusions'),
    spotTests: loadTable('spotTests'),
    trainingRuns: loadTable('trainingRuns'),
    reports: loadTable('reports'),
  };
}

export function loadRecordTree(store: KeyValueStore, storedKeys: string[]): RecordTree {
  const tables = loadRecordTables(store, storedKeys);

  function getRecord({ collection, id }: RecordKey): AnyRecord | undefined {
    return tables[collection].getRecord(id);
  }

  function putRecord({ collection, id, record }: KeyedRecord): boolean {
    const table: RecordTable<AnyRecord> = tables[collection];
    const storedRecord = table.getRecord(id);
    const isChanged = !storedRecord || JSON.stringify(storedRecord) !== JSON.stringify(record);
    if (isChanged) {
      table.putRecord(record);
    }
    return isChanged;
  }

  function listSubtree({ collection, id }: RecordKey): KeyedRecord[] {
    const record = getRecord({ collection, id });
    const descendants = listChildCollections(collection).flatMap(childCollection =>
      tables[childCollection]
        .listChildRecords(id)
        .flatMap(child => listSubtree({ collection: childCollection, id: child.id })),
    );
    return record ? [...descendants, { collection, id, record }] : descendants;
  }

  function listSessions(root: RecordKey): Session[] {
    return listSubtree(root)
      .filter(({ collection }) => collection === 'sessions')
      .flatMap(({ id }) => tables.sessions.getRecord(id) ?? []);
  }

  function listAncestors(descendant: KeyedRecord): KeyedRecord[] {
    const parentKey = getParentKey(descendant.collection, descendant.record);
    const record = parentKey && getRecord(parentKey);
    if (!parentKey || !record) {
      return [];
    }
    const parent = { ...parentKey, record };
    return [parent, ...listAncestors(parent)];
  }

  return { tables, getRecord, putRecord, listSubtree, listSessions, listAncestors };
}
