import type { ReactElement } from 'react';
import { useHasMissingSamples } from '../../hooks/useHasMissingSamples';
import { useLocalization } from '../../hooks/useLocalization';
import { Banner } from '../Banner';

/** Warns while another device has samples of the lot that this device lacks. */
export function DownloadBanner({ lotId }: { lotId: string }): ReactElement | null {
  const { t } = useLocalization();
  const hasMissingSamples = useHasMissingSamples(lotId);
  return hasMissingSamples ? (
    <Banner tone="warning" icon="cloud-arrow-down" message={t('result.downloading')} />
  ) : null;
}
