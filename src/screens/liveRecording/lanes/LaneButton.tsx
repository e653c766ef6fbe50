import type { ReactElement } from 'react';
import { AppPressable, type AppPressableProps } from '../../../components/AppPressable';
import { useTheme } from '../../../theme/themes';

interface LaneButtonProps extends AppPressableProps {
  isHighlighted?: boolean;
}

export function LaneButton({
  isHighlighted = false,
  style,
  ...pressableProps
}: LaneButtonProps): ReactElement {
  const { tw } = useTheme();
  const colorClassNames = isHighlighted
    ? 'border-primary bg-primary'
    : 'border-inputOutline bg-card';
  return (
    <AppPressable
      style={[
        tw.style('min-h-14 items-center justify-center rounded-block border', colorClassNames),
        style,
      ]}
      {...pressableProps}
    />
  );
}
