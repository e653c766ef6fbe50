import type { DecodedIdToken } from 'firebase-admin/auth';
import type { Request } from 'firebase-functions/https';
import { getErrorCode } from '../../../src/domain/getErrorCode';
import { auth } from '../firebaseAdmin';
import { HttpError } from './HttpError';

export interface AuthenticatedCaller {
  userId: string;
  /** Unix time at which the user last entered a password or a code. */
  signInTimeMs: number;
}

async function verifyIdToken(idToken: string): Promise<DecodedIdToken> {
  const checkRevoked = true;
  try {
    return await auth.verifyIdToken(idToken, checkRevoked);
  } catch (error) {
    const errorCode = getErrorCode(error);
    switch (errorCode) {
      case 'auth/user-not-found':
      case 'auth/argument-error':
      case 'auth/id-token-expired':
      case 'auth/id-token-revoked':
      case 'auth/user-disabled':
        throw new HttpError('unauthenticated', `ID token verification failed with ${errorCode}`);
      default:
        // An outage of Firebase Authentication must not ask users to sign in again.
        throw error;
    }
  }
}

export async function authenticateRequest(request: Request): Promise<AuthenticatedCaller> {
  const idToken = request.get('Authorization')?.match(/^Bearer (\S+)$/)?.[1];
  if (idToken === undefined) {
    throw new HttpError('unauthenticated', 'Authorization header must be "Bearer <ID token>"');
  }
  const claims = await verifyIdToken(idToken);
  if (claims.email_verified !== true) {
    throw new HttpError('unauthenticated', 'ID token claim email_verified must be true');
  }
  return { userId: claims.uid, signInTimeMs: claims.auth_time * 1000 };
}
