import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAccountStore } from '../hooks/useAccountStore';
import { useLocalization } from '../hooks/useLocalization';
import { Banner } from './Banner';

export function SignInRequiredBanner(): ReactElement | null {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const isSignInRequired = useAccountStore(state => state.isSignInRequired);
  return isSignInRequired ? (
    <Banner
      tone="warning"
      icon="user-lock"
      message={t('account.reauthenticate.heading')}
      detail={t('account.reauthenticate.message')}
      action={{
        label: t('account.reauthenticate.title'),
        onPress: () => navigation.navigate('Reauthenticate'),
      }}
    />
  ) : null;
}
