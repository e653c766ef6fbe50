import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import type { OpenKeyValueStore } from '../../platform/keyValueStore';

/** Keeps the Firebase session across launches. Requires the React Native build of the SDK. */
export function createPhonePersistence(openKeyValueStore: OpenKeyValueStore): Persistence {
  const store = openKeyValueStore('firebase-auth');
  return getReactNativePersistence({
    getItem: async key => store.getString(key) ?? null,
    setItem: async (key, value) => store.setString(key, value),
    removeItem: async key => store.removeKey(key),
  });
}
