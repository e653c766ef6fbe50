import type { Refusal, RemoteRecord } from '../../domain/api/syncRequests';
import type { RecordKey } from '../../domain/recordKey';
import type { AnyRecord } from '../../domain/records';
import type { KeyValueStore } from '../../platform/keyValueStore';
import { loadPersistentMap, type PersistentMap } from './persistentMap';
import type { KeyedRecord } from './recordTree';

const KEY_PREFIX = 'sync/v1/';
const CURSOR_KEY = `${KEY_PREFIX}cursor`;
const EPOCH_KEY = `${KEY_PREFIX}epoch`;
const LAST_SYNCED_AT_KEY = `${KEY_PREFIX}lastSyncedAt`;

/**
 * - `deletion`: also deletes the descendants, which have no queue entries of their own.
 * - `restoration`: uploads the record again after another device deleted its ancestor.
 */
type ChangeKind = 'edit' | 'deletion' | 'restoration';

/** The unconfirmed changes of one record. A deletion keeps the deleted version in `record`. */
export interface QueuedChange extends KeyedRecord {
  kind: ChangeKind;
  operationId: string;
  /** Operations that this one replaced. The server may have applied them. */
  supersededOperationIds: string[];
  baseRevision: number;
  /** The version at `baseRevision`. Null for a new or restored record. */
  baseRecord: AnyRecord | null;
  baseCursor: number;
  /** The concurrent server version, until the user chooses one. */
  conflict: RemoteRecord | null;
  refusal: Refusal | null;
}

/** What the latest pull reported about a record. */
interface ServerState {
  revision: number;
  isDeleted: boolean;
  parentId: string | null;
  /** Whether this device created or restored the record. */
  isLocalOrigin: boolean;
}

/** A session whose local and uploaded sample files can differ in length. */
export interface SampleTransfer extends RecordKey {
  remoteByteCount: number;
  /** True once both files of a paused session are equal, until the next pull of the session. */
  isSuspended?: boolean;
}

export type ReportFailure = 'fileMissing' | 'fileTooLarge';

/** The durable state of sync. */
export interface SyncJournal {
  queue: PersistentMap<QueuedChange>;
  serverStates: PersistentMap<ServerState>;
  /** Pulled records whose parent is not on this device. */
  deferredRecords: PersistentMap<RemoteRecord>;
  sampleTransfers: PersistentMap<SampleTransfer>;
  reportFailures: PersistentMap<ReportFailure>;
  getLastSyncedAt(): string | null;
  setLastSyncedAt(timestamp: string): void;
  /** The epoch of the server to which the cursor and all revisions belong. */
  getEpoch(): number;
  setEpoch(epoch: number): void;
  getCursor(): number;
  /** The returned function stores a cursor, unless `resetCursor` was called in between. */
  beginCursorUpdate(): (cursor: number) => void;
  /** Makes the next pull fetch every record again. */
  resetCursor(): void;
}

export function loadSyncJournal(store: KeyValueStore, storedKeys: string[]): SyncJournal {
  let resetCount = 0;

  function loadMap<T>(name: string): PersistentMap<T> {
    return loadPersistentMap(store, `${KEY_PREFIX}${name}/`, storedKeys);
  }

  return {
    queue: loadMap('queue'),
    serverStates: loadMap('serverStates'),
    deferredRecords: loadMap('deferredRecords'),
    sampleTransfers: loadMap('sampleTransfers'),
    reportFailures: loadMap('reportFailures'),
    getLastSyncedAt: () => store.getString(LAST_SYNCED_AT_KEY) ?? null,
    setLastSyncedAt: timestamp => store.setString(LAST_SYNCED_AT_KEY, timestamp),
    getEpoch: () => Number(store.getString(EPOCH_KEY) ?? 0),
    setEpoch: epoch => store.setString(EPOCH_KEY, String(epoch)),
    getCursor: () => Number(store.getString(CURSOR_KEY) ?? 0),
    beginCursorUpdate() {
      const initialResetCount = resetCount;
      return cursor => {
        if (resetCount === initialResetCount) {
          store.setString(CURSOR_KEY, String(cursor));
        }
      };
    },
    resetCursor() {
      store.removeKey(CURSOR_KEY);
      resetCount++;
    },
  };
}
