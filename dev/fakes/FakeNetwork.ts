import type { SyncRoute } from '../../src/domain/api/syncRequests';
import type { ApiClient, ApiRequest } from '../../src/networking/apiClient';
import { ApiError } from '../../src/networking/ApiError';

/** A `delayedRequest` fails for its sender, and reaches the server in `deliverDelayedRequests`. */
type NetworkFault = 'lostRequest' | 'lostReply' | 'duplicate' | 'delayedRequest' | 'serverError';

interface LoggedRequest extends ApiRequest {
  /** Length of the binary request body; 0 for other requests. */
  byteCount: number;
}

/** Injects faults into the calls of any `ApiClient`. */
export class FakeNetwork implements ApiClient {
  selectFault: (request: LoggedRequest) => NetworkFault | null = () => null;
  readonly requests: LoggedRequest[] = [];
  private readonly delayedRequests: (() => Promise<unknown>)[] = [];

  constructor(private readonly apiClient: ApiClient) {}

  postJson<Result>(request: ApiRequest, body: object): Promise<Result> {
    return this.transmitRequest({ ...request, byteCount: 0 }, () =>
      this.apiClient.postJson(request, body),
    );
  }

  postBytes<Result>(request: ApiRequest, bytes: Uint8Array): Promise<Result> {
    return this.transmitRequest({ ...request, byteCount: bytes.length }, () =>
      this.apiClient.postBytes(request, bytes),
    );
  }

  getBytes(request: ApiRequest): Promise<Uint8Array> {
    return this.transmitRequest({ ...request, byteCount: 0 }, () =>
      this.apiClient.getBytes(request),
    );
  }

  getUrl(request: ApiRequest): string {
    return this.apiClient.getUrl(request);
  }

  listRequests(route: SyncRoute): LoggedRequest[] {
    return this.requests.filter(request => request.endpointName.includes(route));
  }

  async deliverDelayedRequests(): Promise<void> {
    for (const sendRequest of this.delayedRequests.splice(0)) {
      // The sender no longer waits for the outcome.
      await sendRequest().catch(() => undefined);
    }
  }

  private async transmitRequest<T>(
    request: LoggedRequest,
    sendRequest: () => Promise<T>,
  ): Promise<T> {
    const fault = this.selectFault(request);
    this.requests.push(request);
    switch (fault) {
      case null:
        return sendRequest();
      case 'duplicate':
        await sendRequest();
        return sendRequest();
      case 'lostReply':
        await sendRequest();
        break;
      case 'delayedRequest':
        this.delayedRequests.push(sendRequest);
        break;
    }
    throw new ApiError(
      fault === 'serverError' ? 'retryable' : 'unreachable',
      `injected fault ${fault}`,
    );
  }
}
