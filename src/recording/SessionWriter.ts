import { MAX_SAMPLE_INTERVAL_MS } from '../domain/sampleRun';
import type { LaneLocation, RecordingMode, Session } from '../domain/records';
import type { Sample } from '../domain/sample';
import type { CancelTimer, Clock } from '../platform/clock';
import type { Measurement } from '../receiver/measurement';
import type { AccountStorage } from '../storage/accountStorage';
import type { SampleWriter } from '../storage/samples/types';
import { DuplicateFilter } from './DuplicateFilter';
import { LaneOdometer } from './LaneOdometer';
import { classifyMeasurement } from './sampleRules';
import { SampleTimeline } from './SampleTimeline';
import { readCheckpoint, writeCheckpoint, type SessionCheckpoint } from './sessionCheckpoint';

/** Leaves 200 ms for the write, so that a killed app loses at most 1 s of samples. */
const FLUSH_DELAY_MS = 800;

interface SessionWriterOptions {
  clock: Clock;
  storage: AccountStorage;
  session: Session;
  mode: RecordingMode;
  /** Applies unless the session has a checkpoint. */
  initialLaneLocation: LaneLocation;
  /** The sample times show an interruption without a pause. */
  onGap(): void;
  onFlushFailure(): void;
}

/** Converts measurements to the samples of one session and writes them to its file. */
export class SessionWriter {
  private readonly progress: SessionCheckpoint;
  private readonly timeline: SampleTimeline;
  private readonly sampleWriter: SampleWriter;
  private readonly duplicateFilter = new DuplicateFilter();
  private readonly laneOdometer = new LaneOdometer();
  private isSegmentPending = true;
  private scheduledFlush: { dueMs: number; cancelTimer: CancelTimer } | null = null;

  constructor(private readonly options: SessionWriterOptions) {
    const { clock, storage, session, initialLaneLocation } = options;
    const checkpoint = readCheckpoint(storage.keyValueStore);
    this.progress =
      checkpoint?.sessionId === session.id
        ? checkpoint
        : {
            sessionId: session.id,
            sampleCount: session.sampleCount,
            recordingTimeMs: 0,
            lastTimestampMs: 0,
            ...initialLaneLocation,
          };
    const deviceTimestampMs = checkpoint?.lastTimestampMs ?? 0;
    this.timeline = new SampleTimeline(clock, deviceTimestampMs, this.progress.lastTimestampMs);
    this.sampleWriter = storage.compactionService.openLiveWriter(session);
  }

  getProgress(): Readonly<SessionCheckpoint> {
    return this.progress;
  }

  /** Nothing is swept between the previous sample and the next one. */
  startSegment(): void {
    this.isSegmentPending = true;
  }

  setLaneLocation(changes: Partial<LaneLocation>): void {
    Object.assign(this.progress, changes);
  }

  /** Stores `liveSample` with its timestamp and lane, unless the measurement yields no sample. */
  writeMeasurement(measurement: Measurement, liveSample: Sample): void {
    const isStored =
      classifyMeasurement(measurement, this.options.mode) === 'stored' &&
      this.duplicateFilter.addMeasurement(measurement);
    const timestampMs = isStored ? this.timeline.assignTimestamp(measurement) : null;
    if (timestampMs === null) {
      return;
    }
    if (
      !this.isSegmentPending &&
      timestampMs - this.progress.lastTimestampMs > MAX_SAMPLE_INTERVAL_MS
    ) {
      this.startSegment();
      this.options.onGap();
    }
    this.sampleWriter.appendSample(this.advanceProgress(liveSample, timestampMs));
    this.scheduleFlush(measurement.receivedAtMs + FLUSH_DELAY_MS);
  }

  /** Resolves to false after a failed write, which keeps the samples for the next call. */
  async flushSamples(): Promise<boolean> {
    this.scheduledFlush?.cancelTimer();
    this.scheduledFlush = null;
    const checkpoint = { ...this.progress };
    try {
      await this.sampleWriter.flushSamples();
      if (checkpoint.lastTimestampMs > 0) {
        writeCheckpoint(this.options.storage.keyValueStore, checkpoint);
      }
      return true;
    } catch {
      this.options.onFlushFailure();
      return false;
    }
  }

  private advanceProgress(liveSample: Sample, timestampMs: number): Sample {
    const { progress } = this;
    const isSegmentStart = this.isSegmentPending;
    const intervalMs = isSegmentStart ? 0 : timestampMs - progress.lastTimestampMs;
    this.isSegmentPending = false;
    progress.sampleCount++;
    progress.lastTimestampMs = timestampMs;
    progress.recordingTimeMs += intervalMs;
    const sample = { ...liveSample, timestampMs, isSegmentStart };
    return this.options.mode === 'lane' ? this.advanceLane(sample, intervalMs) : sample;
  }

  private advanceLane(sample: Sample, intervalMs: number): Sample {
    this.progress.laneDistanceM += this.laneOdometer.measureStepM(sample, intervalMs);
    const { laneIndex, laneDistanceM } = this.progress;
    const accuracyM = sample.lat === null ? null : sample.accuracyM;
    return { ...sample, laneIndex, laneDistanceM, accuracyM };
  }

  /** Each sample checks the deadline as well, because timers fire late while the screen is locked. */
  private scheduleFlush(dueMs: number): void {
    const { clock } = this.options;
    const nowMs = clock.getMonotonicMs();
    this.scheduledFlush ??= {
      dueMs,
      cancelTimer: clock.startTimeout(() => this.flushSamples(), dueMs - nowMs),
    };
    if (nowMs >= this.scheduledFlush.dueMs) {
      this.flushSamples();
    }
  }
}
