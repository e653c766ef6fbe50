import {
  FontAwesome6,
  type FontAwesome6SolidIconName,
} from '@react-native-vector-icons/fontawesome6/static';
import type { ReactElement } from 'react';
import type { MachineType } from '../domain/records';
import { useTheme } from '../theme/themes';
import type { ColorName } from '../theme/tokens';
import { RollerIcon } from './RollerIcon';

export type IconName = FontAwesome6SolidIconName | MachineType;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or control beside it carries the meaning. */
export function Icon({ name, size = 18, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  if (name === 'tandem' || name === 'compactor') {
    return <RollerIcon machineType={name} height={size * 1.15} color={colors[color]} />;
  }
  return (
    <FontAwesome6 aria-hidden iconStyle="solid" name={name} size={size} color={colors[color]} />
  );
}
