import { ValidationError } from 'yup';
import { HttpError } from '../../functions/src/http/HttpError';
import { SYNC_ENDPOINTS } from '../../functions/src/sync/routes';
import { HTTP_STATUS_BY_ERROR_CODE, type ApiErrorBody } from '../../src/domain/api/errorCodes';
import type { SyncRoute } from '../../src/domain/api/syncRequests';
import { FakeFileStore } from './FakeFileStore';
import { FakeRecordDatabase } from './FakeRecordDatabase';

const RESTORE_DURATION_MS = 5 * 60_000;

interface FakeUserData {
  database: FakeRecordDatabase;
  fileStore: FakeFileStore;
}

interface FakeRequest {
  route: SyncRoute;
  userId: string;
  query: Record<string, string>;
  /** A string is JSON. */
  body: string | ArrayBuffer | undefined;
}

export interface FakeResponse {
  status: number;
  data: string | ArrayBuffer;
}

export function createErrorResponse(error: unknown): FakeResponse {
  if (!(error instanceof HttpError || ValidationError.isError(error))) {
    throw error;
  }
  const code = error instanceof HttpError ? error.code : 'invalidRequest';
  const body: ApiErrorBody = { error: { code, message: error.message } };
  return { status: HTTP_STATUS_BY_ERROR_CODE[code], data: JSON.stringify(body) };
}

function copyUserData({ database, fileStore }: FakeUserData): FakeUserData {
  return { database: database.createCopy(), fileStore: fileStore.createCopy() };
}

/** Runs the handlers of the sync functions on in-memory data. */
export class FakeServer {
  /** Unix time of the server. Only a restore advances it. */
  private nowMs = Date.UTC(2027, 0);
  private readonly dataByUserId = new Map<string, FakeUserData>();

  getUserData(userId: string): FakeUserData {
    const userData = this.dataByUserId.get(userId) ?? {
      database: new FakeRecordDatabase(),
      fileStore: new FakeFileStore(),
    };
    this.dataByUserId.set(userId, userData);
    return userData;
  }

  /** The returned function restores the data that the user has now. */
  createBackup(userId: string): () => void {
    const backup = copyUserData(this.getUserData(userId));
    return () => {
      this.dataByUserId.set(userId, copyUserData(backup));
      this.nowMs += RESTORE_DURATION_MS;
    };
  }

  async handleRequest({ route, userId, query, body }: FakeRequest): Promise<FakeResponse> {
    const { inputSchema, handleRequest } = SYNC_ENDPOINTS[route];
    const isJson = typeof body === 'string';
    try {
      const input = inputSchema.validateSync(isJson ? JSON.parse(body) : query, { strict: isJson });
      const bodyBytes = isJson || body === undefined ? new Uint8Array() : new Uint8Array(body);
      const result = await handleRequest({
        ...this.getUserData(userId),
        userId,
        nowMs: this.nowMs,
        input,
        bodyBytes,
      });
      const data = result instanceof Uint8Array ? result.slice().buffer : JSON.stringify(result);
      return { status: 200, data };
    } catch (error) {
      return createErrorResponse(error);
    }
  }
}
