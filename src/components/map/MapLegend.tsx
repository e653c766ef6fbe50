import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Legend } from '../../graphics/map/legend';
import { useTheme } from '../../theme/themes';
import { FONT_FAMILIES } from '../../theme/tokens';
import { AppText } from '../AppText';

const FITTED_TEXT = {
  variant: 'chip',
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.15,
} as const;

function describeLegend({ title, entries }: Legend): string {
  return `${title}: ${entries.map(({ label, range }) => `${label} ${range}`.trim()).join(', ')}`;
}

export const MapLegend = memo(({ legend }: { legend: Legend }): ReactElement => {
  const { tw } = useTheme();
  const lastRangeIndex = legend.entries.findLastIndex(entry => entry.range !== '');
  return (
    <View accessible aria-label={describeLegend(legend)} style={tw`flex-row gap-1`}>
      {legend.entries.map(({ cellClass, color, label, range }, index) => (
        <View key={cellClass} style={tw.style('grow', range === '' ? 'w-15' : 'shrink')}>
          <View style={[tw`mb-1 h-2 rounded-full`, { backgroundColor: color }]} />
          <AppText
            {...FITTED_TEXT}
            numberOfLines={range === '' ? 2 : 1}
            style={tw`text-center leading-3.5`}>
            {label}
          </AppText>
          {range !== '' && (
            <AppText
              {...FITTED_TEXT}
              color="muted"
              numberOfLines={1}
              style={[tw`text-center leading-3.5`, { fontFamily: FONT_FAMILIES.medium }]}>
              {index === lastRangeIndex ? `${range} ${legend.unitSymbol}`.trim() : range}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
});
