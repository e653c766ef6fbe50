import { pullChanges } from './pullChanges';
import { pushBatch, selectBatch } from './pushChanges';
import type { SyncContext } from './types';

/**
 * Sends each queued operation once. Only the pull after a push removes an entry from the queue, so
 * a lost reply takes the same path as a received one.
 */
export async function exchangeRecords(context: SyncContext): Promise<void> {
  const sentOperationIds = new Set<string>();
  let batch = selectBatch(context.replica, sentOperationIds);
  do {
    if (batch.length > 0) {
      await pushBatch(context, batch);
      batch.forEach(({ operationId }) => sentOperationIds.add(operationId));
    }
    await pullChanges(context);
    batch = selectBatch(context.replica, sentOperationIds);
  } while (batch.length > 0);
}
