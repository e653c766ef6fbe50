import type { HttpsFunction } from 'firebase-functions/https';
import { getUserDocument } from '../firebaseAdmin';
import { createUserEndpoint } from '../http/createEndpoint';
import { createFirestoreFileStore } from './firestoreFileStore';
import { createFirestoreRecordDatabase } from './firestoreRecordDatabase';
import { pullEndpoint } from './pullEndpoint';
import { pushEndpoint } from './pushEndpoint';
import {
  reportDownloadEndpoint,
  reportRemovalEndpoint,
  reportUploadEndpoint,
} from './reportEndpoints';
import { sampleDownloadEndpoint, sampleUploadEndpoint } from './sampleEndpoints';
import type { SyncEndpoint } from './types';

function createSyncFunction<Input>({
  handleRequest,
  ...options
}: SyncEndpoint<Input>): HttpsFunction {
  return createUserEndpoint(options, request => {
    const userDocument = getUserDocument(request.userId);
    return handleRequest({
      ...request,
      database: createFirestoreRecordDatabase(userDocument),
      fileStore: createFirestoreFileStore(userDocument),
    });
  });
}

export const pushRecords = createSyncFunction(pushEndpoint);
export const pullRecords = createSyncFunction(pullEndpoint);
export const uploadSamples = createSyncFunction(sampleUploadEndpoint);
export const downloadSamples = createSyncFunction(sampleDownloadEndpoint);
export const uploadReportFile = createSyncFunction(reportUploadEndpoint);
export const downloadReportFile = createSyncFunction(reportDownloadEndpoint);
export const removeReportFile = createSyncFunction(reportRemovalEndpoint);
