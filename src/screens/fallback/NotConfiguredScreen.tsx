import type { ReactElement } from 'react';
import { useLocalization } from '../../hooks/useLocalization';
import { FallbackScreen } from './FallbackScreen';

export function NotConfiguredScreen(): ReactElement {
  const { t } = useLocalization();
  return (
    <FallbackScreen
      icon="screwdriver-wrench"
      tone="warning"
      title={t('common.notConfigured.title')}
      message={t('common.notConfigured.message')}
    />
  );
}
