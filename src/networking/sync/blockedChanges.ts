import type { RemoteRecord } from '../../domain/api/syncRequests';
import { formatRecordKey, type RecordKey } from '../../domain/recordKey';
import type { QueuedChange } from '../../storage/records/syncJournal';
import { applyRemoteRecord } from './applyRemoteRecord';
import { getRebaseOverrides } from './queuedChanges';
import type { ConflictSide, SyncContext } from './types';

export function hasOwnActiveSession({ replica, storage }: SyncContext, key: RecordKey): boolean {
  return replica.tree
    .listSessions(key)
    .some(
      ({ installationId, state }) =>
        installationId === storage.installationId && state !== 'completed',
    );
}

function keepLocalVersion(
  { replica }: SyncContext,
  change: QueuedChange,
  conflict: RemoteRecord,
): void {
  const baseCursor = replica.journal.getCursor();
  replica.queueChange(change, { ...getRebaseOverrides(conflict), kind: change.kind, baseCursor });
}

function acceptRemoteDeletion(context: SyncContext, change: QueuedChange): void {
  if (hasOwnActiveSession(context, change)) {
    throw new Error(`record ${formatRecordKey(change)} has a session that is not completed`);
  }
  context.replica.deleteLocalSubtree(change);
}

function keepRemoteVersion(context: SyncContext, change: QueuedChange, remote: RemoteRecord): void {
  const { replica } = context;
  const { journal, tree } = replica;
  const localLot = tree.tables.lots.getRecord(change.id);
  if (
    localLot &&
    remote.record &&
    'layerId' in remote.record &&
    !tree.tables.layers.getRecord(remote.record.layerId)
  ) {
    // The layer of the remote version is not on this device, so the lot stays in its own.
    const record = { ...remote.record, layerId: localLot.layerId };
    replica.putLocalRecord({ ...change, record }, getRebaseOverrides(remote));
    return;
  }
  if (change.kind === 'deletion') {
    // The descendants were removed from this device, and they precede the cursor.
    journal.resetCursor();
  }
  // After an interruption, the next pull applies the deferred record.
  journal.deferredRecords.setValue(change, remote);
  journal.queue.removeValue(change);
  applyRemoteRecord(context, remote);
}

/** Returns false, without a change, when a pull has replaced the conflict that the user saw. */
export function resolveConflict(
  context: SyncContext,
  shownChange: QueuedChange,
  keptSide: ConflictSide,
): boolean {
  const change = context.replica.journal.queue.getValue(shownChange);
  if (!change?.conflict || change.conflict.revision !== shownChange.conflict?.revision) {
    return false;
  }
  if (keptSide === 'local') {
    keepLocalVersion(context, change, change.conflict);
  } else if (change.conflict.record === null) {
    acceptRemoteDeletion(context, change);
  } else {
    keepRemoteVersion(context, change, change.conflict);
  }
  return true;
}

export function retryRefusedChange({ replica }: SyncContext, key: RecordKey): void {
  const change = replica.journal.queue.getValue(key);
  if (change?.refusal) {
    replica.queueChange(change, { kind: change.kind });
  }
}

/** Only an edit has a version to return to. A session would lose the link to its unsent samples. */
export function canDiscardChange({ collection, baseRecord }: QueuedChange): boolean {
  return baseRecord !== null && collection !== 'sessions';
}

export function discardRefusedChange(context: SyncContext, key: RecordKey): void {
  const change = context.replica.journal.queue.getValue(key);
  if (change?.refusal && canDiscardChange(change)) {
    const { collection, id, baseRevision: revision, baseRecord: record } = change;
    keepRemoteVersion(context, change, {
      collection,
      id,
      revision,
      record,
      operationIds: [],
      sampleByteCount: 0,
    });
  }
}
