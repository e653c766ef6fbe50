import NetInfo from '@react-native-community/netinfo';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Appearance, AppState } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type { Device } from '../device';

const HAPTIC_TYPES = {
  selection: 'selection',
  warning: 'notificationWarning',
} as const;

export const nativeDevice: Device = {
  getLocaleTag: () => new Intl.DateTimeFormat().resolvedOptions().locale,
  triggerHaptic: kind => trigger(HAPTIC_TYPES[kind]),
  setSystemUiTheme: preference =>
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
  setKeepAwake: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
  watchForeground(listener) {
    // iOS is `inactive` under a system prompt and between the other two states.
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', state => {
      const isForeground = state === 'active';
      if (state !== 'inactive' && isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
  watchConnectivity(listener) {
    let wasOnline: boolean | null = null;
    return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      // Both values are null while unknown.
      const isOnline = isConnected !== false && isInternetReachable !== false;
      if (isOnline !== wasOnline) {
        wasOnline = isOnline;
        listener(isOnline);
      }
    });
  },
};
