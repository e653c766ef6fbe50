import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RadioState } from '../platform/bluetoothClient';
import type { PermissionState, SettingsPage } from '../platform/permissionClient';
import type { PlatformServices } from '../platform/platformServices';
import type { Unsubscribe } from '../platform/subscription';
import { setFieldIfChanged } from './setFieldIfChanged';

export type RequiredPermission = 'bluetooth' | 'location';

export type AccessPlatform = Pick<
  PlatformServices,
  'bluetoothClient' | 'device' | 'locationClient' | 'permissionClient'
>;

export interface AccessState {
  /** Null until the first check has finished. */
  permissions: Record<RequiredPermission, PermissionState> | null;
  radioState: RadioState;
  /** Android reports this only to a location watch, not as a permission state. */
  isLocationServiceOff: boolean;
}

export interface AccessMonitor {
  store: StoreApi<AccessState>;
  /** Checks now and on each return to the foreground. It shows no system prompt. */
  startMonitoring(): Unsubscribe;
  requestPermission(name: RequiredPermission): Promise<void>;
  openSettings(page: SettingsPage): Promise<void>;
}

const UNCHECKED_STATE: AccessState = {
  permissions: null,
  radioState: 'unknown',
  isLocationServiceOff: false,
};

export function createAccessMonitor(platform: AccessPlatform): AccessMonitor {
  const { bluetoothClient, device, locationClient, permissionClient } = platform;
  const store = createStore(() => UNCHECKED_STATE);
  /** Android reports `blocked` from a request only: a later check returns `denied`. */
  const blockedPermissions = new Set<RequiredPermission>();
  const hardwareWatches: Unsubscribe[] = [];
  let monitorCount = 0;

  async function checkPermission(name: RequiredPermission): Promise<PermissionState> {
    const state = await permissionClient.checkPermission(name).catch(() => 'denied' as const);
    return state === 'denied' && blockedPermissions.has(name) ? 'blocked' : state;
  }

  function stopHardwareWatches(): void {
    hardwareWatches.splice(0).forEach(unsubscribe => unsubscribe());
  }

  function watchLocationService(): Unsubscribe {
    return locationClient.watchLocation(
      () => setFieldIfChanged(store, 'isLocationServiceOff', false),
      failure => setFieldIfChanged(store, 'isLocationServiceOff', failure === 'servicesOff'),
    );
  }

  async function refreshState(): Promise<void> {
    const bluetooth = await checkPermission('bluetooth');
    const location = await checkPermission('location');
    if (monitorCount === 0) {
      return;
    }
    stopHardwareWatches();
    store.setState({ permissions: { bluetooth, location }, isLocationServiceOff: false });
    // On iOS, the first use of the radio shows the permission prompt.
    if (bluetooth === 'granted') {
      hardwareWatches.push(
        bluetoothClient.watchRadioState(radioState => store.setState({ radioState })),
      );
    }
    if (location === 'granted') {
      hardwareWatches.push(watchLocationService());
    }
  }

  return {
    store,
    startMonitoring() {
      monitorCount++;
      refreshState();
      const stopForegroundWatch = device.watchForeground(isForeground => {
        if (isForeground) {
          refreshState();
        } else {
          stopHardwareWatches();
        }
      });
      return () => {
        stopForegroundWatch();
        monitorCount--;
        if (monitorCount === 0) {
          stopHardwareWatches();
          store.setState(UNCHECKED_STATE);
        }
      };
    },
    async requestPermission(name) {
      if ((await permissionClient.requestPermission(name)) === 'blocked') {
        blockedPermissions.add(name);
      }
      await refreshState();
    },
    openSettings(page) {
      blockedPermissions.clear();
      return permissionClient.openSettings(page);
    },
  };
}
