import type { ApiErrorCode } from '../domain/api/errorCodes';

/**
 * - `unreachable`: no response arrived; the server may have executed the request.
 * - `unauthenticated`: the user must sign in again before a retry.
 * - `retryable`: a temporary failure of the server or of a proxy.
 * - `refused`: the functions will never accept the same request.
 */
export type ApiErrorKind = 'unreachable' | 'unauthenticated' | 'retryable' | 'refused';

export class ApiError extends Error {
  constructor(
    readonly kind: ApiErrorKind,
    message: string,
    /** Null unless the functions sent the error. */
    readonly code: ApiErrorCode | null = null,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}
