import { MAX_SAMPLE_INTERVAL_MS } from '../../domain/grid/SessionSweep';
import type { Sample } from '../../domain/sample';
import type { SessionAccumulator } from '../../domain/summary/LotAccumulator';
import { FIRST_SAMPLE_CURSOR } from '../samples/sampleStore';
import type { SampleCursor, SampleStore } from '../samples/types';
import type { MergeKey, SourcePosition } from './mergeSnapshot';

interface SampleRun {
  sampleCount: number;
  lastSample: Sample;
  /** Of the merge key of `lastSample`. */
  timestampMs: number;
}

/** One session in a merge. As a `MergeKey` it stands for its next sample. */
export class SampleSource implements MergeKey {
  timestampMs: number;
  /** True from a read that found no sample until the owner resets it. */
  isAtEnd = false;
  private samples: Sample[] = [];
  private sampleIndex = 0;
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
    return this.sampleIndex < this.samples.length;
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
    this.samples = batch.samples;
    this.sampleIndex = 0;
    this.batchCursor = this.nextCursor;
    this.nextCursor = batch.nextCursor;
    this.accumulator.setDamagedBlockCount(batch.damagedBlockCount);
    if (this.hasSample()) {
      this.isAtEnd = false;
      this.timestampMs = Math.max(this.timestampMs, this.samples[0].timestampMs);
    }
  }

  /** Adds the next sample, which must exist, and those that follow it without a gap before `endMs`. */
  applyRun(endMs: number, maxSampleCount: number): SampleRun {
    const { samples, sampleIndex: startIndex } = this;
    const { addSample } = this.accumulator;
    const endIndex = Math.min(samples.length, startIndex + maxSampleCount);
    let { timestampMs } = this;
    let index = startIndex;
    addSample(samples[index++]);
    for (; index < endIndex; index++) {
      const sampleMs = samples[index].timestampMs;
      if (sampleMs >= endMs || sampleMs - timestampMs > MAX_SAMPLE_INTERVAL_MS) {
        break;
      }
      timestampMs = Math.max(timestampMs, sampleMs);
      addSample(samples[index]);
    }
    this.sampleIndex = index;
    this.timestampMs = Math.max(timestampMs, samples[index]?.timestampMs ?? 0);
    return { sampleCount: index - startIndex, lastSample: samples[index - 1], timestampMs };
  }

  getPosition(): SourcePosition {
    const { block, sampleOffset } = this.batchCursor;
    const cursor = this.hasSample()
      ? { block, sampleOffset: sampleOffset + this.sampleIndex }
      : this.nextCursor;
    return { cursor, timestampMs: this.timestampMs };
  }
}
