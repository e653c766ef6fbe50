import type { Clock } from '../../platform/clock';
import { createTaskQueue } from '../../platform/taskQueue';
import { createTimeSlicer } from '../../platform/timeSlicer';
import type { SampleStore } from '../samples/types';
import type { LotInputs } from './lotInputs';
import { calculateProgressRatio, getTotalByteCount } from './mergeProgress';
import { createEmptySnapshot, type MergeSnapshot } from './mergeSnapshot';
import { GAP_TIMELINE_MS, SampleMerger, type TimelineSegment } from './SampleMerger';
import type { LotReplay, ReplayFrame } from './types';

/** A seek merges at most this fraction of the samples. Each checkpoint holds its changed tiles. */
const CHECKPOINT_RATIO = 0.04;

interface ReplayOptions {
  clock: Clock;
  sampleStore: SampleStore;
  inputs: LotInputs;
  onProgress?: (progressRatio: number) => void;
}

interface Timeline {
  durationMs: number;
  segments: TimelineSegment[];
  /** In time order. The first one is empty. */
  checkpoints: MergeSnapshot[];
}

function getTimelineMs({ position }: Pick<MergeSnapshot, 'position'>): number {
  return position?.timelineMs ?? -Infinity;
}

async function buildTimeline({
  clock,
  sampleStore,
  inputs,
  onProgress,
}: ReplayOptions): Promise<Timeline> {
  const yieldWhenDue = createTimeSlicer(clock);
  const totalByteCount = await getTotalByteCount(sampleStore, inputs);
  const checkpoints = [createEmptySnapshot(inputs)];
  const merger = new SampleMerger(sampleStore, inputs, checkpoints[0]);
  while (await merger.readSources()) {
    const progressRatio = calculateProgressRatio(merger, totalByteCount);
    if (progressRatio >= checkpoints.length * CHECKPOINT_RATIO) {
      await merger.updateTileTotals(yieldWhenDue);
      checkpoints.push(merger.createSnapshot());
      onProgress?.(progressRatio);
    }
    merger.applySlice();
    await yieldWhenDue();
  }
  return {
    durationMs: merger.position?.timelineMs ?? 0,
    segments: merger.timelineSegments,
    checkpoints,
  };
}

function findTimelineMs({ segments, durationMs }: Timeline, timestampMs: number): number {
  const startedCount = segments.filter(
    ({ timelineMs, offsetMs }) => timelineMs + offsetMs <= timestampMs,
  ).length;
  const endMs =
    startedCount < segments.length
      ? segments[startedCount].timelineMs - GAP_TIMELINE_MS
      : durationMs;
  return startedCount === 0
    ? 0
    : Math.min(timestampMs - segments[startedCount - 1].offsetMs, endMs);
}

export async function openLotReplay(options: ReplayOptions): Promise<LotReplay> {
  const { clock, sampleStore, inputs } = options;
  const timeline = await buildTimeline(options);
  const enqueueTask = createTaskQueue();
  let merger = new SampleMerger(sampleStore, inputs, timeline.checkpoints[0]);

  async function seekTime(elapsedS: number): Promise<ReplayFrame> {
    const yieldWhenDue = createTimeSlicer(clock);
    const targetMs = Math.min(Math.round(elapsedS * 1000), timeline.durationMs);
    const checkpoint = timeline.checkpoints.reduce((latest, candidate) =>
      getTimelineMs(candidate) <= targetMs ? candidate : latest,
    );
    if (getTimelineMs(merger) > targetMs || getTimelineMs(merger) < getTimelineMs(checkpoint)) {
      merger = new SampleMerger(sampleStore, inputs, checkpoint);
    }
    while ((await merger.readSources()) && merger.applySlice(targetMs)) {
      await yieldWhenDue();
    }
    const { position } = merger;
    const session = inputs.sessions.find(({ id }) => id === position?.sessionId);
    return {
      compaction: await merger.createCompaction(yieldWhenDue),
      position: position && session ? { sample: position.sample, session } : null,
    };
  }

  return {
    durationS: timeline.durationMs / 1000,
    getElapsedS: timestampMs => findTimelineMs(timeline, timestampMs) / 1000,
    seekTime: elapsedS => enqueueTask(() => seekTime(elapsedS)),
  };
}
