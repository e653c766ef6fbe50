import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/themes';
import type { ColorName } from '../theme/tokens';
import { AppText } from './AppText';

interface ValueRowProps {
  label: string;
  value: string;
  color?: ColorName;
}

export function ValueRow({ label, value, color }: ValueRowProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View accessible style={tw`flex-row flex-wrap justify-between gap-x-4`}>
      <AppText variant="small" color="muted" style={tw`shrink`}>
        {label}
      </AppText>
      <AppText variant="label" color={color} style={tw`shrink`}>
        {value}
      </AppText>
    </View>
  );
}
