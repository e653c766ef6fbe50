import type { RemoteRecord } from '../../domain/api/syncRequests';
import type { RecordKey } from '../../domain/recordKey';
import type { RecordReplica } from '../../storage/records/recordReplica';
import type { KeyedRecord } from '../../storage/records/recordTree';
import type { QueuedChange } from '../../storage/records/syncJournal';
import {
  getRebaseOverrides,
  isChangeApplied,
  isSupersededVersion,
  resetUploadState,
} from './queuedChanges';
import { isLocalOrigin, saveServerState } from './serverState';

function hasUnsyncedWork(replica: RecordReplica, key: RecordKey): boolean {
  const { queue, sampleTransfers } = replica.journal;
  const change = queue.getValue(key);
  if (change === undefined) {
    return sampleTransfers.getValue(key) !== undefined && isLocalOrigin(replica, key);
  }
  const isUploadStateChange = key.collection === 'reports' && change.baseRecord !== null;
  return !isUploadStateChange;
}

/** Makes the deletion one conflict at the root, and queues the descendants behind it. */
function retainSubtree(
  replica: RecordReplica,
  subtree: KeyedRecord[],
  tombstone: RemoteRecord,
): void {
  for (const target of subtree) {
    const conflict = replica.journal.queue.getValue(target)?.conflict;
    const overrides: Partial<QueuedChange> =
      target.collection === tombstone.collection
        ? { conflict: tombstone }
        : { ...(conflict?.record === null && getRebaseOverrides(conflict)), kind: 'restoration' };
    replica.putLocalRecord({ ...target, record: resetUploadState(target.record) }, overrides);
  }
}

/** The queue entry of a session also stands for its samples, which no operation confirms. */
function isChangeSettled(change: QueuedChange, tombstone: RemoteRecord): boolean {
  return (
    change.kind === 'deletion' ||
    (change.collection !== 'sessions' && isChangeApplied(change, tombstone))
  );
}

function canReplaceTombstone(change: QueuedChange, tombstone: RemoteRecord): boolean {
  return (
    change.kind === 'restoration' ||
    change.collection === 'machines' ||
    isSupersededVersion(change, tombstone)
  );
}

function removeOrRetainSubtree(replica: RecordReplica, tombstone: RemoteRecord): void {
  const subtree = replica.tree.listSubtree(tombstone);
  if (subtree.some(key => hasUnsyncedWork(replica, key))) {
    retainSubtree(replica, subtree, tombstone);
  } else {
    replica.removeSubtree(tombstone);
  }
}

/** Applies a deletion from the server, unless it would destroy work that only this device has. */
export function applyTombstone(replica: RecordReplica, tombstone: RemoteRecord): void {
  const { queue } = replica.journal;
  const change = queue.getValue(tombstone);
  if (change === undefined || isChangeSettled(change, tombstone)) {
    queue.removeValue(tombstone);
    removeOrRetainSubtree(replica, tombstone);
  } else if (tombstone.revision > change.baseRevision) {
    if (canReplaceTombstone(change, tombstone)) {
      replica.queueChange(change, getRebaseOverrides(tombstone));
    } else {
      removeOrRetainSubtree(replica, tombstone);
    }
  }
  saveServerState(replica, tombstone);
}
