import { median } from 'simple-statistics';
import { MAX_SITE_SPAN_DEG } from './comparePositions';
import { hasCoordinatePair, type CsvRow } from './csvRows';
import { findColumnOrder } from './parseCoordinate';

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
      /^(north|nord)\s*([([]|$)|\b(northing|nordwert|hochwert)\b/,
      /^(east|ost)\s*([([]|$)|\b(easting|ostwert|rechtswert)\b/,
    ],
    isOrderKnown: true,
  },
  { names: [/\bx\b/, /\by\b/], isOrderKnown: false },
];

/** GNSS rovers also export the error of each coordinate and the position of their base station. */
const AUXILIARY_HEADER = /\b(rms|sd|std|stdev|sigma|error|accuracy|base)\b/;
const SAMPLED_ROW_COUNT = 100;

/** Degrees need this many decimals to resolve a metre. Heights and point numbers have fewer. */
const COORDINATE_DECIMAL_COUNT = 5;

function matchHeader(
  { cells }: CsvRow,
  rowIndex: number,
  { names, isOrderKnown }: (typeof HEADER_PATTERNS)[number],
): CsvColumns | null {
  const headerCells = cells.map(cell => cell.normalize().toLowerCase().replaceAll('_', ' '));
  const indices = names.map(name =>
    headerCells.findIndex(cell => name.test(cell) && !AUXILIARY_HEADER.test(cell)),
  );
  if (indices.includes(-1) || indices[0] === indices[1]) {
    return null;
  }
  const coordinateIndices = isOrderKnown
    ? indices
    : indices.sort((first, second) => first - second);
  return { headerCells, firstDataRowIndex: rowIndex + 1, coordinateIndices, isOrderKnown };
}

/** A title can also name the coordinates. The header is the match that data rows follow. */
function findHeaderColumns(rows: CsvRow[]): CsvColumns | null {
  for (const pattern of HEADER_PATTERNS) {
    let header: CsvColumns | null = null;
    for (const [rowIndex, row] of rows.slice(0, SAMPLED_ROW_COUNT).entries()) {
      if (header?.coordinateIndices.every(index => Number.isFinite(row.values[index]))) {
        break;
      }
      header = matchHeader(row, rowIndex, pattern) ?? header;
    }
    if (header) {
      return header;
    }
  }
  return null;
}

function countDecimals({ cells, values }: CsvRow, columnIndex: number): number {
  if (!Number.isFinite(values[columnIndex])) {
    return 0;
  }
  // The value has the decimals of minutes and seconds, the text those that are trailing zeros.
  const decimalCounts = [String(values[columnIndex]), cells[columnIndex]].map(
    text => /[.,](\d+)/.exec(text)?.[1].length ?? 0,
  );
  return Math.min(Math.max(...decimalCounts), COORDINATE_DECIMAL_COUNT);
}

/** Skips titles, whose dates and job numbers are neither precise nor near the other values. */
function findFirstDataRowIndex(rows: CsvRow[], columnIndex: number): number {
  const medianValue = median(rows.map(row => row.values[columnIndex]).filter(Number.isFinite));
  const rowIndex = rows.findIndex(
    row =>
      countDecimals(row, columnIndex) === COORDINATE_DECIMAL_COUNT ||
      Math.abs(row.values[columnIndex] - medianValue) <= MAX_SITE_SPAN_DEG,
  );
  return rowIndex === -1 ? rows.findIndex(hasCoordinatePair) : rowIndex;
}

/** Without a header, the coordinates are the first two columns with the most decimals. */
function inferColumns(rows: CsvRow[]): CsvColumns | null {
  const numericRows = rows.filter(hasCoordinatePair).slice(0, SAMPLED_ROW_COUNT);
  if (numericRows.length === 0) {
    return null;
  }
  const coordinateIndices = [...numericRows[Math.floor(numericRows.length / 2)].cells.keys()]
    .filter(columnIndex => numericRows.some(row => Number.isFinite(row.values[columnIndex])))
    .map(columnIndex => ({
      columnIndex,
      decimalCount: Math.max(...numericRows.map(row => countDecimals(row, columnIndex))),
    }))
    .sort(
      (first, second) =>
        second.decimalCount - first.decimalCount || first.columnIndex - second.columnIndex,
    )
    .slice(0, 2)
    .map(column => column.columnIndex)
    .sort((first, second) => first - second);
  const firstDataRowIndex = Math.min(
    ...coordinateIndices.map(columnIndex => findFirstDataRowIndex(rows, columnIndex)),
  );
  return { headerCells: [], firstDataRowIndex, coordinateIndices, isOrderKnown: false };
}

/** Hemisphere letters take precedence over the header. */
function applyHemisphereOrder(columns: CsvColumns, rows: CsvRow[]): CsvColumns {
  const [firstIndex, secondIndex] = columns.coordinateIndices;
  const row = rows
    .slice(columns.firstDataRowIndex)
    .find(
      ({ values }) => Number.isFinite(values[firstIndex]) && Number.isFinite(values[secondIndex]),
    );
  const order = row && findColumnOrder(row.cells[firstIndex], row.cells[secondIndex]);
  if (!order) {
    return columns;
  }
  const coordinateIndices =
    order === 'latitudeFirst' ? [firstIndex, secondIndex] : [secondIndex, firstIndex];
  return { ...columns, coordinateIndices, isOrderKnown: true };
}

export function findCsvColumns(rows: CsvRow[]): CsvColumns | null {
  const columns = findHeaderColumns(rows) ?? inferColumns(rows);
  return columns && applyHemisphereOrder(columns, rows);
}
