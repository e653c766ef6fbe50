import type { Clock } from '../platform/clock';

export const DAY_MS = 86_400_000;
export const WEEK_ROLLOVER_MS = 1024 * 7 * DAY_MS;

/** Some receivers change the date slightly before or after the time of day wraps. */
const MIDNIGHT_MARGIN_MS = 60_000;

/** Returns the Unix time with `timeOfDayMs` that is nearest to `referenceTimeMs`. */
export function getNearestUnixTimeMs(timeOfDayMs: number, referenceTimeMs: number): number {
  return timeOfDayMs + Math.round((referenceTimeMs - timeOfDayMs) / DAY_MS) * DAY_MS;
}

/** Converts the time of day in sentences to Unix time. Until `setDate`, the phone gives the date. */
export class ReceiverClock {
  private phoneOffsetMs = 0;
  private hasDate = false;

  constructor(private readonly clock: Clock) {}

  setDate(dateMs: number, timeOfDayMs: number): void {
    if (this.hasDate && Math.min(timeOfDayMs, DAY_MS - timeOfDayMs) < MIDNIGHT_MARGIN_MS) {
      return;
    }
    const reportedOffsetMs = dateMs + timeOfDayMs - this.clock.getUnixTimeMs();
    const rolloverCount = Math.max(0, Math.round(-reportedOffsetMs / WEEK_ROLLOVER_MS));
    this.phoneOffsetMs = reportedOffsetMs + rolloverCount * WEEK_ROLLOVER_MS;
    this.hasDate = true;
  }

  getUnixTimeMs(timeOfDayMs: number | null): number | null {
    const referenceTimeMs = this.clock.getUnixTimeMs() + this.phoneOffsetMs;
    return timeOfDayMs === null ? null : getNearestUnixTimeMs(timeOfDayMs, referenceTimeMs);
  }
}
