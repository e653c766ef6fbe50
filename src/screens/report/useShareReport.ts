import type { Lot, Report } from '../../domain/records';
import { getReportFilePath } from '../../domain/reportFiles';
import { useAccountServices } from '../../hooks/useAccountServices';
import { showToast } from '../../hooks/useAction';
import { useAppServices } from '../../hooks/useAppServices';
import { useLocalization } from '../../hooks/useLocalization';
import { useRecord } from '../../hooks/useRecords';
import { ApiError } from '../../networking/ApiError';
import { createFileName } from '../../report/fileName';

function getDownloadProblem({
  kind,
  code,
}: ApiError): 'notUploaded' | 'signInRequired' | 'downloadFailed' {
  if (code === 'notFound') {
    return 'notUploaded';
  }
  return kind === 'unauthenticated' ? 'signInRequired' : 'downloadFailed';
}

/** The returned function first downloads a report that another device created. */
export function useShareReport(lot: Lot): (report: Report) => Promise<void> {
  const { t } = useLocalization();
  const { shareSheet } = useAppServices();
  const { storage, syncService } = useAccountServices();
  const project = useRecord('projects', lot.projectId);

  return async report => {
    try {
      await syncService.downloadReport(report);
      await shareSheet.shareFile({
        path: getReportFilePath(storage.accountDirectory, report.id, 'pdf'),
        fileName: createFileName({ project, lot }, `rev${report.revisionNumber}.pdf`),
        mimeType: 'application/pdf',
      });
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      showToast('error', t(`report.list.${getDownloadProblem(error)}`));
    }
  };
}
