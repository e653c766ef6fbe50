import { deflateSync, inflateSync } from 'fflate';
import {
  MAX_PART_BYTE_COUNT,
  sampleDownloadSchema,
  sampleUploadSchema,
  type SampleDownload,
  type SampleUpload,
  type UploadResponse,
} from '../../../src/domain/api/syncRequests';
import { HttpError } from '../http/HttpError';
import { commitChanges } from './commitChanges';
import { getFileId, readFileRange, reloadFileOwner, SAMPLE_FILE_EXTENSION } from './recordFiles';
import { getLiveRecord } from './storedRecords';
import type { SyncEndpoint, SyncRequest } from './types';

/** Deflate slightly enlarges incompressible bytes. */
const MAX_DEFLATE_OVERHEAD_BYTE_COUNT = 1024;

function inflatePart(bodyBytes: Uint8Array): Uint8Array {
  let bytes: Uint8Array;
  try {
    // A fixed output buffer truncates the result, which bounds the memory for any input.
    bytes = inflateSync(bodyBytes, { out: new Uint8Array(MAX_PART_BYTE_COUNT + 1) });
  } catch (error) {
    throw new HttpError('invalidRequest', `body must be a deflate stream: ${error}`);
  }
  if (bytes.length === 0 || bytes.length > MAX_PART_BYTE_COUNT) {
    throw new HttpError('invalidRequest', `body must inflate to 1..${MAX_PART_BYTE_COUNT} bytes`);
  }
  return bytes;
}

async function uploadSamples(request: SyncRequest<SampleUpload>): Promise<UploadResponse> {
  const { database, fileStore } = request;
  const { sessionId, byteOffset, installationId } = request.input;
  const bytes = inflatePart(request.bodyBytes);
  const session = await getLiveRecord(database, { collection: 'sessions', id: sessionId });
  if (byteOffset !== session.sampleByteCount) {
    return { storedByteCount: session.sampleByteCount };
  }
  const fileId = getFileId(session, SAMPLE_FILE_EXTENSION);
  const endOffset = byteOffset + bytes.length;
  await fileStore.putPart(fileId, { endOffset, bytes, isFinal: false });
  const { records } = await commitChanges(request, async lastSequence => {
    const currentSession = await reloadFileOwner(request, session, fileId);
    const sequence = lastSequence + 1;
    const sampleByteCount = Math.max(currentSession.sampleByteCount, endOffset);
    return {
      lastSequence: sequence,
      records: [{ ...currentSession, sequence, installationId, sampleByteCount }],
      obsoleteFileIds: [],
    };
  });
  return { storedByteCount: records[0].sampleByteCount };
}

async function downloadSamples({
  database,
  fileStore,
  input,
}: SyncRequest<SampleDownload>): Promise<Uint8Array> {
  const session = await getLiveRecord(database, { collection: 'sessions', id: input.sessionId });
  const fileId = getFileId(session, SAMPLE_FILE_EXTENSION);
  return deflateSync(await readFileRange(fileStore, fileId, input.byteOffset, MAX_PART_BYTE_COUNT));
}

export const sampleUploadEndpoint: SyncEndpoint<SampleUpload> = {
  inputSchema: sampleUploadSchema,
  bodyFormat: 'binary',
  maxBodyByteCount: MAX_PART_BYTE_COUNT + MAX_DEFLATE_OVERHEAD_BYTE_COUNT,
  handleRequest: uploadSamples,
};

export const sampleDownloadEndpoint: SyncEndpoint<SampleDownload> = {
  inputSchema: sampleDownloadSchema,
  bodyFormat: 'none',
  handleRequest: downloadSamples,
};
