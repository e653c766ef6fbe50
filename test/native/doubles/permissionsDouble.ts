// Replaces react-native-permissions, with the platform differences of its native code.
import { Platform } from 'react-native';

export const PERMISSIONS = {
  ANDROID: {
    ACCESS_COARSE_LOCATION: 'coarseLocation',
    ACCESS_FINE_LOCATION: 'location',
    BLUETOOTH_CONNECT: 'bluetooth',
    BLUETOOTH_SCAN: 'bluetoothScan',
  },
  IOS: { BLUETOOTH: 'bluetooth', LOCATION_WHEN_IN_USE: 'location' },
};

export const system = {};
export const openSettings = jest.fn();

export function resetSystem() {
  Object.assign(system, {
    statuses: {},
    promptResult: 'granted',
    accuracy: 'full',
    isRadioOn: true,
  });
}

function getStatus(permission: string) {
  return system.statuses[permission] ?? 'denied';
}

export async function check(permission: string) {
  const status = getStatus(permission);
  return Platform.OS === 'android' && status === 'blocked' ? 'denied' : status;
}

export async function request(permission: string) {
  if (getStatus(permission) === 'denied') {
    system.statuses[permission] = system.promptResult;
  }
  const isUnavailable = Platform.OS === 'ios' && permission === 'bluetooth' && !system.isRadioOn;
  return isUnavailable ? 'unavailable' : getStatus(permission);
}

async function collectStatuses(permissions: string[], resolveStatus: typeof check) {
  const entries = permissions.map(async name => [name, await resolveStatus(name)]);
  return Object.fromEntries(await Promise.all(entries));
}

export const checkMultiple = (permissions: string[]) => collectStatuses(permissions, check);
export const checkNotifications = async () => ({ status: await check('notifications') });
export const requestNotifications = async () => ({ status: await request('notifications') });

export function requestMultiple(permissions: string[]) {
  const isIgnored = permissions.includes('location') && !permissions.includes('coarseLocation');
  return collectStatuses(permissions, isIgnored ? check : request);
}

export async function checkLocationAccuracy() {
  if (getStatus('location') !== 'granted') {
    throw new Error('cannot_check_location_accuracy');
  }
  return system.accuracy;
}
