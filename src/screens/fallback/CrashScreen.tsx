import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../../components/Button';
import { useLocalization } from '../../hooks/useLocalization';
import { FallbackScreen } from './FallbackScreen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <FallbackScreen
      icon="triangle-exclamation"
      tone="error"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={{ label: t('common.retry'), icon: 'rotate-right', onPress: resetErrorBoundary }}>
      {navigation.canGoBack() && (
        <Button variant="link" label={t('common.back')} onPress={navigation.goBack} />
      )}
    </FallbackScreen>
  );
}
