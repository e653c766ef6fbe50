import type { LatLng } from '../geometry/types';
import { isValidPosition, MIN_BOUNDARY_POINT_COUNT } from '../geometry/validateBoundary';
import { findCsvColumns, type CsvColumns } from './csvColumns';
import { parseCsvRows, type CsvRow } from './csvRows';
import { isOnSameSite, isSamePosition } from './comparePositions';
import type { ImportedRing, ImportProblem } from './types';

/** `Longitude (W)` heads western longitudes without a sign. */
const NEGATIVE_HEMISPHERE_HEADER = /[([°]\s*(s|w|south|west)\s*([)\]]|$)/;
/** In the format DD.MMSS, 48.3000 means 48° 30′. */
const PACKED_ANGLE_HEADER = /mmss/;
const POLYGON_NAME_HEADER = /\b(lot|los|polygon|shape|name|id)\b/;

function countCoordinates(row: CsvRow, columns: CsvColumns): number {
  return columns.coordinateIndices.filter(index => Number.isFinite(row.values[index])).length;
}

/** Omits a row of units, comments, repeated headers and the notes below the last coordinate. */
function listDataRows(rows: CsvRow[], columns: CsvColumns): CsvRow[] {
  const headerText = rows[columns.firstDataRowIndex - 1]?.cells.join();
  const endIndex = rows.map(row => countCoordinates(row, columns) > 0).lastIndexOf(true) + 1;
  return rows
    .slice(columns.firstDataRowIndex, endIndex)
    .filter((row, index) => index > 0 || /\d/.test(row.cells.join()))
    .filter(
      row =>
        countCoordinates(row, columns) > 0 ||
        !(row.cells[0].startsWith('#') || row.cells.join() === headerText),
    );
}

function locateRow(row: CsvRow): { lineNumber: number; text: string } {
  return { lineNumber: row.lineNumber, text: row.cells.join(' ').slice(0, 60).trim() };
}

function readPosition({ values }: CsvRow, { coordinateIndices, headerCells }: CsvColumns): LatLng {
  const [lat, lng] = coordinateIndices.map(index =>
    NEGATIVE_HEMISPHERE_HEADER.test(headerCells[index] ?? '')
      ? -Math.abs(values[index])
      : values[index],
  );
  return { lat, lng };
}

/** A single row far from all others is a typing error or a row of totals. */
function findOutlierProblem(dataRows: CsvRow[], columns: CsvColumns): ImportProblem | null {
  const positions = dataRows.map(row => readPosition(row, columns));
  const medianPosition = [...positions].sort((first, second) => first.lat - second.lat)[
    Math.floor(positions.length / 2)
  ];
  const outliers = dataRows.filter(
    (_row, index) => !isOnSameSite(positions[index], medianPosition),
  );
  return outliers.length === 1 &&
    dataRows.length > MIN_BOUNDARY_POINT_COUNT &&
    isValidPosition(medianPosition)
    ? { code: 'distantRow', ...locateRow(outliers[0]) }
    : null;
}

function findRowProblem(row: CsvRow, columns: CsvColumns): ImportProblem | null {
  const columnCount = columns.headerCells.length;
  if (columnCount > 0 && row.cells.slice(columnCount).some(cell => cell !== '')) {
    return { code: 'surplusColumns', ...locateRow(row) };
  }
  return countCoordinates(row, columns) < 2 ? { code: 'invalidRow', ...locateRow(row) } : null;
}

/** A column names polygons, not corners, when each of its values has enough rows for one. */
function findPolygonNameIndex(dataRows: CsvRow[], headerCells: string[]): number {
  return headerCells.findIndex((header, columnIndex) => {
    const nameCount = new Set(dataRows.map(row => row.cells[columnIndex])).size;
    return (
      POLYGON_NAME_HEADER.test(header) && nameCount * MIN_BOUNDARY_POINT_COUNT <= dataRows.length
    );
  });
}

/** A ring ends where the polygon name changes or its first point repeats. */
function splitRings(dataRows: CsvRow[], columns: CsvColumns, nameIndex: number): ImportedRing[] {
  const rings: ImportedRing[] = [];
  let isRingOpen = false;
  for (const row of dataRows) {
    const previousName = rings.at(-1)?.name ?? '';
    const name = row.cells[nameIndex] || previousName;
    if (!isRingOpen || name !== previousName) {
      rings.push({ name, points: [] });
    }
    const { points } = rings[rings.length - 1];
    const point = readPosition(row, columns);
    isRingOpen = points.length < MIN_BOUNDARY_POINT_COUNT || !isSamePosition(points[0], point);
    points.push(point);
  }
  return rings;
}

export function listCsvRings(text: string): ImportedRing[] | ImportProblem {
  const rows = parseCsvRows(text);
  if (rows === null) {
    return { code: 'invalidBoundary', boundaryProblem: 'tooManyPoints' };
  }
  const columns = findCsvColumns(rows);
  if (columns === null) {
    return [];
  }
  if (PACKED_ANGLE_HEADER.test(columns.headerCells[columns.coordinateIndices[0]] ?? '')) {
    return { code: 'packedAngles' };
  }
  const dataRows = listDataRows(rows, columns);
  const rowProblem =
    dataRows.map(row => findRowProblem(row, columns)).find(Boolean) ??
    findOutlierProblem(dataRows, columns);
  if (rowProblem) {
    return rowProblem;
  }
  const nameIndex = findPolygonNameIndex(dataRows, columns.headerCells);
  const rings = splitRings(dataRows, columns, nameIndex);
  if (columns.isOrderKnown) {
    return rings;
  }
  return rings.flatMap((ring): ImportedRing[] => [
    { ...ring, columnOrder: 'latitudeFirst' },
    {
      ...ring,
      columnOrder: 'longitudeFirst',
      points: ring.points.map(({ lat, lng }) => ({ lat: lng, lng: lat })),
    },
  ]);
}
