import type { ThemePreference } from '../../src/domain/settings';
import type { Device, HapticKind } from '../../src/platform/device';
import { createEmitter, type Unsubscribe } from '../../src/platform/subscription';

export class FakeDevice implements Device {
  localeTag = 'en-GB';
  systemUiTheme: ThemePreference = 'system';
  isKeepAwakeEnabled = false;
  isOnline = true;
  readonly triggeredHaptics: HapticKind[] = [];
  private readonly foregroundEmitter = createEmitter<boolean>();
  private readonly connectivityEmitter = createEmitter<boolean>();

  getLocaleTag(): string {
    return this.localeTag;
  }

  triggerHaptic(kind: HapticKind): void {
    this.triggeredHaptics.push(kind);
  }

  setSystemUiTheme(preference: ThemePreference): void {
    this.systemUiTheme = preference;
  }

  setKeepAwake(isEnabled: boolean): void {
    this.isKeepAwakeEnabled = isEnabled;
  }

  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.foregroundEmitter.addListener(listener);
  }

  watchConnectivity(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(this.isOnline);
    return this.connectivityEmitter.addListener(listener);
  }

  setForeground(isForeground: boolean): void {
    this.foregroundEmitter.emitEvent(isForeground);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.connectivityEmitter.emitEvent(isOnline);
  }
}
