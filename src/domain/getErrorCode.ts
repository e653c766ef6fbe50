/** Returns the `code` that Firebase, Node and native modules attach to their errors. */
export function getErrorCode(error: unknown): string | null {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : null;
}
