import { getParentId } from '../../domain/collections';
import type { RecordKey } from '../../domain/recordKey';
import type { KeyValueStore } from '../../platform/keyValueStore';
import { createEmitter, type Unsubscribe } from '../../platform/subscription';
import { generateId } from '../generateId';
import { loadRecordTree, type KeyedRecord, type RecordTree } from './recordTree';
import { loadSyncJournal, type QueuedChange, type SyncJournal } from './syncJournal';

export interface RecordChange extends RecordKey {
  isDeleted: boolean;
}

/**
 * The records with their sync queue. The key-value store has no transactions, so the queue is a
 * write-ahead log: an entry is written before its record, and replayed after a restart.
 */
export interface RecordReplica {
  tree: RecordTree;
  journal: SyncJournal;
  /** Queues a new operation for the record and keeps the other members of an existing entry. */
  queueChange(target: KeyedRecord, overrides?: Partial<QueuedChange>): void;
  putLocalRecord(target: KeyedRecord, overrides?: Partial<QueuedChange>): void;
  deleteLocalSubtree(root: RecordKey): void;
  /** Replaces the local version and its queue entry. `beforeDequeue` runs once it is durable. */
  putRemoteRecord(target: KeyedRecord, beforeDequeue: () => void): void;
  /** Removes the records and their queue entries without queuing a deletion. */
  removeSubtree(root: RecordKey): void;
  watchChanges(listener: (change: RecordChange) => void): Unsubscribe;
  watchQueuedChanges(listener: () => void): Unsubscribe;
}

export function loadRecordReplica(store: KeyValueStore): RecordReplica {
  const storedKeys = store.listKeys();
  const tree = loadRecordTree(store, storedKeys);
  const journal = loadSyncJournal(store, storedKeys);
  const { queue } = journal;
  const changeEmitter = createEmitter<RecordChange>();
  const queueEmitter = createEmitter<void>();

  function queueChange(target: KeyedRecord, overrides?: Partial<QueuedChange>): void {
    const previous = queue.getValue(target);
    queue.setValue(target, {
      collection: target.collection,
      id: target.id,
      kind: previous?.kind === 'restoration' ? 'restoration' : 'edit',
      record: target.record,
      operationId: generateId(),
      supersededOperationIds: previous
        ? [...previous.supersededOperationIds, previous.operationId]
        : [],
      baseRevision: previous?.baseRevision ?? journal.serverStates.getValue(target)?.revision ?? 0,
      baseRecord: previous ? previous.baseRecord : (tree.getRecord(target) ?? null),
      baseCursor: previous?.baseCursor ?? 0,
      conflict: previous?.conflict ?? null,
      refusal: null,
      ...overrides,
    });
    queueEmitter.emitEvent();
  }

  function putLocalRecord(target: KeyedRecord, overrides?: Partial<QueuedChange>): void {
    const { collection, id } = target;
    const previous = queue.getValue(target);
    queueChange(target, overrides);
    try {
      tree.putRecord(target);
    } catch (error) {
      // The caller reports a failed save, so the change must not reach other devices.
      if (previous) {
        queue.setValue(target, previous);
      } else {
        queue.removeValue(target);
      }
      throw error;
    }
    changeEmitter.emitEvent({ collection, id, isDeleted: false });
  }

  function hasOtherParentOnServer(target: KeyedRecord): boolean {
    const serverState = journal.serverStates.getValue(target);
    return serverState?.isDeleted === false && serverState.parentId !== getParentId(target.record);
  }

  function removeSubtree(root: RecordKey): void {
    const subtree = tree.listSubtree(root);
    if (subtree.some(hasOtherParentOnServer)) {
      // A lot in another layer outlives the deletion on the server, so it has to be pulled again.
      journal.resetCursor();
    }
    for (const { collection, id } of subtree) {
      tree.tables[collection].removeRecord(id);
      if (queue.getValue({ collection, id })?.kind !== 'deletion') {
        queue.removeValue({ collection, id });
      }
      journal.sampleTransfers.removeValue({ collection, id });
      journal.reportFailures.removeValue({ collection, id });
      changeEmitter.emitEvent({ collection, id, isDeleted: true });
    }
  }

  /** A pending deletion or a conflict below `root` hides pulled changes from the user. */
  function getSeenCursor(root: RecordKey): number {
    const subtreeIds = new Set<unknown>(tree.listSubtree(root).map(({ id }) => id));
    const cursors = queue.listValues().flatMap(({ kind, record, baseCursor, conflict }) => {
      const isInSubtree = subtreeIds.has(getParentId(record));
      const isMovedOut =
        !isInSubtree && conflict?.record && subtreeIds.has(getParentId(conflict.record));
      if (kind === 'deletion' && (isInSubtree || isMovedOut)) {
        return baseCursor;
      }
      return isMovedOut ? conflict.revision - 1 : [];
    });
    return Math.min(journal.getCursor(), ...cursors);
  }

  function deleteLocalSubtree({ collection, id }: RecordKey): void {
    const record = tree.getRecord({ collection, id });
    if (record === undefined) {
      return;
    }
    const root = { collection, id, record };
    const conflict = queue.getValue(root)?.conflict;
    queueChange(root, {
      kind: 'deletion',
      baseCursor: getSeenCursor(root),
      conflict: conflict?.record ? conflict : null,
    });
    removeSubtree(root);
  }

  function replayQueue(): void {
    const changes = queue.listValues();
    changes.filter(change => change.kind !== 'deletion').forEach(tree.putRecord);
    changes.filter(change => change.kind === 'deletion').forEach(removeSubtree);
  }

  replayQueue();
  return {
    tree,
    journal,
    queueChange,
    putLocalRecord,
    deleteLocalSubtree,
    putRemoteRecord({ collection, id, record }, beforeDequeue) {
      const isChanged = tree.putRecord({ collection, id, record });
      beforeDequeue();
      queue.removeValue({ collection, id });
      if (isChanged) {
        changeEmitter.emitEvent({ collection, id, isDeleted: false });
      }
    },
    removeSubtree,
    watchChanges: changeEmitter.addListener,
    watchQueuedChanges: queueEmitter.addListener,
  };
}
