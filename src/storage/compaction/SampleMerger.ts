import { MAX_SAMPLE_INTERVAL_MS } from '../../domain/sampleRun';
import { getSweepSettings, type LotAccumulator } from '../../domain/summary/LotAccumulator';
import { getTileTotals } from '../../domain/summary/tileTotals';
import type { YieldWhenDue } from '../../platform/timeSlicer';
import type { SampleStore } from '../samples/types';
import { mergePasses, sweepConcurrentRuns } from './concurrentRuns';
import type { LotInputs } from './lotInputs';
import {
  compareKeys,
  findFirstKey,
  isKeyBefore,
  type MergeKey,
  type MergePosition,
  type MergeSnapshot,
} from './mergeSnapshot';
import { SampleSource } from './SampleSource';
import type { LotCompaction } from './types';

/** Of all sessions together. The work of a slice grows with the time for which they roll. */
const SLICE_RECORDING_TIME_MS = 60_000;
/** Not 0, so that a seek can stop between the two samples around a gap. */
export const GAP_TIMELINE_MS = 1;

/** A part of the timeline without a gap. */
export interface TimelineSegment {
  /** Of its first sample. */
  timelineMs: number;
  /** Unix time minus timeline time. */
  offsetMs: number;
}

/** Adds the samples of all sessions of a lot to a copy of a snapshot, in time order. */
export class SampleMerger {
  readonly lotDigest: number;
  readonly accumulator: LotAccumulator;
  /** Those that this merger has passed. */
  readonly timelineSegments: TimelineSegment[] = [];
  readonly sources: SampleSource[] = [];
  position: MergePosition | null;
  private readonly startPositionsById: MergeSnapshot['sourcePositionsById'];

  constructor(
    private readonly sampleStore: SampleStore,
    public inputs: LotInputs,
    snapshot: MergeSnapshot,
  ) {
    this.lotDigest = snapshot.lotDigest;
    this.accumulator = snapshot.accumulator.cloneAccumulator();
    this.position = snapshot.position;
    this.startPositionsById = snapshot.sourcePositionsById;
    this.setInputs(inputs);
  }

  /** Requires `canContinueSnapshot`. Every session is read again for new samples. */
  setInputs(inputs: LotInputs): void {
    this.inputs = inputs;
    for (const { id, machineSettings } of inputs.sessions) {
      if (!this.sources.some(source => source.sessionId === id)) {
        const session = this.accumulator.openSession(
          id,
          getSweepSettings(inputs.lot, machineSettings),
        );
        this.sources.push(
          new SampleSource(id, this.sampleStore, session, this.startPositionsById[id]),
        );
      }
      this.notifySamples(id);
    }
  }

  notifySamples(sessionId: string): void {
    const source = this.sources.find(candidate => candidate.sessionId === sessionId);
    if (source !== undefined) {
      source.isAtEnd = false;
    }
  }

  /** The earliest sample that precedes `position`. This merger adds no sample of its session. */
  findLateKey(): MergeKey | null {
    const lateSources = this.sources.filter(
      source => source.hasSample() && isKeyBefore(source, this.position),
    );
    return lateSources.sort(compareKeys)[0] ?? null;
  }

  /** Resolves to whether `applySlice` has a sample to add. */
  async readSources(): Promise<boolean> {
    for (const source of this.sources) {
      if (source.needsRead()) {
        await source.readBatch();
      }
    }
    return this.sources.some(source => source.needsRead())
      ? this.readSources()
      : this.listReadySources().length > 0;
  }

  /**
   * Requires a sample to add. A slice ends when the first run does, so the earliest run spans it
   * and it has no gap. Returns false when the next sample is after `maxTimelineMs`.
   */
  applySlice(maxTimelineMs = Infinity): boolean {
    const sources = this.listReadySources();
    const startMs = findFirstKey(sources).timestampMs;
    const timelineMs = this.getTimelineMs(startMs);
    if (timelineMs > maxTimelineMs) {
      return false;
    }
    const offsetMs = startMs - timelineMs;
    if (offsetMs !== this.timelineSegments.at(-1)?.offsetMs) {
      this.timelineSegments.push({ timelineMs, offsetMs });
    }
    const activeSources = sources.filter(
      source => source.timestampMs <= startMs + SLICE_RECORDING_TIME_MS,
    );
    const durationMs = Math.min(
      SLICE_RECORDING_TIME_MS / activeSources.length,
      maxTimelineMs - timelineMs,
    );
    const runs = sweepConcurrentRuns(activeSources, startMs + durationMs);
    this.accumulator.addPasses(mergePasses(runs));
    const { timestampMs, sessionId, lastSample } = runs.sort(compareKeys)[runs.length - 1];
    this.position = {
      timestampMs,
      sessionId,
      sample: lastSample,
      timelineMs: timestampMs - offsetMs,
    };
    return true;
  }

  createSnapshot(): MergeSnapshot {
    return {
      lotDigest: this.lotDigest,
      accumulator: this.accumulator.cloneAccumulator(),
      position: this.position,
      sourcePositionsById: Object.fromEntries(
        this.sources.map(source => [source.sessionId, source.getPosition()]),
      ),
    };
  }

  /** Does in slices what `createSummary` would otherwise do in one block. */
  async updateTileTotals(yieldWhenDue: YieldWhenDue): Promise<void> {
    const { context, grid } = this.accumulator;
    for (const tile of grid.listTiles().filter(({ totals }) => totals === null)) {
      getTileTotals(tile, context.targets);
      await yieldWhenDue();
    }
  }

  async createCompaction(yieldWhenDue: YieldWhenDue): Promise<LotCompaction> {
    await this.updateTileTotals(yieldWhenDue);
    const { context, grid } = this.accumulator;
    const summary = this.accumulator.createSummary();
    return { lot: this.inputs.lot, geometry: context.geometry, mask: context.mask, grid, summary };
  }

  private listReadySources(): SampleSource[] {
    return this.sources.filter(source => source.hasSample() && !isKeyBefore(source, this.position));
  }

  private getTimelineMs(timestampMs: number): number {
    if (this.position === null) {
      return 0;
    }
    const intervalMs = timestampMs - this.position.timestampMs;
    return (
      this.position.timelineMs +
      (intervalMs > MAX_SAMPLE_INTERVAL_MS ? GAP_TIMELINE_MS : intervalMs)
    );
  }
}
