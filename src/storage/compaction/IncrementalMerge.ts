import type { SampleStore } from '../samples/types';
import type { LotInputs } from './lotInputs';
import {
  compareKeys,
  createEmptySnapshot,
  isKeyBefore,
  type MergeKey,
  type MergeSnapshot,
} from './mergeSnapshot';
import { SampleMerger } from './SampleMerger';

/**
 * A merge whose sessions are still growing. The samples of another roller arrive after later ones
 * were merged. It therefore keeps a checkpoint at the last sample of each incomplete session, and
 * merges only the samples after that checkpoint again.
 */
export class IncrementalMerge {
  readonly merger: SampleMerger;

  constructor(
    private readonly sampleStore: SampleStore,
    inputs: LotInputs,
    snapshot: MergeSnapshot,
    private readonly checkpointsBySessionId = new Map<string, MergeSnapshot>(),
  ) {
    this.merger = new SampleMerger(sampleStore, inputs, snapshot);
  }

  /** Resolves to false when no sample remains that is in order. */
  async mergeSlice(): Promise<boolean> {
    const hasSamples = await this.merger.readSources();
    if (hasSamples) {
      this.updateCheckpoints();
      this.merger.applySlice();
    }
    return hasSamples;
  }

  /** Returns a new merge that starts before `lateKey`. */
  createRollback(lateKey: MergeKey): IncrementalMerge {
    const { inputs } = this.merger;
    const entries = Array.from(this.checkpointsBySessionId)
      .filter(([, checkpoint]) => isKeyBefore(checkpoint.position, lateKey))
      .sort(([, first], [, second]) => compareKeys(second.position, first.position));
    const snapshot = entries.length > 0 ? entries[0][1] : createEmptySnapshot(inputs);
    return new IncrementalMerge(this.sampleStore, inputs, snapshot, new Map(entries));
  }

  /** Whether the session is completed and all of its samples are merged. */
  isSessionComplete(sessionId: string): boolean {
    const session = this.merger.inputs.sessions.find(({ id }) => id === sessionId);
    const sampleCount = this.merger.accumulator.getSampleCount(sessionId);
    return session?.state === 'completed' && sampleCount >= session.sampleCount;
  }

  private updateCheckpoints(): void {
    const { merger, checkpointsBySessionId } = this;
    let snapshot: MergeSnapshot | undefined;
    for (const { sessionId } of merger.sources.filter(source => source.isAtEnd)) {
      const checkpoint = checkpointsBySessionId.get(sessionId);
      const sampleCount = merger.accumulator.getSampleCount(sessionId);
      if (this.isSessionComplete(sessionId)) {
        checkpointsBySessionId.delete(sessionId);
      } else if (checkpoint?.accumulator.getSampleCount(sessionId) !== sampleCount) {
        snapshot ??= merger.createSnapshot();
        checkpointsBySessionId.set(sessionId, snapshot);
      }
    }
  }
}
