import type { ReactElement } from 'react';
import { KeyboardAvoidingView, Platform, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Android sends no keyboard event to a screen that opens while the keyboard is visible, so the
 * whole app is resized there. iOS repeats the event, and its navigation stack keeps its size.
 */
const RESIZED_SCOPE = Platform.OS === 'android' ? 'app' : 'screen';

interface KeyboardFrameProps extends ViewProps {
  scope: 'app' | 'screen';
}

/** Keeps its children above the keyboard, which covers only their bottom safe area inset. */
export function KeyboardFrame({ scope, ...viewProps }: KeyboardFrameProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      enabled={scope === RESIZED_SCOPE}
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      {...viewProps}
    />
  );
}
