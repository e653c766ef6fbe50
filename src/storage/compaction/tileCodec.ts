import { Tile, TILE_CELL_COUNT } from '../../domain/grid/Tile';
import { concatBytes } from '../blocks/concatBytes';

const ARRAY_TYPES = { 1: Uint8Array, 2: Uint16Array, 4: Uint32Array };

/** 0 for an array that has only zeros. */
type ValueByteCount = 0 | keyof typeof ARRAY_TYPES;

/** Covered cells with consecutive indices. `end` is exclusive. */
interface CellRun {
  start: number;
  end: number;
}

/** The JSON part of an encoded tile. */
export interface TileHeader extends Pick<Tile, 'tileColumn' | 'tileRow' | 'totals'> {
  cellRuns: CellRun[];
  /** In the order of `Tile.listArrays`. */
  valueByteCounts: ValueByteCount[];
}

function findCellRuns({ passCounts }: Tile): CellRun[] {
  const cellRuns: CellRun[] = [];
  for (let cellIndex = 0; cellIndex < TILE_CELL_COUNT; cellIndex++) {
    if (passCounts[cellIndex] > 0) {
      const uncoveredIndex = passCounts.indexOf(0, cellIndex);
      const endIndex = uncoveredIndex < 0 ? TILE_CELL_COUNT : uncoveredIndex;
      cellRuns.push({ start: cellIndex, end: endIndex });
      cellIndex = endIndex;
    }
  }
  return cellRuns;
}

function countCells(cellRuns: CellRun[]): number {
  return cellRuns.reduce((count, run) => count + run.end - run.start, 0);
}

function getValueByteCount(array: Uint16Array | Uint32Array): ValueByteCount {
  // Spreading a typed array runs its iterator, which is several times slower.
  const maxValue: number = Reflect.apply(Math.max, null, array);
  return ([0, 1, 2] as const).find(byteCount => maxValue < 256 ** byteCount) ?? 4;
}

function packArray(
  array: Uint16Array | Uint32Array,
  cellRuns: CellRun[],
  valueByteCount: ValueByteCount,
): Uint8Array {
  if (valueByteCount === 0) {
    return new Uint8Array();
  }
  const values = new ARRAY_TYPES[valueByteCount](countCells(cellRuns));
  let offset = 0;
  for (const run of cellRuns) {
    values.set(array.subarray(run.start, run.end), offset);
    offset += run.end - run.start;
  }
  return new Uint8Array(values.buffer);
}

/** Stores only covered cells, in the narrowest type. */
export function encodeTile(tile: Tile): { header: TileHeader; bytes: Uint8Array } {
  const { tileColumn, tileRow, totals } = tile;
  const cellRuns = findCellRuns(tile);
  const arrays = tile.listArrays();
  const valueByteCounts = arrays.map(getValueByteCount);
  return {
    header: { tileColumn, tileRow, totals, cellRuns, valueByteCounts },
    bytes: concatBytes(
      arrays.map((array, index) => packArray(array, cellRuns, valueByteCounts[index])),
    ),
  };
}

export function decodeTile(header: TileHeader, bytes: Uint8Array, cellWidthM: number): Tile {
  const tile = new Tile(header.tileColumn, header.tileRow, cellWidthM);
  const cellCount = countCells(header.cellRuns);
  let byteOffset = 0;
  tile.listArrays().forEach((array, index) => {
    const valueByteCount = header.valueByteCounts[index];
    if (valueByteCount !== 0) {
      // The copy is aligned for every array type.
      const { buffer } = bytes.slice(byteOffset, byteOffset + cellCount * valueByteCount);
      const values = new ARRAY_TYPES[valueByteCount](buffer);
      byteOffset += buffer.byteLength;
      let offset = 0;
      for (const run of header.cellRuns) {
        const endOffset = offset + run.end - run.start;
        array.set(values.subarray(offset, endOffset), run.start);
        offset = endOffset;
      }
    }
  });
  tile.totals = header.totals;
  return tile;
}
