import {
  getSyncEndpointName,
  MAX_PART_BYTE_COUNT,
  type ReportUpload,
  type UploadResponse,
} from '../../domain/api/syncRequests';
import type { ApiClient } from '../apiClient';
import { ignoreNotFound, PART_TIMEOUT_MS } from '../sync/fileTransfer';
import type { ReportStore } from './reportStore';

export function createFunctionsReportStore(apiClient: ApiClient): ReportStore {
  return {
    async put({ userId, remoteKey }, file) {
      let byteOffset = 0;
      while (byteOffset < file.byteCount) {
        const query: ReportUpload = { remoteKey, byteOffset, fileByteCount: file.byteCount };
        const response = await apiClient.postBytes<UploadResponse>(
          {
            endpointName: getSyncEndpointName('uploadReportFile'),
            userId,
            query,
            timeoutMs: PART_TIMEOUT_MS,
          },
          await file.readBytes(byteOffset, MAX_PART_BYTE_COUNT),
        );
        byteOffset = response.storedByteCount;
      }
    },
    async getUrl({ userId, remoteKey }) {
      return apiClient.getUrl({
        endpointName: getSyncEndpointName('downloadReportFile'),
        userId,
        query: { remoteKey },
      });
    },
    async remove({ userId, remoteKey }) {
      await apiClient
        .postJson({ endpointName: getSyncEndpointName('removeReportFile'), userId }, { remoteKey })
        .catch(ignoreNotFound);
    },
  };
}
