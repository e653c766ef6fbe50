import { setTimeout as waitMs } from 'node:timers/promises';
import { adminAuth, createVerifiedUser } from '../../dev/backend/emulatorAdmin';
import { callEndpoint, fetchIdToken } from './support/testUsers';

let user;
let idToken;

beforeEach(async () => {
  user = await createVerifiedUser();
  idToken = await fetchIdToken(user);
});

/** The emulators do not sign tokens, which lets a test set their times. */
function backdateClaim(claimName, durationS) {
  const [header, payload] = idToken.split('.');
  const claims = JSON.parse(Buffer.from(payload, 'base64url').toString());
  claims[claimName] -= durationS;
  return `${header}.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.`;
}

async function expectRefusal(requestOverrides, expectedStatus) {
  const response = await callEndpoint('deleteAccount', { idToken, body: {}, ...requestOverrides });

  expect(response.status).toBe(expectedStatus);
  expect(await adminAuth.getUser(user.id)).toBeDefined();
}

test.each([
  ['a missing token', { idToken: undefined }, 401],
  ['a malformed token', { idToken: 'not-a-token' }, 401],
  ['another method', { method: 'PUT' }, 405],
  ['a missing body', { body: undefined }, 400],
  ['malformed JSON', { body: '{"userId":' }, 400],
  ['an array body', { body: [] }, 400],
  ['another content type', { headers: { 'Content-Type': 'text/plain' } }, 400],
  ['an unknown field', { body: { userId: 'other-user' } }, 400],
  ['an oversized body', { body: { padding: 'x'.repeat(5000) } }, 413],
])('refuses %s', (_description, requestOverrides, expectedStatus) =>
  expectRefusal(requestOverrides, expectedStatus),
);

test('refuses an expired token', () => expectRefusal({ idToken: backdateClaim('exp', 7200) }, 401));

test('refuses a token without a verified e-mail', async () => {
  await adminAuth.updateUser(user.id, { emailVerified: false });

  await expectRefusal({ idToken: await fetchIdToken(user) }, 401);
});

test('refuses the token of a disabled user', async () => {
  await adminAuth.updateUser(user.id, { disabled: true });

  await expectRefusal({}, 401);
});

test('refuses a revoked token', async () => {
  // Revocation has a resolution of one second.
  await waitMs(1000);
  await adminAuth.revokeRefreshTokens(user.id);

  await expectRefusal({}, 401);
});

test('refuses deletion more than five minutes after the sign-in', async () => {
  // A user created without a password has no revocation time that the sign-in could precede.
  await adminAuth.deleteUser(user.id);
  await adminAuth.createUser({ uid: user.id, email: user.email, emailVerified: true });

  await expectRefusal({ idToken: backdateClaim('auth_time', 301) }, 403);
});
