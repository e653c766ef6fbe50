import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/themes';
import { AppText } from '../AppText';

interface MapScaleBarProps {
  length: number;
  label: string;
  /** The terms of Google Maps forbid covering its logo in the bottom left corner. */
  isAboveLogo: boolean;
}

export const MapScaleBar = memo(
  ({ length, label, isAboveLogo }: MapScaleBarProps): ReactElement => {
    const { tw } = useTheme();
    return (
      <View
        aria-hidden
        pointerEvents="none"
        style={tw.style(
          'absolute left-2 rounded-md bg-card/80 px-1.5 pb-1.5',
          isAboveLogo ? 'bottom-10' : 'bottom-2',
        )}>
        <AppText variant="chip" style={tw`-mb-1 ml-1.5`}>
          {label}
        </AppText>
        <View style={[tw`h-1.5 border-2 border-t-0 border-text`, { width: length }]} />
      </View>
    );
  },
);
