import { createHmac } from 'node:crypto';
import { signInHashKey } from '../parameters';

/** Without the key, a copy of the database reveals neither addresses nor codes by brute force. */
export function createKeyedHash(...values: string[]): string {
  return createHmac('sha256', signInHashKey.value()).update(JSON.stringify(values)).digest('hex');
}
