import {
  MAX_PART_BYTE_COUNT,
  reportDownloadSchema,
  reportFileSchema,
  reportUploadSchema,
  type ReportDownload,
  type ReportFileRequest,
  type ReportUpload,
  type UploadResponse,
} from '../../../src/domain/api/syncRequests';
import { MAX_REPORT_FILE_BYTE_COUNT, parseReportFileKey } from '../../../src/domain/reportFiles';
import { HttpError } from '../http/HttpError';
import { getFileId, readFileRange, reloadFileOwner } from './recordFiles';
import { getLiveRecord } from './storedRecords';
import type { StoredRecord, SyncEndpoint, SyncRequest } from './types';

async function findReportFile({
  database,
  input,
}: SyncRequest<ReportFileRequest>): Promise<{ report: StoredRecord; fileId: string }> {
  const { reportId, extension } = parseReportFileKey(input.remoteKey);
  const report = await getLiveRecord(database, { collection: 'reports', id: reportId });
  return { report, fileId: getFileId(report, extension) };
}

async function uploadReportFile(request: SyncRequest<ReportUpload>): Promise<UploadResponse> {
  const { fileStore, bodyBytes } = request;
  const { byteOffset, fileByteCount } = request.input;
  const endOffset = byteOffset + bodyBytes.length;
  if (endOffset > fileByteCount) {
    throw new HttpError(
      'invalidRequest',
      `part ends at ${endOffset}, after fileByteCount ${fileByteCount}`,
    );
  }
  const { report, fileId } = await findReportFile(request);
  const lastPart = await fileStore.getLastPart(fileId);
  const storedByteCount = lastPart?.endOffset ?? 0;
  if (lastPart?.isFinal ? fileByteCount !== storedByteCount : fileByteCount <= storedByteCount) {
    throw new HttpError('conflict', `fileByteCount ${fileByteCount} differs from the stored file`);
  }
  if (byteOffset !== storedByteCount) {
    return { storedByteCount };
  }
  await fileStore.putPart(fileId, {
    endOffset,
    bytes: bodyBytes,
    isFinal: endOffset === fileByteCount,
  });
  await reloadFileOwner(request, report, fileId);
  return { storedByteCount: endOffset };
}

async function downloadReportFile(request: SyncRequest<ReportDownload>): Promise<Uint8Array> {
  const { fileStore, input } = request;
  const { fileId } = await findReportFile(request);
  const lastPart = await fileStore.getLastPart(fileId);
  if (!lastPart?.isFinal) {
    throw new HttpError('notFound', `file ${input.remoteKey} is missing or incomplete`);
  }
  return input.byteOffset === undefined
    ? readFileRange(fileStore, fileId, 0, MAX_REPORT_FILE_BYTE_COUNT)
    : readFileRange(fileStore, fileId, input.byteOffset, MAX_PART_BYTE_COUNT);
}

async function removeReportFile(request: SyncRequest<ReportFileRequest>): Promise<object> {
  const { fileId } = await findReportFile(request);
  await request.fileStore.removeFile(fileId);
  return {};
}

export const reportUploadEndpoint: SyncEndpoint<ReportUpload> = {
  inputSchema: reportUploadSchema,
  bodyFormat: 'binary',
  maxBodyByteCount: MAX_PART_BYTE_COUNT,
  handleRequest: uploadReportFile,
};

export const reportDownloadEndpoint: SyncEndpoint<ReportDownload> = {
  inputSchema: reportDownloadSchema,
  bodyFormat: 'none',
  handleRequest: downloadReportFile,
};

export const reportRemovalEndpoint: SyncEndpoint<ReportFileRequest> = {
  inputSchema: reportFileSchema,
  bodyFormat: 'json',
  handleRequest: removeReportFile,
};
