import { parseDecimal } from '../parseDecimal';
import type { ColumnOrder } from './types';

const MAX_TEXT_LENGTH = 40;

/** With fewer decimals, a spreadsheet has rounded the position by more than a centimetre. */
const SCIENTIFIC_NOTATION = /^-?\d[.,]\d{8,}e[+-]?\d+$/i;

// U+FFFD is a degree sign in a file that is not UTF-8. O is the German abbreviation of east.
const DEGREES_MINUTES_SECONDS =
  /^(-?)(\d+)\s*[°º\uFFFD]\s*([\d.,]+)\s*['′’]?\s*(?:([\d.,]+)\s*(?:["″”]|'')?)?$/;
const SPACED_DEGREES_MINUTES_SECONDS = /^(-?\d+) (\d\d?) (?=\d\d?\b)/;
const HEMISPHERE = /^[NSEWO]\s*(?=\d+[.,°º\uFFFD])|\s*[NSEWO]$/;

function parseNumber(text: string): number {
  if (SCIENTIFIC_NOTATION.test(text)) {
    return Number(text.replace(',', '.'));
  }
  // Coordinates have no thousands separator, so a single separator is the decimal separator.
  const value = parseDecimal(text, text.includes(',') ? ',' : '.');
  return typeof value === 'number' ? value : NaN;
}

function parseDegrees(text: string): number {
  const match = DEGREES_MINUTES_SECONDS.exec(
    text.replace(SPACED_DEGREES_MINUTES_SECONDS, "$1°$2'"),
  );
  if (match === null) {
    return parseNumber(text.replace(/[°º\uFFFD]$/, ''));
  }
  const [degrees, minutes, seconds] = match.slice(2).map(part => parseNumber(part ?? '0'));
  const magnitude = minutes < 60 && seconds < 60 ? degrees + minutes / 60 + seconds / 3600 : NaN;
  return match[1] === '-' ? -magnitude : magnitude;
}

/** Parses `48.2`, `48,2`, `11.4° W`, `48 12 00 N` or `48°12'00"N`. Returns NaN for any other text. */
export function parseCoordinate(text: string): number {
  if (text.length > MAX_TEXT_LENGTH) {
    return NaN;
  }
  const [hemisphere = ''] = HEMISPHERE.exec(text) ?? [];
  const degrees = parseDegrees(text.replace(HEMISPHERE, ''));
  return /[SW]/.test(hemisphere) ? -Math.abs(degrees) : degrees;
}

/** The order that the hemisphere letters of two coordinates state, or null without letters. */
export function findColumnOrder(firstText: string, secondText: string): ColumnOrder | null {
  const [first, second] = [firstText, secondText].map(text => HEMISPHERE.exec(text)?.[0] ?? '');
  if (/[NS]/.test(first) || /[EWO]/.test(second)) {
    return 'latitudeFirst';
  }
  return first || second ? 'longitudeFirst' : null;
}

/** Distinguishes a coordinate from a point number. */
export function isFractionalCoordinate(text: string): boolean {
  return /\d\D+\d/.test(text) && Number.isFinite(parseCoordinate(text));
}
