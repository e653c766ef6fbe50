import type { KeyValueStore } from '../platform/keyValueStore';
import type { PlatformServices } from '../platform/platformServices';
import { createCompactionService } from './compaction/compactionService';
import { createGridCache } from './compaction/gridCache';
import type { CompactionService } from './compaction/types';
import { startFileCleanup } from './fileCleanup';
import { generateId } from './generateId';
import { createRecordRepository, type RecordRepository } from './records/recordRepository';
import { createSampleStore } from './samples/sampleStore';
import type { SampleStore } from './samples/types';

const INSTALLATION_ID_KEY = 'installationId';

export type StoragePlatform = Pick<PlatformServices, 'clock' | 'fileSystem' | 'openKeyValueStore'>;

/** The local data of one account. */
export interface AccountStorage {
  userId: string;
  /** Identifies this account on this device. */
  installationId: string;
  /** `FileSystem` path of the directory that contains every file of the account. */
  accountDirectory: string;
  keyValueStore: KeyValueStore;
  repository: RecordRepository;
  sampleStore: SampleStore;
  compactionService: CompactionService;
  /** Final. Resolves when the cache files that are being written are complete. */
  stopBackgroundWork(): Promise<void>;
}

/** Safe as a file name for any `userId`. */
function getAccountName(userId: string): string {
  return `account-${encodeURIComponent(userId)}`;
}

function loadInstallationId(keyValueStore: KeyValueStore): string {
  let installationId = keyValueStore.getString(INSTALLATION_ID_KEY);
  if (installationId === undefined) {
    installationId = generateId();
    keyValueStore.setString(INSTALLATION_ID_KEY, installationId);
  }
  return installationId;
}

export function createAccountStorage(platform: StoragePlatform, userId: string): AccountStorage {
  const { clock, fileSystem } = platform;
  const accountDirectory = getAccountName(userId);
  const keyValueStore = platform.openKeyValueStore(getAccountName(userId));
  const installationId = loadInstallationId(keyValueStore);
  const repository = createRecordRepository({ keyValueStore, clock });
  const dependencies = {
    clock,
    fileSystem,
    accountDirectory,
    keyValueStore,
    repository,
    isLocalSession: (sessionId: string) =>
      repository.getRecord('sessions', sessionId)?.installationId === installationId,
  };
  const sampleStore = createSampleStore(dependencies);
  const gridCache = createGridCache({ ...dependencies, sampleStore });
  const compactionService = createCompactionService({ ...dependencies, sampleStore, gridCache });
  const stopSampleCleanup = startFileCleanup(dependencies, 'sessions', sampleStore.removeSession);
  const stopCacheCleanup = startFileCleanup(dependencies, 'lots', gridCache.removeSnapshot);

  return {
    userId,
    installationId,
    accountDirectory,
    keyValueStore,
    repository,
    sampleStore,
    compactionService,
    stopBackgroundWork() {
      stopSampleCleanup();
      stopCacheCleanup();
      compactionService.stopService();
      return gridCache.waitUntilIdle();
    },
  };
}

/** The storage of the account must be stopped. */
export async function deleteAccountStorage(
  platform: Pick<StoragePlatform, 'fileSystem' | 'openKeyValueStore'>,
  userId: string,
): Promise<void> {
  platform.openKeyValueStore(getAccountName(userId)).removeAllKeys();
  await platform.fileSystem.removePath(getAccountName(userId));
}
