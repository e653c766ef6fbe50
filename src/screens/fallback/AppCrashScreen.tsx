import type { ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Button, StatusBar } from 'react-native';
import { createI18n } from '../../i18n/createI18n';
import type { Device } from '../../platform/device';
import { createDefaultSettings } from '../../store/settingsStore';
import { LIGHT_COLORS } from '../../theme/tokens';
import { FallbackScreen } from './FallbackScreen';

/** Replaces the whole app, so it can use neither the stored settings nor the app's services. */
export function AppCrashScreen({ device }: { device: Device }): ReactElement {
  const { resetBoundary } = useErrorBoundary();
  const { t } = createI18n(createDefaultSettings(device.getLocaleTag()).language);
  return (
    <FallbackScreen
      icon="triangle-exclamation"
      tone="error"
      title={t('common.appCrash.title')}
      message={t('common.appCrash.message')}>
      <StatusBar barStyle="dark-content" />
      <Button
        title={t('common.retry')}
        aria-label={t('common.retry')}
        color={LIGHT_COLORS.success}
        onPress={resetBoundary}
      />
    </FallbackScreen>
  );
}
