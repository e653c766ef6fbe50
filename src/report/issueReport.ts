import type { RecordFields, Report } from '../domain/records';
import { getReportFileKey, getReportFilePath } from '../domain/reportFiles';
import { verifyLot } from '../domain/verification/verifyLot';
import type { PlatformServices } from '../platform/platformServices';
import type { AccountStorage } from '../storage/accountStorage';
import { generateId } from '../storage/generateId';
import { buildReportHtml, type ReportOptions } from './buildReportHtml';
import { throwIfAborted } from './longTask';
import { calculateReportDigest } from './reportDigest';
import { loadReportInputs, type ReportInputs } from './reportInputs';
import { getLastRevisionNumber } from './reportRevisions';

interface IssueOptions extends Omit<ReportOptions, 'clock' | 'revisionNumber'> {
  platform: Pick<PlatformServices, 'clock' | 'fileSystem' | 'pdfPrinter'>;
  storage: AccountStorage;
  captureMapImage(outputPath: string): Promise<void>;
}

function createReportFields(
  reportId: string,
  revisionNumber: number,
  inputs: ReportInputs,
): RecordFields<'reports'> {
  return {
    lotId: inputs.lot.id,
    revisionNumber,
    inputDigest: calculateReportDigest(inputs),
    verdict: verifyLot(inputs).verdict,
    lotCompliancePct: inputs.summary.lotCompliancePct,
    requiredCompliancePct: inputs.lot.requiredCompliancePct,
    fileUri: getReportFileKey(reportId, 'pdf'),
    remoteKey: null,
    uploadState: 'pending',
  };
}

/** Stores the next revision, which sync then uploads. A rejection leaves no file and no record. */
export async function issueReport(
  lotId: string,
  { platform, storage, captureMapImage, ...reportOptions }: IssueOptions,
): Promise<Report> {
  const { clock, fileSystem, pdfPrinter } = platform;
  const inputs = await loadReportInputs(storage, lotId);
  const revisionNumber = getLastRevisionNumber(storage, lotId) + 1;
  const html = await buildReportHtml(inputs, { ...reportOptions, clock, revisionNumber });

  const reportId = generateId();
  const pdfPath = getReportFilePath(storage.accountDirectory, reportId, 'pdf');
  const imagePath = getReportFilePath(storage.accountDirectory, reportId, 'png');
  try {
    await pdfPrinter.printPdf(html, pdfPath);
    // The PDF has its own maps, so the report is complete without the image.
    await captureMapImage(imagePath).catch(() => fileSystem.removePath(imagePath));
    throwIfAborted(reportOptions.signal);
    return storage.repository.createRecord(
      'reports',
      createReportFields(reportId, revisionNumber, inputs),
      reportId,
    );
  } catch (error) {
    await Promise.all([pdfPath, imagePath].map(path => fileSystem.removePath(path)));
    throw error;
  }
}
