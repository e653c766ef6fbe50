import type { StoreApi } from 'zustand/vanilla';
import type { RecordKey } from '../../domain/recordKey';
import type { Report, SyncState } from '../../domain/records';
import type { ReportFileExtension } from '../../domain/reportFiles';
import type { Clock } from '../../platform/clock';
import type { FileSystem } from '../../platform/fileSystem';
import type { AccountStorage } from '../../storage/accountStorage';
import type { RecordReplica } from '../../storage/records/recordReplica';
import type { QueuedChange, ReportFailure } from '../../storage/records/syncJournal';
import type { SyncApi } from './syncApi';

/** `error` is a temporary failure of the server or of the local storage. */
export type SyncPhase = 'idle' | 'syncing' | 'offline' | 'signInRequired' | 'error';
export type ConflictSide = 'local' | 'remote';

/** A member keeps its identity until its content changes. */
export interface SyncStatus {
  phase: SyncPhase;
  lastSyncedAt: string | null;
  /** Records with anything that the server lacks, including conflicts and refusals. */
  pendingCount: number;
  /** The sessions and the reports within `pendingCount`. */
  pendingRecordingCount: number;
  pendingReportCount: number;
  conflicts: QueuedChange[];
  refusals: QueuedChange[];
  /** Has no entry for a synced project. */
  projectSyncStates: ReadonlyMap<string, SyncState>;
  /** Lots with a completed session whose samples are not all on this device. */
  downloadingLotIds: string[];
}

export interface SyncService {
  statusStore: StoreApi<SyncStatus>;
  startSync(): void;
  /** Final: no request and no write follows it. */
  stopSync(): void;
  /** Resolves after an attempt to exchange the records. Files continue in the background. */
  syncNow(): Promise<void>;
  /** Resolves when no exchange of records or files is running. */
  waitUntilIdle(): Promise<void>;
  /** Whether this device has an unfinished recording in the subtree, which rules out its deletion. */
  hasOwnActiveSession(key: RecordKey): boolean;
  /** Takes an entry of `conflicts`. Returns false when that entry is outdated. */
  resolveConflict(shownChange: QueuedChange, keptSide: ConflictSide): boolean;
  retryRefusedChange(key: RecordKey): void;
  /** Reverts the record to `baseRecord`. */
  discardRefusedChange(key: RecordKey): void;
  /** Makes the map image local and, unless `lastExtension` is `png`, also the PDF. */
  downloadReport(report: Report, lastExtension?: ReportFileExtension): Promise<void>;
  /** Null unless the upload failed on this device. */
  getReportFailure(reportId: string): ReportFailure | null;
}

export interface SyncContext {
  clock: Clock;
  fileSystem: FileSystem;
  storage: AccountStorage;
  replica: RecordReplica;
  api: SyncApi;
  /** Call between an `await` and a write: the account may be signed out or deleted by then. */
  throwIfStopped(): void;
  onProgress(): void;
}
