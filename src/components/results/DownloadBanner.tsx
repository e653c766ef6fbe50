import type { ReactElement } from 'react';
import { useLocalization } from '../../hooks/useLocalization';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { Banner } from '../Banner';

/** Warns while the server has samples of the lot that this device lacks. */
export function DownloadBanner({ lotId }: { lotId: string }): ReactElement | null {
  const { t } = useLocalization();
  const isDownloading = useSyncStatus(status => status.downloadingLotIds.includes(lotId));
  return isDownloading ? (
    <Banner tone="warning" icon="cloud-arrow-down" message={t('result.downloading')} />
  ) : null;
}
