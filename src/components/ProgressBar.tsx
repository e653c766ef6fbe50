import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/themes';

interface ProgressBarProps {
  /** 0..1 */
  ratio: number;
  /** Omit it when adjacent text states the value: screen readers then skip the bar. */
  label?: string;
  fillColor?: string;
}

export function ProgressBar({ ratio, label, fillColor }: ProgressBarProps): ReactElement {
  const { tw, colors } = useTheme();
  const valuePct = Math.min(Math.max(ratio, 0), 1) * 100;
  return (
    <View
      accessible={label !== undefined}
      role="progressbar"
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(valuePct)}
      style={tw`h-1.5 self-stretch overflow-hidden rounded-full bg-outline`}>
      <View
        style={[
          tw`h-full rounded-full`,
          { width: `${valuePct}%`, backgroundColor: fillColor ?? colors.primary },
        ]}
      />
    </View>
  );
}
