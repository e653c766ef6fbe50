import { calculateBounds } from '../../domain/geometry/polygon';
import { rotatePoint } from '../../domain/geometry/rotatePoint';
import type { Bounds, Point } from '../../domain/geometry/types';
import { createRectangle } from '../../domain/grid/lotGeometry';
import type { AxisTick } from '../../graphics/map/laneAxes';
import { toPlanePoint, toScreenPoint, type Viewport } from '../../graphics/map/viewport';
import { CONTENT_WIDTH } from '../layout/styleSheet';

export const DISTANCE_AXIS_HEIGHT = 18;

/** Leaves room on the right for the north arrow or the lane numbers. */
export const STRIP_WIDTH = CONTENT_WIDTH - 40;

/** One rectangle of a map: the whole lot, or one strip of a long lot. */
export interface MapPanel {
  /** The rotation of the lot plane, which `viewport` then maps to the panel. */
  rotationRad: number;
  viewport: Viewport;
  /** Drawn below the panel. */
  distanceTicks: AxisTick[] | null;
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

/** False only for an area lot that is drawn in one piece. */
export function hasDistanceAxis({ distanceTicks }: MapPanel): boolean {
  return distanceTicks !== null;
}

export function getPanelHeight(panel: MapPanel): number {
  return panel.viewport.height + (hasDistanceAxis(panel) ? DISTANCE_AXIS_HEIGHT : 0);
}

export function sumPanelHeights(panels: readonly MapPanel[]): number {
  return panels.reduce((sum, panel) => sum + getPanelHeight(panel), 0);
}
