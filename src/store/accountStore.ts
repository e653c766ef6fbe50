import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Account } from '../domain/account';
import type { Language } from '../domain/settings';
import type { AuthClient, Credentials } from '../networking/auth/authClient';
import { AuthError } from '../networking/auth/AuthError';
import type { OpenKeyValueStore } from '../platform/keyValueStore';
import { openAccountRegistry } from '../storage/accountRegistry';

export interface AccountState {
  /** Selects the navigator and the local data. Only an action of the user changes its `id`. */
  account: Account | null;
  /** The session on the server ended: sync is paused, everything else works. */
  isSignInRequired: boolean;
  sendSignInCode(email: string, language: Language): Promise<void>;
  /** While `account` is set, renews its session and never switches to another account. */
  signIn(credentials: Credentials): Promise<void>;
  /** Keeps the local data of the account. Does not wait for the network. */
  signOut(): void;
  /** Keeps the stored name when the server is unreachable. */
  refreshDisplayName(): Promise<void>;
  updateDisplayName(displayName: string): Promise<void>;
  updatePassword(password: string): Promise<void>;
  /** Signs in with `credentials` as confirmation, then deletes the server and local data. */
  deleteAccount(credentials: Credentials): Promise<void>;
}

export type AccountStore = StoreApi<AccountState>;

interface AccountStoreOptions {
  authClient: AuthClient;
  openKeyValueStore: OpenKeyValueStore;
  removeAccountData(userId: string): Promise<void>;
}

export function createAccountStore({
  authClient,
  openKeyValueStore,
  removeAccountData,
}: AccountStoreOptions): AccountStore {
  const registry = openAccountRegistry(openKeyValueStore);
  const store = createStore<AccountState>(() => ({
    account: registry.loadAccount(),
    isSignInRequired: false,
    sendSignInCode: (email, language) => authClient.sendSignInCode(email, language),
    signIn,
    signOut,
    refreshDisplayName,
    updateDisplayName,
    updatePassword: password => authClient.updatePassword(getAccount().id, password),
    deleteAccount,
  }));

  function getAccount(): Account {
    const { account } = store.getState();
    if (account === null) {
      throw new AuthError('signInRequired', 'account is null');
    }
    return account;
  }

  function setAccount(account: Account | null): void {
    registry.saveAccount(account);
    store.setState({ account });
  }

  function endSession(): void {
    // A session without a stored account is never used, and the next launch ends it.
    authClient.signOut().catch(() => undefined);
  }

  async function signIn(credentials: Credentials): Promise<void> {
    const isRenewal = store.getState().account !== null;
    const user = await authClient.signIn(credentials);
    if (isRenewal && store.getState().account === null) {
      return endSession();
    }
    const account = store.getState().account ?? {
      id: user.id,
      email: credentials.email,
      displayName: '',
    };
    if (account.id !== user.id) {
      endSession();
      throw new AuthError('accountDeleted', `the address of userId ${account.id} has a new user`);
    }
    setAccount(account);
    store.setState({ isSignInRequired: false });
    refreshDisplayName();
  }

  function signOut(): void {
    setAccount(null);
    endSession();
  }

  async function refreshDisplayName(): Promise<void> {
    try {
      const account = getAccount();
      const displayName = await authClient.fetchDisplayName(account.id);
      if (store.getState().account === account && displayName !== account.displayName) {
        setAccount({ ...account, displayName });
      }
    } catch {
      // The stored name stays until a later refresh succeeds.
    }
  }

  async function updateDisplayName(displayName: string): Promise<void> {
    const account = getAccount();
    await authClient.updateDisplayName(account.id, displayName);
    if (store.getState().account?.id === account.id) {
      setAccount({ ...account, displayName });
    }
  }

  async function deleteAccount(credentials: Credentials): Promise<void> {
    const localUserId = getAccount().id;
    const user = await authClient.signIn(credentials);
    // The ids differ when the account was already deleted. A successor with the same address is
    // deleted only if this confirmation created it; otherwise it can hold newer work.
    if (user.id === localUserId || user.isNew) {
      await authClient.deleteAccount(user.id);
    }
    if (store.getState().account?.id === localUserId) {
      signOut();
    }
    registry.addDeletedUserId(localUserId);
    await removeAccountData(localUserId);
  }

  /** Completes a removal that was interrupted, or that a download in progress outlasted. */
  async function completeRemoval(userId: string): Promise<void> {
    await removeAccountData(userId);
    registry.removeDeletedUserId(userId);
  }

  Promise.allSettled(registry.listDeletedUserIds().map(completeRemoval));
  if (store.getState().account === null) {
    endSession();
  }
  authClient.watchUserId(userId => {
    const { account } = store.getState();
    store.setState({ isSignInRequired: account !== null && account.id !== userId });
  });

  return store;
}
