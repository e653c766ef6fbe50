import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/themes';
import { AppText } from '../AppText';

/** A short text on top of a map. */
export function MapPill({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  return (
    <View pointerEvents="none" style={tw`rounded-card border border-outline bg-card px-3.5 py-1.5`}>
      <AppText variant="label">{children}</AppText>
    </View>
  );
}
