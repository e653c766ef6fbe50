import type { Clock } from '../platform/clock';
import { ApiError } from './ApiError';

/** After `timeoutMs`, aborts the signal and rejects as `unreachable` even if `sendRequest` hangs. */
export function runWithTimeout<T>(
  clock: Clock,
  timeoutMs: number,
  sendRequest: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const abortController = new AbortController();
    const cancelTimeout = clock.startTimeout(() => {
      reject(new ApiError('unreachable', `no response within timeoutMs ${timeoutMs}`));
      abortController.abort();
    }, timeoutMs);
    sendRequest(abortController.signal).finally(cancelTimeout).then(resolve, reject);
  });
}
