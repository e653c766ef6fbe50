import type { CancelTimer, Clock } from '../../platform/clock';

const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 60_000;

/** Repeats a task without overlap: at an interval after a success, with backoff after a failure. */
export interface SyncLoop {
  /** Resolves after a run that started no earlier than this call. Never rejects. */
  runNow(): Promise<void>;
  /** Null while no run is in progress or waiting to start. */
  getPendingRun(): Promise<void> | null;
  /** The error of the latest run; null after a success. */
  getError(): unknown;
  stopLoop(): void;
}

interface SyncLoopOptions {
  clock: Clock;
  runTask(): Promise<void>;
  getIntervalMs(): number;
  onStateChange(): void;
}

/** The jitter prevents simultaneous retries of all devices after a server outage. */
function calculateBackoffMs(failureCount: number): number {
  const limitMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return (limitMs * (1 + Math.random())) / 2;
}

export function createSyncLoop({
  clock,
  runTask,
  getIntervalMs,
  onStateChange,
}: SyncLoopOptions): SyncLoop {
  let currentRun: Promise<void> | null = null;
  let nextRun: Promise<void> | null = null;
  let cancelTimer: CancelTimer | undefined;
  let latestError: unknown = null;
  let failureCount = 0;
  let isStopped = false;

  function finishRun(error: unknown): void {
    currentRun = null;
    latestError = error;
    failureCount = error === null ? 0 : failureCount + 1;
    if (!isStopped) {
      cancelTimer = clock.startTimeout(
        runNow,
        error === null ? getIntervalMs() : calculateBackoffMs(failureCount),
      );
      onStateChange();
    }
  }

  function startRun(): Promise<void> {
    nextRun = null;
    cancelTimer?.();
    if (isStopped) {
      return Promise.resolve();
    }
    currentRun = Promise.resolve()
      .then(runTask)
      .then(() => finishRun(null), finishRun);
    onStateChange();
    return currentRun;
  }

  function runNow(): Promise<void> {
    nextRun ??= currentRun && currentRun.then(startRun);
    return nextRun ?? startRun();
  }

  return {
    runNow,
    getPendingRun: () => nextRun ?? currentRun,
    getError: () => latestError,
    stopLoop() {
      isStopped = true;
      cancelTimer?.();
    },
  };
}
