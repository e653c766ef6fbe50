import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { NARROW_CONTENT_WIDTH, Screen } from '../../components/layout/Screen';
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
import { SessionCard } from './SessionCard';

function SessionList({ compaction }: { compaction: LotCompaction }): ReactElement {
  const localization = useLocalization();
  const { tw } = useTheme();
  const refreshControl = useSyncRefreshControl();
  const results = useLotResults(compaction);
  return (
    <FlatList
      data={createSessionRows(results, localization)}
      keyExtractor={row => row.session.id}
      renderItem={({ item }) => <SessionCard row={item} results={results} />}
      ListHeaderComponent={<DownloadBanner lotId={results.lot.id} />}

      refreshControl={refreshControl}
      contentContainerStyle={[
        tw`w-full gap-3 self-center px-4 pb-4`,
        { maxWidth: NARROW_CONTENT_WIDTH },
      ]}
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
