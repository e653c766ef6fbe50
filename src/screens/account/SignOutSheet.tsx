import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../components/overlay/ConfirmSheet';
import { useAccountStore } from '../../hooks/useAccountStore';
import { useLocalization } from '../../hooks/useLocalization';
import { useSyncStatus } from '../../hooks/useSyncStatus';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useLocalization();
  const signOut = useAccountStore(state => state.signOut);
  const isSynced = useSyncStatus(status => status.pendingCount === 0);
  return (
    <ConfirmSheet
      title={t(isSynced ? 'account.signOut.question' : 'account.signOut.unsyncedQuestion')}
      message={t(isSynced ? 'account.signOut.message' : 'account.signOut.unsyncedMessage')}
      confirmLabel={t(isSynced ? 'account.signOut.title' : 'account.signOut.unsyncedConfirm')}
      confirmVariant={isSynced ? 'primary' : 'danger'}
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
