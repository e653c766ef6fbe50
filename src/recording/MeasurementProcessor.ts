import { shallow } from 'zustand/vanilla/shallow';
import type { Sample } from '../domain/sample';
import type { ColorThresholds } from '../domain/settings';
import { getRollerPose } from '../graphics/map/rollerPose';
import type { Measurement } from '../receiver/measurement';
import type { SourceStatus } from '../receiver/measurementSource';
import { LINK_TIMEOUT_MS } from '../receiver/ReceiverLink';
import type { ActiveSession, SessionContext } from './ActiveSession';
import { listWarningConditions } from './cabWarnings';
import { GearTracker } from './GearTracker';
import { calculateLocalGainPct } from './localGain';
import { PositionMonitor } from './PositionMonitor';
import { NO_WARNINGS } from './recorderStores';
import { buildSample, getSpeedKmh } from './sampleRules';
import { setFieldIfChanged } from './setFieldIfChanged';
import { WarningDebouncer } from './WarningDebouncer';

/** Passes each measurement to the active session and derives the live values from it. */
export class MeasurementProcessor {
  private readonly warningDebouncer = new WarningDebouncer();
  private gearTracker = new GearTracker();
  /** Null unless connected. */
  private positionMonitor: PositionMonitor | null = null;
  private lastMeasurementMs = 0;
  private readingDeadlineMs = Infinity;

  constructor(
    private readonly context: SessionContext,
    private readonly getColorThresholds: () => ColorThresholds,
  ) {}

  setSourceStatus(status: SourceStatus): void {
    const nowMs = this.context.clock.getMonotonicMs();
    this.positionMonitor = status === 'connected' ? new PositionMonitor(nowMs) : null;
    this.readingDeadlineMs = status === 'connected' ? nowMs + LINK_TIMEOUT_MS : Infinity;
    if (status === 'connecting') {
      this.gearTracker = new GearTracker();
    }
    this.clearLiveValues();
    this.checkTimeouts();
  }

  flipDirection(): void {
    this.gearTracker.flipDirection();
  }

  processMeasurement(measurement: Measurement, activeSession: ActiveSession | null): void {
    const { store, liveStore } = this.context;
    const sample = this.buildLiveSample(measurement);
    this.lastMeasurementMs = measurement.receivedAtMs;
    if (measurement.trigger === 'reading') {
      this.readingDeadlineMs = measurement.receivedAtMs + LINK_TIMEOUT_MS;
    }
    setFieldIfChanged(store, 'isGearInferred', !measurement.reading?.gear);
    if (activeSession?.isRecording()) {
      activeSession.writer.writeMeasurement(measurement, sample);
      this.updateWarnings(sample, activeSession);
    } else {
      this.warningDebouncer.clearConditions();
    }
    liveStore.setState({ sample, ...activeSession?.getLiveProgress() });
  }

  checkTimeouts(): void {
    const { clock, store } = this.context;
    const nowMs = clock.getMonotonicMs();
    setFieldIfChanged(
      store,
      'positionStatus',
      this.positionMonitor?.getStatus(nowMs) ?? 'searching',
    );
    setFieldIfChanged(store, 'isReadingOverdue', nowMs > this.readingDeadlineMs);
    if (nowMs - this.lastMeasurementMs > LINK_TIMEOUT_MS) {
      this.clearLiveValues();
    }
  }

  private buildLiveSample(measurement: Measurement): Sample {
    const { trigger, fix, reading, receiverTimeMs, receivedAtMs } = measurement;
    if (trigger === 'fix' && fix !== null) {
      this.positionMonitor?.addFix(fix, receivedAtMs);
      this.gearTracker.addFix(fix, getSpeedKmh(measurement), reading?.gear ?? null);
    }
    const gear = reading?.gear ?? this.gearTracker.getGear();
    return buildSample(measurement, gear, receiverTimeMs ?? this.context.clock.getUnixTimeMs());
  }

  private clearLiveValues(): void {
    this.warningDebouncer.clearConditions();
    setFieldIfChanged(this.context.liveStore, 'sample', null);
    setFieldIfChanged(this.context.store, 'warnings', NO_WARNINGS);
  }

  private updateWarnings(sample: Sample, activeSession: ActiveSession): void {
    const { clock, store } = this.context;
    const thresholds = this.getColorThresholds();
    const lot = activeSession.getLot();
    const soilGainPct = this.calculateSoilGainPct(sample, activeSession);
    const warnings = this.warningDebouncer.filterConditions(
      listWarningConditions({ sample, lot, thresholds, soilGainPct }),
      clock.getMonotonicMs(),
      thresholds.warningDelayS * 1000,
    );
    if (!shallow(warnings, store.getState().warnings)) {
      store.setState({ warnings });
    }
  }

  private calculateSoilGainPct(sample: Sample, activeSession: ActiveSession): number | null {
    const layer = this.context.storage.repository.getRecord(
      'layers',
      activeSession.getLot().layerId,
    );
    const compaction = activeSession.getCompaction();
    if (layer?.kind !== 'earthwork' || compaction === null) {
      return null;
    }
    const { laneIndex, laneDistanceM } = activeSession.writer.getProgress();
    const pose = getRollerPose(
      { ...sample, laneIndex, laneDistanceM },
      activeSession.session.machineSettings,
      compaction.geometry,
    );
    return pose && calculateLocalGainPct(compaction, pose.point);
  }
}
