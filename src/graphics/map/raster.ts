import type { Point } from '../../domain/geometry/types';
import type { Size } from './viewport';

/** Row-major values. 0 is empty. */
export interface Raster extends Size {
  values: Uint8Array;
}

export interface RasterRectangle extends Point, Size {
  value: number;
}

export function createRaster(width: number, height: number): Raster {
  return { width, height, values: new Uint8Array(width * height) };
}

/** Copies `source` into `target` at `offset`. The higher value wins. */
export function mergeRaster(target: Raster, source: Raster, offset: Point): void {
  const { width, height, values: sourceValues } = source;
  const targetValues = target.values;
  for (let y = 0; y < height; y++) {
    const rowOffset = (offset.y + y) * target.width + offset.x;
    for (let x = 0; x < width; x++) {
      const value = sourceValues[y * width + x];
      if (value > targetValues[rowOffset + x]) {
        targetValues[rowOffset + x] = value;
      }
    }
  }
}

function measureRun(values: Uint8Array, startIndex: number, value: number, limit: number): number {
  let length = 0;
  while (length < limit && values[startIndex + length] === value) {
    length++;
  }
  return length;
}

/** Covers the non-empty values with disjoint rectangles: row runs, extended over equal rows. */
export function listRectangles(raster: Raster): RasterRectangle[] {
  const remainingValues = raster.values.slice();
  const valueCount = remainingValues.length;
  const rectangles: RasterRectangle[] = [];
  for (let index = 0; index < valueCount; index++) {
    const value = remainingValues[index];
    if (value === 0) {
      continue;
    }
    const x = index % raster.width;
    const width = measureRun(remainingValues, index, value, raster.width - x);
    let height = 0;
    let runIndex = index;
    do {
      remainingValues.fill(0, runIndex, runIndex + width);
      runIndex += raster.width;
      height++;
    } while (
      runIndex < valueCount &&
      measureRun(remainingValues, runIndex, value, width) === width
    );
    rectangles.push({ x, y: (index - x) / raster.width, width, height, value });
    index += width - 1;
  }
  return rectangles;
}
