import type { Clock } from './clock';

declare const performance: { now(): number };

export const systemClock: Clock = {
  getUnixTimeMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  startTimeout(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
  startInterval(callback, intervalMs) {
    const timerId = setInterval(callback, intervalMs);
    return () => clearInterval(timerId);
  },
  // React Native implements setImmediate as a microtask, which would not release the thread.
  yieldThread: () => new Promise(resolve => setTimeout(resolve, 0)),
};
