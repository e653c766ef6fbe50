import type {
  Commit,
  RecordDatabase,
  SequenceGap,
  StoredRecord,
} from '../../functions/src/sync/types';
import type { FeedPosition } from '../../src/domain/api/syncRequests';
import { formatRecordKey } from '../../src/domain/recordKey';
import { createTaskQueue } from '../../src/platform/taskQueue';

export class FakeRecordDatabase implements RecordDatabase {
  /** In ascending order of `sequence`. */
  private readonly recordsByKey = new Map<string, StoredRecord>();
  private readonly obsoleteFileIds = new Set<string>();
  private readonly sequenceGaps: SequenceGap[] = [];
  private readonly enqueueCommit = createTaskQueue();
  private lastSequence = 0;
  private epoch = 0;

  async getFeedEnd(): Promise<FeedPosition> {
    return { epoch: this.epoch, cursor: this.lastSequence };
  }

  async setEpoch(epoch: number): Promise<void> {
    this.epoch = epoch;
  }

  async isInSequenceGap(sequence: number): Promise<boolean> {
    return this.sequenceGaps.some(
      gap => gap.firstSequence <= sequence && sequence <= gap.lastSequence,
    );
  }

  async getRecords(keys: string[]): Promise<StoredRecord[]> {
    return keys.flatMap(key => this.recordsByKey.get(key) ?? []);
  }

  async listChildRecords(parentKeys: string[]): Promise<StoredRecord[]> {
    return this.listAllRecords().filter(
      ({ parentKey }) => parentKey !== null && parentKeys.includes(parentKey),
    );
  }

  async listChangedRecords(afterSequence: number, maxCount: number): Promise<StoredRecord[]> {
    return this.listAllRecords()
      .filter(({ sequence }) => sequence > afterSequence)
      .slice(0, maxCount);
  }

  commitRecords<T extends Commit>(prepareCommit: (lastSequence: number) => Promise<T>): Promise<T> {
    return this.enqueueCommit(async () => {
      const commit = await prepareCommit(this.lastSequence);
      if (commit.records.length === 0) {
        return commit;
      }
      if (commit.sequenceGap !== undefined) {
        this.sequenceGaps.push(commit.sequenceGap);
      }
      this.lastSequence = commit.lastSequence;
      for (const record of commit.records) {
        this.recordsByKey.delete(formatRecordKey(record));
        this.recordsByKey.set(formatRecordKey(record), record);
      }
      commit.obsoleteFileIds.forEach(fileId => this.obsoleteFileIds.add(fileId));
      return commit;
    });
  }

  async listObsoleteFileIds(): Promise<string[]> {
    return Array.from(this.obsoleteFileIds);
  }

  async removeObsoleteFileId(fileId: string): Promise<void> {
    this.obsoleteFileIds.delete(fileId);
  }

  createCopy(): FakeRecordDatabase {
    const copy = new FakeRecordDatabase();
    this.recordsByKey.forEach((record, key) => copy.recordsByKey.set(key, record));
    this.obsoleteFileIds.forEach(fileId => copy.obsoleteFileIds.add(fileId));
    copy.sequenceGaps.push(...this.sequenceGaps);
    copy.lastSequence = this.lastSequence;
    copy.epoch = this.epoch;
    return copy;
  }

  /** Includes tombstones. */
  listAllRecords(): StoredRecord[] {
    return Array.from(this.recordsByKey.values());
  }
}
