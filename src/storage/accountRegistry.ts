import type { Account } from '../domain/account';
import type { OpenKeyValueStore } from '../platform/keyValueStore';

const ACCOUNT_KEY = 'v1/account';
const DELETED_USER_KEY_PREFIX = 'v1/deletedUsers/';

/** What the device knows about accounts without the network. */
export interface AccountRegistry {
  loadAccount(): Account | null;
  saveAccount(account: Account | null): void;
  /** Lists the deleted users whose local data can still exist. */
  listDeletedUserIds(): string[];
  addDeletedUserId(userId: string): void;
  removeDeletedUserId(userId: string): void;
}

export function openAccountRegistry(openKeyValueStore: OpenKeyValueStore): AccountRegistry {
  const store = openKeyValueStore('accounts');
  return {
    loadAccount: () => JSON.parse(store.getString(ACCOUNT_KEY) ?? 'null'),
    saveAccount(account) {
      if (account === null) {
        store.removeKey(ACCOUNT_KEY);
      } else {
        store.setString(ACCOUNT_KEY, JSON.stringify(account));
      }
    },
    listDeletedUserIds: () =>
      store
        .listKeys()
        .filter(key => key.startsWith(DELETED_USER_KEY_PREFIX))
        .map(key => key.slice(DELETED_USER_KEY_PREFIX.length)),
    addDeletedUserId: userId => store.setString(DELETED_USER_KEY_PREFIX + userId, userId),
    removeDeletedUserId: userId => store.removeKey(DELETED_USER_KEY_PREFIX + userId),
  };
}
