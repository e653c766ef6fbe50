import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import type { PlatformServices } from '../../platform/platformServices';
import { createTaskQueue } from '../../platform/taskQueue';
import type { AccountStorage } from '../../storage/accountStorage';
import { ApiError } from '../ApiError';
import type { Backend } from '../backend';
import { downloadReport, startReportFileCleanup } from '../reports/localReportFiles';
import {
  discardRefusedChange,
  hasOwnActiveSession,
  resolveConflict,
  retryRefusedChange,
} from './blockedChanges';
import { createSyncApi } from './syncApi';
import { createSyncScheduler } from './syncScheduler';
import { calculateSyncStatus } from './syncStatus';
import type { SyncContext, SyncService } from './types';

interface SyncServiceOptions {
  platform: Pick<PlatformServices, 'clock' | 'device' | 'fileSystem'>;
  storage: AccountStorage;
  backend: Backend;
  queryClient: QueryClient;
}

export function createSyncService({
  platform,
  storage,
  backend,
  queryClient,
}: SyncServiceOptions): SyncService {
  const { clock, device, fileSystem } = platform;
  const { replica } = storage.repository;
  let isStopped = false;
  let isStatusUpdateScheduled = false;

  const api = createSyncApi({ storage, backend, queryClient, throwIfStopped });
  const context: SyncContext = {
    clock,
    fileSystem,
    storage,
    replica,
    api,
    throwIfStopped,
    onProgress: scheduleStatusUpdate,
  };
  const scheduler = createSyncScheduler(context, device, backend.authClient);
  const statusStore = createStore(() => calculateSyncStatus(replica, scheduler));
  const enqueueDownload = createTaskQueue();
  const subscriptions = [
    replica.watchQueuedChanges(scheduleStatusUpdate),
    startReportFileCleanup(context),
  ];

  function throwIfStopped(): void {
    if (isStopped) {
      throw new ApiError('unauthenticated', `sync of user ${storage.userId} is stopped`);
    }
  }

  function updateStatus(): void {
    isStatusUpdateScheduled = false;
    statusStore.setState(previous => calculateSyncStatus(replica, scheduler, previous));
  }

  /** One update covers all changes of the current call stack. */
  function scheduleStatusUpdate(): void {
    if (!isStatusUpdateScheduled) {
      isStatusUpdateScheduled = true;
      Promise.resolve().then(updateStatus);
    }
  }

  return {
    statusStore,
    startSync: scheduler.startSync,
    stopSync() {
      isStopped = true;
      scheduler.stopSync();
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
    syncNow: scheduler.syncNow,
    waitUntilIdle: scheduler.waitUntilIdle,
    hasOwnActiveSession: key => hasOwnActiveSession(context, key),
    resolveConflict(shownChange, keptSide) {
      const isResolved = resolveConflict(context, shownChange, keptSide);
      scheduler.syncNow();
      return isResolved;
    },
    retryRefusedChange(key) {
      retryRefusedChange(context, key);
      scheduler.syncNow();
    },
    discardRefusedChange(key) {
      discardRefusedChange(context, key);
      scheduler.syncNow();
    },
    downloadReport: ({ id }, lastExtension = 'pdf') =>
      enqueueDownload(() => downloadReport(context, id, lastExtension)),
    getReportFailure: id =>
      replica.journal.reportFailures.getValue({ collection: 'reports', id }) ?? null,
  };
}
