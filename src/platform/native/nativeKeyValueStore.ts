import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore } from '../keyValueStore';

export function openNativeKeyValueStore(storeId: string): KeyValueStore {
  // The default strategy discards the whole store after a checksum error.
  const mmkv = createMMKV({ id: storeId, recoveryStrategy: 'recover-on-error' });
  return {
    getString: key => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    removeKey: key => mmkv.remove(key),
    listKeys: () => mmkv.getAllKeys(),
    removeAllKeys: () => mmkv.clearAll(),
  };
}
