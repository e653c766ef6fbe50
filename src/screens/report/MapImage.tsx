import { useMemo, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { CellLayer } from '../../components/map/CellLayer';
import { buildGridPath, getGridSpacing } from '../../graphics/map/gridLines';
import { getLotBounds } from '../../graphics/map/lotBounds';
import { buildPolygonPath, fitViewport, type Viewport } from '../../graphics/map/viewport';
import { useLocalization } from '../../hooks/useLocalization';
import type { LotCompaction } from '../../storage/compaction/types';
import { useTheme } from '../../theme/themes';
import { LIGHT_COLORS } from '../../theme/tokens';

const IMAGE_SIZE = { width: 200, height: 200 };
const IMAGE_PADDING = 14;

interface MapImageProps {
  ref: Ref<View>;
  compaction: LotCompaction;
}

function ignoreBusyChange(): void {}

function fitImageViewport(compaction: LotCompaction): Viewport {
  const bounds = getLotBounds(compaction);
  const viewport = fitViewport(bounds, IMAGE_SIZE, IMAGE_PADDING);
  const contentSize = IMAGE_SIZE.width - 2 * IMAGE_PADDING;
  return compaction.lot.mode === 'lane'
    ? {
        ...viewport,
        scaleX: contentSize / bounds.maxX,
        scaleY: contentSize / (bounds.maxY - bounds.minY),
      }
    : viewport;
}

/** The source of a report's map image. It must be mounted to be captured; a sibling covers it. */
export function MapImage({ ref, compaction }: MapImageProps): ReactElement {
  const { formatter } = useLocalization();
  const { tw } = useTheme();
  const viewport = useMemo(() => fitImageViewport(compaction), [compaction]);
  const { mode, outline } = compaction.geometry;
  const outlinePath = outline && buildPolygonPath(viewport, outline);
  const gridPath = buildGridPath(
    viewport,
    getGridSpacing(viewport, formatter).lengthM,
    mode === 'lane',
  );
  return (
    <View aria-hidden style={tw`absolute inset-0 overflow-hidden`}>
      <View ref={ref} collapsable={false} style={IMAGE_SIZE}>
        <Svg {...IMAGE_SIZE}>
          <Rect {...IMAGE_SIZE} fill={LIGHT_COLORS.inset} />
          <Path d={gridPath} stroke={LIGHT_COLORS.outline} />
          {outlinePath && (
            <Path
              d={outlinePath}
              fill={LIGHT_COLORS.card}
              stroke={LIGHT_COLORS.text}
              strokeWidth={3}
            />
          )}
          <CellLayer
            compaction={compaction}
            view="targets"
            viewport={viewport}
            onBusyChange={ignoreBusyChange}
          />
        </Svg>
      </View>
    </View>
  );
}
