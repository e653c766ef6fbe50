import { useEffect, useRef, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { CancelTimer } from '../platform/clock';
import type { YieldWhenDue } from '../platform/timeSlicer';
import { createAbortableSlicer } from '../report/longTask';
import { useAppServices } from './useAppServices';

export type ProgressListener = (progressRatio: number) => void;

export interface LatestResult<T> {
  /** Undefined until the first run has finished. */
  result?: T;
  /** The progress of the first run. */
  progressRatio: number;
}

/**
 * Runs `task` whenever its identity changes, one run at a time and `cooldownMs` apart. Tasks that
 * are replaced in the meantime are skipped, and unmounting aborts the run at its next yield.
 * A rejection goes to the nearest error boundary.
 */
export function useLatestResult<T>(
  task: (yieldWhenDue: YieldWhenDue, onProgress: ProgressListener) => Promise<T>,
  cooldownMs = 0,
): LatestResult<T> {
  const { clock } = useAppServices();
  const { showBoundary } = useErrorBoundary();
  const [result, setResult] = useState<T>();
  const [progressPct, setProgressPct] = useState(0);
  const hasResultRef = useRef(false);
  const [{ startedTask, isFinished }, setRun] = useState({ startedTask: task, isFinished: false });

  if (isFinished && startedTask !== task) {
    setRun({ startedTask: task, isFinished: false });
  }

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    let cancelCooldown: CancelTimer | undefined;

    function updateProgress(progressRatio: number): void {
      if (!hasResultRef.current) {
        setProgressPct(Math.floor(progressRatio * 100));
      }
    }

    function finishRun(value: T): void {
      hasResultRef.current = true;
      setResult(value);
      cancelCooldown = clock.startTimeout(
        () => setRun({ startedTask, isFinished: true }),
        cooldownMs,
      );
    }

    startedTask(createAbortableSlicer(clock, signal), updateProgress).then(
      value => signal.aborted || finishRun(value),
      error => signal.aborted || showBoundary(error),
    );
    return () => {
      controller.abort();
      cancelCooldown?.();
    };
  }, [startedTask, cooldownMs, clock, showBoundary]);

  return { result, progressRatio: progressPct / 100 };
}
