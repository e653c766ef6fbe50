import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card, CardHeading } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { describeRecord, getConflictKind } from '../../components/sync/describeRecord';
import { useDescriptionContext } from '../../components/sync/useDescriptionContext';
import { formatRecordKey } from '../../domain/recordKey';
import { useSyncStatus } from '../../hooks/useSyncStatus';

export function ConflictList(): ReactElement | null {
  const context = useDescriptionContext();
  const { t } = context;
  const navigation = useNavigation();
  const conflicts = useSyncStatus(status => status.conflicts);
  if (conflicts.length === 0) {
    return null;
  }
  return (
    <Card>
      <CardHeading
        title={t('sync.conflict.listTitle')}
        subtitle={t('sync.conflict.listSubtitle')}
      />
      {conflicts.map(change => (
        <ListRow
          key={formatRecordKey(change)}
          {...describeRecord(change, context)}
          subtitle={t(`sync.conflict.summary.${getConflictKind(change)}`)}
          tone="warning"
          onPress={() =>
            navigation.navigate('Conflict', { collection: change.collection, id: change.id })
          }
        />
      ))}
    </Card>
  );
}
