import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../theme/themes';

/** A placeholder block; `style` gives it the shape of the content that is loading. */
export function Skeleton({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const { tw } = useTheme();
  return <View aria-hidden style={[tw`rounded-card bg-neutralTint`, style]} />;
}
