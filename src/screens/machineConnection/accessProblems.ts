import type { RadioState } from '../../platform/bluetoothClient';
import type { PermissionState } from '../../platform/permissionClient';
import type { AccessState } from '../../recording/accessMonitor';

export type AccessProblem =
  | 'bluetoothDenied'
  | 'bluetoothBlocked'
  | 'bluetoothOff'
  | 'bluetoothUnsupported'
  | 'locationDenied'
  | 'locationBlocked'
  | 'locationApproximate'
  | 'locationOff';

/** Before the first check there is no problem, and nothing is available. */
export interface Access {
  bluetoothProblem: AccessProblem | null;
  locationProblem: AccessProblem | null;
  isPhoneGpsAvailable: boolean;
  /** A receiver needs the location as well: for scans on Android, and for background recording. */
  areReceiversAvailable: boolean;
}

const RADIO_PROBLEMS: Record<RadioState, AccessProblem | null> = {
  unknown: null,
  on: null,
  off: 'bluetoothOff',
  unauthorized: 'bluetoothBlocked',
  unsupported: 'bluetoothUnsupported',
};

const LOCATION_PROBLEMS: Record<PermissionState, AccessProblem | null> = {
  granted: null,
  denied: 'locationDenied',
  blocked: 'locationBlocked',
  approximate: 'locationApproximate',
  servicesOff: 'locationOff',
};

function findBluetoothProblem(
  permission: PermissionState,
  radioState: RadioState,
): AccessProblem | null {
  if (permission === 'granted') {
    return RADIO_PROBLEMS[radioState];
  }
  return permission === 'denied' ? 'bluetoothDenied' : 'bluetoothBlocked';
}

export function evaluateAccess({
  permissions,
  radioState,
  isLocationServiceOff,
}: AccessState): Access {
  const bluetoothProblem = permissions && findBluetoothProblem(permissions.bluetooth, radioState);
  const locationProblem =
    permissions && LOCATION_PROBLEMS[isLocationServiceOff ? 'servicesOff' : permissions.location];
  const isPhoneGpsAvailable = permissions !== null && locationProblem === null;
  return {
    bluetoothProblem,
    locationProblem,
    isPhoneGpsAvailable,
    areReceiversAvailable: isPhoneGpsAvailable && bluetoothProblem === null && radioState === 'on',
  };
}
