import throttle from 'lodash.throttle';
import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';
import { useAppServices } from './useAppServices';

/**
 * Reads a store that changes throughout a recording, and causes no render in the background.
 * Android queues the view updates of a paused activity without limit and applies all on resume.
 */
export function useForegroundStore<S, T>(
  store: Pick<StoreApi<S>, 'getState' | 'subscribe'>,
  selectValue: (state: S) => T,
  throttleIntervalMs = 0,
): T {
  const { device } = useAppServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      let isForeground = true;
      const notifyListener = throttle(() => isForeground && listener(), throttleIntervalMs);
      const stopStoreWatch = store.subscribe(notifyListener);
      const stopForegroundWatch = device.watchForeground(isNowForeground => {
        isForeground = isNowForeground;
        listener();
      });
      return () => {
        stopStoreWatch();
        stopForegroundWatch();
        notifyListener.cancel();
      };
    },
    [device, store, throttleIntervalMs],
  );
  return useSyncExternalStore(subscribe, () => selectValue(store.getState()));
}
