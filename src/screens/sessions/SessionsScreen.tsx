import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { LotLoader } from '../../components/map/LotLoader';
import { DownloadBanner } from '../../components/results/DownloadBanner';
import { useSyncRefreshControl } from '../../components/useSyncRefreshControl';
import { useLocalization } from '../../hooks/useLocalization';
import { useLotResults } from '../../hooks/useLotResults';
import { useRecord } from '../../hooks/useRecords';
import { createSessionRows } from '../../report/figures/sessionRows';
import type { RouteProps } from '../../routes/types';
import type { LotCompaction } from '../../storage/compaction/types';
import { useTheme } from '../../theme/themes';
import { useLayout } from '../../theme/useLayout';
import { SessionCard } from './SessionCard';

const MIN_TWO_COLUMN_WIDTH = 680;

function SessionList({ compaction }: { compaction: LotCompaction }): ReactElement {
  const localization = useLocalization();
  const { tw } = useTheme();
  const refreshControl = useSyncRefreshControl();
  const results = useLotResults(compaction);
  const { width, height } = useLayout();
  // A change remounts the list and discards a typed reason, so a rotation must not cause one.
  const columnCount = Math.min(width, height) >= MIN_TWO_COLUMN_WIDTH ? 2 : 1;
  return (
    <FlatList
      key={columnCount}
      numColumns={columnCount}
      data={createSessionRows(results, localization)}
      keyExtractor={row => row.session.id}
      renderItem={({ item }) => (
        <View style={[tw`p-1.5`, { width: `${100 / columnCount}%` }]}>
          <SessionCard row={item} results={results} />
        </View>
      )}
      ListHeaderComponent={<DownloadBanner lotId={results.lot.id} />}
      ListHeaderComponentStyle={tw`px-1.5`}
      refreshControl={refreshControl}
      contentContainerStyle={tw`px-2.5 pb-4`}
    />
  );
}

export function SessionsScreen({ route }: RouteProps<'Sessions'>): ReactElement {
  const { t } = useLocalization();
  const lot = useRecord('lots', route.params.lotId);
  return (
    <Screen title={t('result.sessions.title')} subtitle={lot.name}>
      <LotLoader lotId={lot.id}>{compaction => <SessionList compaction={compaction} />}</LotLoader>
    </Screen>
  );
}
