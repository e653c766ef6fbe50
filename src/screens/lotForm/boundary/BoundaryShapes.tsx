import type { ReactElement } from 'react';
import { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { calculateDistance } from '../../../domain/geometry/polygon';
import type { Point } from '../../../domain/geometry/types';
import { buildPolygonPath, toScreenPoint, type Viewport } from '../../../graphics/map/viewport';
import { useLocalization } from '../../../hooks/useLocalization';
import { useTheme } from '../../../theme/themes';
import { FONT_FAMILIES } from '../../../theme/tokens';

const MAX_HANDLE_COUNT = 30;
const MIN_LABELLED_EDGE_LENGTH = 64;
const LABEL_PROPS = {
  fontFamily: FONT_FAMILIES.semiBold,
  fontSize: 12,
  textAnchor: 'middle',
} as const;

interface BoundaryShapesProps {
  viewport: Viewport;
  corners: Point[];
  selectedIndex: number | null;
  otherOutlines: Point[][];
  phonePoint: Point | null;
}

export function BoundaryShapes({
  viewport,
  corners,
  selectedIndex,
  otherOutlines,
  phonePoint,
}: BoundaryShapesProps): ReactElement {
  const { formatter } = useLocalization();
  const { colors } = useTheme();
  const hasHandles = corners.length <= MAX_HANDLE_COUNT;
  const phoneScreenPoint = phonePoint && toScreenPoint(viewport, phonePoint);

  function renderEdgeLabel(start: Point, index: number): ReactElement | null {
    const end = corners[(index + 1) % corners.length];
    const lengthM = calculateDistance(start, end);
    if (lengthM * viewport.scaleX < MIN_LABELLED_EDGE_LENGTH) {
      return null;
    }
    const { x, y } = toScreenPoint(viewport, {
      x: (start.x + end.x) / 2,
      y: (start.y + end.y) / 2,
    });
    return (
      <G key={index}>
        <Rect
          x={x - 30}
          y={y - 11}
          width={60}
          height={22}
          rx={11}
          fill={colors.card}
          stroke={colors.outline}
        />
        <Text {...LABEL_PROPS} x={x} y={y + 4} fill={colors.text}>
          {formatter.formatQuantity('distance', lengthM)}
        </Text>
      </G>
    );
  }

  function renderHandle(corner: Point, index: number): ReactElement | null {
    const isSelected = index === selectedIndex;
    if (!hasHandles && !isSelected) {
      return null;
    }
    const { x, y } = toScreenPoint(viewport, corner);
    return (
      <G key={index}>
        <Circle
          cx={x}
          cy={y}
          r={isSelected ? 19 : 13}
          fill={isSelected ? colors.text : colors.primary}
          stroke={colors.card}
          strokeWidth={2}
        />
        <Text {...LABEL_PROPS} x={x} y={y + 4} fill={isSelected ? colors.card : colors.onPrimary}>
          {index + 1}
        </Text>
      </G>
    );
  }

  return (
    <>
      <Path
        d={otherOutlines.map(outline => buildPolygonPath(viewport, outline)).join('')}
        fill="none"
        stroke={colors.inputOutline}
        strokeWidth={1.5}
        strokeDasharray="6 4"
      />
      {corners.length > 0 && (
        <Path
          d={buildPolygonPath(viewport, corners)}
          fill={colors.successTint}
          stroke={colors.success}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      )}
      {hasHandles && corners.map(renderEdgeLabel)}
      {phoneScreenPoint && (
        <Circle
          cx={phoneScreenPoint.x}
          cy={phoneScreenPoint.y}
          r={8}
          fill={colors.info}
          stroke={colors.card}
          strokeWidth={3}
        />
      )}
      {corners.map(renderHandle)}
    </>
  );
}
