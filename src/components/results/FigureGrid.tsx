import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Figure } from '../../report/figures/types';
import { useTheme } from '../../theme/themes';
import { AppText } from '../AppText';

interface FigureGridProps {
  figures: Figure[];
  valueVariant?: 'label' | 'heading';
}

export function FigureGrid({ figures, valueVariant = 'label' }: FigureGridProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row flex-wrap gap-y-2`}>
      {figures.map(({ label, value }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={tw`w-1/2 justify-between pr-2`}>
          <AppText variant="fieldLabel" color="muted">
            {label}
          </AppText>
          <AppText variant={valueVariant}>{value}</AppText>
        </View>
      ))}
    </View>
  );
}
