import {
  MAX_BATCH_RECORD_COUNT,
  feedPositionSchema,
  takeBatch,
  type FeedPosition,
  type PullResponse,
} from '../../../src/domain/api/syncRequests';
import { resolveEpoch } from './resolveEpoch';
import { convertToRemoteRecord } from './storedRecords';
import type { SyncEndpoint, SyncRequest } from './types';

async function pullRecords({ database, input }: SyncRequest<FeedPosition>): Promise<PullResponse> {
  const epoch = await resolveEpoch(database, input);
  if (epoch !== input.epoch) {
    return { remoteRecords: [], epoch, cursor: 0, hasMore: true };
  }
  const changedRecords = await database.listChangedRecords(
    input.cursor,
    MAX_BATCH_RECORD_COUNT + 1,
  );
  const page = takeBatch(changedRecords, ({ recordJson }) => recordJson?.length ?? 0);
  return {
    remoteRecords: page.map(convertToRemoteRecord),
    epoch,
    cursor: page.at(-1)?.sequence ?? input.cursor,
    hasMore: page.length < changedRecords.length,
  };
}

export const pullEndpoint: SyncEndpoint<FeedPosition> = {
  inputSchema: feedPositionSchema,
  bodyFormat: 'json',
  handleRequest: pullRecords,
};
