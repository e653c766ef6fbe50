import axios, { type InternalAxiosRequestConfig } from 'axios';
import { HttpError } from '../../functions/src/http/HttpError';
import type { SyncRoute } from '../../src/domain/api/syncRequests';
import { createApiClient, type TokenSource } from '../../src/networking/apiClient';
import { ApiError } from '../../src/networking/ApiError';
import type { Backend } from '../../src/networking/backend';
import { createFunctionsReportStore } from '../../src/networking/reports/functionsReportStore';
import type { Clock } from '../../src/platform/clock';
import { FakeAuthClient } from './FakeAuthClient';
import type { FakeDevice } from './FakeDevice';
import { FakeNetwork } from './FakeNetwork';
import type { FakeReportStore } from './FakeReportStore';
import { createErrorResponse, FakeServer, type FakeResponse } from './FakeServer';

const FUNCTIONS_URL = 'https://functions.invalid/';

export interface FakeBackend extends Backend {
  authClient: FakeAuthClient;
  server: FakeServer;
  network: FakeNetwork;
}

interface FakeBackendOptions {
  device: FakeDevice;
  clock: Clock;
  /** Devices with the same server sync with each other. */
  server?: FakeServer;
  authClient?: FakeAuthClient;
  /** Replaces the `ReportStore` that calls the functions. */
  reportStore?: FakeReportStore;
}

/** The ID token of a user is the user id. */
function createTokenSource(authClient: FakeAuthClient): TokenSource {
  return {
    async getIdToken(userId) {
      if (authClient.signedInUserId !== userId) {
        throw new ApiError('unauthenticated', `user ${userId} is not signed in`);
      }
      return userId;
    },
    endSession: () => authClient.signOut(),
  };
}

function callServer(server: FakeServer, config: InternalAxiosRequestConfig): Promise<FakeResponse> {
  const [path, queryText] = axios.getUri(config).split('?');
  return server.handleRequest({
    route: path.split('/').at(-1) as SyncRoute,
    userId: String(config.headers.Authorization).replace('Bearer ', ''),
    query: Object.fromEntries(new URLSearchParams(queryText)),
    body: config.data,
  });
}

async function callReportStore(
  reportStore: FakeReportStore,
  url: string,
  byteOffset: number,
): Promise<FakeResponse> {
  const bytes = await reportStore.readPart(url, byteOffset);
  return bytes === null
    ? createErrorResponse(new HttpError('notFound', `no file at ${url}`))
    : { status: 200, data: bytes.slice().buffer };
}

/** The production clients and the handlers of the functions, connected in process. */
export function createFakeBackend(options: FakeBackendOptions): FakeBackend {
  const {
    device,
    clock,
    server = new FakeServer(),
    authClient = new FakeAuthClient(),
    reportStore,
  } = options;
  const httpClient = axios.create({
    baseURL: FUNCTIONS_URL,
    async adapter(config) {
      if (!device.isOnline) {
        throw new Error('the device is offline');
      }
      const response = await (reportStore && config.url?.startsWith('file:')
        ? callReportStore(reportStore, config.url, config.params.byteOffset)
        : callServer(server, config));
      return { ...response, statusText: '', headers: {}, config };
    },
  });
  const network = new FakeNetwork(
    createApiClient({ httpClient, tokenSource: createTokenSource(authClient), clock }),
  );
  return {
    authClient,
    apiClient: network,
    reportStore: reportStore ?? createFunctionsReportStore(network),
    server,
    network,
  };
}
