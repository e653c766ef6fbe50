import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createLocalProjection } from '../../../domain/geometry/localProjection';
import type { LatLng } from '../../../domain/geometry/types';
import { buildPolygonPath, fitViewport } from '../../../graphics/map/viewport';
import { useTheme } from '../../../theme/themes';
import { calculateViewBounds } from './viewBounds';

const SIZE = { width: 280, height: 140 };

export const BoundaryThumbnail = memo(({ points }: { points: LatLng[] }) => {
  const { tw, colors } = useTheme();
  const corners = points.map(createLocalProjection(points[0]).projectPosition);
  const viewport = fitViewport(calculateViewBounds(corners), SIZE, 12);
  return (
    <View aria-hidden style={tw`items-center rounded-block bg-inset`}>
      <Svg {...SIZE}>
        <Path
          d={buildPolygonPath(viewport, corners)}
          fill={colors.successTint}
          stroke={colors.success}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});
