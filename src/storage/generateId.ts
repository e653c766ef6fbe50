import uuid from 'react-native-uuid';

/** Based on `Math.random`: suitable for identifiers, not for secrets. */
export function generateId(): string {
  return uuid.v4();
}
