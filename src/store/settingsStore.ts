import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEFAULT_COLOR_THRESHOLDS, type Settings } from '../domain/settings';
import type { PlatformServices } from '../platform/platformServices';

const SETTINGS_KEY = 'settings/v1';

export function createDefaultSettings(localeTag: string): Settings {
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
  const store = createStore<Settings>(() => ({
    ...createDefaultSettings(platform.device.getLocaleTag()),
    ...JSON.parse(keyValueStore.getString(SETTINGS_KEY) ?? '{}'),
  }));
  store.subscribe(settings => keyValueStore.setString(SETTINGS_KEY, JSON.stringify(settings)));
  return store;
}
