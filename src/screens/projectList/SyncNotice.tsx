import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { useLocalization } from '../../hooks/useLocalization';
import { useSyncStatus } from '../../hooks/useSyncStatus';

export function SyncNotice(): ReactElement | null {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const isOffline = useSyncStatus(status => status.phase === 'offline');
  const needsDecision = useSyncStatus(
    status => status.conflicts.length + status.refusals.length > 0,
  );

  if (needsDecision) {
    return (
      <Banner
        tone="warning"
        message={t('projects.syncNotice.attention')}
        action={{
          label: t('projects.syncNotice.review'),
          onPress: () => navigation.navigate('SyncStatus'),
        }}
      />
    );
  }
  return isOffline ? (
    <Banner
      tone="neutral"
      icon="cloud"
      message={t('projects.syncNotice.offline')}
      detail={t('projects.syncNotice.offlineDetail')}
    />
  ) : null;
}
