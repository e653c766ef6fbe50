import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { CancelTimer } from '../platform/clock';
import { createTimeSlicer, type YieldWhenDue } from '../platform/timeSlicer';
import { useAppServices } from './useAppServices';

/**
 * Runs `task` whenever its identity changes, one run at a time and `cooldownMs` apart. Tasks that
 * are replaced in the meantime are skipped. Returns the latest result, or undefined at first.
 * A rejection goes to the nearest error boundary.
 */
export function useLatestResult<T>(
  task: (yieldWhenDue: YieldWhenDue) => Promise<T>,
  cooldownMs = 0,
): T | undefined {
  const { clock } = useAppServices();
  const { showBoundary } = useErrorBoundary();
  const [result, setResult] = useState<T>();
  const [{ startedTask, isFinished }, setRun] = useState({ startedTask: task, isFinished: false });

  if (isFinished && startedTask !== task) {
    setRun({ startedTask: task, isFinished: false });
  }

  useEffect(() => {
    let isMounted = true;
    let cancelCooldown: CancelTimer | undefined;
    startedTask(createTimeSlicer(clock)).then(value => {
      if (isMounted) {
        setResult(value);
        cancelCooldown = clock.startTimeout(
          () => setRun({ startedTask, isFinished: true }),
          cooldownMs,
        );
      }
    }, showBoundary);
    return () => {
      isMounted = false;
      cancelCooldown?.();
    };
  }, [startedTask, cooldownMs, clock, showBoundary]);

  return result;
}
