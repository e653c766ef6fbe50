import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, CardHeading, Divider } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ConfirmSheet } from '../../components/overlay/ConfirmSheet';
import { describeFields, type DescriptionContext } from '../../components/sync/describeFields';
import { describeRecord } from '../../components/sync/describeRecord';
import { useDescriptionContext } from '../../components/sync/useDescriptionContext';
import { formatRecordKey } from '../../domain/recordKey';
import type { AnyRecord } from '../../domain/records';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useLocalization } from '../../hooks/useLocalization';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { formatViolation } from '../../i18n/formatViolation';
import { canDiscardChange } from '../../networking/sync/blockedChanges';
import type { QueuedChange } from '../../storage/records/syncJournal';
import { useTheme } from '../../theme/themes';

function formatReason({ record, refusal }: QueuedChange, context: DescriptionContext): string {
  const pathSegments = refusal?.fieldPath.split(/\W/) ?? [];
  const field = describeFields(record, context).find(({ fieldName }) =>
    pathSegments.includes(fieldName),
  );
  if (!refusal || !field) {
    return context.t('sync.refusal.unknownReason');
  }
  const reason = formatViolation(refusal.violation, context, field.quantity);
  return context.t('sync.refusal.fieldReason', { field: field.label, reason });
}

/** Returns null for a record that has no form. */
function useOpenForm(record: AnyRecord): (() => void) | null {
  const { navigate } = useNavigation();
  const { id } = record;
  if ('ownerId' in record) {
    return () => navigate('ProjectForm', { projectId: id });
  }
  if ('layerId' in record) {
    return () => navigate('LotForm', { layerId: record.layerId, lotId: id });
  }
  if ('projectId' in record) {
    return () => navigate('LayerForm', { projectId: record.projectId, layerId: id });
  }
  return 'rollerValue' in record
    ? () => navigate('SpotTestForm', { lotId: record.lotId, spotTestId: id })
    : null;
}

function RefusalItem({ change }: { change: QueuedChange }): ReactElement {
  const context = useDescriptionContext();
  const { t } = context;
  const { tw } = useTheme();
  const { syncService } = useAccountServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const openForm = useOpenForm(change.record);
  const description = describeRecord(change, context);
  const buttonProps = { size: 'small', style: tw`grow` } as const;
  return (
    <>
      <Divider />
      <ListRow {...description} tone="error" />
      <Banner tone="error" message={formatReason(change, context)} />
      <View style={tw`flex-row flex-wrap gap-2`}>
        {openForm && (
          <Button {...buttonProps} variant="tinted" label={t('common.edit')} onPress={openForm} />
        )}
        <Button
          {...buttonProps}
          variant="secondary"
          label={t('common.retry')}
          onPress={() => syncService.retryRefusedChange(change)}
        />
        {canDiscardChange(change) && (
          <Button
            {...buttonProps}
            variant="secondary"
            label={t('sync.refusal.discard')}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </View>
      {isConfirming && (
        <ConfirmSheet
          title={t('sync.refusal.discardTitle')}
          message={t('sync.refusal.discardMessage', { name: description.title })}
          confirmLabel={t('common.discard.confirm')}
          onConfirm={() => syncService.discardRefusedChange(change)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function RefusalList(): ReactElement | null {
  const { t } = useLocalization();
  const refusals = useSyncStatus(status => status.refusals);
  if (refusals.length === 0) {
    return null;
  }
  return (
    <Card>
      <CardHeading title={t('sync.refusal.title')} subtitle={t('sync.refusal.subtitle')} />
      {refusals.map(change => (
        <RefusalItem key={formatRecordKey(change)} change={change} />
      ))}
    </Card>
  );
}
