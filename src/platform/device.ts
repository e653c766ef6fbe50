import type { ThemePreference } from '../domain/settings';
import type { Unsubscribe } from './subscription';

export type HapticKind = 'selection' | 'warning';

export interface Device {
  /** BCP 47 tag of the system locale, such as `de-AT`. */
  getLocaleTag(): string;
  triggerHaptic(kind: HapticKind): void;
  /** Applies to the navigation bar and the system dialogs of this app, and to `useColorScheme`. */
  setSystemUiTheme(preference: ThemePreference): void;
  /** Not reference-counted: the live screen is the only caller. */
  setKeepAwake(isEnabled: boolean): void;
  /** Reports each transition between foreground and background. */
  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Reports the current state, then each change. A hint to retry, never a reason not to try. */
  watchConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}
