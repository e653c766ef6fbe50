import type { ApiErrorCode } from '../../../src/domain/api/errorCodes';

/** A refusal whose `code` and `message` are sent to the caller. */
export class HttpError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'HttpError';
  }
}
