import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useTheme } from '../theme/themes';
import { FLOATING_SHADOW, type Tone } from '../theme/tokens';
import { Banner } from './Banner';

function ToastBanner({ tone, message }: { tone: Tone; message?: string }): ReactElement | null {
  const { tw } = useTheme();
  if (!message) {
    return null;
  }
  return (
    <View style={[tw`w-11/12 max-w-140 rounded-plate`, FLOATING_SHADOW]}>
      <Banner tone={tone} message={message} />
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastBanner tone="success" message={text1} />,
  error: ({ text1 }) => <ToastBanner tone="error" message={text1} />,
};

export function ToastHost(): ReactElement {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 8} />;
}
