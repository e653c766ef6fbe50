export const HTTP_STATUS_BY_ERROR_CODE = {
  invalidRequest: 400,
  undeliverableEmail: 400,
  wrongCode: 400,
  expiredCode: 400,
  tooManyAttempts: 400,
  unauthenticated: 401,
  recentSignInRequired: 403,
  notFound: 404,
  methodNotAllowed: 405,
  conflict: 409,
  bodyTooLarge: 413,
  rateLimited: 429,
  internal: 500,
} as const;

export type ApiErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** The body of every error response of the functions. `message` is for programmers. */
export interface ApiErrorBody {
  error: { code: ApiErrorCode; message: string };
}
