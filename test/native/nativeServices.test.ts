import './doubles/bleModuleDouble';
import './doubles/locationModuleDouble';
import notifee from '@notifee/react-native';
import { NativeGoogleMap } from '../../src/platform/native/NativeGoogleMap';
import { createNativeServices } from '../../src/platform/native/nativeServices';
import { describeBothPlatforms, describePlatform } from './support/platforms';

jest.mock('@dr.pogodin/react-native-fs', () => require('./doubles/fileSystemDouble'));
jest.mock('@notifee/react-native', () => ({
  AndroidForegroundServiceType: {},
  cancelNotification: jest.fn(),
  onBackgroundEvent: jest.fn(),
  registerForegroundService: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-mmkv', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('react-native-permissions', () => require('./doubles/permissionsDouble'));

describeBothPlatforms(() => {
  test.each([
    [false, null],
    [true, NativeGoogleMap],
  ])('offers the Google map only with a key (hasMapsKey %s)', (hasMapsKey, expectedComponent) => {
    expect(createNativeServices({ hasMapsKey }).GoogleMap).toBe(expectedComponent);
  });
});

describePlatform('android', () => {
  test("registers Notifee's headless tasks", () => {
    jest.clearAllMocks();

    createNativeServices({ hasMapsKey: false });

    expect(notifee.registerForegroundService).toHaveBeenCalledTimes(1);
    expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
  });
});
