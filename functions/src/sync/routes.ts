import type { SyncRoute } from '../../../src/domain/api/syncRequests';
import { pullEndpoint } from './pullEndpoint';
import { pushEndpoint } from './pushEndpoint';
import {
  reportDownloadEndpoint,
  reportRemovalEndpoint,
  reportUploadEndpoint,
} from './reportEndpoints';
import { sampleDownloadEndpoint, sampleUploadEndpoint } from './sampleEndpoints';
import type { SyncEndpoint } from './types';

export const SYNC_ENDPOINTS: Record<SyncRoute, SyncEndpoint<unknown>> = {
  pushRecords: pushEndpoint,
  pullRecords: pullEndpoint,
  uploadSamples: sampleUploadEndpoint,
  downloadSamples: sampleDownloadEndpoint,
  uploadReportFile: reportUploadEndpoint,
  downloadReportFile: reportDownloadEndpoint,
  removeReportFile: reportRemovalEndpoint,
};
