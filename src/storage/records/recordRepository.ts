import { listChildCollections } from '../../domain/collections';
import type { CollectionName, RecordByCollection, RecordFields } from '../../domain/records';
import type { Clock } from '../../platform/clock';
import type { KeyValueStore } from '../../platform/keyValueStore';
import { createEmitter, type Unsubscribe } from '../../platform/subscription';
import { generateId } from '../generateId';
import { loadRecordTable, type RecordTable } from './recordTable';

const RECORD_FORMAT_VERSION = 1;

export interface RecordKey {
  collection: CollectionName;
  id: string;
}

export interface RecordChange extends RecordKey {
  isDeleted: boolean;
}

/** Lists are unordered. Every write throws when the key-value store refuses it. */
export interface RecordRepository {
  getRecord<C extends CollectionName>(collection: C, id: string): RecordByCollection[C] | undefined;
  listRecords<C extends CollectionName>(collection: C): readonly RecordByCollection[C][];
  listChildRecords<C extends CollectionName>(
    collection: C,
    parentId: string,
  ): readonly RecordByCollection[C][];
  createRecord<C extends CollectionName>(
    collection: C,
    fields: RecordFields<C>,
    id?: string,
  ): RecordByCollection[C];
  updateRecord<C extends CollectionName>(
    collection: C,
    id: string,
    changes: Partial<RecordFields<C>>,
  ): RecordByCollection[C];
  /** Whether the record is or contains a session that is recording or paused. */
  hasActiveSession(collection: CollectionName, id: string): boolean;
  /** Deletes the record and its descendants. Throws when `hasActiveSession` is true. */
  deleteRecord(collection: CollectionName, id: string): void;
  watchChanges(listener: (change: RecordChange) => void): Unsubscribe;
}

interface RecordRepositoryOptions {
  keyValueStore: KeyValueStore;
  clock: Clock;
}

type RecordTables = { [C in CollectionName]: RecordTable<RecordByCollection[C]> };

function loadRecordTables(store: KeyValueStore): RecordTables {
  const storedKeys = store.listKeys();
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

export function createRecordRepository({
  keyValueStore,
  clock,
}: RecordRepositoryOptions): RecordRepository {
  const tables = loadRecordTables(keyValueStore);
  const changeEmitter = createEmitter<RecordChange>();

  function getTimestamp(): string {
    return new Date(clock.getUnixTimeMs()).toISOString();
  }

  function putRecord<C extends CollectionName>(
    collection: C,
    record: RecordByCollection[C],
  ): RecordByCollection[C] {
    tables[collection].putRecord(record);
    changeEmitter.emitEvent({ collection, id: record.id, isDeleted: false });
    return record;
  }

  /** Children precede their parent, so an interrupted deletion leaves no orphan. */
  function listSubtreeKeys(collection: CollectionName, id: string): RecordKey[] {
    const descendantKeys = listChildCollections(collection).flatMap(childCollection =>
      tables[childCollection]
        .listChildRecords(id)
        .flatMap(child => listSubtreeKeys(childCollection, child.id)),
    );
    return [...descendantKeys, { collection, id }];
  }

  function hasActiveSession(collection: CollectionName, id: string): boolean {
    return listSubtreeKeys(collection, id).some(key => {
      const session = key.collection === 'sessions' ? tables.sessions.getRecord(key.id) : undefined;
      return session !== undefined && session.state !== 'completed';
    });
  }

  return {
    getRecord: (collection, id) => tables[collection].getRecord(id),
    listRecords: collection => tables[collection].listRecords(),
    listChildRecords: (collection, parentId) => tables[collection].listChildRecords(parentId),
    createRecord(collection, fields, id = generateId()) {
      const createdAt = getTimestamp();
      const record = { ...fields, id, createdAt, updatedAt: createdAt };
      return putRecord(collection, record as RecordByCollection[typeof collection]);
    },
    updateRecord(collection, id, changes) {
      const record = tables[collection].getRecord(id);
      if (record === undefined) {
        throw new Error(`collection ${collection} has no record with id ${id}`);
      }
      return putRecord(collection, { ...record, ...changes, updatedAt: getTimestamp() });
    },
    hasActiveSession,
    deleteRecord(collection, id) {
      if (hasActiveSession(collection, id)) {
        throw new Error(`record ${collection}/${id} has a session that is not completed`);
      }
      for (const key of listSubtreeKeys(collection, id)) {
        tables[key.collection].removeRecord(key.id);
        changeEmitter.emitEvent({ ...key, isDeleted: true });
      }
    },
    watchChanges: changeEmitter.addListener,
  };
}
