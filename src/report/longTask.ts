import type { Clock } from '../platform/clock';
import { createTimeSlicer, type YieldWhenDue } from '../platform/timeSlicer';

export interface TaskControls {
  /** `progressRatio` is in 0..1. */
  onProgress?(progressRatio: number): void;
  /** The task rejects soon after an abort. */
  signal?: AbortSignal;
}

/** React Native's `AbortSignal` has no `throwIfAborted` method. */
export function throwIfAborted(signal?: AbortSignal): void {
  if (signal?.aborted) {
    throw new Error('the task was aborted through its signal');
  }
}

export function createAbortableSlicer(clock: Clock, signal?: AbortSignal): YieldWhenDue {
  const yieldWhenDue = createTimeSlicer(clock);
  return () => {
    throwIfAborted(signal);
    return yieldWhenDue();
  };
}
