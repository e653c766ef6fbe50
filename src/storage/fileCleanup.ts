import type { CollectionName } from '../domain/records';
import type { Unsubscribe } from '../platform/subscription';
import type { AccountStorage } from './accountStorage';

type RemoveFile = (recordId: string) => Promise<void>;

/**
 * Removes the file of each record of `collection` that is deleted. A removal that fails or is
 * interrupted is repeated at the next start.
 */
export function startFileCleanup(
  { repository, keyValueStore }: Pick<AccountStorage, 'repository' | 'keyValueStore'>,
  collection: CollectionName,
  removeFile: RemoveFile,
): Unsubscribe {
  const keyPrefix = `pendingFileRemovals/${collection}/`;

  async function completeRemoval(recordId: string): Promise<void> {
    // The resolution of a sync conflict can restore a deleted record.
    if (repository.getRecord(collection, recordId) === undefined) {
      await removeFile(recordId);
    }
    keyValueStore.removeKey(keyPrefix + recordId);
  }

  async function startRemoval(recordId: string): Promise<void> {
    try {
      keyValueStore.setString(keyPrefix + recordId, recordId);
    } finally {
      // The write fails on a full disk, which is when the removal matters most.
      await completeRemoval(recordId);
    }
  }

  keyValueStore
    .listKeys()
    .filter(key => key.startsWith(keyPrefix))
    .forEach(key => completeRemoval(key.slice(keyPrefix.length)).catch(() => undefined));
  return repository.watchChanges(change => {
    if (change.collection === collection && change.isDeleted) {
      startRemoval(change.id).catch(() => undefined);
    }
  });
}
