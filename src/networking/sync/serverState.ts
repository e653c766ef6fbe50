import type { RemoteRecord } from '../../domain/api/syncRequests';
import { getParentId } from '../../domain/collections';
import type { RecordKey } from '../../domain/recordKey';
import type { RecordReplica } from '../../storage/records/recordReplica';

export function isOnServer({ journal }: RecordReplica, key: RecordKey): boolean {
  return journal.serverStates.getValue(key)?.isDeleted === false;
}

export function isNewRevision({ journal }: RecordReplica, remote: RemoteRecord): boolean {
  return journal.serverStates.getValue(remote)?.revision !== remote.revision;
}

/** Whether this device created or restored the record, and therefore has to upload its files. */
export function isLocalOrigin(replica: RecordReplica, key: RecordKey): boolean {
  const { queue, serverStates } = replica.journal;
  return isOnServer(replica, key)
    ? serverStates.getValue(key)?.isLocalOrigin === true
    : queue.getValue(key) !== undefined;
}

/** Call before removing the queue entry that `remote` confirms. */
export function saveServerState(replica: RecordReplica, remote: RemoteRecord): void {
  const { serverStates, sampleTransfers } = replica.journal;
  const isDeleted = remote.record === null;
  serverStates.setValue(remote, {
    revision: remote.revision,
    isDeleted,
    parentId: remote.record && getParentId(remote.record),
    isLocalOrigin: isLocalOrigin(replica, remote),
  });
  if (remote.collection === 'sessions' && !isDeleted && replica.tree.getRecord(remote)) {
    sampleTransfers.setValue(remote, {
      collection: 'sessions',
      id: remote.id,
      remoteByteCount: remote.sampleByteCount,
    });
  }
}
