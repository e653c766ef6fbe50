/** Synchronous and durable, without transactions. `setString` throws when the write fails. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  removeKey(key: string): void;
  listKeys(): string[];
  removeAllKeys(): void;
}

export type OpenKeyValueStore = (storeId: string) => KeyValueStore;
