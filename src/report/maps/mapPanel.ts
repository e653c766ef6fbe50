import { calculateBounds } from '../../domain/geometry/polygon';
import { rotatePoint } from '../../domain/geometry/rotatePoint';
import type { Bounds, Point } from '../../domain/geometry/types';
import { createRectangle } from '../../domain/grid/lotGeometry';
import type { AxisTick } from '../../graphics/map/laneAxes';
import { toPlanePoint, toScreenPoint, type Viewport } from '../../graphics/map/viewport';

export const DISTANCE_AXIS_HEIGHT = 18;

/** One rectangle of a map: the whole lot, or one strip of a long lot. */
export interface MapPanel {
  /** The rotation of the lot plane, which `viewport` then maps to the panel. */
  rotationRad: number;
  viewport: Viewport;
  /** Drawn below the panel. */
  distanceTicks: AxisTick[];
}

export interface MapLayout {
  panels: MapPanel[];
  /** The point at distance 0 of an area lot in strips, otherwise null. */
  axisOrigin: Point | null;
}

export function calculateRotatedBounds(points: readonly Point[], rotationRad: number): Bounds {
  return calculateBounds(points.map(point => rotatePoint(point, rotationRad)));
}

export function toPanelPoint(
  { rotationRad, viewport }: Omit<MapPanel, 'distanceTicks'>,
  point: Point,
): Point {
  return toScreenPoint(viewport, rotatePoint(point, rotationRad));
}

/** The part of the lot plane that contains everything visible in `panel`. */
export function getPlaneBounds({ rotationRad, viewport }: MapPanel): Bounds {
  const corners = createRectangle({ x: 0, y: 0 }, { x: viewport.width, y: viewport.height });
  return calculateRotatedBounds(
    corners.map(corner => toPlanePoint(viewport, corner)),
    -rotationRad,
  );
}

export function getPanelHeight({ viewport, distanceTicks }: MapPanel): number {
  return viewport.height + (distanceTicks.length > 0 ? DISTANCE_AXIS_HEIGHT : 0);
}

export function sumPanelHeights(panels: readonly MapPanel[]): number {
  return panels.reduce((sum, panel) => sum + getPanelHeight(panel), 0);
}
