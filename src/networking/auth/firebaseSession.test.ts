import { createTokenSource } from './firebaseSession';

function requestToken(currentUser) {
  const auth = { currentUser, authStateReady: async () => undefined };
  return createTokenSource(auth).getIdToken('user-1', { forceRefresh: false });
}

test.each([
  ['auth/network-request-failed', 'unreachable'],
  ['auth/internal-error', 'retryable'],
  ['auth/too-many-requests', 'retryable'],
  ['auth/user-token-expired', 'unauthenticated'],
  ['auth/user-disabled', 'unauthenticated'],
])('classifies a token refresh that fails with %s as %s', async (code, expectedKind) => {
  const user = { uid: 'user-1', getIdToken: () => Promise.reject({ code }) };

  await expect(requestToken(user)).rejects.toHaveProperty('kind', expectedKind);
});

test('classifies a missing user as unauthenticated', async () => {
  await expect(requestToken(null)).rejects.toHaveProperty('kind', 'unauthenticated');
});
