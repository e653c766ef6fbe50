import type { PermissionName } from '../platform/permissionClient';
import type { PlatformServices } from '../platform/platformServices';
import type { FormatNotification } from './notificationFormatter';
import type { PauseReason, RecorderFailure } from './types';

export type BackgroundPlatform = Pick<PlatformServices, 'foregroundService' | 'permissionClient'>;

/** Keeps the app running while the screen is locked. No method rejects. */
export interface BackgroundService {
  /** Must follow a tap: Android refuses a start from the background. Idempotent. */
  startService(lotName: string, usesBluetooth: boolean): Promise<RecorderFailure | null>;
  updateNotification(lotName: string, pauseReason: PauseReason | null): void;
  stopService(): Promise<void>;
}

/** A stale notification must not interrupt or block the recording. */
function ignoreNotificationError(): void {}

export function createBackgroundService(
  { foregroundService, permissionClient }: BackgroundPlatform,
  formatNotification: FormatNotification,
): BackgroundService {
  let isRunning = false;

  async function hasPermissions(usesBluetooth: boolean): Promise<boolean> {
    const names: PermissionName[] = usesBluetooth ? ['location', 'bluetooth'] : ['location'];
    const states = await Promise.all(names.map(name => permissionClient.checkPermission(name)));
    return states.every(state => state === 'granted');
  }

  return {
    async startService(lotName, usesBluetooth) {
      if (isRunning) {
        return null;
      }
      try {
        // Without a permission, the Android service throws where JavaScript cannot catch it.
        if (!(await hasPermissions(usesBluetooth))) {
          return 'permissionMissing';
        }
        // A refusal only hides the notification.
        await permissionClient.requestPermission('notifications').catch(ignoreNotificationError);
        await foregroundService.startService(formatNotification(lotName, null), { usesBluetooth });
        isRunning = true;
        return null;
      } catch {
        return 'serviceUnavailable';
      }
    },
    updateNotification(lotName, pauseReason) {
      if (isRunning) {
        foregroundService
          .updateNotification(formatNotification(lotName, pauseReason))
          .catch(ignoreNotificationError);
      }
    },
    async stopService() {
      if (isRunning) {
        isRunning = false;
        await foregroundService.stopService().catch(ignoreNotificationError);
      }
    },
  };
}
