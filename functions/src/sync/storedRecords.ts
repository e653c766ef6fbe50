import type { RemoteRecord } from '../../../src/domain/api/syncRequests';
import { formatRecordKey, type RecordKey } from '../../../src/domain/recordKey';
import { HttpError } from '../http/HttpError';
import type { RecordDatabase, StoredRecord } from './types';

/** False for a missing record and for a tombstone. */
export function isLiveRecord(
  storedRecord: StoredRecord | undefined,
): storedRecord is StoredRecord & { recordJson: string } {
  return storedRecord !== undefined && storedRecord.recordJson !== null;
}

export async function getLiveRecord(
  database: RecordDatabase,
  key: RecordKey,
): Promise<StoredRecord> {
  const [storedRecord] = await database.getRecords([formatRecordKey(key)]);
  if (!isLiveRecord(storedRecord)) {
    throw new HttpError('notFound', `collection ${key.collection} has no record with id ${key.id}`);
  }
  return storedRecord;
}

export function convertToRemoteRecord(storedRecord: StoredRecord): RemoteRecord {
  const { collection, id, revision, recordJson, operationIds, sampleByteCount } = storedRecord;
  const record = recordJson === null ? null : JSON.parse(recordJson);
  return { collection, id, revision, record, operationIds, sampleByteCount };
}
