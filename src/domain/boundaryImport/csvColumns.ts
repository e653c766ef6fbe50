import { hasCoordinatePair, type CsvRow } from './csvRows';

export interface CsvColumns {
  /** Empty when the file has no recognized header. */
  headerCells: string[];
  firstDataRowIndex: number;
  /** Latitude, then longitude, if `isOrderKnown`; otherwise in file order. */
  coordinateIndices: number[];
  isOrderKnown: boolean;
}

// In order of preference. Surveyors use X for north and GIS programs for east, so X and Y state no order.
const HEADER_PATTERNS = [
  {
    names: [
      /\b(lat|latitude|breite|breitengrad)\b/,
      /\b(lon|lng|long|longitude|l(ä|ae|\uFFFD)nge(ngrad)?)\b/,
    ],
    isOrderKnown: true,
  },
  {
    names: [
      /\b(north|northing|nord|nordwert|hochwert)\b/,
      /\b(east|easting|ost|ostwert|rechtswert)\b/,
    ],
    isOrderKnown: true,
  },
  { names: [/\bx\b/, /\by\b/], isOrderKnown: false },
];

function findHeaderColumns(rows: CsvRow[]): CsvColumns | null {
  for (const { names, isOrderKnown } of HEADER_PATTERNS) {
    for (const [rowIndex, { cells }] of rows.entries()) {
      const headerCells = cells.map(cell => cell.normalize().toLowerCase().replaceAll('_', ' '));
      const indices = names.map(name => headerCells.findIndex(cell => name.test(cell)));
      if (!indices.includes(-1) && indices[0] !== indices[1]) {
        const coordinateIndices = isOrderKnown
          ? indices
          : indices.sort((first, second) => first - second);
        return { headerCells, firstDataRowIndex: rowIndex + 1, coordinateIndices, isOrderKnown };
      }
    }
  }
  return null;
}

function countDigits(rows: CsvRow[], columnIndex: number): number {
  return rows
    .filter(row => Number.isFinite(row.values[columnIndex]))
    .reduce((count, row) => count + row.cells[columnIndex].replace(/\D/g, '').length, 0);
}

/** Coordinates have more digits than point numbers and heights. */
function inferColumns(rows: CsvRow[]): CsvColumns | null {
  const firstDataRowIndex = rows.findIndex(hasCoordinatePair);
  if (firstDataRowIndex === -1) {
    return null;
  }
  const coordinateIndices = rows[firstDataRowIndex].cells
    .map((_cell, columnIndex) => ({ columnIndex, digitCount: countDigits(rows, columnIndex) }))
    .sort((first, second) => second.digitCount - first.digitCount)
    .slice(0, 2)
    .map(column => column.columnIndex)
    .sort((first, second) => first - second);
  return { headerCells: [], firstDataRowIndex, coordinateIndices, isOrderKnown: false };
}

export function findCsvColumns(rows: CsvRow[]): CsvColumns | null {
  return findHeaderColumns(rows) ?? inferColumns(rows);
}
