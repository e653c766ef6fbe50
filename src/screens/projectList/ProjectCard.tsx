import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconPlate } from '../../components/IconPlate';
import { ProgressBar } from '../../components/ProgressBar';
import { LotStatusChip, StatusChip } from '../../components/StatusChip';
import type { Project, SyncState } from '../../domain/records';
import { useAppServices } from '../../hooks/useAppServices';
import { useLocalization } from '../../hooks/useLocalization';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { getProjectSyncState } from '../../networking/sync/syncStatus';
import { useTheme } from '../../theme/themes';
import type { Tone } from '../../theme/tokens';
import { formatLastActivity, type ProjectListItem } from './projectListModel';

const SYNC_STATE_TONES: Record<SyncState, Tone> = {
  local: 'neutral',
  synced: 'success',
  conflict: 'error',
};

interface ItemProps {
  item: ProjectListItem;
}

function ProjectChip({ item: { project, status } }: ItemProps): ReactElement {
  const { t } = useLocalization();
  const syncState = useSyncStatus(syncStatus => getProjectSyncState(syncStatus, project.id));
  if (syncState !== 'conflict' && (status === 'recording' || status === 'paused')) {
    return <LotStatusChip status={status} />;
  }
  return (
    <StatusChip label={t(`projects.syncState.${syncState}`)} tone={SYNC_STATE_TONES[syncState]} />
  );
}

function LotCompletion({ item: { lotCount, completedLotCount } }: ItemProps): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  return (
    <View style={tw`gap-2 rounded-block bg-inset p-3`}>
      <View style={tw`min-h-7 flex-row flex-wrap content-center items-baseline gap-x-2`}>
        {lotCount > 0 && (
          <AppText variant="heading">
            {t('projects.completedRatio', { completed: completedLotCount, total: lotCount })}
          </AppText>
        )}
        <AppText variant="caption" color="muted">
          {t(lotCount > 0 ? 'projects.lotsCompleted' : 'projects.noLots')}
        </AppText>
      </View>
      <ProgressBar ratio={completedLotCount / Math.max(lotCount, 1)} />
    </View>
  );
}

interface ProjectCardProps extends ItemProps {
  onOpenMenu: (project: Project) => void;
}

export const ProjectCard = memo(({ item, onOpenMenu }: ProjectCardProps) => {
  const { project } = item;
  const localization = useLocalization();
  const { tw } = useTheme();
  const { clock } = useAppServices();
  const navigation = useNavigation();
  const subtitle = project.site || project.client;
  const lastActivity = formatLastActivity(item, clock.getUnixTimeMs(), localization);

  return (
    <View style={tw`grow`}>
      <AppPressable
        aria-label={project.name}
        accessibilityHint={`${subtitle} ${lastActivity}`}
        onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
        style={tw`grow`}>
        <Card style={tw`grow`}>
          <View style={tw`grow flex-row items-center gap-3 pr-8`}>
            <IconPlate
              icon={project.archived ? 'box-archive' : 'road'}
              tone={project.archived ? 'neutral' : 'success'}
            />
            <View style={tw`flex-1`}>
              <AppText variant="strong" numberOfLines={2}>
                {project.name}
              </AppText>
              {subtitle !== '' && (
                <AppText variant="caption" color="muted" numberOfLines={1}>
                  {subtitle}
                </AppText>
              )}
            </View>
          </View>
          <LotCompletion item={item} />
          <View style={tw`flex-row items-center justify-between gap-3`}>
            <AppText variant="caption" color="muted">
              {lastActivity}
            </AppText>
            <ProjectChip item={item} />
          </View>
        </Card>
      </AppPressable>
      <IconButton
        icon="ellipsis-vertical"
        label={localization.t('projects.actionsFor', { name: project.name })}
        onPress={() => onOpenMenu(project)}
        style={tw`absolute right-1 top-3.5`}
      />
    </View>
  );
});
