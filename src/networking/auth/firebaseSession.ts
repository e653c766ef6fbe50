import { signOut, type Auth, type User } from 'firebase/auth';
import type { TokenSource } from '../apiClient';
import { ApiError } from '../ApiError';
import { AuthError, convertToAuthError } from './AuthError';

export async function getSignedInUser(auth: Auth, userId: string): Promise<User> {
  await auth.authStateReady();
  if (auth.currentUser?.uid !== userId) {
    throw new AuthError('signInRequired', `userId ${userId} is not signed in`);
  }
  return auth.currentUser;
}

function convertToApiError(error: unknown): ApiError {
  const { reason, message } = convertToAuthError(error);
  if (reason === 'signInRequired' || reason === 'accountDisabled') {
    return new ApiError('unauthenticated', message);
  }
  return new ApiError(reason === 'unreachable' ? 'unreachable' : 'retryable', message);
}

export function createTokenSource(auth: Auth): TokenSource {
  return {
    async getIdToken(userId, { forceRefresh }) {
      try {
        const user = await getSignedInUser(auth, userId);
        return await user.getIdToken(forceRefresh);
      } catch (error) {
        throw convertToApiError(error);
      }
    },
    async endSession(userId) {
      if (auth.currentUser?.uid === userId) {
        await signOut(auth);
      }
    },
  };
}
