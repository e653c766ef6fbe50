export type CancelTimer = () => void;

export interface Clock {
  /** Unix time of the phone. It can jump; use `getMonotonicMs` for durations. */
  getUnixTimeMs(): number;
  getMonotonicMs(): number;
  startTimeout(callback: () => void, delayMs: number): CancelTimer;
  startInterval(callback: () => void, intervalMs: number): CancelTimer;
  /** Resolves after pending input and rendering had a turn on the JavaScript thread. */
  yieldThread(): Promise<void>;
}
