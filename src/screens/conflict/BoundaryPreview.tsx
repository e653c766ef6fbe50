import type { ReactElement } from 'react';
import Svg, { Polygon } from 'react-native-svg';
import { createLocalProjection } from '../../domain/geometry/localProjection';
import { calculateBounds } from '../../domain/geometry/polygon';
import type { LatLng } from '../../domain/geometry/types';
import { useTheme } from '../../theme/themes';

const SIZE = 96;
const MARGIN = 4;

interface BoundaryPreviewProps {
  boundary: LatLng[];
  /** Drawn dashed at the same scale. */
  otherBoundary: LatLng[];
}

export function BoundaryPreview({
  boundary,
  otherBoundary,
}: BoundaryPreviewProps): ReactElement | null {
  const { colors } = useTheme();
  if (boundary.length === 0) {
    return null;
  }
  const { projectPosition } = createLocalProjection(boundary[0]);
  const { minX, minY, maxX, maxY } = calculateBounds(
    [...boundary, ...otherBoundary].map(projectPosition),
  );
  const scale = (SIZE - 2 * MARGIN) / Math.max(maxX - minX, maxY - minY);

  function formatPoints(positions: LatLng[]): string {
    return positions
      .map(projectPosition)
      .map(({ x, y }) => `${MARGIN + (x - minX) * scale},${MARGIN + (maxY - y) * scale}`)
      .join(' ');
  }

  return (
    <Svg width={SIZE} height={(maxY - minY) * scale + 2 * MARGIN}>
      <Polygon
        points={formatPoints(otherBoundary)}
        fill="none"
        stroke={colors.muted}
        strokeDasharray="3 3"
      />
      <Polygon
        points={formatPoints(boundary)}
        fill={colors.primary}
        fillOpacity={0.25}
        stroke={colors.success}
        strokeWidth={2}
      />
    </Svg>
  );
}
