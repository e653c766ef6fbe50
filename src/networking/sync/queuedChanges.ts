import type { RemoteRecord } from '../../domain/api/syncRequests';
import type { AnyRecord } from '../../domain/records';
import type { QueuedChange } from '../../storage/records/syncJournal';

export function isChangeApplied(change: QueuedChange, remote: RemoteRecord): boolean {
  return remote.operationIds.includes(change.operationId);
}

/** Whether `remote` is the result of an earlier operation that `change` replaced. */
export function isSupersededVersion(change: QueuedChange, remote: RemoteRecord): boolean {
  return change.supersededOperationIds.some(
    operationId => operationId === remote.operationIds.at(-1),
  );
}

/** The members that make a queued change replace `remote`. */
export function getRebaseOverrides(remote: RemoteRecord): Partial<QueuedChange> {
  return { baseRevision: remote.revision, baseRecord: remote.record, conflict: null };
}

export function isChangeBlocked({ conflict, refusal }: QueuedChange): boolean {
  return conflict !== null || refusal !== null;
}

/** For a record that is queued again because the server lost it, together with its files. */
export function resetUploadState(record: AnyRecord): AnyRecord {
  return 'uploadState' in record ? { ...record, remoteKey: null, uploadState: 'pending' } : record;
}
