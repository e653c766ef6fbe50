import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Card, CardHeading } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { StatusChip } from '../../components/StatusChip';
import { useLocalization } from '../../hooks/useLocalization';
import { useSyncStatus } from '../../hooks/useSyncStatus';

interface PendingRowProps {
  icon: IconName;
  title: string;
  count: number;
}

function PendingRow({ icon, title, count }: PendingRowProps): ReactElement {
  const { t, formatter } = useLocalization();
  const tone = count > 0 ? 'info' : 'success';
  const label =
    count > 0
      ? t('sync.pending.waiting', { number: formatter.formatNumber(count) })
      : t('sync.pending.none');
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      trailing={<StatusChip tone={tone} label={label} />}
    />
  );
}

export function PendingWorkCard(): ReactElement {
  const { t } = useLocalization();
  const { pendingCount, pendingRecordingCount, pendingReportCount, downloadingLotIds } =
    useSyncStatus(status => status);
  const changeCount = pendingCount - pendingRecordingCount - pendingReportCount;
  return (
    <Card>
      <CardHeading title={t('sync.pending.title')} />
      <PendingRow icon="pen" title={t('sync.pending.changes')} count={changeCount} />
      <PendingRow icon="route" title={t('sync.pending.recordings')} count={pendingRecordingCount} />
      <PendingRow icon="file-pdf" title={t('sync.pending.reports')} count={pendingReportCount} />
      {downloadingLotIds.length > 0 && (
        <Banner
          tone="info"
          icon="cloud-arrow-down"
          message={t('sync.pending.downloading', { count: downloadingLotIds.length })}
        />
      )}
    </Card>
  );
}
