import type { Clock } from '../platform/clock';

const DAY_MS = 86_400_000;
export const WEEK_ROLLOVER_MS = 1024 * 7 * DAY_MS;

/** Some receivers change the date slightly before or after the time of day wraps. */
const MIDNIGHT_MARGIN_MS = 60_000;

/** Returns the Unix time with `timeOfDayMs` that is nearest to `referenceTimeMs`. */
export function getNearestUnixTimeMs(timeOfDayMs: number, referenceTimeMs: number): number {
  return timeOfDayMs + Math.round((referenceTimeMs - timeOfDayMs) / DAY_MS) * DAY_MS;
}

/** Converts the time of day in sentences to Unix time. Until `setDate`, the phone gives the date. */
export class ReceiverClock {
  /** Unix time minus monotonic time. It only has to be accurate to 12 hours. */
  private unixOffsetMs: number;
  private hasDate = false;
  private isDateChangePending = false;

  constructor(private readonly clock: Clock) {
    this.unixOffsetMs = clock.getUnixTimeMs() - clock.getMonotonicMs();
  }

  /** A date that contradicts the previous one takes effect when the next call confirms it. */
  setDate(dateMs: number, timeOfDayMs: number): void {
    if (this.hasDate && Math.min(timeOfDayMs, DAY_MS - timeOfDayMs) < MIDNIGHT_MARGIN_MS) {
      return;
    }
    const unixTimeMs = this.correctRollover(dateMs + timeOfDayMs);
    const isDateChange = this.hasDate && unixTimeMs !== this.getUnixTimeMs(timeOfDayMs);
    this.isDateChangePending = isDateChange && !this.isDateChangePending;
    if (!this.isDateChangePending) {
      this.unixOffsetMs = unixTimeMs - this.clock.getMonotonicMs();
      this.hasDate = true;
    }
  }

  getUnixTimeMs(timeOfDayMs: number | null): number | null {
    const referenceTimeMs = this.clock.getMonotonicMs() + this.unixOffsetMs;
    return timeOfDayMs === null ? null : getNearestUnixTimeMs(timeOfDayMs, referenceTimeMs);
  }

  private correctRollover(reportedTimeMs: number): number {
    const rolloverCount = Math.round(
      (this.clock.getUnixTimeMs() - reportedTimeMs) / WEEK_ROLLOVER_MS,
    );
    return reportedTimeMs + Math.max(0, rolloverCount) * WEEK_ROLLOVER_MS;
  }
}
