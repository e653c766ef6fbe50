import {
  getElapsedMs,
  type Fix,
  type MachineReading,
  type Measurement,
  type MeasurementTime,
} from './measurement';

const MAX_READING_AGE_MS = 1000;
/** Tolerates the jitter of a 1 Hz position source. */
const MAX_FIX_AGE_MS = 1500;
const READING_TIMEOUT_MS = 250;
/** 1.6 s of readings at 20 Hz. */
const MAX_RETAINED_READING_COUNT = 32;

interface TimedFix {
  fix: Fix;
  time: MeasurementTime;
}

interface TimedReading {
  reading: MachineReading;
  time: MeasurementTime;
}

/** Pairs fixes with machine readings, whichever of the two arrives first. */
export class MeasurementAssembler {
  private latestFix: TimedFix | null = null;
  /** A fix that waits for the reading of its epoch. */
  private pendingFix: TimedFix | null = null;
  /** Newest first. */
  private readonly recentReadings: TimedReading[] = [];

  constructor(private readonly onMeasurement: (measurement: Measurement) => void) {}

  addFix(fix: Fix | null, time: MeasurementTime): void {
    this.flushFix();
    this.latestFix = fix && { fix, time };
    this.pendingFix = this.latestFix;
    this.flushPairedFix();
  }

  addReading(reading: MachineReading, time: MeasurementTime): void {
    this.recentReadings.unshift({ reading, time });
    this.recentReadings.splice(MAX_RETAINED_READING_COUNT);
    this.flushPairedFix();
    this.onMeasurement({ trigger: 'reading', ...time, fix: this.findFix(time), reading });
  }

  checkTimeout(nowMs: number): void {
    if (this.pendingFix && nowMs - this.pendingFix.time.receivedAtMs >= READING_TIMEOUT_MS) {
      this.flushFix();
    }
  }

  flushFix(): void {
    if (this.pendingFix !== null) {
      const { fix, time } = this.pendingFix;
      this.pendingFix = null;
      this.onMeasurement({ trigger: 'fix', ...time, fix, reading: this.findReading(time) });
    }
  }

  private flushPairedFix(): void {
    const fixTimeMs = this.pendingFix?.time.receiverTimeMs ?? null;
    const readingTimeMs = this.recentReadings[0]?.time.receiverTimeMs ?? null;
    if (fixTimeMs === null || readingTimeMs === null || readingTimeMs >= fixTimeMs) {
      this.flushFix();
    }
  }

  private findFix(readingTime: MeasurementTime): Fix | null {
    const { latestFix } = this;
    return latestFix && Math.abs(getElapsedMs(latestFix.time, readingTime)) <= MAX_FIX_AGE_MS
      ? latestFix.fix
      : null;
  }

  private findReading(fixTime: MeasurementTime): MachineReading | null {
    const newest = this.recentReadings.find(({ time }) => getElapsedMs(time, fixTime) >= 0);
    return newest && getElapsedMs(newest.time, fixTime) <= MAX_READING_AGE_MS
      ? newest.reading
      : null;
  }
}
