import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CredentialsForm } from '../../components/auth/CredentialsForm';
import { SafeFrame, ScrollContent } from '../../components/layout/Screen';
import { useAccountStore } from '../../hooks/useAccountStore';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../theme/themes';
import { useLayout } from '../../theme/useLayout';
import { BrandCard, BrandPanel } from './brandPanels';

export function SignInScreen(): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  const { height, hasTwoColumns, isLandscape } = useLayout();
  const [availableHeight, setAvailableHeight] = useState(height);
  const signIn = useAccountStore(state => state.signIn);
  const hasPanel = hasTwoColumns && isLandscape;
  return (
    <SafeFrame>
      <View
        onLayout={event => setAvailableHeight(event.nativeEvent.layout.height)}
        style={tw`flex-1 flex-row`}>
        {hasPanel && <BrandPanel availableHeight={availableHeight} />}
        <View style={tw`flex-1`}>
          <ScrollContent
            contentContainerStyle={tw.style(
              'max-w-108 grow gap-4 pt-4',
              hasTwoColumns && 'justify-center',
            )}>
            {hasPanel ? (
              <AppText role="heading" variant="title">
                {t('account.signIn.title')}
              </AppText>
            ) : (
              <BrandCard availableHeight={availableHeight} />
            )}
            <CredentialsForm label={t('account.signIn.title')} onSubmit={signIn} />
          </ScrollContent>
        </View>
      </View>
    </SafeFrame>
  );
}
