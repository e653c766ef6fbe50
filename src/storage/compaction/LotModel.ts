import { createStore } from 'zustand/vanilla';
import type { LotSummary } from '../../domain/summary/types';
import type { Clock } from '../../platform/clock';
import { createTimeSlicer, type YieldWhenDue } from '../../platform/timeSlicer';
import type { RecordRepository } from '../records/recordRepository';
import type { SampleStore } from '../samples/types';
import type { GridCache } from './gridCache';
import { IncrementalMerge } from './IncrementalMerge';
import { canContinueSnapshot, requireLotInputs, type LotInputs } from './lotInputs';
import { calculateProgressRatio, getTotalByteCount } from './mergeProgress';
import { createEmptySnapshot } from './mergeSnapshot';
import type { LotCompaction, LotCompactionState } from './types';

/** While sessions grow. After a kill, the samples of this interval are merged again. */
const CACHE_INTERVAL_MS = 5 * 60_000;

export interface LotModelOptions {
  clock: Clock;
  repository: RecordRepository;
  sampleStore: SampleStore;
  gridCache: GridCache;
  /** Called whenever `summary` includes every known change. */
  onUpToDate(inputs: LotInputs, summary: LotSummary): void;
}

/** Keeps the compaction of one open lot up to date, with at most one update running. */
export class LotModel {
  readonly store = createStore<LotCompactionState>(() => ({ status: 'loading', progressRatio: 0 }));
  private merge: IncrementalMerge | null = null;
  /** Replaces `merge` when it has caught up. Until then, `merge` keeps showing live samples. */
  private rollback: IncrementalMerge | null = null;
  private runningUpdate: Promise<void> | null = null;
  private haveRecordsChanged = false;
  private hasPendingChange = false;
  private isStopped = false;
  private totalByteCount = 0;
  private savedSampleCount = 0;
  private saveTimeMs = -Infinity;

  constructor(
    private readonly lotId: string,
    private readonly options: LotModelOptions,
  ) {}

  notifyRecords(): void {
    this.haveRecordsChanged = true;
    this.startUpdate();
  }

  notifySamples(sessionId: string): void {
    this.merge?.merger.notifySamples(sessionId);
    this.rollback?.merger.notifySamples(sessionId);
    this.startUpdate();
  }

  /** Resolves to a compaction that later samples do not change. */
  async loadSnapshot(): Promise<LotCompaction> {
    this.notifyRecords();
    while (this.runningUpdate !== null) {
      await this.runningUpdate;
    }
    const state = this.store.getState();
    if (this.isStopped || state.status !== 'ready' || this.merge === null) {
      throw new Error(`lot ${this.lotId} was closed before it was loaded`);
    }
    return { ...state.compaction, grid: this.merge.merger.accumulator.grid.cloneGrid() };
  }

  saveCache(): void {
    const { clock, gridCache, repository } = this.options;
    const merger = this.merge?.merger;
    const sampleCount = merger?.accumulator.getTotalSampleCount() ?? 0;
    if (merger && sampleCount > this.savedSampleCount && repository.getRecord('lots', this.lotId)) {
      this.savedSampleCount = sampleCount;
      this.saveTimeMs = clock.getMonotonicMs();
      gridCache.saveSnapshot(this.lotId, merger.createSnapshot());
    }
  }

  stopUpdates(): void {
    this.isStopped = true;
  }

  private startUpdate(): void {
    this.hasPendingChange = true;
    if (this.runningUpdate === null) {
      this.runningUpdate = this.runUpdate();
      // The store reports the failure.
      this.runningUpdate.catch(() => undefined);
    }
  }

  private async runUpdate(): Promise<void> {
    const yieldWhenDue = createTimeSlicer(this.options.clock);
    try {
      // Also defers the work until the caller has made all of its synchronous changes.
      await yieldWhenDue();
      while (!this.isStopped && (this.hasPendingChange || this.rollback !== null)) {
        await (this.hasPendingChange ? this.applyChanges(yieldWhenDue) : this.advanceRollback());
        await yieldWhenDue();
      }
    } catch (error) {
      this.merge = null;
      this.store.setState({ status: 'error' }, true);
      throw error;
    } finally {
      this.runningUpdate = null;
    }
  }

  /** Merges one slice, or publishes the compaction when no sample remains. */
  private async applyChanges(yieldWhenDue: YieldWhenDue): Promise<void> {
    this.hasPendingChange = false;
    const merge =
      this.merge === null || this.haveRecordsChanged ? await this.applyRecords() : this.merge;
    if (await merge.mergeSlice()) {
      this.hasPendingChange = true;
      this.reportMergeProgress(merge);
      return;
    }
    const lateKey = merge.merger.findLateKey();
    this.rollback ??= lateKey && merge.createRollback(lateKey);
    if (lateKey === null || this.store.getState().status === 'ready') {
      this.publishCompaction(merge, await merge.merger.createCompaction(yieldWhenDue));
    }
  }

  private async advanceRollback(): Promise<void> {
    if (this.rollback !== null && (await this.rollback.mergeSlice())) {
      this.reportMergeProgress(this.rollback);
    } else {
      this.merge = this.rollback;
      this.rollback = null;
      this.hasPendingChange = true;
    }
  }

  private async applyRecords(): Promise<IncrementalMerge> {
    this.haveRecordsChanged = false;
    const inputs = requireLotInputs(this.options.repository, this.lotId);
    if (this.merge !== null && canContinueSnapshot(this.merge.merger, inputs)) {
      this.merge.merger.setInputs(inputs);
      this.rollback?.merger.setInputs(inputs);
    } else {
      this.merge = null;
      this.rollback = null;
      this.merge = await this.openMerge(inputs);
    }
    return this.merge;
  }

  private async openMerge(inputs: LotInputs): Promise<IncrementalMerge> {
    const { gridCache, sampleStore } = this.options;
    this.store.setState({ status: 'loading', progressRatio: 0 }, true);
    const cachedSnapshot = await gridCache.loadSnapshot(inputs, ratio =>
      this.reportProgress(ratio),
    );
    const snapshot = cachedSnapshot ?? createEmptySnapshot(inputs);
    this.totalByteCount = await getTotalByteCount(sampleStore, inputs);
    this.savedSampleCount = snapshot.accumulator.getTotalSampleCount();
    this.saveTimeMs = -Infinity;
    return new IncrementalMerge(sampleStore, inputs, snapshot);
  }

  private reportMergeProgress({ merger }: IncrementalMerge): void {
    this.reportProgress(calculateProgressRatio(merger, this.totalByteCount));
  }

  private reportProgress(progressRatio: number): void {
    const state = this.store.getState();
    if (state.status === 'loading' && state.progressRatio !== progressRatio) {
      this.store.setState({ status: 'loading', progressRatio }, true);
    }
  }

  private publishCompaction(merge: IncrementalMerge, compaction: LotCompaction): void {
    const { clock, onUpToDate } = this.options;
    const { inputs } = merge.merger;
    this.store.setState({ status: 'ready', compaction }, true);
    if (this.hasPendingChange || this.rollback !== null || this.isStopped) {
      return;
    }
    onUpToDate(inputs, compaction.summary);
    const isComplete = inputs.sessions.every(session => merge.isSessionComplete(session.id));
    if (isComplete || clock.getMonotonicMs() - this.saveTimeMs >= CACHE_INTERVAL_MS) {
      this.saveCache();
    }
  }
}
