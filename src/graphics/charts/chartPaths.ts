import type { Point } from '../../domain/geometry/types';
import type { ChartLegendEntry, ChartPath } from './types';

const LINE_WIDTH = 2;
const DOT_RADIUS = 4;

export const LEGEND_SYMBOL_SIZE = 14;

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function buildPolyline(points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function createLine(points: Point[], stroke: string, strokeWidth = LINE_WIDTH): ChartPath {
  return { d: buildPolyline(points), fill: 'none', stroke, strokeWidth };
}

export function createDashedLine(points: Point[], stroke: string, strokeWidth?: number): ChartPath {
  return { ...createLine(points, stroke, strokeWidth), strokeDasharray: '5 4' };
}

export function createRectangle(corner: Point, oppositeCorner: Point, fill: string): ChartPath {
  const corners = [
    corner,
    { x: oppositeCorner.x, y: corner.y },
    oppositeCorner,
    { x: corner.x, y: oppositeCorner.y },
  ];
  return { d: `${buildPolyline(corners)}Z`, fill };
}

export function createDot({ x, y }: Point, fill: string, stroke: string): ChartPath {
  const arc = `a${DOT_RADIUS} ${DOT_RADIUS} 0 1 0`;
  const start = formatPoint({ x: x - DOT_RADIUS, y });
  const d = `M${start}${arc} ${2 * DOT_RADIUS} 0${arc} ${-2 * DOT_RADIUS} 0Z`;
  return { d, fill, stroke, strokeWidth: 1 };
}

/** The path fits a square of `LEGEND_SYMBOL_SIZE`. */
export function createLegendSymbol({ symbol, color }: ChartLegendEntry): ChartPath {
  const size = LEGEND_SYMBOL_SIZE;
  const linePoints = [0, size].map(x => ({ x, y: size / 2 }));
  switch (symbol) {
    case 'line':
      return createLine(linePoints, color);
    case 'dashedLine':
      return createDashedLine(linePoints, color);
    case 'box':
      return createRectangle({ x: 0, y: 0 }, { x: size, y: size }, color);
    case 'dot':
      return createDot({ x: size / 2, y: size / 2 }, color, color);
  }
}
