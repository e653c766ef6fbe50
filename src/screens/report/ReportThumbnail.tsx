import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Buffer } from 'buffer';
import type { ReactElement } from 'react';
import { Image } from 'react-native';
import { IconPlate } from '../../components/IconPlate';
import type { Report } from '../../domain/records';
import { getReportFilePath, MAX_REPORT_FILE_BYTE_COUNT } from '../../domain/reportFiles';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useAppServices } from '../../hooks/useAppServices';
import { useTheme } from '../../theme/themes';
import { LOCAL_QUERY_OPTIONS } from './reportHooks';

const THUMBNAIL_SIZE = 72;

/** Shows an icon while the map image is not available. */
export function ReportThumbnail({ report }: { report: Report }): ReactElement {
  const { tw } = useTheme();
  const { fileSystem } = useAppServices();
  const { storage, syncService } = useAccountServices();
  const { data: uri } = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['reportThumbnail', report.id, report.uploadState],
    placeholderData: keepPreviousData,
    async queryFn() {
      await syncService.downloadReport(report, 'png');
      const path = getReportFilePath(storage.accountDirectory, report.id, 'png');
      const bytes = await fileSystem.readBytes(path, 0, MAX_REPORT_FILE_BYTE_COUNT);
      return `data:image/png;base64,${Buffer.from(bytes).toString('base64')}`;
    },
  });

  if (uri === undefined) {
    return <IconPlate icon="file-pdf" tone="neutral" size={THUMBNAIL_SIZE} />;
  }
  return (
    <Image
      testID="reportThumbnail"
      source={{ uri }}
      style={[
        tw`rounded-block border border-outline`,
        { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
      ]}
    />
  );
}
