import notifee from '@notifee/react-native';
import type { ForegroundService, ServiceNotification } from '../foregroundService';
import { createTaskQueue } from '../taskQueue';

const NOTIFICATION_ID = 'recording';

async function displayNotification({ title, body }: ServiceNotification): Promise<void> {
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title,
    body,
    ios: {
      foregroundPresentationOptions: { alert: false, banner: false, sound: false, list: true },
    },
  });
}

/** The background modes keep an iOS app running, so this service only shows the notification. */
export function createIosForegroundService(): ForegroundService {
  const enqueueTask = createTaskQueue();
  let isRunning = false;

  async function updateNotification(notification: ServiceNotification): Promise<void> {
    if (isRunning) {
      // The call rejects without the notification permission, which a recording does not need.
      await enqueueTask(() => displayNotification(notification)).catch(() => undefined);
    }
  }

  function stopService(): Promise<void> {
    isRunning = false;
    return enqueueTask(() => notifee.cancelNotification(NOTIFICATION_ID));
  }

  // The notification of a terminated process would still announce a running recording.
  stopService();

  return {
    startService(notification) {
      isRunning = true;
      return updateNotification(notification);
    },
    updateNotification,
    stopService,
  };
}
