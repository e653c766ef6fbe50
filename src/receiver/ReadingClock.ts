import { shallow } from 'zustand/vanilla/shallow';
import type { MachineReading, MeasurementTime } from './measurement';

/** A reading that lags further behind the position time is too old for every fix. */
const MAX_LAG_MS = 1000;
/** One epoch of a 1 Hz position source, plus its latency. */
const MAX_LEAD_MS = 1500;

/** Times the readings by their arrival when their clock is frozen or differs from the GNSS time. */
export class ReadingClock {
  /** GNSS time minus monotonic time. Null without a fix. */
  private gnssOffsetMs: number | null = null;
  private previous: { reading: MachineReading; reportedTimeMs: number } | null = null;

  setPositionTime({ receiverTimeMs, receivedAtMs }: MeasurementTime): void {
    this.gnssOffsetMs = receiverTimeMs === null ? null : receiverTimeMs - receivedAtMs;
  }

  /** Returns null when time and values repeat the previous reading: nothing new was measured. */
  resolveTime(reading: MachineReading, time: MeasurementTime): MeasurementTime | null {
    const { receiverTimeMs: reportedTimeMs, receivedAtMs } = time;
    if (reportedTimeMs === null) {
      return time;
    }
    const isFrozen = reportedTimeMs === this.previous?.reportedTimeMs;
    if (isFrozen && shallow(reading, this.previous?.reading)) {
      return null;
    }
    this.previous = { reading, reportedTimeMs };
    const gnssTimeMs =
      this.gnssOffsetMs === null ? null : Math.round(receivedAtMs + this.gnssOffsetMs);
    const leadMs = reportedTimeMs - (gnssTimeMs ?? reportedTimeMs);
    const isValid = !isFrozen && leadMs >= -MAX_LAG_MS && leadMs <= MAX_LEAD_MS;
    return isValid ? time : { receiverTimeMs: gnssTimeMs, receivedAtMs };
  }
}
