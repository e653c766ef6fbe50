import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { Point } from '../../domain/geometry/types';
import { getCellCenter, getCellPosition } from '../../domain/grid/cellLookup';
import type { LotGeometry } from '../../domain/grid/types';
import { toScreenPoint, type Viewport } from '../../graphics/map/viewport';
import { LIGHT_COLORS } from '../../theme/tokens';

const MIN_FRAME_SIZE = 14;

interface SelectedCellProps {
  point: Point;
  geometry: LotGeometry;
  viewport: Viewport;
}

/** A dark frame on a light one, so that it shows on every cell colour. */
export function SelectedCell({ point, geometry, viewport }: SelectedCellProps): ReactElement {
  const center = toScreenPoint(viewport, getCellCenter(geometry, getCellPosition(geometry, point)));
  const width = Math.max(geometry.cellWidthM * viewport.scaleX, MIN_FRAME_SIZE);
  const height = Math.max(geometry.cellHeightM * viewport.scaleY, MIN_FRAME_SIZE);
  const pathData = `M${center.x - width / 2} ${center.y - height / 2}h${width}v${height}h${-width}Z`;
  return (
    <>
      <Path d={pathData} fill="none" stroke={LIGHT_COLORS.card} strokeWidth={5} />
      <Path
        testID="selectedCell"
        d={pathData}
        fill="none"
        stroke={LIGHT_COLORS.text}
        strokeWidth={2}
      />
    </>
  );
}
