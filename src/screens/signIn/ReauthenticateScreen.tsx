import type { ReactElement } from 'react';
import { CredentialsForm } from '../../components/auth/CredentialsForm';
import { Card, CardHeading } from '../../components/Card';
import { Screen, ScrollContent } from '../../components/layout/Screen';
import { useAccountStore } from '../../hooks/useAccountStore';
import { showToast } from '../../hooks/useAction';
import { useLocalization } from '../../hooks/useLocalization';
import type { Credentials } from '../../networking/auth/authClient';
import type { RouteProps } from '../../routes/types';

export function ReauthenticateScreen({ navigation }: RouteProps<'Reauthenticate'>): ReactElement {
  const { t } = useLocalization();
  const signIn = useAccountStore(state => state.signIn);

  async function renewSession(credentials: Credentials): Promise<void> {
    await signIn(credentials);
    showToast('success', t('account.reauthenticate.success'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen title={t('account.reauthenticate.title')}>
      <ScrollContent isNarrow>
        <Card>
          <CardHeading
            icon="user-lock"
            tone="warning"
            title={t('account.reauthenticate.heading')}
            subtitle={t('account.reauthenticate.message')}
          />
        </Card>
        <CredentialsForm label={t('account.signIn.title')} onSubmit={renewSession} />
      </ScrollContent>
    </Screen>
  );
}
