import { getErrorCode } from '../../domain/getErrorCode';
import { TimeoutError } from '../../platform/runWithTimeout';
import { ApiError } from '../ApiError';

export type AuthErrorReason =
  | 'wrongPassword'
  | 'unverifiedEmail'
  | 'undeliverableEmail'
  | 'wrongCode'
  | 'expiredCode'
  | 'tooManyAttempts'
  | 'rateLimited'
  | 'weakPassword'
  | 'signInRequired'
  | 'accountDisabled'
  | 'accountDeleted'
  | 'unreachable'
  | 'unexpected';

export class AuthError extends Error {
  constructor(
    readonly reason: AuthErrorReason,
    message = `authentication failed with reason ${reason}`,
  ) {
    super(message);
    this.name = 'AuthError';
  }
}

export function hasAuthErrorReason(error: unknown, ...reasons: AuthErrorReason[]): boolean {
  return error instanceof AuthError && reasons.includes(error.reason);
}

const REASONS_BY_ERROR_CODE: Record<string, AuthErrorReason | undefined> = {
  // Codes and kinds of ApiError.
  undeliverableEmail: 'undeliverableEmail',
  wrongCode: 'wrongCode',
  expiredCode: 'expiredCode',
  tooManyAttempts: 'tooManyAttempts',
  rateLimited: 'rateLimited',
  recentSignInRequired: 'signInRequired',
  unauthenticated: 'signInRequired',
  unreachable: 'unreachable',
  // Codes of Firebase Authentication.
  'auth/invalid-credential': 'wrongPassword',
  'auth/wrong-password': 'wrongPassword',
  'auth/user-not-found': 'wrongPassword',
  'auth/invalid-email': 'wrongPassword',
  'auth/too-many-requests': 'rateLimited',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/requires-recent-login': 'signInRequired',
  'auth/user-token-expired': 'signInRequired',
  'auth/invalid-user-token': 'signInRequired',
  'auth/invalid-refresh-token': 'signInRequired',
  'auth/user-disabled': 'accountDisabled',
  'auth/network-request-failed': 'unreachable',
  // Codes of Firestore Lite, which reports a failed fetch as `unknown`.
  unknown: 'unreachable',
  unavailable: 'unreachable',
};

export function convertToAuthError(error: unknown): AuthError {
  if (error instanceof AuthError) {
    return error;
  }
  if (error instanceof TimeoutError) {
    return new AuthError('unreachable', error.message);
  }
  const errorCode = error instanceof ApiError ? (error.code ?? error.kind) : getErrorCode(error);
  return new AuthError(REASONS_BY_ERROR_CODE[errorCode ?? ''] ?? 'unexpected', String(error));
}
