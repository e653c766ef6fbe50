import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/overlay/ConfirmSheet';
import { describeRecord } from '../../components/sync/describeRecord';
import { useDescriptionContext } from '../../components/sync/useDescriptionContext';
import { useAccountServices } from '../../hooks/useAccountServices';
import { showToast } from '../../hooks/useAction';
import { useRepositoryValue } from '../../hooks/useRecords';
import type { ConflictSide } from '../../networking/sync/types';
import type { QueuedChange } from '../../storage/records/syncJournal';
import { getVersions } from './conflictModel';

interface ResolveButtonProps {
  change: QueuedChange;
  keptSide: ConflictSide | null;
  onResolved: () => void;
}

export function ResolveButton({ change, keptSide, onResolved }: ResolveButtonProps): ReactElement {
  const context = useDescriptionContext();
  const { t } = context;
  const { syncService } = useAccountServices();
  const isRecording = useRepositoryValue(() => syncService.hasOwnActiveSession(change));
  const [isConfirming, setIsConfirming] = useState(false);

  function resolveConflict(): void {
    if (keptSide !== null && syncService.resolveConflict(change, keptSide)) {
      showToast('success', t('sync.conflict.resolved'));
      onResolved();
    }
  }

  if (keptSide === null) {
    return <Button isDisabled label={t('sync.conflict.chooseVersion')} onPress={resolveConflict} />;
  }
  if (getVersions(change)[keptSide] !== null) {
    return <Button icon="check" label={t('sync.conflict.keepVersion')} onPress={resolveConflict} />;
  }
  if (isRecording) {
    return <Banner tone="error" message={t('projects.stopRecordingFirst')} />;
  }
  return (
    <>
      <Button
        variant="danger"
        icon="trash-can"
        label={t('sync.conflict.confirmDeletion')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('projects.deleteTitle', { name: describeRecord(change, context).title })}
          message={t('sync.conflict.deletionWarning')}
          confirmLabel={t('common.delete')}
          onConfirm={resolveConflict}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
