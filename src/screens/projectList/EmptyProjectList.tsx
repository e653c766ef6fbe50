import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton } from '../../components/Skeleton';
import { StateCard } from '../../components/StateCard';
import { useLocalization } from '../../hooks/useLocalization';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useTheme } from '../../theme/themes';

interface EmptyProjectListProps {
  hasProjects: boolean;
  isArchive: boolean;
  query: string;
}

export function EmptyProjectList({
  hasProjects,
  isArchive,
  query,
}: EmptyProjectListProps): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  const isFirstSync = useSyncStatus(
    status => status.phase === 'syncing' && status.lastSyncedAt === null,
  );

  if (!hasProjects && isFirstSync) {
    return (
      <View accessible aria-label={t('common.loading')} style={tw`gap-3`}>
        <Skeleton style={tw`h-46`} />
        <Skeleton style={tw`h-46`} />
      </View>
    );
  }
  if (!hasProjects) {
    return (
      <StateCard
        icon="tandem"
        title={t('projects.empty.title')}
        message={t('projects.empty.message')}
      />
    );
  }
  if (query.trim() !== '') {
    return (
      <StateCard
        icon="magnifying-glass"
        tone="neutral"
        title={t('projects.noMatch.title')}
        message={t('projects.noMatch.message', { query: query.trim() })}
      />
    );
  }
  const messageKey = isArchive ? 'noArchived' : 'noActive';
  return (
    <StateCard
      icon={isArchive ? 'box-archive' : 'road'}
      tone="neutral"
      title={t(`projects.${messageKey}.title`)}
      message={t(`projects.${messageKey}.message`)}
    />
  );
}
