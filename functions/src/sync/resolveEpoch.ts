import type { FeedPosition } from '../../../src/domain/api/syncRequests';
import type { RecordDatabase } from './types';

async function isUnknownPosition(
  database: RecordDatabase,
  { epoch, cursor }: FeedPosition,
  feedEnd: FeedPosition,
): Promise<boolean> {
  if (epoch !== feedEnd.epoch) {
    return epoch > feedEnd.epoch;
  }
  return cursor < feedEnd.cursor ? database.isInSequenceGap(cursor) : cursor > feedEnd.cursor;
}

/**
 * Returns the current epoch. A `devicePosition` that the feed never had proves that the database
 * was restored to an earlier state. That starts a new epoch, which also informs the other devices.
 */
export async function resolveEpoch(
  database: RecordDatabase,
  devicePosition: FeedPosition,
): Promise<number> {
  const feedEnd = await database.getFeedEnd();
  if (!(await isUnknownPosition(database, devicePosition, feedEnd))) {
    return feedEnd.epoch;
  }
  const epoch = devicePosition.epoch + 1;
  await database.setEpoch(epoch);
  return epoch;
}
