import type { ReactElement } from 'react';
import { CredentialsForm } from '../../components/auth/CredentialsForm';
import { Banner } from '../../components/Banner';
import { Sheet } from '../../components/overlay/Sheet';
import { useAccountStore } from '../../hooks/useAccountStore';
import { showToast } from '../../hooks/useAction';
import { useLocalization } from '../../hooks/useLocalization';
import type { Credentials } from '../../networking/auth/authClient';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useLocalization();
  const deleteAccount = useAccountStore(state => state.deleteAccount);

  async function confirmDeletion(credentials: Credentials): Promise<void> {
    await deleteAccount(credentials);
    showToast('success', t('account.deletion.success'));
  }

  return (
    <Sheet title={t('account.deletion.title')} onClose={onClose}>
      <Banner
        tone="warning"
        message={t('account.deletion.warning')}
        detail={t('account.deletion.message')}
      />
      <CredentialsForm
        isDestructive
        label={t('account.deletion.confirm')}
        onSubmit={confirmDeletion}
      />
    </Sheet>
  );
}
