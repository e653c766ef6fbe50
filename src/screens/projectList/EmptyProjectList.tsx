import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Skeleton } from '../../components/Skeleton';
import { StateCard } from '../../components/StateCard';
import { useLocalization } from '../../hooks/useLocalization';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useTheme } from '../../theme/themes';

const STEPS = [
  { key: 'plan', icon: 'draw-polygon' },
  { key: 'roll', icon: 'map' },
  { key: 'report', icon: 'file-pdf' },
] as const;

function CardSkeleton(): ReactElement {
  const { tw } = useTheme();
  return (
    <Card style={tw`min-w-72 flex-1`}>
      <View style={tw`flex-row items-center gap-3`}>
        <Skeleton style={tw`h-11 w-11 rounded-plate`} />
        <Skeleton style={tw`h-5 w-1/2`} />
      </View>
      <Skeleton style={tw`h-16 rounded-block`} />
      <Skeleton style={tw`h-4 w-1/3`} />
    </Card>
  );
}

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
      <View
        accessible
        aria-label={t('common.loading')}
        style={tw`grow flex-row flex-wrap content-start gap-3`}>
        <CardSkeleton />
        <CardSkeleton />
        <CardSkeleton />
      </View>
    );
  }
  if (!hasProjects) {
    return (
      <StateCard
        icon="tandem"
        title={t('projects.empty.title')}
        message={t('projects.empty.message')}>
        <View style={tw`self-stretch rounded-block bg-inset px-3 py-1.5`}>
          {STEPS.map(({ key, icon }) => (
            <ListRow key={key} icon={icon} title={t(`projects.empty.${key}`)} />
          ))}
        </View>
      </StateCard>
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
