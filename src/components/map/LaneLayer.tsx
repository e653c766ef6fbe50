import type { ReactElement } from 'react';
import { Path, Rect, Text } from 'react-native-svg';
import { listMultiples } from '../../graphics/map/gridLines';
import { listDistanceTicks, listLaneTicks } from '../../graphics/map/laneAxes';
import { toScreenPoint, type Viewport } from '../../graphics/map/viewport';
import { useLocalization } from '../../hooks/useLocalization';
import type { LotCompaction } from '../../storage/compaction/types';
import { useTheme } from '../../theme/themes';
import { FONT_FAMILIES } from '../../theme/tokens';

const LANE_AXIS_HEIGHT = 24;
const DISTANCE_LABEL_HEIGHT = 20;
const LABEL_FONT = { fontFamily: FONT_FAMILIES.semiBold, fontSize: 12 };

interface LaneLayerProps {
  compaction: LotCompaction;
  viewport: Viewport;
}

/** Lanes without a length span the whole viewport. */
function buildLaneEdgePath({ lot, geometry }: LotCompaction, viewport: Viewport): string {
  const { bounds, cellWidthM } = geometry;
  const top = bounds ? toScreenPoint(viewport, { x: 0, y: bounds.maxY }).y : 0;
  const bottom = bounds ? toScreenPoint(viewport, { x: 0, y: bounds.minY }).y : viewport.height;
  return listMultiples(1, 0, lot.laneCount ?? 0)
    .map(edgeIndex => toScreenPoint(viewport, { x: edgeIndex * cellWidthM, y: 0 }).x)
    .map(x => `M${x.toFixed(1)} ${top.toFixed(1)}V${bottom.toFixed(1)}`)
    .join('');
}

export function LaneLayer({ compaction, viewport }: LaneLayerProps): ReactElement {
  const { formatter } = useLocalization();
  const { colors } = useTheme();
  const axisTop = viewport.height - LANE_AXIS_HEIGHT;
  const distanceTicks = listDistanceTicks(viewport, formatter).filter(
    ({ position }) => position >= DISTANCE_LABEL_HEIGHT && position <= axisTop,
  );
  return (
    <>
      <Path d={buildLaneEdgePath(compaction, viewport)} stroke={colors.text} />
      {distanceTicks.map(({ position, label }) => (
        <Text key={label} x={6} y={position - 4} fill={colors.muted} {...LABEL_FONT}>
          {label}
        </Text>
      ))}
      <Rect y={axisTop} width={viewport.width} height={LANE_AXIS_HEIGHT} fill={colors.inset} />
      {listLaneTicks(viewport, compaction.lot).map(({ position, label }) => (
        <Text
          key={label}
          x={position}
          y={axisTop + 17}
          textAnchor="middle"
          fill={colors.text}
          {...LABEL_FONT}>
          {label}
        </Text>
      ))}
    </>
  );
}
