import axios from 'axios';
import { strToU8 } from 'fflate';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { createApiClient } from './apiClient';

const REQUEST = { endpointName: 'pullRecords', userId: 'user-1' };

function createErrorResponse(status, code) {
  return { status, data: JSON.stringify({ error: { code, message: code } }) };
}

function createTestClient() {
  const clock = new FakeClock();
  const adapter = jest.fn(async () => ({ status: 200, data: '{"cursor":7}' }));
  let tokenCount = 0;
  const tokenSource = {
    getIdToken: jest.fn(async () => `token-${++tokenCount}`),
    endSession: jest.fn(async () => undefined),
  };
  const httpClient = axios.create({ baseURL: 'https://functions.example.com', adapter });
  const apiClient = createApiClient({ httpClient, tokenSource, clock });
  const listSentTokens = () => adapter.mock.calls.map(([config]) => config.headers.Authorization);
  return { apiClient, adapter, tokenSource, clock, listSentTokens };
}

test('returns the parsed response', async () => {
  const { apiClient } = createTestClient();

  expect(await apiClient.postJson(REQUEST, {})).toEqual({ cursor: 7 });
});

test('gets a token for each attempt', async () => {
  const { apiClient, listSentTokens } = createTestClient();

  await apiClient.postJson(REQUEST, {});
  await apiClient.postJson(REQUEST, {});

  expect(listSentTokens()).toEqual(['Bearer token-1', 'Bearer token-2']);
});

test('sends no token to a public endpoint', async () => {
  const { apiClient, listSentTokens } = createTestClient();

  await apiClient.postJson({ ...REQUEST, userId: null }, {});

  expect(listSentTokens()).toEqual([undefined]);
});

test('sends only the bytes of a view, not its whole buffer', async () => {
  const { apiClient, adapter } = createTestClient();

  await apiClient.postBytes(REQUEST, Uint8Array.of(1, 2, 3, 4).subarray(1, 3));

  expect(new Uint8Array(adapter.mock.calls[0][0].data)).toEqual(Uint8Array.of(2, 3));
});

test('escapes query values in a URL', () => {
  const { apiClient } = createTestClient();

  expect(apiClient.getUrl({ ...REQUEST, query: { key: 'a&b=c#d' } })).toBe(
    'https://functions.example.com/pullRecords?key=a%26b%3Dc%23d',
  );
});

test.each([
  [400, 'invalidRequest', 'refused'],
  [413, 'bodyTooLarge', 'refused'],
  [401, 'unauthenticated', 'unauthenticated'],
  [429, 'rateLimited', 'retryable'],
  [500, 'internal', 'retryable'],
])('classifies status %i with code %s as %s', async (status, code, kind) => {
  const { apiClient, adapter } = createTestClient();
  adapter.mockResolvedValue(createErrorResponse(status, code));

  await expect(apiClient.postJson(REQUEST, {})).rejects.toMatchObject({ kind, code });
});

test.each([200, 401, 403, 404, 502])(
  'classifies an HTML page with status %i as retryable',
  async status => {
    const { apiClient, adapter } = createTestClient();
    adapter.mockResolvedValue({ status, data: '<html></html>' });

    await expect(apiClient.postJson(REQUEST, {})).rejects.toHaveProperty('kind', 'retryable');
  },
);

test('reads the error code of a binary request', async () => {
  const { apiClient, adapter } = createTestClient();
  const { status, data } = createErrorResponse(404, 'notFound');
  adapter.mockResolvedValue({ status, data: strToU8(data).buffer });

  await expect(apiClient.getBytes(REQUEST)).rejects.toHaveProperty('code', 'notFound');
});

test('classifies a network error as unreachable and keeps the session', async () => {
  const { apiClient, adapter, tokenSource } = createTestClient();
  adapter.mockRejectedValue(new Error('Network Error'));

  await expect(apiClient.postJson(REQUEST, {})).rejects.toHaveProperty('kind', 'unreachable');
  expect(tokenSource.endSession).not.toHaveBeenCalled();
});

test('aborts a request after timeoutMs', async () => {
  const { apiClient, adapter, clock } = createTestClient();
  adapter.mockReturnValue(new Promise(() => undefined));

  const errorKind = apiClient
    .postJson({ ...REQUEST, timeoutMs: 5000 }, {})
    .catch(error => error.kind);
  await clock.advanceTime(5000);

  expect(await errorKind).toBe('unreachable');
  expect(adapter.mock.calls[0][0].signal.aborted).toBe(true);
});

test('applies the timeout to a stalled token', async () => {
  const { apiClient, tokenSource, clock } = createTestClient();
  tokenSource.getIdToken.mockReturnValue(new Promise(() => undefined));

  const errorKind = apiClient.postJson(REQUEST, {}).catch(error => error.kind);
  await clock.advanceTime(30_000);

  expect(await errorKind).toBe('unreachable');
});

test('repeats a request once with a refreshed token', async () => {
  const { apiClient, adapter, tokenSource } = createTestClient();
  adapter.mockResolvedValueOnce(createErrorResponse(401, 'unauthenticated'));

  expect(await apiClient.postJson(REQUEST, {})).toEqual({ cursor: 7 });
  expect(tokenSource.getIdToken).toHaveBeenLastCalledWith('user-1', { forceRefresh: true });
});

test('ends the session when the refreshed token is also refused', async () => {
  const { apiClient, adapter, tokenSource } = createTestClient();
  adapter.mockResolvedValue(createErrorResponse(401, 'unauthenticated'));

  await expect(apiClient.postJson(REQUEST, {})).rejects.toThrow();

  expect(tokenSource.endSession.mock.calls).toEqual([['user-1']]);
});
