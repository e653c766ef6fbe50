import { useMemo, useState, type ReactElement } from 'react';
import { MapCanvas } from '../../../components/map/MapCanvas';
import { StatusChip } from '../../../components/StatusChip';
import { createLocalProjection } from '../../../domain/geometry/localProjection';
import { calculateDistance } from '../../../domain/geometry/polygon';
import type { LatLng, Point } from '../../../domain/geometry/types';
import type { Viewport } from '../../../graphics/map/viewport';
import { useLocalization } from '../../../hooks/useLocalization';
import { describeBoundary, type NamedBoundary } from './boundaryModel';
import { BoundaryShapes } from './BoundaryShapes';
import type { BoundaryEditing } from './useBoundaryEditing';
import { calculateViewBounds } from './viewBounds';

const HANDLE_TOUCH_RADIUS = 24;

interface BoundaryMapProps {
  /** Read once. Remount the map for a distant boundary. */
  origin: LatLng;
  points: LatLng[];
  editing: BoundaryEditing;
  otherBoundaries: NamedBoundary[];
  phonePosition: LatLng | null;
}

export function BoundaryMap({
  origin,
  points,
  editing,
  otherBoundaries,
  phonePosition,
}: BoundaryMapProps): ReactElement {
  const localization = useLocalization();
  const [{ projectPosition, unprojectPoint }] = useState(() => createLocalProjection(origin));
  const corners = useMemo(() => points.map(projectPosition), [points, projectPosition]);
  const otherOutlines = useMemo(
    () => otherBoundaries.map(boundary => boundary.points.map(projectPosition)),
    [otherBoundaries, projectPosition],
  );
  const description = useMemo(() => describeBoundary(points, localization), [points, localization]);

  function handleTap(point: Point, viewport: Viewport): void {
    const distances = corners.map(corner => calculateDistance(corner, point) * viewport.scaleX);
    const minDistance = Math.min(...distances);
    if (editing.selectedIndex === null && minDistance <= HANDLE_TOUCH_RADIUS) {
      editing.selectCorner(distances.indexOf(minDistance));
    } else {
      editing.setCorner(unprojectPoint(point));
    }
  }

  return (
    <MapCanvas
      label={localization.t('boundary.map')}
      contentBounds={calculateViewBounds(corners)}
      unprojectPoint={unprojectPoint}
      onTap={handleTap}
      topContent={<StatusChip tone="neutral" label={description} />}
      renderShapes={viewport => (
        <BoundaryShapes
          viewport={viewport}
          corners={corners}
          selectedIndex={editing.selectedIndex}
          otherOutlines={otherOutlines}
          phonePoint={phonePosition && projectPosition(phonePosition)}
        />
      )}
    />
  );
}
