import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Size } from '../../graphics/map/viewport';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../theme/themes';
import { useLayout } from '../../theme/useLayout';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import type { Metric, MetricName } from './metricModel';
import { measureNumberWidthEm, TabularNumber } from './TabularNumber';

const LINE_HEIGHT_EM = 1.2;
const MAX_VALUE_FONT_SIZE = 88;
const MIN_WIDTH_FOR_FULL_LABEL = 116;

/** Room for three digits and a separator, so that usual values share one font size. */
const MIN_NUMBER_WIDTH_EM = 2.35;
const MODE_WIDTH_EM = 5.8;

function fitFontSize(name: MetricName, value: string, area: Size): number {
  const widthEm =
    name === 'mode' ? MODE_WIDTH_EM : Math.max(measureNumberWidthEm(value), MIN_NUMBER_WIDTH_EM);
  const fontSize = Math.min(
    area.width / widthEm,
    area.height / LINE_HEIGHT_EM,
    MAX_VALUE_FONT_SIZE,
  );
  // The area is empty until the first layout, and Android rejects a font size of 0.
  return Math.max(Math.floor(fontSize), 1);
}

interface MetricTileProps extends Metric {
  name: MetricName;
  /** Share of the width of the row. */
  flex: number;
}

/** Fills the height of its row, and shows the value as large as the remaining space allows. */
export const MetricTile = memo(
  ({
    name,
    flex,
    value,
    caption,
    stateColor,
    stateIcon,
    stateLabel,
  }: MetricTileProps): ReactElement => {
    const { t } = useLocalization();
    const { tw, colors } = useTheme();
    const { fontScale } = useLayout();
    const [valueArea, setValueArea] = useState<Size>({ width: 0, height: 0 });
    const fontSize = fitFontSize(name, value, valueArea);
    const textStyle = { fontSize, lineHeight: fontSize * LINE_HEIGHT_EM };
    const fullLabel = t(`common.parameter.${name}`);
    const isWide = valueArea.width >= MIN_WIDTH_FOR_FULL_LABEL * fontScale;
    const textProps = {
      variant: isWide ? 'label' : 'fieldLabel',
      numberOfLines: 1,
      adjustsFontSizeToFit: true,
    } as const;

    return (
      <View
        accessible
        aria-label={fullLabel}
        aria-valuetext={[value, caption, stateLabel].filter(Boolean).join(' ')}
        testID={`${name}Tile`}
        style={[
          tw`min-w-0 flex-row gap-1.5 rounded-block border border-outline bg-card px-1.5 py-1`,
          { flex },
        ]}>
        <View
          style={[tw`my-1.5 w-1 rounded-full`, { backgroundColor: stateColor ?? colors.outline }]}
        />
        <View style={tw.style('min-w-0 flex-1 pr-0.5', isWide && 'py-1')}>
          <View style={tw`flex-row items-center`}>
            <AppText {...textProps} style={tw`flex-1`}>
              {isWide ? fullLabel : t(`map.metric.shortLabel.${name}`)}
            </AppText>
            {stateIcon && <Icon name={stateIcon} size={isWide ? 16 : 12} />}
          </View>
          <View
            style={tw`flex-1 justify-center`}
            onLayout={event => setValueArea(event.nativeEvent.layout)}>
            <View style={tw`absolute`}>
              {name === 'mode' ? (
                <AppText
                  variant="value"
                  allowFontScaling={false}
                  numberOfLines={1}
                  style={textStyle}>
                  {value}
                </AppText>
              ) : (
                <TabularNumber text={value} textStyle={textStyle} />
              )}
            </View>
          </View>
          <AppText {...textProps} color="muted">
            {caption}
          </AppText>
        </View>
      </View>
    );
  },
);
