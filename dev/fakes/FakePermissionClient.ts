import type {
  PermissionClient,
  PermissionName,
  PermissionState,
  SettingsPage,
} from '../../src/platform/permissionClient';

export class FakePermissionClient implements PermissionClient {
  readonly states: Record<PermissionName, PermissionState> = {
    bluetooth: 'granted',
    location: 'granted',
    notifications: 'granted',
  };
  readonly requestedPermissions: PermissionName[] = [];
  readonly openedSettingsPages: SettingsPage[] = [];

  async checkPermission(name: PermissionName): Promise<PermissionState> {
    return this.states[name];
  }

  /** The user accepts the system prompt, which only a `denied` permission shows. */
  async requestPermission(name: PermissionName): Promise<PermissionState> {
    this.requestedPermissions.push(name);
    if (this.states[name] === 'denied') {
      this.states[name] = 'granted';
    }
    return this.states[name];
  }

  async openSettings(page: SettingsPage): Promise<void> {
    this.openedSettingsPages.push(page);
  }
}
