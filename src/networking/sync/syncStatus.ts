import { shallow } from 'zustand/vanilla/shallow';
import type { AnyRecord, SyncState } from '../../domain/records';
import type { RecordReplica } from '../../storage/records/recordReplica';
import type { KeyedRecord } from '../../storage/records/recordTree';
import { listPendingReports } from '../reports/uploadReports';
import { isLocalOrigin } from './serverState';
import type { SyncScheduler } from './syncScheduler';
import { listTransferSessions } from './transferSamples';
import type { SyncStatus } from './types';

export function getProjectSyncState(status: SyncStatus, projectId: string): SyncState {
  return status.projectSyncStates.get(projectId) ?? 'synced';
}

function findProjectId({ tree }: RecordReplica, record: AnyRecord): string | undefined {
  if ('lotId' in record) {
    return tree.tables.lots.getRecord(record.lotId)?.projectId;
  }
  if ('projectId' in record) {
    return record.projectId;
  }
  return 'ownerId' in record ? record.id : undefined;
}

function getProjectSyncStates(
  replica: RecordReplica,
  pendingRecords: KeyedRecord[],
  conflicts: KeyedRecord[],
): ReadonlyMap<string, SyncState> {
  const syncStates = new Map<string, SyncState>();
  function markProject(record: AnyRecord, syncState: SyncState): void {
    const projectId = findProjectId(replica, record);
    if (projectId !== undefined) {
      syncStates.set(projectId, syncState);
    }
  }
  pendingRecords.forEach(({ record }) => markProject(record, 'local'));
  conflicts.forEach(({ record }) => markProject(record, 'conflict'));
  return syncStates;
}

function reuseIfEqual<T>(value: T, previousValue: T | undefined): T {
  return previousValue !== undefined && shallow(value, previousValue) ? previousValue : value;
}

/** Each record that has a queued change or a file that this device has to upload. */
function listPendingRecords(replica: RecordReplica): KeyedRecord[] {
  const { queue, sampleTransfers } = replica.journal;
  const fileOwners = [
    ...listTransferSessions(replica).map<KeyedRecord>(record => ({
      collection: 'sessions',
      id: record.id,
      record,
    })),
    ...listPendingReports(replica).map<KeyedRecord>(record => ({
      collection: 'reports',
      id: record.id,
      record,
    })),
  ];
  return [
    ...queue.listValues(),
    ...fileOwners.filter(
      key =>
        isLocalOrigin(replica, key) &&
        !queue.getValue(key) &&
        !sampleTransfers.getValue(key)?.isSuspended,
    ),
  ];
}

function listDownloadingLotIds(replica: RecordReplica): string[] {
  const sessions = listTransferSessions(replica).filter(
    ({ id, state }) =>
      state === 'completed' && !isLocalOrigin(replica, { collection: 'sessions', id }),
  );
  return Array.from(new Set(sessions.map(({ lotId }) => lotId)));
}

/** Reads only the pending work, never all lots or any file of the account. */
export function calculateSyncStatus(
  replica: RecordReplica,
  scheduler: SyncScheduler,
  previous?: SyncStatus,
): SyncStatus {
  const changes = replica.journal.queue.listValues();
  const conflicts = changes.filter(({ conflict }) => conflict !== null);
  const refusals = changes.filter(({ refusal }) => refusal !== null);
  const pendingRecords = listPendingRecords(replica);
  const downloadingLotIds = listDownloadingLotIds(replica);
  const hasWork =
    pendingRecords.length > conflicts.length + refusals.length || downloadingLotIds.length > 0;
  return {
    phase: scheduler.getPhase(hasWork),
    lastSyncedAt: replica.journal.getLastSyncedAt(),
    pendingCount: pendingRecords.length,
    pendingRecordingCount: pendingRecords.filter(({ collection }) => collection === 'sessions')
      .length,
    pendingReportCount: pendingRecords.filter(({ collection }) => collection === 'reports').length,
    conflicts: reuseIfEqual(conflicts, previous?.conflicts),
    refusals: reuseIfEqual(refusals, previous?.refusals),
    projectSyncStates: reuseIfEqual(
      getProjectSyncStates(replica, pendingRecords, conflicts),
      previous?.projectSyncStates,
    ),
    downloadingLotIds: reuseIfEqual(downloadingLotIds, previous?.downloadingLotIds),
  };
}
