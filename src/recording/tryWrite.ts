/** Returns the result of `write`, or null when the key-value store refuses the write. */
export function tryWrite<T>(write: () => T): T | null {
  try {
    return write();
  } catch {
    return null;
  }
}
