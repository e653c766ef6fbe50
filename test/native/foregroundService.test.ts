import { setImmediate as flushPromises } from 'node:timers/promises';

const NOTIFICATION = { channelName: 'Recording', title: 'Km 2+400', body: 'Recording' };
const LOCATION_TYPE = 8;
const CONNECTED_DEVICE_TYPE = 16;

let service;
let notification;
let nativeModule;
let startHeadlessTask;

function createNativeModule() {
  const removeNotification = async () => {
    notification = null;
  };
  return {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn().mockResolvedValue(),
    displayNotification: jest.fn(async options => {
      notification = options;
    }),
    stopForegroundService: removeNotification,
    cancelNotification: removeNotification,
  };
}

/** Notifee's JavaScript runs unchanged. It reads the platform once, when it is loaded. */
function loadNotifee(platformName) {
  jest.resetModules();
  const { AppRegistry, NativeModules, Platform } = require('react-native');
  Platform.OS = platformName;
  nativeModule = createNativeModule();
  NativeModules.NotifeeApiModule = nativeModule;
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((taskName, provideTask) => {
    if (taskName.includes('foreground-service')) {
      startHeadlessTask = () => provideTask()({ notification });
    }
  });
}

function defineSharedTests() {
  test('updates the notification under the same id', async () => {
    await service.startService(NOTIFICATION, { usesBluetooth: true });
    const { id } = notification;

    await service.updateNotification({ ...NOTIFICATION, body: 'Paused' });

    expect(notification).toMatchObject({ id, title: 'Km 2+400', body: 'Paused' });
  });

  test('ends stopped after a concurrent start, stop and update', async () => {
    await Promise.all([
      service.startService(NOTIFICATION, { usesBluetooth: true }),
      service.stopService(),
      service.updateNotification(NOTIFICATION),
    ]);

    expect(notification).toBeNull();
  });
}

describe('on android', () => {
  beforeEach(() => {
    loadNotifee('android');
    service =
      require('../../src/platform/native/androidForegroundService').createAndroidForegroundService();
  });

  defineSharedTests();

  test.each([
    [true, [LOCATION_TYPE, CONNECTED_DEVICE_TYPE]],
    [false, [LOCATION_TYPE]],
  ])('declares the service types for usesBluetooth %s', async (usesBluetooth, expectedTypes) => {
    await service.startService(NOTIFICATION, { usesBluetooth });

    expect(notification.android).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: expectedTypes,
    });
  });

  test('escapes a lot name that contains HTML', async () => {
    await service.startService({ ...NOTIFICATION, title: '<b>A</b>' }, { usesBluetooth: true });

    expect(notification.title).not.toContain('<');
  });

  test('keeps the headless task pending until the service stops', async () => {
    const onTaskEnd = jest.fn();
    await service.startService(NOTIFICATION, { usesBluetooth: true });
    startHeadlessTask().then(onTaskEnd);
    await flushPromises();
    expect(onTaskEnd).not.toHaveBeenCalled();

    await service.stopService();
    await flushPromises();
    expect(onTaskEnd).toHaveBeenCalled();
  });

  test('ends a headless task that starts after the service stopped', async () => {
    await service.startService(NOTIFICATION, { usesBluetooth: true });
    await service.stopService();

    await expect(startHeadlessTask()).resolves.toBeUndefined();
  });
});

describe('on ios', () => {
  beforeEach(() => {
    loadNotifee('ios');
    notification = { title: 'Notification of the previous process' };
    service =
      require('../../src/platform/native/iosForegroundService').createIosForegroundService();
  });

  defineSharedTests();

  test('removes the notification of a terminated process', async () => {
    await flushPromises();

    expect(notification).toBeNull();
  });

  test('starts without the notification permission', async () => {
    nativeModule.displayNotification.mockRejectedValue(new Error('not authorized'));

    await expect(
      service.startService(NOTIFICATION, { usesBluetooth: true }),
    ).resolves.toBeUndefined();
  });
});
