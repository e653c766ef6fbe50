import type { ReactElement } from 'react';
import { IconButton } from '../Button';
import type { IconName } from '../Icon';

export const MAP_BUTTON_SIZE = 56;

interface MapButtonProps {
  icon: IconName;
  label: string;
  isActive?: boolean;
  onPress: () => void;
}

export function MapButton({ isActive = false, ...buttonProps }: MapButtonProps): ReactElement {
  const variant = isActive ? 'primary' : 'secondary';
  return <IconButton size={MAP_BUTTON_SIZE} variant={variant} {...buttonProps} />;
}
