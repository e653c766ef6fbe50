import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
} from '@notifee/react-native';
import { escapeHtml } from '../../domain/escapeHtml';
import type { ForegroundService, ServiceNotification } from '../foregroundService';
import { createTaskQueue } from '../taskQueue';

const { FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE, FOREGROUND_SERVICE_TYPE_LOCATION } =
  AndroidForegroundServiceType;

async function displayNotification(
  { channelName, title, body }: ServiceNotification,
  foregroundServiceTypes: AndroidForegroundServiceType[],
): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'recording',
    name: channelName,
    // The lock screen can hide a lower importance. A channel has no sound unless it names one.
    importance: AndroidImportance.DEFAULT,
    vibration: false,
  });
  await notifee.displayNotification({
    id: 'recording',
    // Notifee parses both texts as HTML.
    title: escapeHtml(title),
    body: escapeHtml(body),
    android: {
      channelId,
      asForegroundService: true,
      foregroundServiceTypes,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      autoCancel: false,
      ongoing: true,
      onlyAlertOnce: true,
      visibility: AndroidVisibility.PUBLIC,
    },
  });
}

export function createAndroidForegroundService(): ForegroundService {
  const enqueueTask = createTaskQueue();
  let serviceTypes: AndroidForegroundServiceType[] | null = null;
  let endHeadlessTask: (() => void) | null = null;

  // JavaScript timers run in the background while this promise is pending. The task starts late,
  // possibly after `stopService`.
  notifee.registerForegroundService(async () => {
    if (serviceTypes !== null) {
      await new Promise<void>(resolve => {
        endHeadlessTask = resolve;
      });
    }
  });

  return {
    startService: (notification, { usesBluetooth }) =>
      enqueueTask(() => {
        // A type without its runtime permission crashes the app.
        serviceTypes = usesBluetooth
          ? [FOREGROUND_SERVICE_TYPE_LOCATION, FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE]
          : [FOREGROUND_SERVICE_TYPE_LOCATION];
        return displayNotification(notification, serviceTypes);
      }),
    updateNotification: notification =>
      enqueueTask(async () => {
        // An update would restart a stopped service, which crashes the app in the background.
        if (serviceTypes !== null) {
          await displayNotification(notification, serviceTypes);
        }
      }),
    stopService: () =>
      enqueueTask(() => {
        serviceTypes = null;
        endHeadlessTask?.();
        return notifee.stopForegroundService();
      }),
  };
}
