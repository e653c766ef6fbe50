export type PermissionName = 'bluetooth' | 'location' | 'notifications';

/**
 * `denied` can be requested; `blocked` needs the system settings. `approximate` and `servicesOff`
 * apply to location only.
 */
export type PermissionState = 'granted' | 'denied' | 'blocked' | 'approximate' | 'servicesOff';

export type SettingsPage = 'app' | 'bluetooth' | 'location';

export interface PermissionClient {
  /** Android reports `blocked` only from `requestPermission`, and `servicesOff` never. */
  checkPermission(name: PermissionName): Promise<PermissionState>;
  requestPermission(name: PermissionName): Promise<PermissionState>;
  /** iOS opens the `app` page for every value. */
  openSettings(page: SettingsPage): Promise<void>;
}
