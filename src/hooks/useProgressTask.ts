import { useEffect, useRef, useState } from 'react';
import type { TaskControls } from '../report/longTask';

interface ProgressTask {
  /** Null while no task runs. */
  progressRatio: number | null;
  /** Ignores the call while a task runs. */
  runTask(task: (controls: TaskControls) => Promise<void>): Promise<void>;
}

/** Unmounting aborts the task, and `runTask` then resolves. */
export function useProgressTask(): ProgressTask {
  const [progressRatio, setProgressRatio] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask(task: (controls: TaskControls) => Promise<void>): Promise<void> {
    if (controllerRef.current !== null) {
      return;
    }
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgressRatio(0);
    try {
      // Whole percentages limit the number of renders.
      await task({ signal, onProgress: ratio => setProgressRatio(Math.floor(ratio * 100) / 100) });
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
    } finally {
      controllerRef.current = null;
      setProgressRatio(null);
    }
  }

  return { progressRatio, runTask };
}
