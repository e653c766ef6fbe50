import { ApiError } from '../ApiError';

/** Enough for one part at 20 kbit/s. */
export const PART_TIMEOUT_MS = 60_000;

/** Rethrows every error except the one for a record or file that the server does not have. */
export function ignoreNotFound(error: unknown): void {
  if (!(error instanceof ApiError && error.code === 'notFound')) {
    throw error;
  }
}

function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && ['unreachable', 'unauthenticated'].includes(error.kind);
}

/**
 * Transfers the files in order. A failure that concerns one file is thrown after the others were
 * attempted. A file whose record the server deleted is skipped: the next pull has the tombstone.
 */
export async function transferFiles<T>(
  files: readonly T[],
  transferFile: (file: T) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  for (const file of files) {
    try {
      await transferFile(file).catch(ignoreNotFound);
    } catch (error) {
      if (isConnectionError(error)) {
        throw error;
      }
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}
