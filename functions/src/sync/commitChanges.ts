import type { Commit, SyncRequest } from './types';

/** Shorter than any restore of the database. */
const MAX_SEQUENCE_LAG_MS = 60_000;

/**
 * Commits with sequence numbers that follow the clock of the server. Those that a restore loses are
 * therefore not issued again: they fall into the gap that the next commit stores.
 */
export function commitChanges<T extends Commit>(
  { database, nowMs }: SyncRequest<unknown>,
  prepareCommit: (lastSequence: number) => Promise<T>,
): Promise<T> {
  return database.commitRecords(async lastSequence => {
    if (nowMs - lastSequence <= MAX_SEQUENCE_LAG_MS) {
      return prepareCommit(lastSequence);
    }
    const sequenceGap = { firstSequence: lastSequence + 1, lastSequence: nowMs };
    return { ...(await prepareCommit(nowMs)), sequenceGap };
  });
}
