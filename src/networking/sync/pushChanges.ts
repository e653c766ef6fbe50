import { takeBatch, type OperationResult, type SyncOperation } from '../../domain/api/syncRequests';
import { COLLECTION_NAMES } from '../../domain/collections';
import { INVALID } from '../../domain/fieldSchemas';
import type { RecordReplica } from '../../storage/records/recordReplica';
import type { QueuedChange } from '../../storage/records/syncJournal';
import { ApiError } from '../ApiError';
import { isChangeBlocked } from './queuedChanges';
import { isOnServer } from './serverState';
import type { SyncContext } from './types';

/** Omits conflicts, refusals, and the changes whose parent cannot reach the server due to one. */
function listPushableChanges(replica: RecordReplica): QueuedChange[] {
  const { queue } = replica.journal;
  const changes = queue.listValues();
  const blockedChanges = new Set(
    changes
      .filter(isChangeBlocked)
      .flatMap(change => [
        change,
        ...(isOnServer(replica, change)
          ? []
          : replica.tree.listSubtree(change).map(queue.getValue)),
      ]),
  );
  return changes.filter(change => !blockedChanges.has(change));
}

/** The cascade of a deletion must not reach a lot that this device moved to another layer. */
function hasUnconfirmedMove({ journal }: RecordReplica, deletion: QueuedChange): boolean {
  return journal.queue
    .listValues()
    .some(
      change =>
        change.kind !== 'deletion' &&
        journal.serverStates.getValue(change)?.parentId === deletion.id,
    );
}

/** Parents precede their children. A deletion is its own batch: it can write thousands of tombstones. */
export function selectBatch(replica: RecordReplica, sentOperationIds: Set<string>): QueuedChange[] {
  const changes = listPushableChanges(replica).filter(
    ({ operationId }) => !sentOperationIds.has(operationId),
  );
  const puts = COLLECTION_NAMES.flatMap(name =>
    changes.filter(({ collection, kind }) => collection === name && kind !== 'deletion'),
  );
  if (puts.length > 0) {
    return takeBatch(puts, ({ record }) => JSON.stringify(record).length);
  }
  const deletion = changes.find(change => !hasUnconfirmedMove(replica, change));
  return deletion ? [deletion] : [];
}

function createOperation(change: QueuedChange): SyncOperation {
  const { operationId, collection, id, baseRevision, baseCursor, kind } = change;
  const record = kind === 'deletion' ? null : change.record;
  return { operationId, collection, id, baseRevision, baseCursor, record };
}

/** The other results need no action here: the next pull confirms or contradicts the operation. */
function saveResult(replica: RecordReplica, change: QueuedChange, result: OperationResult): void {
  const { queue } = replica.journal;
  if (queue.getValue(change) !== change) {
    return;
  }
  if (result.status === 'descendantConflict') {
    queue.setValue(change, { ...change, conflict: result.remoteRecord });
  } else if (result.status === 'refused') {
    if (change.kind === 'deletion' && !isOnServer(replica, change)) {
      queue.removeValue(change);
    } else {
      queue.setValue(change, { ...change, refusal: result.refusal });
    }
  }
}

export async function pushBatch(context: SyncContext, changes: QueuedChange[]): Promise<void> {
  try {
    const { results } = await context.api.pushRecords(changes.map(createOperation));
    changes.forEach((change, index) => saveResult(context.replica, change, results[index]));
  } catch (error) {
    if (!(error instanceof ApiError && error.kind === 'refused')) {
      throw error;
    }
    await isolateRefusal(context, changes);
  }
}

/** Bisects a request that the server refused as a whole. */
async function isolateRefusal(context: SyncContext, changes: QueuedChange[]): Promise<void> {
  if (changes.length === 1) {
    const refusal = { fieldPath: '', violation: INVALID };
    saveResult(context.replica, changes[0], { status: 'refused', refusal });
    return;
  }
  const middleIndex = Math.floor(changes.length / 2);
  await pushBatch(context, changes.slice(0, middleIndex));
  await pushBatch(context, changes.slice(middleIndex));
}
