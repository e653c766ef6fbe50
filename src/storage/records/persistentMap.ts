import { formatRecordKey, type RecordKey } from '../../domain/recordKey';
import type { KeyValueStore } from '../../platform/keyValueStore';

/** One durable JSON value per record. A value is parsed on its first use. */
export interface PersistentMap<T> {
  getValue(key: RecordKey): T | undefined;
  listValues(): T[];
  setValue(key: RecordKey, value: T): void;
  removeValue(key: RecordKey): void;
}

export function loadPersistentMap<T>(
  store: KeyValueStore,
  keyPrefix: string,
  storedKeys: string[],
): PersistentMap<T> {
  const valuesByStoreKey = new Map<string, T | null>(
    storedKeys.filter(storeKey => storeKey.startsWith(keyPrefix)).map(storeKey => [storeKey, null]),
  );

  function getStoreKey(key: RecordKey): string {
    return keyPrefix + formatRecordKey(key);
  }

  function loadValue(storeKey: string): T | undefined {
    const json = valuesByStoreKey.get(storeKey) === null ? store.getString(storeKey) : undefined;
    if (json !== undefined) {
      valuesByStoreKey.set(storeKey, JSON.parse(json));
    }
    return valuesByStoreKey.get(storeKey) ?? undefined;
  }

  return {
    getValue: key => loadValue(getStoreKey(key)),
    listValues: () =>
      Array.from(valuesByStoreKey.keys(), loadValue).filter(value => value !== undefined),
    setValue(key, value) {
      store.setString(getStoreKey(key), JSON.stringify(value));
      valuesByStoreKey.set(getStoreKey(key), value);
    },
    removeValue(key) {
      if (valuesByStoreKey.has(getStoreKey(key))) {
        store.removeKey(getStoreKey(key));
        valuesByStoreKey.delete(getStoreKey(key));
      }
    },
  };
}
