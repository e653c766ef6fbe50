import type { RemoteRecord } from '../../domain/api/syncRequests';
import { COLLECTION_NAMES } from '../../domain/collections';
import { isRecordId } from '../../domain/fieldSchemas';
import { createTimeSlicer } from '../../platform/timeSlicer';
import { applyRemoteRecord, mustDeferRecord } from './applyRemoteRecord';
import { requeueRecords } from './requeueRecords';
import type { SyncContext } from './types';

/** Ids become file names. A collection is unknown when a newer version of the app added it. */
function isUsableRecord({ collection, id, record }: RemoteRecord): boolean {
  return COLLECTION_NAMES.includes(collection) && isRecordId(id) && (record?.id ?? id) === id;
}

async function applyPage(context: SyncContext, page: RemoteRecord[]): Promise<void> {
  const { deferredRecords } = context.replica.journal;
  const yieldWhenDue = createTimeSlicer(context.clock);
  let remoteRecords = page.filter(isUsableRecord);
  do {
    for (const remote of remoteRecords) {
      applyRemoteRecord(context, remote);
      await yieldWhenDue();
      context.throwIfStopped();
    }
    remoteRecords = deferredRecords
      .listValues()
      .filter(remote => !mustDeferRecord(context, remote));
  } while (remoteRecords.length > 0);
}

export async function pullChanges(context: SyncContext): Promise<void> {
  const { journal } = context.replica;
  let hasMore = true;
  while (hasMore) {
    const saveCursor = journal.beginCursorUpdate();
    const page = await context.api.pullRecords();
    if (page.epoch !== journal.getEpoch()) {
      await requeueRecords(context);
      journal.setEpoch(page.epoch);
    }
    await applyPage(context, page.remoteRecords);
    saveCursor(page.cursor);
    context.onProgress();
    hasMore = page.hasMore || journal.getCursor() !== page.cursor;
  }
}
