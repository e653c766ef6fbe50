import { formatRecordKey } from '../../../src/domain/recordKey';
import type { CollectionName } from '../../../src/domain/records';
import { REPORT_FILE_EXTENSIONS } from '../../../src/domain/reportFiles';
import { HttpError } from '../http/HttpError';
import { isLiveRecord } from './storedRecords';
import type { FileStore, StoredRecord, UserData } from './types';

export const SAMPLE_FILE_EXTENSION = 'samples';

const FILE_EXTENSIONS: Partial<Record<CollectionName, readonly string[]>> = {
  sessions: [SAMPLE_FILE_EXTENSION],
  reports: REPORT_FILE_EXTENSIONS,
};

/** A restored record gets new file ids, so a late removal of its former files cannot affect it. */
export function getFileId(owner: StoredRecord, extension: string): string {
  return `${formatRecordKey(owner)}.${owner.firstRevision}.${extension}`;
}

export function listFileIds(owner: StoredRecord): string[] {
  return (FILE_EXTENSIONS[owner.collection] ?? []).map(extension => getFileId(owner, extension));
}

/** Call after writing a part. When a deletion overlapped the write, removes the file and throws. */
export async function reloadFileOwner(
  { database, fileStore }: UserData,
  owner: StoredRecord,
  fileId: string,
): Promise<StoredRecord> {
  const [currentOwner] = await database.getRecords([formatRecordKey(owner)]);
  if (isLiveRecord(currentOwner) && currentOwner.firstRevision === owner.firstRevision) {
    return currentOwner;
  }
  await fileStore.removeFile(fileId);
  throw new HttpError('notFound', `record ${formatRecordKey(owner)} was deleted during the upload`);
}

/** Reads from `byteOffset` to the last end of a part that is within `maxByteCount`. */
export async function readFileRange(
  fileStore: FileStore,
  fileId: string,
  byteOffset: number,
  maxByteCount: number,
): Promise<Uint8Array> {
  const parts = await fileStore.listParts(fileId, byteOffset, byteOffset + maxByteCount);
  const rangeBytes = new Uint8Array((parts.at(-1)?.endOffset ?? byteOffset) - byteOffset);
  for (const { endOffset, bytes } of parts) {
    const endIndex = endOffset - byteOffset;
    const bytesInRange = bytes.subarray(-endIndex);
    rangeBytes.set(bytesInRange, endIndex - bytesInRange.length);
  }
  return rangeBytes;
}

/** An id stays listed until its file is removed, so the next call completes an interrupted one. */
export async function removeObsoleteFiles({ database, fileStore }: UserData): Promise<void> {
  for (const fileId of await database.listObsoleteFileIds()) {
    await fileStore.removeFile(fileId);
    await database.removeObsoleteFileId(fileId);
  }
}
