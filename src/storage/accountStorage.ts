import type { KeyValueStore } from '../platform/keyValueStore';
import type { CompactionService } from './compaction/types';
import type { RecordRepository } from './records/recordRepository';
import type { SampleStore } from './samples/types';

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
}
