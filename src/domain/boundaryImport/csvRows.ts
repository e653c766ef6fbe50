import Papa from 'papaparse';
import { MAX_BOUNDARY_POINT_COUNT } from '../geometry/validateBoundary';
import { isFractionalCoordinate, parseCoordinate } from './parseCoordinate';

/** The comma is last because it also splits decimal commas, and the first best delimiter wins. */
const DELIMITERS = [';', '\t', '|', ' ', ','];
const SAMPLED_CHARACTER_COUNT = 10_000;
const MAX_COLUMN_COUNT = 100;
/** Allows for titles and an empty line after each row. */
const MAX_LINE_COUNT = 3 * MAX_BOUNDARY_POINT_COUNT;

export interface CsvRow {
  lineNumber: number;
  cells: string[];
  /** The cells as coordinates, NaN where a cell is none. */
  values: number[];
}

export function hasCoordinatePair(row: CsvRow): boolean {
  return row.values.filter(Number.isFinite).length >= 2;
}

/** Appends the letters in `48.2,S,11.4,W` or `S,48.2,W,11.4` to their coordinates. */
function attachHemispheres(cells: string[]): string[] {
  const letterIndex = cells.findIndex((cell, index) =>
    /^([NS],[EWO]|[EWO],[NS])$/i.test(`${cell},${cells[index + 2]}`),
  );
  if (letterIndex === -1) {
    return cells;
  }
  const letterOffset = isFractionalCoordinate(cells[letterIndex - 1] ?? '') ? 1 : -1;
  return cells.map((cell, index) =>
    [letterIndex, letterIndex + 2].includes(index + letterOffset)
      ? cell + cells[index + letterOffset].toUpperCase()
      : cell,
  );
}

function createRow(fields: string[], delimiter: string, lineNumber: number): CsvRow {
  const texts = delimiter === ' ' ? fields.filter(Boolean) : fields;
  const cells = attachHemispheres(texts.slice(0, MAX_COLUMN_COUNT).map(text => text.trim()));
  return { lineNumber, cells, values: cells.map(parseCoordinate) };
}

/** Returns null when a digit follows line `MAX_LINE_COUNT`. */
function splitRows(text: string, delimiter: string): CsvRow[] | null {
  const rows: CsvRow[] = [];
  let parsedLength = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    step({ data, meta }, parser) {
      rows.push(createRow(data, delimiter, rows.length + 1));
      parsedLength = meta.cursor;
      if (rows.length === MAX_LINE_COUNT) {
        parser.abort();
      }
    },
  });
  const isTruncated = rows.length === MAX_LINE_COUNT && /\d/.test(text.slice(parsedLength));
  return isTruncated ? null : rows.filter(row => row.cells.some(Boolean));
}

function hasCommaOutsideNumber({ cells, values }: CsvRow): boolean {
  return cells.some(
    (cell, index) => cell.endsWith(',') || (cell.includes(',') && Number.isNaN(values[index])),
  );
}

function countCoordinateRows(text: string, delimiter: string): number {
  return (splitRows(text, delimiter) ?? []).filter(
    row => hasCoordinatePair(row) && !(delimiter === ' ' && hasCommaOutsideNumber(row)),
  ).length;
}

/**
 * Returns the rows that are not empty, or null for too many lines. The delimiter is the one that
 * yields the most coordinate pairs: title rows and decimal commas mislead the guess of Papa Parse.
 */
export function parseCsvRows(text: string): CsvRow[] | null {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const sampledText = normalizedText.slice(0, SAMPLED_CHARACTER_COUNT);
  const rowCounts = DELIMITERS.map(delimiter => countCoordinateRows(sampledText, delimiter));
  return splitRows(normalizedText, DELIMITERS[rowCounts.indexOf(Math.max(...rowCounts))]);
}
