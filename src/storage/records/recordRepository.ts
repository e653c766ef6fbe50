import { formatRecordKey, getParentKey } from '../../domain/recordKey';
import type { CollectionName, RecordByCollection, RecordFields } from '../../domain/records';
import type { Clock } from '../../platform/clock';
import type { KeyValueStore } from '../../platform/keyValueStore';
import type { Unsubscribe } from '../../platform/subscription';
import { generateId } from '../generateId';
import { loadRecordReplica, type RecordChange, type RecordReplica } from './recordReplica';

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
  /** Reports local changes and those that sync applies. */
  watchChanges(listener: (change: RecordChange) => void): Unsubscribe;
  /** Increases before each `watchChanges` event. */
  getRevision(): number;
  /** The interface for sync. */
  replica: RecordReplica;
}

interface RecordRepositoryOptions {
  keyValueStore: KeyValueStore;
  clock: Clock;
}

export function createRecordRepository({
  keyValueStore,
  clock,
}: RecordRepositoryOptions): RecordRepository {
  const replica = loadRecordReplica(keyValueStore);
  const { tree } = replica;
  const { tables } = tree;
  let revision = 0;
  replica.watchChanges(() => revision++);

  function getTimestamp(): string {
    return new Date(clock.getUnixTimeMs()).toISOString();
  }

  function putRecord<C extends CollectionName>(
    collection: C,
    record: RecordByCollection[C],
  ): RecordByCollection[C] {
    const parentKey = getParentKey(collection, record);
    // Sync can delete the parent while a form is open. An orphan would be invisible to the user.
    if (parentKey !== null && tree.getRecord(parentKey) === undefined) {
      throw new Error(`parent ${formatRecordKey(parentKey)} of record ${record.id} does not exist`);
    }
    replica.putLocalRecord({ collection, id: record.id, record });
    return record;
  }

  function hasActiveSession(collection: CollectionName, id: string): boolean {
    return tree.listSessions({ collection, id }).some(session => session.state !== 'completed');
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
      replica.deleteLocalSubtree({ collection, id });
    },
    watchChanges: replica.watchChanges,
    getRevision: () => revision,
    replica,
  };
}
