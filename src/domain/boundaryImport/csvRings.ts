import { MAX_BOUNDARY_POINT_COUNT, MIN_BOUNDARY_POINT_COUNT } from '../geometry/validateBoundary';
import { findCsvColumns, type CsvColumns } from './csvColumns';
import { parseCsvRows, type CsvRow } from './csvRows';
import { isSamePosition } from './isSamePosition';
import type { ImportedRing, ImportProblem } from './types';

const MAX_ROW_COUNT = 2 * MAX_BOUNDARY_POINT_COUNT;
const POLYGON_NAME_HEADER = /\b(lot|los|polygon|shape|name|id)\b/;

function countCoordinates(row: CsvRow, columns: CsvColumns): number {
  return columns.coordinateIndices.filter(index => Number.isFinite(row.values[index])).length;
}

/** Omits comments, repeated headers and the notes below the last coordinate. */
function listDataRows(rows: CsvRow[], columns: CsvColumns): CsvRow[] {
  const headerText = rows[columns.firstDataRowIndex - 1]?.cells.join();
  const endIndex = rows.map(row => countCoordinates(row, columns) > 0).lastIndexOf(true) + 1;
  return rows
    .slice(columns.firstDataRowIndex, endIndex)
    .filter(
      row =>
        countCoordinates(row, columns) > 0 ||
        !(row.cells[0].startsWith('#') || row.cells.join() === headerText),
    );
}

function findRowProblem(row: CsvRow, columns: CsvColumns): ImportProblem | null {
  const location = { lineNumber: row.lineNumber, text: row.cells.join(' ').slice(0, 60).trim() };
  const columnCount = columns.headerCells.length;
  if (columnCount > 0 && row.cells.slice(columnCount).some(cell => cell !== '')) {
    return { code: 'surplusColumns', ...location };
  }
  return countCoordinates(row, columns) < 2 ? { code: 'invalidRow', ...location } : null;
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
function splitRings(
  dataRows: CsvRow[],
  [latIndex, lngIndex]: number[],
  nameIndex: number,
): ImportedRing[] {
  const rings: ImportedRing[] = [];
  let isRingOpen = false;
  for (const { cells, values } of dataRows) {
    const previousName = rings.at(-1)?.name ?? '';
    const name = cells[nameIndex] || previousName;
    if (!isRingOpen || name !== previousName) {
      rings.push({ name, points: [] });
    }
    const { points } = rings[rings.length - 1];
    const point = { lat: values[latIndex], lng: values[lngIndex] };
    isRingOpen = points.length < MIN_BOUNDARY_POINT_COUNT || !isSamePosition(points[0], point);
    points.push(point);
  }
  return rings;
}

export function listCsvRings(text: string): ImportedRing[] | ImportProblem {
  const rows = parseCsvRows(text, MAX_ROW_COUNT);
  const columns = findCsvColumns(rows);
  if (columns === null) {
    return [];
  }
  if (rows.length === MAX_ROW_COUNT) {
    return { code: 'invalidBoundary', boundaryProblem: 'tooManyPoints' };
  }
  const dataRows = listDataRows(rows, columns);
  const rowProblem = dataRows.map(row => findRowProblem(row, columns)).find(Boolean);
  if (rowProblem) {
    return rowProblem;
  }
  const nameIndex = findPolygonNameIndex(dataRows, columns.headerCells);
  const rings = splitRings(dataRows, columns.coordinateIndices, nameIndex);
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
