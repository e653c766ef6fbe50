import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { AuthErrorBanner } from '../../components/auth/AuthErrorBanner';
import { CredentialsForm } from '../../components/auth/CredentialsForm';
import { PasswordField } from '../../components/auth/PasswordField';
import { Button } from '../../components/Button';
import { AppForm, type FormErrors } from '../../components/forms/AppForm';
import { Sheet } from '../../components/overlay/Sheet';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../../domain/account';
import { useAccountStore } from '../../hooks/useAccountStore';
import { showToast } from '../../hooks/useAction';
import { useAuthRequest } from '../../hooks/useAuthRequest';
import { useLocalization } from '../../hooks/useLocalization';
import type { Credentials } from '../../networking/auth/authClient';

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useLocalization();
  const signIn = useAccountStore(state => state.signIn);
  const updatePassword = useAccountStore(state => state.updatePassword);
  const { runRequest, isPending, errorReason } = useAuthRequest();
  const [newPassword, setNewPassword] = useState('');

  function validateValues({ password }: { password: string }): FormErrors {
    if (password.length < MIN_PASSWORD_LENGTH) {
      return { password: t('account.password.tooShort', { min: MIN_PASSWORD_LENGTH }) };
    }
    return password.length > MAX_PASSWORD_LENGTH
      ? { password: { code: 'tooLong', max: MAX_PASSWORD_LENGTH } }
      : {};
  }

  function savePassword(password: string): Promise<void> {
    setNewPassword(password);
    return runRequest(async () => {
      await updatePassword(password);
      showToast('success', t('account.password.success'));
      onClose();
    });
  }

  async function confirmIdentity(credentials: Credentials): Promise<void> {
    await signIn(credentials);
    await savePassword(newPassword);
  }

  return (
    <Sheet title={t('account.password.title')} onClose={onClose}>
      {errorReason === 'signInRequired' ? (
        <>
          <AppText color="muted">{t('account.password.confirmation')}</AppText>
          <CredentialsForm label={t('account.password.confirm')} onSubmit={confirmIdentity} />
        </>
      ) : (
        <AppForm
          initialValues={{ password: newPassword }}
          validate={validateValues}
          onSubmit={({ password }) => savePassword(password)}>
          {({ submitForm }) => (
            <>
              <PasswordField
                label={t('account.password.label')}
                hint={t('account.password.hint', { min: MIN_PASSWORD_LENGTH })}
                autoComplete="new-password"
                onSubmitEditing={submitForm}
              />
              <AuthErrorBanner reason={errorReason} onRetry={submitForm} />
              <Button
                icon="check"
                label={t('common.save')}
                isBusy={isPending}
                onPress={submitForm}
              />
            </>
          )}
        </AppForm>
      )}
    </Sheet>
  );
}
