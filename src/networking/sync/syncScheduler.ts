import type { CancelTimer } from '../../platform/clock';
import type { Device } from '../../platform/device';
import type { Unsubscribe } from '../../platform/subscription';
import { ApiError } from '../ApiError';
import type { AuthClient } from '../auth/authClient';
import { uploadPendingReports } from '../reports/uploadReports';
import { exchangeRecords } from './exchangeRecords';
import { createSyncLoop, type SyncLoop } from './syncLoop';
import { transferSamples } from './transferSamples';
import type { SyncContext, SyncPhase, SyncService } from './types';

/** One upload and one poll interval must fit into the 30 s within which a pass shows elsewhere. */
const POLL_INTERVAL_MS = 10_000;
const BACKGROUND_POLL_INTERVAL_MS = 120_000;
const LOCAL_CHANGE_DELAY_MS = 1000;

export interface SyncScheduler extends Pick<
  SyncService,
  'startSync' | 'stopSync' | 'syncNow' | 'waitUntilIdle'
> {
  /** A periodic poll counts as `syncing` only when `hasWork` is true. */
  getPhase(hasWork: boolean): SyncPhase;
}

function classifyError(error: unknown): SyncPhase {
  const kind = error instanceof ApiError ? error.kind : null;
  if (kind === 'unauthenticated') {
    return 'signInRequired';
  }
  return kind === 'unreachable' ? 'offline' : 'error';
}

/** Records, samples and reports have separate loops, so a slow or failing one delays no other. */
export function createSyncScheduler(
  context: SyncContext,
  device: Device,
  authClient: AuthClient,
): SyncScheduler {
  const { clock, replica, storage, onProgress } = context;
  let subscriptions: Unsubscribe[] = [];
  let cancelDelayedSync: CancelTimer | null = null;
  let isForeground = true;
  let requestedSyncCount = 0;

  function createLoop(
    runTask: (context: SyncContext) => Promise<void>,
    getIntervalMs: () => number,
  ): SyncLoop {
    return createSyncLoop({
      clock,
      runTask: () => runTask(context),
      getIntervalMs,
      onStateChange: onProgress,
    });
  }

  const fileLoops = [transferSamples, uploadPendingReports].map(task =>
    createLoop(task, () => POLL_INTERVAL_MS),
  );
  const recordLoop = createLoop(syncRecords, () =>
    isForeground ? POLL_INTERVAL_MS : BACKGROUND_POLL_INTERVAL_MS,
  );
  const loops = [recordLoop, ...fileLoops];

  async function syncRecords(): Promise<void> {
    await exchangeRecords(context);
    replica.journal.setLastSyncedAt(new Date(clock.getUnixTimeMs()).toISOString());
    const isBackoffSkipped = requestedSyncCount > 0 || recordLoop.getError() !== null;
    fileLoops
      .filter(loop => isBackoffSkipped || loop.getError() === null)
      .forEach(loop => loop.runNow());
  }

  async function syncNow(): Promise<void> {
    requestedSyncCount++;
    onProgress();
    await recordLoop.runNow();
    requestedSyncCount--;
    onProgress();
  }

  function syncAfterDelay(): void {
    cancelDelayedSync ??= clock.startTimeout(() => {
      cancelDelayedSync = null;
      recordLoop.runNow();
    }, LOCAL_CHANGE_DELAY_MS);
  }

  async function waitUntilIdle(): Promise<void> {
    while (loops.some(loop => loop.getPendingRun())) {
      await Promise.all(loops.map(loop => loop.getPendingRun()));
    }
  }

  return {
    syncNow,
    waitUntilIdle,
    startSync() {
      subscriptions = [
        replica.watchQueuedChanges(syncAfterDelay),
        // A loss of connectivity also triggers an attempt: only its failure means offline.
        device.watchConnectivity(syncNow),
        // Leaving the foreground is the last chance to send changes before a suspension.
        device.watchForeground(isNowForeground => {
          isForeground = isNowForeground;
          syncNow();
        }),
        authClient.watchUserId(userId => userId === storage.userId && syncNow()),
      ];
      syncNow();
    },
    stopSync() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      cancelDelayedSync?.();
      loops.forEach(loop => loop.stopLoop());
    },
    getPhase(hasWork) {
      const failedLoop = loops.find(loop => loop.getError() !== null);
      if (failedLoop) {
        return classifyError(failedLoop.getError());
      }
      const isRunning = loops.some(loop => loop.getPendingRun());
      return requestedSyncCount > 0 || (isRunning && hasWork) ? 'syncing' : 'idle';
    },
  };
}
