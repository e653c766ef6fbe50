import type { FeedPosition } from '../../../src/domain/api/syncRequests';
import type { RecordDatabase } from './types';

/**
 * Returns the current epoch. A `devicePosition` after the end of the feed proves that the database
 * was restored to an earlier state. That starts a new epoch, which also informs the other devices.
 */
export async function resolveEpoch(
  database: RecordDatabase,
  devicePosition: FeedPosition,
): Promise<number> {
  const { epoch, cursor } = devicePosition;
  const feedEnd = await database.getFeedEnd();
  const isRestored = epoch === feedEnd.epoch ? cursor > feedEnd.cursor : epoch > feedEnd.epoch;
  if (!isRestored) {
    return feedEnd.epoch;
  }
  await database.setEpoch(epoch + 1);
  return epoch + 1;
}
