import { onRequest, type HttpsFunction } from 'firebase-functions/https';
import { getUserDocument } from '../firebaseAdmin';
import { createUserEndpoint } from '../http/createEndpoint';
import { deployRegion } from '../parameters';
import { createFirestoreFileStore } from './firestoreFileStore';
import { createFirestoreRecordDatabase } from './firestoreRecordDatabase';
import { SYNC_ENDPOINTS } from './routes';
import type { SyncEndpoint } from './types';

function createRouteHandler({ handleRequest, ...options }: SyncEndpoint<unknown>): HttpsFunction {
  return createUserEndpoint(options, request => {
    const userDocument = getUserDocument(request.userId);
    return handleRequest({
      ...request,
      nowMs: Date.now(),
      database: createFirestoreRecordDatabase(userDocument),
      fileStore: createFirestoreFileStore(userDocument),
    });
  });
}

const handlersByPath = new Map(
  Object.entries(SYNC_ENDPOINTS).map(([route, endpoint]) => [
    `/${route}`,
    createRouteHandler(endpoint),
  ]),
);

/** One function serves every route, so a sync waits for at most one cold start. */
export const sync = onRequest(
  { region: deployRegion, memory: '512MiB' },
  async (request, response) => {
    const handleRequest = handlersByPath.get(request.path);
    if (handleRequest === undefined) {
      response.sendStatus(404);
    } else {
      await handleRequest(request, response);
    }
  },
);
