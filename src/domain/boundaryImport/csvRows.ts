import Papa from 'papaparse';
import { parseCoordinate } from './parseCoordinate';

/** The comma is last because it also splits decimal commas, and the first best delimiter wins. */
const DELIMITERS = [';', '\t', '|', ' ', ','];
const SAMPLED_ROW_COUNT = 50;

export interface CsvRow {
  lineNumber: number;
  cells: string[];
  /** The cells as coordinates, NaN where a cell is none. */
  values: number[];
}

export function hasCoordinatePair(row: CsvRow): boolean {
  return row.values.filter(Number.isFinite).length >= 2;
}

function splitRows(text: string, delimiter: string, maxRowCount: number): CsvRow[] {
  const rows: CsvRow[] = [];
  let lineNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    step({ data }, parser) {
      lineNumber += 1;
      const cells = data.map(cell => cell.trim()).filter(cell => delimiter !== ' ' || cell !== '');
      if (cells.some(cell => cell !== '')) {
        rows.push({ lineNumber, cells, values: cells.map(parseCoordinate) });
      }
      if (rows.length === maxRowCount) {
        parser.abort();
      }
    },
  });
  return rows;
}

/**
 * Returns the rows that are not empty. The delimiter is the one that yields the most coordinate
 * pairs: title rows and decimal commas mislead the guess of Papa Parse.
 */
export function parseCsvRows(text: string, maxRowCount: number): CsvRow[] {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const pairCounts = DELIMITERS.map(
    delimiter =>
      splitRows(normalizedText, delimiter, SAMPLED_ROW_COUNT).filter(hasCoordinatePair).length,
  );
  return splitRows(
    normalizedText,
    DELIMITERS[pairCounts.indexOf(Math.max(...pairCounts))],
    maxRowCount,
  );
}
