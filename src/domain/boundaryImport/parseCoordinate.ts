import { parseDecimal } from '../parseDecimal';

const MAX_TEXT_LENGTH = 40;

/** With fewer decimals, a spreadsheet has rounded the position by more than a centimetre. */
const SCIENTIFIC_NOTATION = /^-?\d[.,]\d{8,}e[+-]?\d+$/i;

// U+FFFD is a degree sign in a file that is not UTF-8. O is the German abbreviation of east.
const DEGREES_MINUTES_SECONDS =
  /^(-?)(\d+)\s*[°º\uFFFD]\s*([\d.,]+)\s*['′’]?\s*(?:([\d.,]+)\s*(?:["″”]|'')?)?$/;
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
  const match = DEGREES_MINUTES_SECONDS.exec(text);
  if (match === null) {
    return parseNumber(text.replace(/[°º\uFFFD]$/, ''));
  }
  const [degrees, minutes, seconds] = match.slice(2).map(part => parseNumber(part ?? '0'));
  const magnitude = minutes < 60 && seconds < 60 ? degrees + minutes / 60 + seconds / 3600 : NaN;
  return match[1] === '-' ? -magnitude : magnitude;
}

/** Parses `48.2`, `48,2`, `11.4° W` or `48°12'00"N`. Returns NaN for any other text. */
export function parseCoordinate(text: string): number {
  if (text.length > MAX_TEXT_LENGTH) {
    return NaN;
  }
  const [hemisphere = ''] = HEMISPHERE.exec(text) ?? [];
  const degrees = parseDegrees(text.replace(HEMISPHERE, ''));
  return /[SW]/.test(hemisphere) ? -Math.abs(degrees) : degrees;
}
