import './doubles/allLibraries';
import notifee from '@notifee/react-native';
import { NativeGoogleMap } from '../../src/platform/native/NativeGoogleMap';
import { createNativeServices } from '../../src/platform/native/nativeServices';
import { describeBothPlatforms, describePlatform } from './support/platforms';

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
