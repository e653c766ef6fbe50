import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/themes';
import type { Tone } from '../theme/tokens';
import { Icon, type IconName } from './Icon';

interface IconPlateProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconPlate({ icon, tone = 'success', size = 44 }: IconPlateProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      style={[
        tw`items-center justify-center bg-${tone}Tint`,
        { width: size, height: size, borderRadius: size * 0.28 },
      ]}>
      <Icon name={icon} size={Math.round(size * 0.42)} color={tone} />
    </View>
  );
}
