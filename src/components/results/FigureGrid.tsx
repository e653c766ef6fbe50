import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Figure } from '../../report/figures/types';
import { useTheme } from '../../theme/themes';
import { AppText } from '../AppText';

interface FigureGridProps {
  figures: Figure[];
  columnCount: 2 | 3;
}

export function FigureGrid({ figures, columnCount }: FigureGridProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row flex-wrap gap-y-2`}>
      {figures.map(({ label, value }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={tw`w-1/${columnCount} justify-between pr-1`}>
          <AppText variant="fieldLabel" color="muted">
            {label}
          </AppText>
          <AppText variant="label">{value}</AppText>
        </View>
      ))}
    </View>
  );
}
