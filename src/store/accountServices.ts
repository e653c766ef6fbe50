import { QueryClient } from '@tanstack/react-query';
import type { Backend } from '../networking/backend';
import { createSyncService } from '../networking/sync/syncService';
import type { SyncService } from '../networking/sync/types';
import { createNotificationFormatter } from '../recording/notificationFormatter';
import { createRecordingServices, type RecordingServices } from '../recording/recordingServices';
import { createAccountStorage, type AccountStorage } from '../storage/accountStorage';
import type { DeviceServices } from './appServices';

/** The services of the signed-in account. They run independently of the React tree. */
export interface AccountServices {
  storage: AccountStorage;
  recording: RecordingServices;
  syncService: SyncService;
  queryClient: QueryClient;
  dispose(): void;
}

export function createAccountServices(
  platform: DeviceServices,
  backend: Backend,
  userId: string,
): AccountServices {
  const storage = createAccountStorage(platform, userId);
  const recording = createRecordingServices({
    platform,
    storage,
    getColorThresholds: () => platform.settingsStore.getState().colorThresholds,
    formatNotification: createNotificationFormatter(platform.i18n),
  });
  const queryClient = new QueryClient();
  const syncService = createSyncService({ platform, storage, backend, queryClient });
  syncService.startSync();

  return {
    storage,
    recording,
    syncService,
    queryClient,
    dispose() {
      syncService.stopSync();
      recording.dispose().then(() => storage.stopBackgroundWork());
      queryClient.clear();
    },
  };
}
