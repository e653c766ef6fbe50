import { locationModule } from './doubles/locationModuleDouble';
import { Linking } from 'react-native';
import { nativePermissionClient as client } from '../../src/platform/native/nativePermissionClient';
import { openSettings, resetSystem, system } from './doubles/permissionsDouble';
import { describeBothPlatforms, describePlatform } from './support/platforms';

jest.mock('react-native-permissions', () => require('./doubles/permissionsDouble'));

beforeEach(() => {
  jest.clearAllMocks();
  resetSystem();
  locationModule.requestAuthorization.mockResolvedValue('denied');
});

describeBothPlatforms(() => {
  describe.each(['bluetooth', 'location', 'notifications'])('%s', name => {
    test('is denied before the first request', async () => {
      expect(await client.checkPermission(name)).toBe('denied');
    });

    test.each(['granted', 'blocked'])('a request can end as %s', async promptResult => {
      system.promptResult = promptResult;

      expect(await client.requestPermission(name)).toBe(promptResult);
    });
  });
});

describePlatform('android', () => {
  test('Bluetooth is granted below API level 31', async () => {
    system.statuses = { bluetooth: 'unavailable', bluetoothScan: 'unavailable' };

    expect(await client.checkPermission('bluetooth')).toBe('granted');
  });

  test('Bluetooth requires both the scan and the connect permission', async () => {
    system.statuses = { bluetoothScan: 'granted' };

    expect(await client.checkPermission('bluetooth')).toBe('denied');
  });

  test('coarse location alone is approximate', async () => {
    system.statuses = { coarseLocation: 'granted' };

    expect(await client.checkPermission('location')).toBe('approximate');
  });

  test.each([
    ['bluetooth', 'android.settings.BLUETOOTH_SETTINGS'],
    ['location', 'android.settings.LOCATION_SOURCE_SETTINGS'],
  ])('opens the %s settings', async (page, expectedAction) => {
    await client.openSettings(page);

    expect(Linking.sendIntent).toHaveBeenCalledWith(expectedAction);
  });
});

describePlatform('ios', () => {
  test('a Bluetooth request is granted while the radio is off', async () => {
    system.isRadioOn = false;

    expect(await client.requestPermission('bluetooth')).toBe('granted');
  });

  test('Bluetooth is granted on a device without a radio', async () => {
    system.statuses = { bluetooth: 'unavailable' };

    expect(await client.checkPermission('bluetooth')).toBe('granted');
  });

  test('reduced accuracy is approximate', async () => {
    system.accuracy = 'reduced';

    expect(await client.requestPermission('location')).toBe('approximate');
  });

  test('distinguishes disabled location services from a blocked permission', async () => {
    system.statuses = { location: 'blocked' };
    locationModule.requestAuthorization.mockResolvedValue('disabled');

    expect(await client.checkPermission('location')).toBe('servicesOff');
  });

  test('a permission that a device policy restricts is blocked', async () => {
    system.statuses = { location: 'unavailable' };

    expect(await client.checkPermission('location')).toBe('blocked');
  });

  test('a check shows no location prompt', async () => {
    await client.checkPermission('location');

    expect(locationModule.requestAuthorization).not.toHaveBeenCalled();
  });

  test("opens the app's settings for any page", async () => {
    await client.openSettings('bluetooth');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});
