import type { RecordKey } from '../../domain/recordKey';
import type { Report } from '../../domain/records';
import {
  getReportFileKey,
  getReportFilePath,
  MAX_REPORT_FILE_BYTE_COUNT,
  type ReportFileExtension,
} from '../../domain/reportFiles';
import type { RecordReplica } from '../../storage/records/recordReplica';
import type { ReportFailure } from '../../storage/records/syncJournal';
import { transferFiles } from '../sync/fileTransfer';
import { isLocalOrigin, isOnServer } from '../sync/serverState';
import type { SyncContext } from '../sync/types';
import type { ReadableFile } from './reportStore';

export function listPendingReports({ tree }: RecordReplica): Report[] {
  return tree.tables.reports.listRecords().filter(({ uploadState }) => uploadState === 'pending');
}

/** A missing file has a `byteCount` of 0. */
async function openFile(
  context: SyncContext,
  reportId: string,
  extension: ReportFileExtension,
): Promise<ReadableFile> {
  const { fileSystem, storage } = context;
  const path = getReportFilePath(storage.accountDirectory, reportId, extension);
  return {
    byteCount: (await fileSystem.getFileSize(path)) ?? 0,
    readBytes: (byteOffset, byteCount) =>
      fileSystem.readBytes(path, byteOffset, byteCount).finally(context.throwIfStopped),
  };
}

function findFailure({ byteCount }: ReadableFile): ReportFailure | null {
  if (byteCount === 0) {
    return 'fileMissing';
  }
  return byteCount > MAX_REPORT_FILE_BYTE_COUNT ? 'fileTooLarge' : null;
}

/** Undefined unless the server has the local version of the record. */
function getConfirmedRevision(replica: RecordReplica, key: RecordKey): number | undefined {
  const { queue, serverStates } = replica.journal;
  return isOnServer(replica, key) && !queue.getValue(key)
    ? serverStates.getValue(key)?.revision
    : undefined;
}

/** The server can have the complete file while the state `pending` is only queued. */
function isOnlyFileSource(replica: RecordReplica, key: RecordKey): boolean {
  return (
    replica.tree.tables.reports.getRecord(key.id)?.uploadState === 'pending' &&
    isLocalOrigin(replica, key) &&
    (!isOnServer(replica, key) || getConfirmedRevision(replica, key) !== undefined)
  );
}

async function markAsFailed(
  context: SyncContext,
  key: RecordKey,
  failure: ReportFailure,
): Promise<void> {
  const { api, replica, storage } = context;
  replica.journal.reportFailures.setValue(key, failure);
  storage.repository.updateRecord('reports', key.id, { uploadState: 'failed' });
  if (isOnServer(replica, key)) {
    // The parts of an interrupted upload can never be completed.
    await api.removeReportFile(getReportFileKey(key.id, 'pdf'));
  }
}

async function uploadFiles(
  context: SyncContext,
  key: RecordKey,
  pdfFile: ReadableFile,
): Promise<void> {
  const { api, replica, storage } = context;
  const revision = getConfirmedRevision(replica, key);
  if (revision === undefined) {
    return;
  }
  const imageFile = await openFile(context, key.id, 'png');
  if (findFailure(imageFile) === null) {
    await api.uploadReportFile(getReportFileKey(key.id, 'png'), imageFile);
  }
  const remoteKey = getReportFileKey(key.id, 'pdf');
  await api.uploadReportFile(remoteKey, pdfFile);
  // A deletion during the upload removed the files, even if the record was restored since.
  if (replica.tree.getRecord(key) && getConfirmedRevision(replica, key) === revision) {
    storage.repository.updateRecord('reports', key.id, { remoteKey, uploadState: 'uploaded' });
  }
}

async function uploadReport(context: SyncContext, key: RecordKey): Promise<void> {
  const pdfFile = await openFile(context, key.id, 'pdf');
  const failure = findFailure(pdfFile);
  context.throwIfStopped();
  if (failure === null) {
    await uploadFiles(context, key, pdfFile);
  } else if (isOnlyFileSource(context.replica, key)) {
    await markAsFailed(context, key, failure);
  }
}

/** Any error of the `ReportStore`, also a refusal, leaves the report pending for a retry. */
export function uploadPendingReports(context: SyncContext): Promise<void> {
  return transferFiles(listPendingReports(context.replica), ({ id }) =>
    uploadReport(context, { collection: 'reports', id }),
  );
}
