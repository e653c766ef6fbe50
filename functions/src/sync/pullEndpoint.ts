import {
  MAX_BATCH_RECORD_COUNT,
  pullRequestSchema,
  takeBatch,
  type PullRequest,
  type PullResponse,
} from '../../../src/domain/api/syncRequests';
import { convertToRemoteRecord } from './storedRecords';
import type { SyncEndpoint, SyncRequest } from './types';

async function pullRecords({ database, input }: SyncRequest<PullRequest>): Promise<PullResponse> {
  const changedRecords = await database.listChangedRecords(
    input.cursor,
    MAX_BATCH_RECORD_COUNT + 1,
  );
  const page = takeBatch(changedRecords, ({ recordJson }) => recordJson?.length ?? 0);
  return {
    remoteRecords: page.map(convertToRemoteRecord),
    cursor: page.at(-1)?.sequence ?? input.cursor,
    hasMore: page.length < changedRecords.length,
  };
}

export const pullEndpoint: SyncEndpoint<PullRequest> = {
  inputSchema: pullRequestSchema,
  bodyFormat: 'json',
  handleRequest: pullRecords,
};
