import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Columns } from '../../components/layout/Columns';
import { Screen, ScrollContent } from '../../components/layout/Screen';
import { useSyncRefreshControl } from '../../components/useSyncRefreshControl';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useLocalization } from '../../hooks/useLocalization';
import { ConflictList } from './ConflictList';
import { PendingWorkCard } from './PendingWorkCard';
import { RefusalList } from './RefusalList';
import { SyncSummary } from './SyncSummary';

export function SyncStatusScreen(): ReactElement {
  const { t } = useLocalization();
  const { syncService } = useAccountServices();
  const refreshControl = useSyncRefreshControl();
  return (
    <Screen
      title={t('settings.sync')}
      footer={<Button icon="rotate" label={t('sync.syncNow')} onPress={syncService.syncNow} />}>
      <ScrollContent refreshControl={refreshControl}>
        <Columns
          left={<SyncSummary />}
          right={
            <>
              <ConflictList />
              <RefusalList />
              <PendingWorkCard />
            </>
          }
        />
      </ScrollContent>
    </Screen>
  );
}
