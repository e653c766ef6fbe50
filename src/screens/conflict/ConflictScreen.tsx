import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Card, CardHeading } from '../../components/Card';
import { Screen, ScrollContent } from '../../components/layout/Screen';
import { StateCard } from '../../components/StateCard';
import { describeRecord, getConflictKind } from '../../components/sync/describeRecord';
import { useDescriptionContext } from '../../components/sync/useDescriptionContext';
import { useLocalization } from '../../hooks/useLocalization';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import type { ConflictSide } from '../../networking/sync/types';
import type { RouteProps } from '../../routes/types';
import type { QueuedChange } from '../../storage/records/syncJournal';
import { ResolveButton } from './ResolveButton';
import { VersionComparison } from './VersionComparison';

interface OpenConflictProps {
  change: QueuedChange;
  onResolved: () => void;
}

function OpenConflict({ change, onResolved }: OpenConflictProps): ReactElement {
  const context = useDescriptionContext();
  const { t } = context;
  const [keptSide, setKeptSide] = useState<ConflictSide | null>(null);
  const kind = getConflictKind(change);
  return (
    <Screen
      title={t('sync.conflict.title')}
      footer={<ResolveButton change={change} keptSide={keptSide} onResolved={onResolved} />}>
      <ScrollContent isNarrow>
        <Banner
          tone="warning"
          message={t(`sync.conflict.summary.${kind}`)}
          detail={t(`sync.conflict.explanation.${kind}`)}
        />
        <Card>
          <CardHeading {...describeRecord(change, context)} />
          <VersionComparison change={change} selectedSide={keptSide} onSelect={setKeptSide} />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

export function ConflictScreen({ navigation, route }: RouteProps<'Conflict'>): ReactElement {
  const { t } = useLocalization();
  const { collection, id } = route.params;
  const change = useSyncStatus(({ conflicts }) =>
    conflicts.find(conflict => conflict.collection === collection && conflict.id === id),
  );
  if (change !== undefined) {
    // A newer version from the other device clears the selection.
    return (
      <OpenConflict
        key={change.conflict?.revision}
        change={change}
        onResolved={navigation.goBack}
      />
    );
  }
  return (
    <Screen title={t('sync.conflict.title')}>
      <ScrollContent>
        <StateCard
          icon="circle-check"
          title={t('sync.conflict.resolved')}
          message={t('sync.conflict.resolvedMessage')}
          action={{ label: t('sync.conflict.backToSync'), onPress: navigation.goBack }}
        />
      </ScrollContent>
    </Screen>
  );
}
