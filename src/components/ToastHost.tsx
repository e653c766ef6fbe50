import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useTheme } from '../theme/themes';
import { FLOATING_SHADOW, type Tone } from '../theme/tokens';
import { Banner } from './Banner';

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

interface ToastBannerProps {
  tone: Tone;
  message?: string;
  /** A hidden toast stays mounted. */
  isVisible: boolean;
}

function ToastBanner({ tone, message, isVisible }: ToastBannerProps): ReactElement | null {
  const { tw } = useTheme();
  if (!message) {
    return null;
  }
  return (
    <View style={[tw`w-11/12 max-w-140 rounded-plate`, FLOATING_SHADOW]}>
      <Banner tone={tone} message={message} isAnnounced={isVisible} />
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => (
    <ToastBanner tone="success" message={text1} isVisible={isVisible} />
  ),
  error: ({ text1, isVisible }) => (
    <ToastBanner tone="error" message={text1} isVisible={isVisible} />
  ),
};

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  const animationConfig = useReducedMotion() ? NO_ANIMATION : undefined;
  return <Toast config={TOAST_CONFIG} topOffset={top + 8} animationConfig={animationConfig} />;
}
