import { calculateBounds, listCrossings, listEdges } from '../../src/domain/geometry/polygon';
import type { Point } from '../../src/domain/geometry/types';
import type { Lot } from '../../src/domain/records';
import type { LotFrame } from './lotFrame';

const STRIP_OVERLAP_M = 0.12;

/** A roller track along the y axis of a `LotFrame`. */
export interface Strip {
  x: number;
  minY: number;
  maxY: number;
}

function createStrip(outline: Point[], x: number, widthM: number): Strip {
  const transposedOutline = outline.map(point => ({ x: point.y, y: point.x }));
  const boundaryYs = [
    ...[x - widthM / 2, x + widthM / 2].flatMap(edgeX =>
      listCrossings(listEdges(transposedOutline), edgeX),
    ),
    ...outline.filter(point => Math.abs(point.x - x) <= widthM / 2).map(point => point.y),
  ];
  return { x, minY: Math.min(...boundaryYs), maxY: Math.max(...boundaryYs) };
}

/** One strip per lane, or overlapping strips that cover the boundary. */
export function listStrips(lot: Lot, { outline }: LotFrame, drumWidthM: number): Strip[] {
  const { minX, maxX } = calculateBounds(outline);
  const spacingM = lot.laneWidthM ?? drumWidthM - STRIP_OVERLAP_M;
  const stripCount =
    lot.laneCount ?? Math.max(1, Math.ceil((maxX - minX - STRIP_OVERLAP_M) / spacingM));
  const firstX = (minX + maxX - (stripCount - 1) * spacingM) / 2;
  return Array.from({ length: stripCount }, (_, stripIndex) =>
    createStrip(outline, firstX + stripIndex * spacingM, drumWidthM),
  );
}
