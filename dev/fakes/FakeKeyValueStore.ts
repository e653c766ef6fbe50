import type { KeyValueStore } from '../../src/platform/keyValueStore';

export class FakeKeyValueStore implements KeyValueStore {
  isWriteFailing = false;
  private readonly values = new Map<string, string>();

  getString(key: string): string | undefined {
    return this.values.get(key);
  }

  setString(key: string, value: string): void {
    if (this.isWriteFailing) {
      throw new Error(`failed to set the value of key ${key}`);
    }
    this.values.set(key, value);
  }

  removeKey(key: string): void {
    this.values.delete(key);
  }

  listKeys(): string[] {
    return Array.from(this.values.keys());
  }

  removeAllKeys(): void {
    this.values.clear();
  }
}

/** The returned function opens the same store for the same `storeId`. */
export function createFakeStoreOpener(): (storeId: string) => FakeKeyValueStore {
  const storesById: Record<string, FakeKeyValueStore> = {};
  return storeId => (storesById[storeId] ??= new FakeKeyValueStore());
}
