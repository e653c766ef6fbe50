import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { PillGroup } from '../../components/PillGroup';
import { SignInRequiredBanner } from '../../components/SignInRequiredBanner';
import { useSyncRefreshControl } from '../../components/useSyncRefreshControl';
import type { Project } from '../../domain/records';
import { useDerivedRecords } from '../../hooks/useDerivedRecords';
import { useLocalization } from '../../hooks/useLocalization';
import type { RouteProps } from '../../routes/types';
import { useTheme } from '../../theme/themes';
import { FLOATING_SHADOW } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { ContinueCard } from './ContinueCard';
import { EmptyProjectList } from './EmptyProjectList';
import { ProjectCard } from './ProjectCard';
import { groupRows, listProjectItems, searchProjectItems } from './projectListModel';
import { ProjectMenu } from './ProjectMenu';
import { SearchBar } from './SearchBar';
import { SyncNotice } from './SyncNotice';

const THREE_COLUMN_WIDTH = 1024;

export function ProjectListScreen({ navigation }: RouteProps<'ProjectList'>): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  const { width, hasTwoColumns } = useLayout();
  const refreshControl = useSyncRefreshControl();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<'active' | 'archived'>('active');
  const [menuProject, setMenuProject] = useState<Project | null>(null);
  const allItems = useDerivedRecords(listProjectItems);
  const itemsByFilter = useMemo(() => {
    const matches = searchProjectItems(allItems, query);
    return {
      active: matches.filter(item => !item.project.archived),
      archived: matches.filter(item => item.project.archived),
    };
  }, [allItems, query]);
  const wideColumnCount = width >= THREE_COLUMN_WIDTH ? 3 : 2;
  const columnCount = hasTwoColumns ? wideColumnCount : 1;

  const listHeader = (
    <View style={tw`gap-3 px-1.5`}>
      <SignInRequiredBanner />
      <SyncNotice />
      <ContinueCard />
      {allItems.length > 0 && (
        <View style={tw.style(hasTwoColumns ? 'flex-row items-center gap-4 pb-1.5' : 'gap-1.5')}>
          <View style={tw`grow`}>
            <SearchBar query={query} onChange={setQuery} />
          </View>
          <PillGroup
            value={filter}
            onChange={setFilter}
            choices={[
              {
                value: 'active',
                label: t('projects.activeFilter', { number: itemsByFilter.active.length }),
              },
              {
                value: 'archived',
                label: t('projects.archivedFilter', { number: itemsByFilter.archived.length }),
              },
            ]}
          />
        </View>
      )}
    </View>
  );

  return (
    <Screen
      isRoot
      title={t('projects.title')}
      headerActions={
        <IconButton
          variant="tinted"
          icon="gear"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }>
      <FlatList
        // The numColumns prop cannot change on rotation.
        data={groupRows(itemsByFilter[filter], columnCount)}
        keyExtractor={([item]) => item.project.id}
        renderItem={({ item: row }) => (
          <View style={tw`flex-row`}>
            {row.map(item => (
              <View key={item.project.id} style={[tw`p-1.5`, { width: `${100 / columnCount}%` }]}>
                <ProjectCard item={item} onOpenMenu={setMenuProject} />
              </View>
            ))}
          </View>
        )}
        initialNumToRender={4}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <View style={tw`grow justify-center px-1.5 py-3`}>
            <EmptyProjectList
              hasProjects={allItems.length > 0}
              isArchive={filter === 'archived'}
              query={query}
            />
          </View>
        }
        contentContainerStyle={tw`grow px-2.5 pb-22 pt-1`}
      />
      <Button
        icon="plus"
        label={t('projects.newProject')}
        onPress={() => navigation.navigate('ProjectForm', {})}
        style={[tw`absolute bottom-4 right-4 px-6`, FLOATING_SHADOW]}
      />
      {menuProject && <ProjectMenu project={menuProject} onClose={() => setMenuProject(null)} />}
    </Screen>
  );
}
