import { useCallback, type ReactElement } from 'react';
import { ScrollView, SectionList, View } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { MenuButton } from '../../components/overlay/MenuButton';
import { StateCard } from '../../components/StateCard';
import { useSyncRefreshControl } from '../../components/useSyncRefreshControl';
import { useDerivedRecords } from '../../hooks/useDerivedRecords';
import { useLocalization } from '../../hooks/useLocalization';
import { useRecord } from '../../hooks/useRecords';
import type { RouteProps } from '../../routes/types';
import { useTheme } from '../../theme/themes';
import { useLayout } from '../../theme/useLayout';
import { useProjectMenuActions } from '../projectForm/useProjectMenuActions';
import { LayerCardFooter, LayerCardHeader } from './layerCard';
import { LotRow } from './LotRow';
import { listLayerSections } from './projectDetailModel';
import { ProjectOverview } from './ProjectOverview';

export function ProjectDetailScreen({
  navigation,
  route,
}: RouteProps<'ProjectDetail'>): ReactElement {
  const { projectId } = route.params;
  const { t } = useLocalization();
  const { tw } = useTheme();
  const { hasSidePane, isLandscape } = useLayout();
  const isOverviewBeside = hasSidePane || isLandscape;
  const refreshControl = useSyncRefreshControl();
  const project = useRecord('projects', projectId);
  const menuActions = useProjectMenuActions(project);
  const sections = useDerivedRecords(
    useCallback(repository => listLayerSections(repository, projectId), [projectId]),
  );
  const overview = <ProjectOverview project={project} sections={sections} />;
  const addLayerAction = {
    label: t('projects.detail.addLayer'),
    icon: 'layer-group',
    onPress: () => navigation.navigate('LayerForm', { projectId }),
  } as const;

  return (
    <Screen
      title={project.name}
      subtitle={project.site}
      headerActions={<MenuButton title={project.name} actions={menuActions} />}>
      <View style={tw`flex-1 flex-row pt-1`}>
        {isOverviewBeside && (
          <ScrollView style={tw`ml-4 w-2/5 max-w-90 grow-0`}>{overview}</ScrollView>
        )}
        <SectionList
          sections={sections}
          keyExtractor={item => item.lot.id}
          renderItem={({ item }) => <LotRow item={item} />}
          renderSectionHeader={({ section }) => <LayerCardHeader layer={section.layer} />}
          renderSectionFooter={({ section }) => <LayerCardFooter layer={section.layer} />}
          stickySectionHeadersEnabled={false}
          refreshControl={refreshControl}
          ListHeaderComponent={isOverviewBeside || sections.length === 0 ? null : overview}
          ListFooterComponent={
            sections.length > 0 ? (
              <Button variant="secondary" {...addLayerAction} />
            ) : (
              <StateCard
                icon="layer-group"
                title={t('projects.detail.emptyTitle')}
                message={t('projects.detail.emptyMessage')}
                action={addLayerAction}
              />
            )
          }
          style={tw`flex-1`}
          contentContainerStyle={tw`px-4 pb-4`}
        />
      </View>
    </Screen>
  );
}
