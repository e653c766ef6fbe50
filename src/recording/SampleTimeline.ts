import type { Clock } from '../platform/clock';
import type { MeasurementTime } from '../receiver/measurement';

/** A measurement that is older by more than this follows a step of the receiver clock. */
const MAX_DUPLICATE_AGE_MS = 2000;
const MAX_UNCONFIRMED_JUMP_MS = 60_000;

/** Assigns strictly increasing timestamps to the samples of one session. */
export class SampleTimeline {
  private monotonicOffsetMs: number;
  private receiverOffsetMs = 0;
  private isJumpPending = false;

  /**
   * @param deviceTimestampMs Timestamp of the last sample of this device, or 0.
   * @param lastTimestampMs Timestamp of the last sample of this session, or 0.
   */
  constructor(
    clock: Clock,
    deviceTimestampMs: number,
    private lastTimestampMs: number,
  ) {
    const startTimeMs = Math.max(clock.getUnixTimeMs(), deviceTimestampMs + 1);
    this.monotonicOffsetMs = startTimeMs - clock.getMonotonicMs();
  }

  /** Returns null for a measurement that repeats an epoch or has an implausible time. */
  assignTimestamp({ receiverTimeMs, receivedAtMs }: MeasurementTime): number | null {
    if (receiverTimeMs === null) {
      this.lastTimestampMs = this.extrapolateTimestamp(receivedAtMs);
      return this.lastTimestampMs;
    }
    // One wrong time in the future would shift every later timestamp, so a jump needs two epochs.
    const jumpMs = receiverTimeMs - this.extrapolateTimestamp(receivedAtMs);
    const isJump = this.lastTimestampMs > 0 && jumpMs > MAX_UNCONFIRMED_JUMP_MS;
    this.isJumpPending = isJump && !this.isJumpPending;
    return this.isJumpPending ? null : this.applyReceiverTime(receiverTimeMs, receivedAtMs);
  }

  private applyReceiverTime(receiverTimeMs: number, receivedAtMs: number): number | null {
    if (receiverTimeMs > this.lastTimestampMs) {
      this.receiverOffsetMs = 0;
    }
    const ageMs = this.lastTimestampMs - (receiverTimeMs + this.receiverOffsetMs);
    if (ageMs > MAX_DUPLICATE_AGE_MS) {
      this.receiverOffsetMs = this.extrapolateTimestamp(receivedAtMs) - receiverTimeMs;
    } else if (ageMs >= 0) {
      return null;
    }
    this.lastTimestampMs = receiverTimeMs + this.receiverOffsetMs;
    this.monotonicOffsetMs = this.lastTimestampMs - receivedAtMs;
    return this.lastTimestampMs;
  }

  private extrapolateTimestamp(receivedAtMs: number): number {
    return Math.max(this.lastTimestampMs + 1, Math.round(receivedAtMs + this.monotonicOffsetMs));
  }
}
