import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { DownloadBanner } from '../../components/results/DownloadBanner';
import { useLocalization } from '../../hooks/useLocalization';
import { useRepositoryValue } from '../../hooks/useRecords';

export function IncompleteDataBanner({ lotId }: { lotId: string }): ReactElement {
  const { t } = useLocalization();
  const isRecording = useRepositoryValue(repository => repository.hasActiveSession('lots', lotId));
  return (
    <>
      <DownloadBanner lotId={lotId} />
      {isRecording && <Banner tone="warning" message={t('report.screen.stillRecording')} />}
    </>
  );
}
