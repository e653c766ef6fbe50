import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Size } from '../../graphics/map/viewport';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../theme/themes';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import type { Metric, MetricName } from './metricModel';
import { MetricValue } from './MetricValue';

const MIN_LABEL_SIZE = 11;
const LABEL_LINE_HEIGHT_EM = 1.35;

/** The longest unabbreviated label with its state icon. */
const FULL_LABEL_WIDTH_EM = 8;

/** The longest abbreviated label or caption in either language. */
const LABEL_WIDTHS_EM: Record<MetricName, number> = {
  stiffness: 5.6,
  temperature: 5.6,
  speed: 5.6,
  frequency: 3.8,
  amplitude: 3.8,
  jump: 3.8,
  mode: 6.4,
};

/** The height of a tile without its value. */
export function getTileBaseHeight(maxLabelSize: number, padding: number): number {
  return 2 * (LABEL_LINE_HEIGHT_EM * maxLabelSize + padding);
}

interface MetricTileProps extends Metric {
  name: MetricName;
  /** Share of the width of the row. */
  flex: number;
  maxLabelSize: number;
  padding: number;
}

/** Fills the height of its row, and shows the value as large as the remaining space allows. */
export const MetricTile = memo((props: MetricTileProps): ReactElement => {
  const { name, flex, maxLabelSize, padding, value, caption, stateColor, stateIcon, stateLabel } =
    props;
  const { t } = useLocalization();
  const { tw, colors } = useTheme();
  const [valueArea, setValueArea] = useState<Size>({ width: 0, height: 0 });
  const fittedLabelSize = Math.max(valueArea.width / LABEL_WIDTHS_EM[name], MIN_LABEL_SIZE);
  const fontSize = Math.min(fittedLabelSize, maxLabelSize);
  const labelProps = {
    variant: 'fieldLabel',
    numberOfLines: 1,
    allowFontScaling: false,
    adjustsFontSizeToFit: true,
    style: { flexShrink: 1, fontSize, lineHeight: fontSize * LABEL_LINE_HEIGHT_EM },
  } as const;
  const fullLabel = t(`common.parameter.${name}`);
  const isWide = valueArea.width >= FULL_LABEL_WIDTH_EM * fontSize;
  const icon = stateIcon && <Icon name={stateIcon} size={fontSize} />;
  // The label fills the width of the narrow jump tile.
  const isIconInCaption = name === 'jump' && !isWide;

  return (
    <View
      accessible
      aria-label={fullLabel}
      aria-valuetext={[value, caption, stateLabel].filter(Boolean).join(' ')}
      testID={`${name}Tile`}
      style={[
        tw`min-w-0 flex-row rounded-block border border-outline bg-card`,
        { flex, padding, gap: padding },
      ]}>
      <View
        style={[tw`my-1.5 w-1 rounded-full`, { backgroundColor: stateColor ?? colors.outline }]}
      />
      <View style={tw`min-w-0 flex-1`}>
        <View style={tw`flex-row items-center justify-between`}>
          <AppText {...labelProps}>
            {isWide ? fullLabel : t(`map.metric.shortLabel.${name}`)}
          </AppText>
          {!isIconInCaption && icon}
        </View>
        <View
          style={tw`flex-1 justify-center`}
          onLayout={event => setValueArea(event.nativeEvent.layout)}>
          <MetricValue text={value} isNumeric={name !== 'mode'} area={valueArea} />
        </View>
        <View style={tw`flex-row items-center justify-between`}>
          <AppText {...labelProps} color="muted">
            {caption || '\u00A0'}
          </AppText>
          {isIconInCaption && icon}
        </View>
      </View>
    </View>
  );
});
