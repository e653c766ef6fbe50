import type { Clock } from './clock';

const SLICE_DURATION_MS = 20;

export type YieldWhenDue = () => Promise<void>;

/** Await the returned function between short units of a long task to keep the UI responsive. */
export function createTimeSlicer(clock: Clock): YieldWhenDue {
  let sliceStartMs = clock.getMonotonicMs();
  return async () => {
    if (clock.getMonotonicMs() - sliceStartMs >= SLICE_DURATION_MS) {
      await clock.yieldThread();
      sliceStartMs = clock.getMonotonicMs();
    }
  };
}
