import type { Bounds, Point } from '../../domain/geometry/types';
import type { LotGeometry } from '../../domain/grid/types';

export interface Size {
  width: number;
  height: number;
}

/** Screen units per metre. The two differ only on lane maps, where the lanes fill the width. */
export interface Scale {
  scaleX: number;
  scaleY: number;
}

/** Maps the plane of a lot (metres, y up) to the screen (dp or print units, y down). */
export interface Viewport extends Size, Scale {
  center: Point;
}

/** Keeps the scale finite for the bounds of a single point. */
const MIN_FITTED_EXTENT_M = 1;

export function fitViewport(bounds: Bounds, { width, height }: Size, padding = 0): Viewport {
  const scale = Math.min(
    Math.max(width - 2 * padding, 1) / Math.max(bounds.maxX - bounds.minX, MIN_FITTED_EXTENT_M),
    Math.max(height - 2 * padding, 1) / Math.max(bounds.maxY - bounds.minY, MIN_FITTED_EXTENT_M),
  );
  const center = { x: (bounds.minX + bounds.maxX) / 2, y: (bounds.minY + bounds.maxY) / 2 };
  return { width, height, center, scaleX: scale, scaleY: scale };
}

export function toScreenPoint(viewport: Viewport, point: Point): Point {
  return {
    x: viewport.width / 2 + (point.x - viewport.center.x) * viewport.scaleX,
    y: viewport.height / 2 - (point.y - viewport.center.y) * viewport.scaleY,
  };
}

export function toPlanePoint(viewport: Viewport, screenPoint: Point): Point {
  return {
    x: viewport.center.x + (screenPoint.x - viewport.width / 2) / viewport.scaleX,
    y: viewport.center.y - (screenPoint.y - viewport.height / 2) / viewport.scaleY,
  };
}

export function getVisibleBounds(viewport: Viewport): Bounds {
  const bottomLeft = toPlanePoint(viewport, { x: 0, y: viewport.height });
  const topRight = toPlanePoint(viewport, { x: viewport.width, y: 0 });
  return { minX: bottomLeft.x, minY: bottomLeft.y, maxX: topRight.x, maxY: topRight.y };
}

export function isPointVisible(viewport: Viewport, point: Point): boolean {
  const { x, y } = toScreenPoint(viewport, point);
  return x >= 0 && x <= viewport.width && y >= 0 && y <= viewport.height;
}

/** The SVG transform from cell units (column, row) to the screen. */
export function getCellTransform(viewport: Viewport, geometry: LotGeometry): string {
  const origin = toScreenPoint(viewport, { x: 0, y: 0 });
  const cellWidth = geometry.cellWidthM * viewport.scaleX;
  const cellHeight = geometry.cellHeightM * viewport.scaleY;
  return `matrix(${cellWidth} 0 0 ${-cellHeight} ${origin.x.toFixed(2)} ${origin.y.toFixed(2)})`;
}

export function buildPolygonPath(viewport: Viewport, points: readonly Point[]): string {
  const coordinates = points.map(point => {
    const { x, y } = toScreenPoint(viewport, point);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${coordinates.join('L')}Z`;
}
