import {
  getReportFileKey,
  getReportFilePath,
  REPORT_FILE_EXTENSIONS,
  type ReportFileExtension,
} from '../../domain/reportFiles';
import type { Unsubscribe } from '../../platform/subscription';
import { startFileCleanup } from '../../storage/fileCleanup';
import { ignoreNotFound } from '../sync/fileTransfer';
import type { SyncContext } from '../sync/types';

/** A download resumes from this file, and gets its final name only when it is complete. */
function getPartialPath(path: string): string {
  return `${path}.partial`;
}

async function removeReportFiles(
  { fileSystem, storage }: SyncContext,
  reportId: string,
): Promise<void> {
  const paths = REPORT_FILE_EXTENSIONS.map(extension =>
    getReportFilePath(storage.accountDirectory, reportId, extension),
  );
  await Promise.all(
    [...paths, ...paths.map(getPartialPath)].map(path => fileSystem.removePath(path)),
  );
}

export function startReportFileCleanup(context: SyncContext): Unsubscribe {
  return startFileCleanup(context.storage, 'reports', id => removeReportFiles(context, id));
}

async function downloadFile(
  context: SyncContext,
  reportId: string,
  extension: ReportFileExtension,
): Promise<void> {
  const { api, fileSystem, storage } = context;
  const path = getReportFilePath(storage.accountDirectory, reportId, extension);
  const partialPath = getPartialPath(path);
  while ((await fileSystem.getFileSize(path)) === null) {
    const byteOffset = (await fileSystem.getFileSize(partialPath)) ?? 0;
    const bytes = await api.downloadReportPart(getReportFileKey(reportId, extension), byteOffset);
    await (bytes.length > 0
      ? fileSystem.appendBytes(partialPath, bytes)
      : fileSystem.moveFile(partialPath, path));
  }
}

export async function downloadReport(
  context: SyncContext,
  reportId: string,
  lastExtension: ReportFileExtension,
): Promise<void> {
  const { fileSystem, storage } = context;
  if (
    (await fileSystem.getFileSize(getReportFilePath(storage.accountDirectory, reportId, 'pdf'))) !==
    null
  ) {
    return;
  }
  try {
    await downloadFile(context, reportId, 'png').catch(ignoreNotFound);
    if (lastExtension === 'pdf') {
      await downloadFile(context, reportId, 'pdf');
    }
  } finally {
    if (storage.repository.getRecord('reports', reportId) === undefined) {
      await removeReportFiles(context, reportId);
    }
  }
}
