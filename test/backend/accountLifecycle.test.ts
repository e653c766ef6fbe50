import {
  adminAuth,
  adminFirestore,
  createVerifiedUser,
  generateEmail,
} from '../../dev/backend/emulatorAdmin';
import { createEmulatorClient } from '../../dev/backend/emulatorClient';
import { readSignInCode } from '../../dev/backend/mailbox';
import { receiveCode } from './support/signInCodes';
import { fetchIdToken, signInTestUser } from './support/testUsers';

function createAuthClient() {
  return createEmulatorClient().backend.authClient;
}

async function signInWithCode(email) {
  const authClient = createAuthClient();
  const user = await authClient.signIn({ email, code: await receiveCode(email) });
  return { authClient, user };
}

describe('sign-in', () => {
  test('the code from the e-mail creates a verified account with a profile', async () => {
    const email = generateEmail();
    const authClient = createAuthClient();

    await authClient.sendSignInCode(email, 'en');
    const user = await authClient.signIn({ email, code: readSignInCode(email) });

    const profile = await adminFirestore.doc(`users/${user.id}`).get();
    expect(user.isNew).toBe(true);
    expect(await adminAuth.getUser(user.id)).toMatchObject({ email, emailVerified: true });
    expect(profile.data()).toEqual({ email, displayName: '', createdAt: expect.any(String) });
  });

  test('a code keeps the id, profile and password of a verified account', async () => {
    const { id, email, password } = await createVerifiedUser({ displayName: 'Day shift' });

    const { authClient, user } = await signInWithCode(email);

    expect(user).toEqual({ id, isNew: false });
    expect(await authClient.fetchDisplayName(id)).toBe('Day shift');
    expect(await createAuthClient().signIn({ email, password })).toEqual({ id, isNew: false });
  });

  test('a wrong password and an unknown address give the same reason', async () => {
    const user = await createVerifiedUser();

    for (const email of [user.email, generateEmail()]) {
      await expect(
        createAuthClient().signIn({ email, password: 'incorrect' }),
      ).rejects.toHaveProperty('reason', 'wrongPassword');
    }
  });

  test('a code request without a connection is unreachable', async () => {
    const { backend, platform } = createEmulatorClient();
    platform.device.setOnline(false);

    await expect(backend.authClient.sendSignInCode(generateEmail(), 'en')).rejects.toHaveProperty(
      'reason',
      'unreachable',
    );
  });
});

describe('an address that someone registered without verifying it', () => {
  let credentials;
  let userId;

  beforeEach(async () => {
    credentials = { email: generateEmail(), password: 'preregistered' };
    userId = (await adminAuth.createUser(credentials)).uid;
  });

  test('cannot sign in with the password', async () => {
    await expect(createAuthClient().signIn(credentials)).rejects.toHaveProperty(
      'reason',
      'unverifiedEmail',
    );
  });

  test('keeps its id and becomes usable when the owner signs in by code', async () => {
    const { authClient } = await signInWithCode(credentials.email);

    await expect(authClient.deleteAccount(userId)).resolves.toBeUndefined();
  });

  test('loses the password when the owner signs in by code', async () => {
    await signInWithCode(credentials.email);

    await expect(createAuthClient().signIn(credentials)).rejects.toHaveProperty(
      'reason',
      'wrongPassword',
    );
  });

  test('loses its earlier sessions when the owner signs in by code', async () => {
    const idToken = await fetchIdToken(credentials);

    await signInWithCode(credentials.email);

    await expect(adminAuth.verifyIdToken(idToken, true)).rejects.toHaveProperty(
      'code',
      'auth/id-token-revoked',
    );
  });
});

describe('profile', () => {
  test('a user who signed in by code can set a password', async () => {
    const email = generateEmail();
    const { authClient, user } = await signInWithCode(email);

    await authClient.updatePassword(user.id, 'new-password');

    expect(await createAuthClient().signIn({ email, password: 'new-password' })).toHaveProperty(
      'id',
      user.id,
    );
  });

  test('the functions still accept the device that replaced the password', async () => {
    const { backend, user } = await signInTestUser();

    await backend.authClient.updatePassword(user.id, 'new-password');

    await expect(backend.authClient.deleteAccount(user.id)).resolves.toBeUndefined();
  });

  test('a display name reaches a second device', async () => {
    const { backend, user } = await signInTestUser();
    const secondDevice = await signInTestUser(user);

    await backend.authClient.updateDisplayName(user.id, 'Walze Süd');

    expect(await secondDevice.backend.authClient.fetchDisplayName(user.id)).toBe('Walze Süd');
  });
});

describe('deleteAccount', () => {
  async function createFilePart(userId) {
    const document = adminFirestore.doc(`users/${userId}/files/file-1/parts/0`);
    await document.set({ byteCount: 1 });
    return document;
  }

  test('deletes the user, the profile and nested data', async () => {
    const { backend, user } = await signInTestUser();
    await createFilePart(user.id);

    await backend.authClient.deleteAccount(user.id);

    const profileDocument = adminFirestore.doc(`users/${user.id}`);
    await expect(adminAuth.getUser(user.id)).rejects.toHaveProperty('code', 'auth/user-not-found');
    expect((await profileDocument.get()).exists).toBe(false);
    expect(await profileDocument.listCollections()).toEqual([]);
  });

  test('keeps the data of other users', async () => {
    const { backend, user } = await signInTestUser();
    const otherPart = await createFilePart((await createVerifiedUser()).id);

    await backend.authClient.deleteAccount(user.id);

    expect((await otherPart.get()).exists).toBe(true);
  });

  test('ends the session of a second device at its next request', async () => {
    const { backend, user } = await signInTestUser();
    const { apiClient, authClient } = (await signInTestUser(user)).backend;
    await backend.authClient.deleteAccount(user.id);

    const request = apiClient.postJson({ endpointName: 'deleteAccount', userId: user.id }, {});

    await expect(request).rejects.toHaveProperty('kind', 'unauthenticated');
    expect(await new Promise(authClient.watchUserId)).toBeNull();
  });

  test('a request for the previous user never carries the token of the next user', async () => {
    const { backend, user: previousUser } = await signInTestUser();
    const { id, email, password } = await createVerifiedUser();
    await backend.authClient.signIn({ email, password });

    await expect(backend.authClient.deleteAccount(previousUser.id)).rejects.toHaveProperty(
      'reason',
      'signInRequired',
    );
    expect(await new Promise(backend.authClient.watchUserId)).toBe(id);
  });
});
