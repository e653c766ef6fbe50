import { COLLECTION_NAMES } from '../../domain/collections';
import type { RecordKey } from '../../domain/recordKey';
import type { RecordReplica } from '../../storage/records/recordReplica';
import type { QueuedChange } from '../../storage/records/syncJournal';
import { resetUploadState } from './queuedChanges';
import type { SyncContext } from './types';

/** Each slice causes one calculation of the sync status, which reads the whole queue. */
const SLICE_RECORD_COUNT = 100;

const UNKNOWN_BASE_OVERRIDES: Partial<QueuedChange> = {
  baseRevision: 0,
  baseRecord: null,
  baseCursor: 0,
  conflict: null,
};

function requeueRecord(replica: RecordReplica, key: RecordKey): void {
  const change = replica.journal.queue.getValue(key);
  const record = replica.tree.getRecord(key);
  if (change?.kind === 'deletion') {
    replica.queueChange(change, { ...UNKNOWN_BASE_OVERRIDES, kind: 'deletion' });
  } else if (record !== undefined) {
    replica.putLocalRecord({ ...key, record: resetUploadState(record) }, UNKNOWN_BASE_OVERRIDES);
  }
}

/**
 * Queues every record as new, after a restore of the server. The next exchange uploads a record
 * that the server lacks, confirms an equal one and makes a different one a conflict.
 */
export async function requeueRecords(context: SyncContext): Promise<void> {
  const { clock, replica } = context;
  const { journal, tree } = replica;
  const keys: RecordKey[] = [
    ...journal.queue.listValues().filter(({ kind }) => kind === 'deletion'),
    ...COLLECTION_NAMES.flatMap(collection =>
      tree.tables[collection].listRecords().map(({ id }) => ({ collection, id })),
    ),
  ];
  journal.resetCursor();
  journal.deferredRecords.listValues().forEach(journal.deferredRecords.removeValue);
  for (let index = 0; index < keys.length; index += SLICE_RECORD_COUNT) {
    keys.slice(index, index + SLICE_RECORD_COUNT).forEach(key => requeueRecord(replica, key));
    await clock.yieldThread();
    context.throwIfStopped();
  }
}
