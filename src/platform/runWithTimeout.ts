import type { Clock } from './clock';

export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`the task did not settle within timeoutMs ${timeoutMs}`);
    this.name = 'TimeoutError';
  }
}

/** After `timeoutMs`, aborts the signal and rejects with `TimeoutError` even if `runTask` hangs. */
export function runWithTimeout<T>(
  clock: Clock,
  timeoutMs: number,
  runTask: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const abortController = new AbortController();
    const cancelTimeout = clock.startTimeout(() => {
      reject(new TimeoutError(timeoutMs));
      abortController.abort();
    }, timeoutMs);
    runTask(abortController.signal).finally(cancelTimeout).then(resolve, reject);
  });
}
