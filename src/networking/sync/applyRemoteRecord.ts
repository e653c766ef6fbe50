import type { RemoteRecord } from '../../domain/api/syncRequests';
import { listChildCollections } from '../../domain/collections';
import { getParentKey } from '../../domain/recordKey';
import type { AnyRecord, Session } from '../../domain/records';
import type { RecordReplica } from '../../storage/records/recordReplica';
import type { QueuedChange } from '../../storage/records/syncJournal';
import { applyTombstone } from './applyTombstone';
import { hasEqualFields, mergeRecords, mergeSessions } from './mergeRecords';
import { getRebaseOverrides, isChangeApplied, isSupersededVersion } from './queuedChanges';
import { isNewRevision, isOnServer, saveServerState } from './serverState';
import type { SyncContext } from './types';

const LAYOUT_FIELD_NAMES = ['mode', 'laneCount', 'laneWidthM'] as const;

type LiveRemoteRecord = RemoteRecord & { record: AnyRecord };

/** Stores `record` as the successor of `remote`, and queues it when the two differ. */
function storeVersion({ replica }: SyncContext, remote: LiveRemoteRecord, record: AnyRecord): void {
  if (record === remote.record || hasEqualFields(record, remote.record)) {
    replica.putRemoteRecord(remote, () => saveServerState(replica, remote));
  } else {
    replica.putLocalRecord({ ...remote, record }, getRebaseOverrides(remote));
    saveServerState(replica, remote);
  }
}

/** Only the recording device knows whether it still appends to a session. */
function correctOwnSession({ replica }: SyncContext, remote: Session): Session {
  const local = replica.tree.tables.sessions.getRecord(remote.id);
  const isCompleted = remote.state === 'completed';
  if (local === undefined) {
    // Only a completed session can have been removed from this device.
    return isCompleted ? remote : { ...remote, state: 'completed', endedAt: remote.updatedAt };
  }
  return isCompleted === (local.state === 'completed') ? remote : mergeSessions(local, remote);
}

/** Prepares the return of a record that this device removed but the server still has. */
function resetRemovedRecord(replica: RecordReplica, remote: RemoteRecord): void {
  const { journal } = replica;
  if (isNewRevision(replica, remote) && listChildCollections(remote.collection).length > 0) {
    // Its unchanged descendants were removed with it, and they precede the cursor.
    journal.resetCursor();
  }
  journal.serverStates.removeValue(remote);
}

function adoptRemoteVersion(context: SyncContext, remote: LiveRemoteRecord): void {
  const { replica, storage } = context;
  const { record } = remote;
  if (replica.tree.getRecord(remote) === undefined && isOnServer(replica, remote)) {
    resetRemovedRecord(replica, remote);
  }
  const isOwnSession =
    'installationId' in record && record.installationId === storage.installationId;
  storeVersion(context, remote, isOwnSession ? correctOwnSession(context, record) : record);
}

function reconcileVersions(
  context: SyncContext,
  remote: LiveRemoteRecord,
  change: QueuedChange,
): void {
  const { replica, storage } = context;
  const isDeletion = change.kind === 'deletion';
  // Machines and reports change without the user, which must not block their deletion.
  const isRemoteChangeAutomatic = ['machines', 'reports'].includes(change.collection);
  if (isSupersededVersion(change, remote) || (isDeletion && isRemoteChangeAutomatic)) {
    replica.queueChange(change, { ...getRebaseOverrides(remote), kind: change.kind });
    return;
  }
  const mergedRecord = isDeletion
    ? null
    : mergeRecords(change, remote.record, storage.installationId);
  if (mergedRecord === null) {
    replica.journal.queue.setValue(change, { ...change, conflict: remote, refusal: null });
  } else {
    storeVersion(context, remote, mergedRecord);
  }
}

/** Another device can change the layout of a lot before it learns of the first session. */
function invalidatesOwnRecording(
  { replica, storage }: SyncContext,
  remote: LiveRemoteRecord,
): boolean {
  const localLot = replica.tree.tables.lots.getRecord(remote.id);
  const { record } = remote;
  return (
    localLot !== undefined &&
    'layerId' in record &&
    isNewRevision(replica, remote) &&
    LAYOUT_FIELD_NAMES.some(name => record[name] !== localLot[name]) &&
    replica.tree
      .listSessions(remote)
      .some(({ installationId }) => installationId === storage.installationId)
  );
}

function applyLiveRecord(context: SyncContext, remote: LiveRemoteRecord): void {
  const { replica } = context;
  const change = replica.journal.queue.getValue(remote);
  const localRecord = replica.tree.getRecord(remote);
  if (change !== undefined && !isChangeApplied(change, remote)) {
    saveServerState(replica, remote);
    if (remote.revision > change.baseRevision) {
      reconcileVersions(context, remote, change);
    }
  } else if (localRecord && invalidatesOwnRecording(context, remote)) {
    replica.queueChange({ ...remote, record: localRecord }, { conflict: remote });
    saveServerState(replica, remote);
  } else {
    adoptRemoteVersion(context, remote);
  }
}

/**
 * The feed is ordered by last change, so a child can arrive before its parent. A concurrent local
 * change does not wait for the parent: the conflict has to reach the user.
 */
export function mustDeferRecord({ replica }: SyncContext, remote: RemoteRecord): boolean {
  const parentKey = remote.record && getParentKey(remote.collection, remote.record);
  if (parentKey === null || replica.tree.getRecord(parentKey) !== undefined) {
    return false;
  }
  const change = replica.journal.queue.getValue(remote);
  return change === undefined || isChangeApplied(change, remote);
}

/** Reconciles a pulled record with the local one. It is idempotent, so a pull can be repeated. */
export function applyRemoteRecord(context: SyncContext, remote: RemoteRecord): void {
  const { journal } = context.replica;
  const { record } = remote;
  if (mustDeferRecord(context, remote)) {
    journal.deferredRecords.setValue(remote, remote);
    journal.queue.removeValue(remote);
    return;
  }
  if (record === null) {
    applyTombstone(context.replica, remote);
  } else {
    applyLiveRecord(context, { ...remote, record });
  }
  journal.deferredRecords.removeValue(remote);
}
