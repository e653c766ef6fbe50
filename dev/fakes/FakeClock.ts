import type { CancelTimer, Clock } from '../../src/platform/clock';

const DEFAULT_START_MS = Date.UTC(2027, 4, 12, 7);

/** Longer than any promise chain between two timers when all I/O is in memory. */
const MICROTASK_TURN_COUNT = 100;

interface Timer {
  dueMs: number;
  intervalMs: number | null;
  callback: () => void;
}

async function flushMicrotasks(): Promise<void> {
  for (let turnIndex = 0; turnIndex < MICROTASK_TURN_COUNT; turnIndex++) {
    await Promise.resolve();
  }
}

export class FakeClock implements Clock {
  private monotonicMs = 0;
  private readonly timers = new Set<Timer>();

  constructor(private unixOffsetMs = DEFAULT_START_MS) {}

  getUnixTimeMs(): number {
    return this.unixOffsetMs + this.monotonicMs;
  }

  getMonotonicMs(): number {
    return this.monotonicMs;
  }

  startTimeout(callback: () => void, delayMs: number): CancelTimer {
    return this.addTimer({ dueMs: this.monotonicMs + delayMs, intervalMs: null, callback });
  }

  startInterval(callback: () => void, intervalMs: number): CancelTimer {
    return this.addTimer({ dueMs: this.monotonicMs + intervalMs, intervalMs, callback });
  }

  yieldThread(): Promise<void> {
    return Promise.resolve();
  }

  /** Changes the Unix time without affecting the monotonic time. */
  setUnixTimeMs(unixTimeMs: number): void {
    this.unixOffsetMs = unixTimeMs - this.monotonicMs;
  }

  /** Advances the time without firing timers, as in a suspended process. */
  skipTime(durationMs: number): void {
    this.monotonicMs += durationMs;
  }

  /** Fires the due timers in order and lets the promises of each one settle. */
  async advanceTime(durationMs: number): Promise<void> {
    const endMs = this.monotonicMs + durationMs;
    await flushMicrotasks();
    for (let timer = this.findDueTimer(endMs); timer; timer = this.findDueTimer(endMs)) {
      this.monotonicMs = Math.max(this.monotonicMs, timer.dueMs);
      if (timer.intervalMs === null) {
        this.timers.delete(timer);
      } else {
        timer.dueMs = this.monotonicMs + timer.intervalMs;
      }
      timer.callback();
      await flushMicrotasks();
    }
    this.monotonicMs = endMs;
  }

  /** Cancels every timer, as when the process ends. */
  clearTimers(): void {
    this.timers.clear();
  }

  private addTimer(timer: Timer): CancelTimer {
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  }

  private findDueTimer(endMs: number): Timer | undefined {
    return Array.from(this.timers)
      .filter(timer => timer.dueMs <= endMs)
      .sort((first, second) => first.dueMs - second.dueMs)[0];
  }
}
