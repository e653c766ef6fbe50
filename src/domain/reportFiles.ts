import { isRecordId } from './fieldSchemas';

/** The optional map image and the PDF, in transfer order: the PDF marks a report as complete. */
export const REPORT_FILE_EXTENSIONS = ['png', 'pdf'] as const;
export const MAX_REPORT_FILE_BYTE_COUNT = 20 * 1024 * 1024;

const REPORT_FILE_KEY_PATTERN = /^reports\/(.+)\.(png|pdf)$/;

export type ReportFileExtension = (typeof REPORT_FILE_EXTENSIONS)[number];

/** The key in the `ReportStore`, and the path relative to the account directory. */
export function getReportFileKey(reportId: string, extension: ReportFileExtension): string {
  return `reports/${reportId}.${extension}`;
}

/** The path depends only on `reportId`, so a synced `fileUri` never selects a local file. */
export function getReportFilePath(
  accountDirectory: string,
  reportId: string,
  extension: ReportFileExtension,
): string {
  return `${accountDirectory}/${getReportFileKey(reportId, extension)}`;
}

/** Both members are empty when `key` has another format. */
export function parseReportFileKey(key: string): { reportId: string; extension: string } {
  const [, reportId = '', extension = ''] = key.match(REPORT_FILE_KEY_PATTERN) ?? [];
  return { reportId, extension };
}

export function isReportFileKey(key: string): boolean {
  return isRecordId(parseReportFileKey(key).reportId);
}
