import { FakeAuthClient } from '../../dev/fakes/FakeAuthClient';
import { createFakeStoreOpener } from '../../dev/fakes/FakeKeyValueStore';
import {
  seedSignedInAccount,
  TEST_ACCOUNT,
  TEST_PASSWORD,
} from '../../dev/fixtures/accountFixtures';
import { AuthError } from '../networking/auth/AuthError';
import { createAccountStore } from './accountStore';

const CREDENTIALS = { email: TEST_ACCOUNT.email, password: TEST_PASSWORD };

let authClient;
let openKeyValueStore;
let removeAccountData;

beforeEach(() => {
  authClient = new FakeAuthClient();
  openKeyValueStore = createFakeStoreOpener();
  removeAccountData = jest.fn(async () => undefined);
  seedSignedInAccount(openKeyValueStore, authClient);
});

function launchStore() {
  return createAccountStore({ authClient, openKeyValueStore, removeAccountData });
}

async function requestCodeCredentials() {
  await authClient.sendSignInCode(TEST_ACCOUNT.email, 'en');
  return { email: TEST_ACCOUNT.email, code: authClient.getLatestCode(TEST_ACCOUNT.email) };
}

test('has the stored account at once while the network is stalled', () => {
  authClient.isStalled = true;

  expect(launchStore().getState()).toMatchObject({
    account: TEST_ACCOUNT,
    isSignInRequired: false,
  });
});

test('keeps the account when the session ends', () => {
  const store = launchStore();

  authClient.setSignedInUserId(null);

  expect(store.getState()).toMatchObject({ account: TEST_ACCOUNT, isSignInRequired: true });
});

test('does not switch to a new user with the same address', async () => {
  const store = launchStore();
  authClient.users = [];

  const signIn = store.getState().signIn(await requestCodeCredentials());

  await expect(signIn).rejects.toHaveProperty('reason', 'accountDeleted');
  expect(store.getState()).toMatchObject({ account: TEST_ACCOUNT, isSignInRequired: true });
});

test('ignores a session renewal that completes after the sign-out', async () => {
  const store = launchStore();

  const renewal = store.getState().signIn(CREDENTIALS);
  store.getState().signOut();
  await renewal;

  expect(store.getState().account).toBeNull();
  expect(authClient.signedInUserId).toBeNull();
});

test('stays signed out after a restart', () => {
  launchStore().getState().signOut();

  expect(launchStore().getState().account).toBeNull();
});

test('ends a session that outlived its sign-out at the next launch', () => {
  jest.spyOn(authClient, 'signOut').mockRejectedValueOnce(new AuthError('unreachable'));
  launchStore().getState().signOut();

  launchStore();

  expect(authClient.signedInUserId).toBeNull();
});

test('stores a display name that another device changed', async () => {
  authClient.users[0].displayName = 'Night shift';

  await launchStore().getState().refreshDisplayName();

  expect(launchStore().getState().account.displayName).toBe('Night shift');
});

test('ignores a display name that arrives after the sign-out', async () => {
  const store = launchStore();
  jest.spyOn(authClient, 'fetchDisplayName').mockResolvedValue('Night shift');

  const refresh = store.getState().refreshDisplayName();
  store.getState().signOut();
  await refresh;

  expect(store.getState().account).toBeNull();
});

test('keeps the account and its data when the server does not confirm a deletion', async () => {
  const store = launchStore();
  jest.spyOn(authClient, 'deleteAccount').mockRejectedValue(new AuthError('unreachable'));

  await expect(store.getState().deleteAccount(CREDENTIALS)).rejects.toThrow();

  expect(store.getState().account).toEqual(TEST_ACCOUNT);
  expect(removeAccountData).not.toHaveBeenCalled();
});

test('removes the local data of an account that another device deleted', async () => {
  const store = launchStore();
  authClient.users = [];

  await store.getState().deleteAccount(await requestCodeCredentials());

  expect(removeAccountData).toHaveBeenCalledWith(TEST_ACCOUNT.id);
  expect(authClient.users).toEqual([]);
});

test('keeps a successor account when the local copy of a deleted account is deleted', async () => {
  const store = launchStore();
  authClient.users = [];
  const successor = authClient.addUser({ ...TEST_ACCOUNT, id: 'user-2' }, TEST_PASSWORD);

  await store.getState().deleteAccount(CREDENTIALS);

  expect(removeAccountData.mock.calls).toEqual([[TEST_ACCOUNT.id]]);
  expect(authClient.users).toEqual([successor]);
});

test('repeats a failed removal of local data at the next launch', async () => {
  removeAccountData.mockRejectedValueOnce(new Error('EIO'));
  await expect(launchStore().getState().deleteAccount(CREDENTIALS)).rejects.toThrow('EIO');

  launchStore();

  expect(removeAccountData.mock.calls).toEqual([[TEST_ACCOUNT.id], [TEST_ACCOUNT.id]]);
});
