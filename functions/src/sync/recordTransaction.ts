import { formatRecordKey, getParentKey, type RecordKey } from '../../../src/domain/recordKey';
import { listChildCollections } from '../../../src/domain/collections';
import type { AnyRecord } from '../../../src/domain/records';
import { listFileIds } from './recordFiles';
import { isLiveRecord } from './storedRecords';
import type { Commit, RecordDatabase, StoredRecord } from './types';

/** The retry of an older operation is a conflict, because its base revision is outdated. */
const MAX_OPERATION_ID_COUNT = 10;

/** Collects the writes of one commit. Reads include the preceding writes. */
export interface RecordTransaction {
  commit: Commit;
  /** Reads records in one round trip. */
  loadRecords(keys: RecordKey[]): Promise<void>;
  /** Requires a preceding `loadRecords` for `key`. */
  getRecord(key: RecordKey): StoredRecord | undefined;
  /** Parents precede their children. Tombstones are omitted. */
  listDescendants(parents: RecordKey[]): Promise<StoredRecord[]>;
  /** A null `record` writes a tombstone. */
  writeRecord(key: RecordKey, record: AnyRecord | null, operationId: string): void;
}

export function createRecordTransaction(
  database: RecordDatabase,
  lastSequence: number,
  installationId: string,
): RecordTransaction {
  const commit: Commit = { lastSequence, records: [], obsoleteFileIds: [] };
  const recordsByKey = new Map<string, StoredRecord>();

  function cacheRecords(storedRecords: StoredRecord[]): void {
    storedRecords
      .filter(storedRecord => !recordsByKey.has(formatRecordKey(storedRecord)))
      .forEach(storedRecord => recordsByKey.set(formatRecordKey(storedRecord), storedRecord));
  }

  async function listDescendants(parents: RecordKey[]): Promise<StoredRecord[]> {
    const parentKeys = parents
      .filter(({ collection }) => listChildCollections(collection).length > 0)
      .map(formatRecordKey);
    if (parentKeys.length === 0) {
      return [];
    }
    cacheRecords(await database.listChildRecords(parentKeys));
    const children = Array.from(recordsByKey.values()).filter(
      ({ parentKey }) => parentKey !== null && parentKeys.includes(parentKey),
    );
    return [...children, ...(await listDescendants(children))];
  }

  function writeRecord(key: RecordKey, record: AnyRecord | null, operationId: string): void {
    const previous = recordsByKey.get(formatRecordKey(key));
    const parentKey = record && getParentKey(key.collection, record);
    const isUpdate = record !== null && isLiveRecord(previous);
    const sequence = ++commit.lastSequence;
    const storedRecord: StoredRecord = {
      collection: key.collection,
      id: key.id,
      recordJson: record && JSON.stringify(record),
      parentKey: parentKey && formatRecordKey(parentKey),
      sequence,
      installationId,
      revision: sequence,
      firstRevision: isUpdate ? previous.firstRevision : sequence,
      sampleByteCount: isUpdate ? previous.sampleByteCount : 0,
      operationIds: [...(previous?.operationIds ?? []), operationId].slice(-MAX_OPERATION_ID_COUNT),
    };
    recordsByKey.set(formatRecordKey(key), storedRecord);
    commit.records.push(storedRecord);
    if (record === null && isLiveRecord(previous)) {
      commit.obsoleteFileIds.push(...listFileIds(previous));
    }
  }

  return {
    commit,
    async loadRecords(keys) {
      cacheRecords(await database.getRecords(Array.from(new Set(keys.map(formatRecordKey)))));
    },
    getRecord: key => recordsByKey.get(formatRecordKey(key)),
    listDescendants,
    writeRecord,
  };
}
