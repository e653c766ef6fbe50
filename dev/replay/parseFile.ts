import { readFileSync } from 'node:fs';

/** A read or parse error is rethrown with a message that starts with `path`. */
export function parseFile<T>(path: string, parseBytes: (bytes: Buffer) => T): T {
  try {
    return parseBytes(readFileSync(path));
  } catch (error) {
    const message = error instanceof Error ? error.message : String(error);
    throw new Error(`${path}: ${message}`);
  }
}
