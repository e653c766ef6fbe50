import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { StateCard } from '../../components/StateCard';
import { useSyncRefreshControl } from '../../components/useSyncRefreshControl';
import type { Report } from '../../domain/records';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../theme/themes';
import { ReportCard } from './ReportCard';

interface ReportListProps {
  reports: readonly Report[];
  /** Null when this device cannot tell whether a report is outdated. */
  currentDigest: string | null;
  header: ReactElement | null;
}

function compareNewestFirst(first: Report, second: Report): number {
  return (
    second.revisionNumber - first.revisionNumber ||
    Date.parse(second.createdAt) - Date.parse(first.createdAt)
  );
}

export function ReportList({ reports, currentDigest, header }: ReportListProps): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  const refreshControl = useSyncRefreshControl();
  return (
    <FlatList
      data={[...reports].sort(compareNewestFirst)}
      renderItem={({ item }) => (
        <ReportCard
          report={item}
          isOutdated={currentDigest !== null && item.inputDigest !== currentDigest}
        />
      )}
      refreshControl={refreshControl}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <StateCard
          icon="file-pdf"
          title={t('report.list.emptyTitle')}
          message={t('report.list.emptyMessage')}
        />
      }
      contentContainerStyle={tw`gap-3`}
    />
  );
}
