import { auth } from '../firebaseAdmin';
import { provisionUser } from './users';

jest.mock('../firebaseAdmin', () => ({
  auth: {},
  firestore: { runTransaction: jest.fn() },
  getUserDocument: jest.fn(),
}));

function mockUnverifiedUser(disabled) {
  const user = { uid: 'user-1', emailVerified: false, disabled };
  Object.assign(auth, {
    createUser: () =>
      Promise.reject(Object.assign(new Error(), { code: 'auth/email-already-exists' })),
    getUserByEmail: async () => ({ ...user }),
    updateUser: async (_userId, changes) => Object.assign(user, changes),
    revokeRefreshTokens: async () =>
      Object.assign(user, { wasDisabledAtRevocation: user.disabled }),
  });
  return user;
}

test('an unverified user is disabled until its sessions are revoked', async () => {
  const user = mockUnverifiedUser(false);

  await provisionUser('owner@example.com');

  expect(user).toMatchObject({ wasDisabledAtRevocation: true, disabled: false });
});

test('a disabled unverified user stays disabled', async () => {
  const user = mockUnverifiedUser(true);

  await provisionUser('owner@example.com');

  expect(user.disabled).toBe(true);
});
