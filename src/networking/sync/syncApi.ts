import { MutationObserver, type QueryClient } from '@tanstack/react-query';
import {
  getSyncEndpointName,
  type FeedPosition,
  type PullResponse,
  type PushResponse,
  type SyncOperation,
  type UploadResponse,
} from '../../domain/api/syncRequests';
import type { AccountStorage } from '../../storage/accountStorage';
import type { Backend } from '../backend';
import type { ReadableFile } from '../reports/reportStore';
import { PART_TIMEOUT_MS } from './fileTransfer';

/** The durable queue owns retries, and NetInfo is never a reason not to try. */
const CALL_OPTIONS = { networkMode: 'always', retry: false, gcTime: 0 } as const;

/** The backend calls of one account. Sample bytes are deflated. */
export interface SyncApi {
  pushRecords(operations: SyncOperation[]): Promise<PushResponse>;
  pullRecords(): Promise<PullResponse>;
  uploadSamples(sessionId: string, byteOffset: number, bytes: Uint8Array): Promise<UploadResponse>;
  downloadSamples(sessionId: string, byteOffset: number): Promise<Uint8Array>;
  uploadReportFile(remoteKey: string, file: ReadableFile): Promise<void>;
  /** Resolves to an empty array at the end of the file. */
  downloadReportPart(remoteKey: string, byteOffset: number): Promise<Uint8Array>;
  removeReportFile(remoteKey: string): Promise<void>;
}

interface SyncApiOptions {
  storage: AccountStorage;
  backend: Backend;
  queryClient: QueryClient;
  throwIfStopped(): void;
}

export function createSyncApi({
  storage,
  backend,
  queryClient,
  throwIfStopped,
}: SyncApiOptions): SyncApi {
  const { userId, installationId } = storage;
  const { apiClient, reportStore } = backend;

  async function runQuery<T>(key: unknown[], queryFn: () => Promise<T>): Promise<T> {
    throwIfStopped();
    const queryKey = ['sync', installationId, ...key];
    return queryClient
      .query({ ...CALL_OPTIONS, queryKey, queryFn, staleTime: 0 })
      .finally(() => queryClient.removeQueries({ queryKey }))
      .finally(throwIfStopped);
  }

  async function runMutation<T>(mutationFn: () => Promise<T>): Promise<T> {
    throwIfStopped();
    const observer = new MutationObserver(queryClient, { ...CALL_OPTIONS, mutationFn });
    return observer.mutate().finally(observer.reset).finally(throwIfStopped);
  }

  function getFeedPosition(): FeedPosition {
    const { journal } = storage.repository.replica;
    return { epoch: journal.getEpoch(), cursor: journal.getCursor() };
  }

  const partRequest = { userId, timeoutMs: PART_TIMEOUT_MS };
  return {
    pushRecords: operations =>
      runMutation(() =>
        apiClient.postJson(
          { endpointName: getSyncEndpointName('pushRecords'), userId },
          { ...getFeedPosition(), installationId, operations },
        ),
      ),
    pullRecords: () =>
      runQuery(['records', getFeedPosition()], () =>
        apiClient.postJson(
          { endpointName: getSyncEndpointName('pullRecords'), userId },
          getFeedPosition(),
        ),
      ),
    uploadSamples(sessionId, byteOffset, bytes) {
      const query = { sessionId, byteOffset, installationId };
      return runMutation(() =>
        apiClient.postBytes(
          { ...partRequest, endpointName: getSyncEndpointName('uploadSamples'), query },
          bytes,
        ),
      );
    },
    downloadSamples(sessionId, byteOffset) {
      const query = { sessionId, byteOffset };
      return runQuery(['samples', query], () =>
        apiClient.getBytes({
          ...partRequest,
          endpointName: getSyncEndpointName('downloadSamples'),
          query,
        }),
      );
    },
    uploadReportFile: (remoteKey, file) =>
      runMutation(() => reportStore.put({ userId, remoteKey }, file)),
    downloadReportPart: (remoteKey, byteOffset) =>
      runQuery(['reports', remoteKey, byteOffset], async () => {
        const url = await reportStore.getUrl({ userId, remoteKey });
        return apiClient.getBytes({ ...partRequest, endpointName: url, query: { byteOffset } });
      }),
    removeReportFile: remoteKey => runMutation(() => reportStore.remove({ userId, remoteKey })),
  };
}
