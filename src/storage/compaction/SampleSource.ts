import type { Pass } from '../../domain/grid/Tile';
import type { Sample } from '../../domain/sample';
import { findRunEndIndex } from '../../domain/sampleRun';
import { createSampleTable, getSample, sliceTable } from '../../domain/sampleTable';
import type { SessionAccumulator } from '../../domain/summary/LotAccumulator';
import { FIRST_SAMPLE_CURSOR } from '../samples/sampleStore';
import type { SampleCursor, SampleStore } from '../samples/types';
import type { MergeKey, SourcePosition } from './mergeSnapshot';

/** As a `MergeKey` it stands for `lastSample`. */
export interface SweptRun extends MergeKey {
  lastSample: Sample;
  passes: Pass[];
}

/** One session in a merge. As a `MergeKey` it stands for its next sample. */
export class SampleSource implements MergeKey {
  timestampMs: number;
  /** True from a read that found no sample until the owner resets it. */
  isAtEnd = false;
  private table = createSampleTable([]);
  private sampleIndex = 0;
  /** The samples from `sampleIndex` to this index, exclusive, have no gap between them. */
  private runEndIndex = 0;
  private batchCursor: SampleCursor;
  private nextCursor: SampleCursor;

  constructor(
    readonly sessionId: string,
    private readonly sampleStore: SampleStore,
    private readonly accumulator: SessionAccumulator,
    position: SourcePosition = { cursor: FIRST_SAMPLE_CURSOR, timestampMs: 0 },
  ) {
    this.timestampMs = position.timestampMs;
    this.batchCursor = position.cursor;
    this.nextCursor = position.cursor;
  }

  hasSample(): boolean {
    return this.sampleIndex < this.table.sampleCount;
  }

  needsRead(): boolean {
    return !this.isAtEnd && !this.hasSample();
  }

  async readBatch(): Promise<void> {
    // Set before the read, so that a reset during it causes another read.
    this.isAtEnd = true;
    const batch = await this.sampleStore
      .readSamples(this.sessionId, this.nextCursor)
      .catch(error => {
        this.isAtEnd = false;
        throw error;
      });
    this.table = batch.table;
    this.runEndIndex = 0;
    this.batchCursor = this.nextCursor;
    this.nextCursor = batch.nextCursor;
    this.accumulator.setDamagedBlockCount(batch.damagedBlockCount);
    this.setSampleIndex(0);
    if (this.hasSample()) {
      this.isAtEnd = false;
    }
  }

  /** The key of the last sample that `sweepRun` can add. Requires `hasSample`. */
  getRunEndKey(): MergeKey {
    return { sessionId: this.sessionId, timestampMs: this.getKeyTimestampMs(this.runEndIndex - 1) };
  }

  /** Sweeps the rest of the current run, up to `maxTimestampMs`. That must include a sample. */
  sweepRun(maxTimestampMs: number): SweptRun {
    let endIndex = this.runEndIndex;
    while (this.table.timestampsMs[endIndex - 1] > maxTimestampMs) {
      endIndex--;
    }
    const passes = this.accumulator.sweepRun(sliceTable(this.table, this.sampleIndex, endIndex));
    const timestampMs = this.getKeyTimestampMs(endIndex - 1);
    const lastSample = getSample(this.table, endIndex - 1);
    this.timestampMs = timestampMs;
    this.setSampleIndex(endIndex);
    return { sessionId: this.sessionId, timestampMs, lastSample, passes };
  }

  getPosition(): SourcePosition {
    const { block, sampleOffset } = this.batchCursor;
    const cursor = this.hasSample()
      ? { block, sampleOffset: sampleOffset + this.sampleIndex }
      : this.nextCursor;
    return { cursor, timestampMs: this.timestampMs };
  }

  private getKeyTimestampMs(sampleIndex: number): number {
    return Math.max(this.timestampMs, this.table.timestampsMs[sampleIndex]);
  }

  private setSampleIndex(sampleIndex: number): void {
    this.sampleIndex = sampleIndex;
    if (!this.hasSample()) {
      return;
    }
    this.timestampMs = this.getKeyTimestampMs(sampleIndex);
    if (sampleIndex === this.runEndIndex) {
      this.runEndIndex = findRunEndIndex(this.table, sampleIndex);
    }
  }
}
