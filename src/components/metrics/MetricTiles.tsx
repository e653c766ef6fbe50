import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { useSetting } from '../../hooks/useSetting';
import { useTheme } from '../../theme/themes';
import { useLayout } from '../../theme/useLayout';
import { createMetrics, type MetricName, type MetricSource } from './metricModel';
import { MetricTile } from './MetricTile';

/** Padding, label and caption of a tile at a font scale of 1, in dp. */
const TILE_TEXT_HEIGHT = 42;

/** Height of all values of the `rows` layout, as a share of the window height. */
const VALUE_HEIGHT_RATIO = 0.105;
const MIN_VALUE_HEIGHT = 64;

interface TileRow {
  /** Share of the height that remains for the values. */
  grow: number;
  flexByName: Partial<Record<MetricName, number>>;
}

const TILE_ROWS: Record<'rows' | 'pane', TileRow[]> = {
  rows: [
    { grow: 5, flexByName: { stiffness: 1, temperature: 1, speed: 1 } },
    { grow: 3, flexByName: { frequency: 1, amplitude: 1, jump: 1, mode: 1.4 } },
  ],
  pane: [
    { grow: 6, flexByName: { stiffness: 1 } },
    { grow: 4, flexByName: { temperature: 1, speed: 1 } },
    { grow: 3, flexByName: { frequency: 1, amplitude: 1 } },
    { grow: 3, flexByName: { jump: 1, mode: 1 } },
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
  const { height, fontScale } = useLayout();
  const thresholds = useSetting('colorThresholds');
  const metrics = createMetrics({ ...source, ...localization, thresholds });
  const textHeight = TILE_TEXT_HEIGHT * fontScale;
  const naturalHeight = 2 * textHeight + Math.max(height * VALUE_HEIGHT_RATIO, MIN_VALUE_HEIGHT);
  return (
    <View style={[tw`gap-2`, isFilling ? tw`flex-1` : { height: naturalHeight }]}>
      {TILE_ROWS[layout].map(({ grow, flexByName }, rowIndex) => (
        <View
          key={rowIndex}
          style={[tw`flex-row gap-2`, { flexGrow: grow, flexBasis: textHeight }]}>
          {(Object.entries(flexByName) as [MetricName, number][]).map(([name, flex]) => (
            <MetricTile key={name} name={name} flex={flex} {...metrics[name]} />
          ))}
        </View>
      ))}
    </View>
  );
}
