import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Legend } from '../../graphics/map/legend';
import { useTheme } from '../../theme/themes';
import { useLayout } from '../../theme/useLayout';
import { AppText } from '../AppText';

const MIN_FONT_SIZE = 10;
const MAX_FONT_SIZE = 13;
const LINE_HEIGHT_EM = 1.3;

/** The widest legend in either language. */
const LEGEND_WIDTH_EM = 28;

/** An entry without a range wraps its label onto the second line. */
const WRAPPED_ENTRY_WIDTH_EM = 5.6;

function describeLegend({ title, entries }: Legend): string {
  return `${title}: ${entries.map(({ label, range }) => `${label} ${range}`.trim()).join(', ')}`;
}

/** Always one row: the font size follows the available width. */
export function MapLegend({ legend }: { legend: Legend }): ReactElement {
  const { tw } = useTheme();
  const { fontScale } = useLayout();
  const [width, setWidth] = useState(0);
  const fontSize = Math.min(
    Math.max(width / LEGEND_WIDTH_EM, MIN_FONT_SIZE),
    MAX_FONT_SIZE * fontScale,
  );
  const textProps = {
    allowFontScaling: false,
    adjustsFontSizeToFit: true,
    style: [tw`text-center`, { fontSize, lineHeight: fontSize * LINE_HEIGHT_EM }],
  };
  const lastRangeIndex = legend.entries.findLastIndex(entry => entry.range !== '');
  return (
    <View
      accessible
      aria-label={describeLegend(legend)}
      style={tw`flex-row gap-1`}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {legend.entries.map(({ cellClass, color, label, range }, index) => (
        <View
          key={cellClass}
          style={[tw`shrink grow`, range === '' && { width: fontSize * WRAPPED_ENTRY_WIDTH_EM }]}>
          <View style={[tw`mb-1 h-2 rounded-full`, { backgroundColor: color }]} />
          <AppText {...textProps} variant="chip" numberOfLines={range === '' ? 2 : 1}>
            {label}
          </AppText>
          {range !== '' && (
            <AppText {...textProps} variant="fieldLabel" color="muted" numberOfLines={1}>
              {index === lastRangeIndex ? `${range} ${legend.unitSymbol}`.trim() : range}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}
