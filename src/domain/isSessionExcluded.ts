import type { Session, SessionExclusion } from './records';

export function isSessionExcluded(
  session: Session,
  exclusions: readonly SessionExclusion[],
): boolean {
  return exclusions.some(exclusion => exclusion.sessionId === session.id);
}
