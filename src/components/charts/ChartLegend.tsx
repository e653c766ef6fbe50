import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createLegendSymbol, LEGEND_SYMBOL_SIZE } from '../../graphics/charts/chartPaths';
import type { ChartLegendEntry } from '../../graphics/charts/types';
import { useTheme } from '../../theme/themes';
import { AppText } from '../AppText';

export function ChartLegend({ entries }: { entries: ChartLegendEntry[] }): ReactElement {
  const { tw } = useTheme();
  return (
    <View accessible style={tw`flex-row flex-wrap gap-x-4 gap-y-1`}>
      {entries.map(entry => (
        <View key={entry.label} style={tw`max-w-full flex-row items-center gap-1.5`}>
          <Svg width={LEGEND_SYMBOL_SIZE} height={LEGEND_SYMBOL_SIZE}>
            <Path {...createLegendSymbol(entry)} />
          </Svg>
          <AppText variant="caption" color="muted" style={tw`shrink`}>
            {entry.label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
