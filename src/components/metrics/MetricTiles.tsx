import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { useSetting } from '../../hooks/useSetting';
import { useTheme } from '../../theme/themes';
import { BREAKPOINTS } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { createMetrics, type MetricName, type MetricSource } from './metricModel';
import { getTileBaseHeight, MetricTile } from './MetricTile';

const PHONE_TILE = { labelSize: 12, padding: 5.5 };
const TABLET_TILE = { labelSize: 15, padding: 11 };
const MODE_TILE_FLEX = 1.55;

/** Height of all values of the `rows` layout, as a share of the window height. */
const VALUE_HEIGHT_RATIO = 0.105;
const MIN_VALUE_HEIGHT = 64;

interface TileRow {
  /** Share of the height that remains for the values. */
  flexGrow: number;
  names: MetricName[];
}

const TILE_ROWS: Record<'rows' | 'pane', TileRow[]> = {
  rows: [
    { flexGrow: 5, names: ['stiffness', 'temperature', 'speed'] },
    { flexGrow: 3, names: ['frequency', 'amplitude', 'jump', 'mode'] },
  ],
  pane: [
    { flexGrow: 6, names: ['stiffness'] },
    { flexGrow: 4, names: ['temperature', 'speed'] },
    { flexGrow: 3, names: ['frequency', 'amplitude'] },
    { flexGrow: 3, names: ['jump', 'mode'] },
  ],
};

interface MetricTilesProps extends MetricSource {
  /** `pane` has four rows and needs a tall parent. */
  layout?: keyof typeof TILE_ROWS;
  /** Fills the height of the parent. */
  isFilling?: boolean;
}

export function MetricTiles({
  layout = 'rows',
  isFilling = layout === 'pane',
  ...source
}: MetricTilesProps): ReactElement {
  const localization = useLocalization();
  const { tw } = useTheme();
  const { width, height, fontScale } = useLayout();
  const thresholds = useSetting('colorThresholds');
  const metrics = createMetrics({ ...source, ...localization, thresholds });
  const isTablet = Math.min(width, height) >= BREAKPOINTS.twoColumns;
  const { labelSize, padding } = isTablet ? TABLET_TILE : PHONE_TILE;
  const maxLabelSize = labelSize * fontScale;
  const flexBasis = getTileBaseHeight(maxLabelSize, padding);
  const naturalHeight = 2 * flexBasis + Math.max(height * VALUE_HEIGHT_RATIO, MIN_VALUE_HEIGHT);
  return (
    <View style={[tw`gap-2`, isFilling ? tw`flex-1` : { height: naturalHeight }]}>
      {TILE_ROWS[layout].map(({ flexGrow, names }) => (
        <View key={names[0]} style={[tw`flex-row gap-2`, { flexGrow, flexBasis }]}>
          {names.map(name => (
            <MetricTile
              key={name}
              name={name}
              flex={layout === 'rows' && name === 'mode' ? MODE_TILE_FLEX : 1}
              maxLabelSize={maxLabelSize}
              padding={padding}
              {...metrics[name]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
