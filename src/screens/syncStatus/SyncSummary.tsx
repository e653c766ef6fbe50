import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { HeroCard } from '../../components/HeroCard';
import { Icon, type IconName } from '../../components/Icon';
import { SignInRequiredBanner } from '../../components/SignInRequiredBanner';
import { useLocalization } from '../../hooks/useLocalization';
import { useSyncHeadline, type SyncHeadline } from '../../hooks/useSyncHeadline';
import { useSyncStatus } from '../../hooks/useSyncStatus';

const ICONS: Record<SyncHeadline, IconName> = {
  synced: 'circle-check',
  waiting: 'cloud-arrow-up',
  attention: 'triangle-exclamation',
  syncing: 'rotate',
  offline: 'link-slash',
  signInRequired: 'circle-pause',
  error: 'circle-exclamation',
};

export function SyncSummary(): ReactElement {
  const { t, formatter } = useLocalization();
  const { headline, text } = useSyncHeadline();
  const lastSyncedAt = useSyncStatus(status => status.lastSyncedAt);
  return (
    <>
      <HeroCard
        label={t('sync.thisDevice')}
        value={text}
        valueVariant="title"
        badge={<Icon name={ICONS[headline]} size={22} color="onHero" />}>
        <AppText variant="small" color="onHeroMuted">
          {lastSyncedAt === null
            ? t('sync.neverSynced')
            : t('sync.lastSynced', { time: formatter.formatDateTime(lastSyncedAt) })}
        </AppText>
      </HeroCard>
      <SignInRequiredBanner />
      {headline === 'offline' && (
        <Banner tone="info" message={t('sync.offline')} detail={t('sync.offlineDetail')} />
      )}
      {headline === 'error' && (
        <Banner tone="warning" message={t('sync.error')} detail={t('sync.errorDetail')} />
      )}
    </>
  );
}
