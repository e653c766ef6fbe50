import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEFAULT_COLOR_THRESHOLDS, type Settings } from '../domain/settings';
import type { PlatformServices } from '../platform/platformServices';

const SETTINGS_FORMAT_VERSION = 1;

function createDefaultSettings(localeTag: string): Settings {
  const subtags = localeTag.split('-');
  return {
    unitSystem: subtags.includes('US') ? 'us' : 'metric',
    language: subtags[0] === 'de' ? 'de' : 'en',
    themePreference: 'system',
    baseMapKind: 'map',
    colorThresholds: DEFAULT_COLOR_THRESHOLDS,
  };
}

/** Settings belong to the device and apply to every account on it. */
export function createSettingsStore(
  platform: Pick<PlatformServices, 'device' | 'openKeyValueStore'>,
): StoreApi<Settings> {
  const keyValueStore = platform.openKeyValueStore('settings');
  return createStore<Settings>()(
    persist(() => createDefaultSettings(platform.device.getLocaleTag()), {
      name: 'settings',
      version: SETTINGS_FORMAT_VERSION,
      storage: createJSONStorage(() => ({
        getItem: key => keyValueStore.getString(key) ?? null,
        setItem: (key, value) => keyValueStore.setString(key, value),
        removeItem: key => keyValueStore.removeKey(key),
      })),
    }),
  );
}
