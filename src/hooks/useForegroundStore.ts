import { NavigationContext } from '@react-navigation/native';
import throttle from 'lodash.throttle';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';
import { useAppServices } from './useAppServices';

/**
 * Reads a store that changes throughout a recording, and causes no render in the background or on
 * a covered screen. Android queues the view updates of a paused activity without limit and applies
 * all on resume. The `freezeOnBlur` option is no alternative: it can loop without end.
 */
export function useForegroundStore<S, T>(
  store: Pick<StoreApi<S>, 'getState' | 'subscribe'>,
  selectValue: (state: S) => T,
  throttleIntervalMs = 0,
): T {
  const { device } = useAppServices();
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      let isForeground = true;
      const isVisible = (): boolean => isForeground && (navigation?.isFocused() ?? true);
      const notifyListener = throttle(() => isVisible() && listener(), throttleIntervalMs);
      const stopFocusWatch = navigation?.addListener('focus', listener);
      const stopStoreWatch = store.subscribe(notifyListener);
      const stopForegroundWatch = device.watchForeground(isNowForeground => {
        isForeground = isNowForeground;
        listener();
      });
      return () => {
        stopStoreWatch();
        stopForegroundWatch();
        stopFocusWatch?.();
        notifyListener.cancel();
      };
    },
    [device, navigation, store, throttleIntervalMs],
  );
  return useSyncExternalStore(subscribe, () => selectValue(store.getState()));
}
