import { Linking, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  type PermissionStatus,
  request,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import type { PermissionClient, PermissionName, PermissionState } from '../permissionClient';

type HardwarePermissionName = Exclude<PermissionName, 'notifications'>;

const IOS_PERMISSIONS = {
  bluetooth: PERMISSIONS.IOS.BLUETOOTH,
  location: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
};

const ANDROID_SETTINGS_ACTIONS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

/** Bluetooth is `unavailable` where it needs no permission: before Android 12 or without a radio. */
function convertStatus(status: PermissionStatus): PermissionState {
  return status === 'denied' || status === 'blocked' ? status : 'granted';
}

async function resolveAndroidState(
  name: HardwarePermissionName,
  getStatuses: typeof checkMultiple,
): Promise<PermissionState> {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PERMISSIONS.ANDROID;
  if (name === 'bluetooth') {
    const statuses = Object.values(await getStatuses([BLUETOOTH_SCAN, BLUETOOTH_CONNECT]));
    return statuses.map(convertStatus).find(state => state !== 'granted') ?? 'granted';
  }
  // Android 12 ignores a request for fine location that does not include coarse location.
  const statuses = await getStatuses([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
  const fineState = convertStatus(statuses[ACCESS_FINE_LOCATION]);
  const isApproximate = fineState !== 'granted' && statuses[ACCESS_COARSE_LOCATION] === 'granted';
  return isApproximate ? 'approximate' : fineState;
}

async function checkIosState(name: HardwarePermissionName): Promise<PermissionState> {
  const status = await check(IOS_PERMISSIONS[name]);
  if (name === 'bluetooth' || status === 'denied') {
    return convertStatus(status);
  }
  if (status === 'granted') {
    return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
  }
  // Only this call detects disabled location services. In this state it shows no prompt.
  const result = await Geolocation.requestAuthorization('whenInUse');
  return result === 'disabled' ? 'servicesOff' : 'blocked';
}

export const nativePermissionClient: PermissionClient = {
  async checkPermission(name) {
    if (name === 'notifications') {
      return convertStatus((await checkNotifications()).status);
    }
    return Platform.OS === 'android'
      ? resolveAndroidState(name, checkMultiple)
      : checkIosState(name);
  },
  async requestPermission(name) {
    if (name === 'notifications') {
      return convertStatus((await requestNotifications(['alert'])).status);
    }
    if (Platform.OS === 'android') {
      return resolveAndroidState(name, requestMultiple);
    }
    // The result of a Bluetooth request is `unavailable` while the radio is off.
    await request(IOS_PERMISSIONS[name]);
    return checkIosState(name);
  },
  openSettings: page =>
    Platform.OS === 'android' && page !== 'app'
      ? Linking.sendIntent(ANDROID_SETTINGS_ACTIONS[page])
      : openSettings(),
};
