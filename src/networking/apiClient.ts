import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';
import { strFromU8 } from 'fflate';
import type { ApiErrorBody } from '../domain/api/errorCodes';
import type { Clock } from '../platform/clock';
import { runWithTimeout, TimeoutError } from '../platform/runWithTimeout';
import { ApiError, type ApiErrorKind } from './ApiError';

export const DEFAULT_REQUEST_TIMEOUT_MS = 30_000;

export interface ApiRequest {
  /** The export name in functions/src/index.ts, or an absolute URL from `getUrl`. */
  endpointName: string;
  /**
   * The user on whose behalf the request is sent; null for a public endpoint. A request that
   * outlives a change of account fails instead of carrying the token of the next user.
   */
  userId: string | null;
  query?: Record<string, string | number>;
  timeoutMs?: number;
}

/** Each call is one attempt with a current ID token, and rejects only with `ApiError`. */
export interface ApiClient {
  postJson<Result>(request: ApiRequest, body: object): Promise<Result>;
  postBytes<Result>(request: ApiRequest, bytes: Uint8Array): Promise<Result>;
  getBytes(request: ApiRequest): Promise<Uint8Array>;
  getUrl(request: ApiRequest): string;
}

export interface TokenSource {
  /** Rejects with `ApiError`, of kind `unauthenticated` unless `userId` is signed in. */
  getIdToken(userId: string, options: { forceRefresh: boolean }): Promise<string>;
  /** Signs out if `userId` is signed in, which makes the app ask for a new sign-in. */
  endSession(userId: string): Promise<void>;
}

interface ApiClientOptions {
  /** Its `baseURL` is the address of the functions. */
  httpClient: AxiosInstance;
  tokenSource: TokenSource;
  clock: Clock;
}

type ResponseBody = string | ArrayBuffer;

function parseJsonBody<T>(body: ResponseBody): T | null {
  try {
    return JSON.parse(typeof body === 'string' ? body : strFromU8(new Uint8Array(body)));
  } catch {
    return null;
  }
}

function classifyStatus(status: number): ApiErrorKind {
  if (status === 401) {
    return 'unauthenticated';
  }
  return status === 429 || status >= 500 ? 'retryable' : 'refused';
}

function createResponseError({ status, data }: AxiosResponse<ResponseBody>): ApiError {
  const error = parseJsonBody<Partial<ApiErrorBody>>(data)?.error;
  // A response from a proxy or an unfinished deployment says nothing about the request.
  return typeof error?.code === 'string'
    ? new ApiError(classifyStatus(status), error.message, error.code)
    : new ApiError('retryable', `response with status ${status} has no error code`);
}

export function createApiClient({ httpClient, tokenSource, clock }: ApiClientOptions): ApiClient {
  async function sendHttpRequest<Body extends ResponseBody>(
    config: AxiosRequestConfig,
    idToken?: string,
  ): Promise<Body> {
    const headers = { ...config.headers, Authorization: idToken && `Bearer ${idToken}` };
    const response = await httpClient
      .request<Body>({ ...config, headers, validateStatus: null })
      .catch(error => {
        throw new ApiError('unreachable', `request to ${config.url} failed: ${error}`);
      });
    if (response.status !== 200) {
      throw createResponseError(response);
    }
    return response.data;
  }

  async function sendUserRequest<Body extends ResponseBody>(
    config: AxiosRequestConfig,
    userId: string,
    forceRefresh = false,
  ): Promise<Body> {
    try {
      return await sendHttpRequest(config, await tokenSource.getIdToken(userId, { forceRefresh }));
    } catch (error) {
      if (error instanceof ApiError && error.kind === 'unauthenticated') {
        // After a change of the phone's clock, the SDK can return a token that has expired.
        if (error.code === 'unauthenticated' && !forceRefresh) {
          return sendUserRequest(config, userId, true);
        }
        await tokenSource.endSession(userId);
      }
      throw error;
    }
  }

  function sendRequest<Body extends ResponseBody>(
    { endpointName, userId, query, timeoutMs = DEFAULT_REQUEST_TIMEOUT_MS }: ApiRequest,
    bodyConfig: AxiosRequestConfig,
  ): Promise<Body> {
    return runWithTimeout<Body>(clock, timeoutMs, signal => {
      const config = { ...bodyConfig, url: endpointName, params: query, signal };
      return userId === null ? sendHttpRequest(config) : sendUserRequest(config, userId);
    }).catch(error => {
      throw error instanceof TimeoutError ? new ApiError('unreachable', error.message) : error;
    });
  }

  async function postBody<Result>(
    request: ApiRequest,
    data: object,
    contentType: string,
  ): Promise<Result> {
    const headers = { 'Content-Type': contentType };
    const body = await sendRequest(request, {
      method: 'POST',
      data,
      headers,
      responseType: 'text',
    });
    const result = parseJsonBody<Result>(body);
    if (result === null) {
      throw new ApiError('retryable', `response of ${request.endpointName} is not JSON`);
    }
    return result;
  }

  return {
    postJson: (request, body) => postBody(request, body, 'application/json'),
    // axios sends the whole buffer of a typed array, so a view is copied to a buffer of its size.
    postBytes: (request, bytes) =>
      postBody(request, new Uint8Array(bytes).buffer, 'application/octet-stream'),
    async getBytes(request) {
      return new Uint8Array(
        await sendRequest<ArrayBuffer>(request, { responseType: 'arraybuffer' }),
      );
    },
    getUrl: ({ endpointName, query }) => httpClient.getUri({ url: endpointName, params: query }),
  };
}
