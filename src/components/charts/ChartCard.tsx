import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { CHART_FONT_SIZE, type Chart, type ChartContext } from '../../graphics/charts/types';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../theme/themes';
import { FONT_FAMILIES } from '../../theme/tokens';
import { Card, CardHeading } from '../Card';
import { ChartLegend } from './ChartLegend';

const CHART_HEIGHT = 240;
const INITIAL_CHART_WIDTH = 294;

interface ChartCardProps {
  /** The card is omitted when this returns null. */
  layoutChart: (context: ChartContext) => Chart | null;
  /** Shown below the legend. */
  children?: ReactNode;
}

export function ChartCard({ layoutChart, children }: ChartCardProps): ReactElement | null {
  const localization = useLocalization();
  const { colors } = useTheme();
  const [width, setWidth] = useState(INITIAL_CHART_WIDTH);
  const chart = layoutChart({ width, height: CHART_HEIGHT, colors, localization });
  if (chart === null) {
    return null;
  }
  return (
    <Card>
      <CardHeading title={chart.title} />
      <View
        accessible
        role="img"
        aria-label={chart.description}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <Svg width={chart.width} height={chart.height}>
          {chart.paths.map((path, index) => (
            <Path key={index} {...path} />
          ))}
          {chart.labels.map(({ text, ...textProps }, index) => (
            <Text
              key={index}
              fontFamily={FONT_FAMILIES.regular}
              fontSize={CHART_FONT_SIZE}
              {...textProps}>
              {text}
            </Text>
          ))}
        </Svg>
      </View>
      <ChartLegend entries={chart.legend} />
      {children}
    </Card>
  );
}
