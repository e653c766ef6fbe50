import { strFromU8, strToU8 } from 'fflate';
import type { LatLng } from '../domain/geometry/types';
import type { NumberRange } from '../domain/recordLimits';

// The field decoders of nmea-simple return 0 for an empty field and accept trailing garbage.
// Each parser in this module returns null for a field that is empty, malformed or out of range.

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const TIME_PATTERN = /^([01]\d|2[0-3])([0-5]\d)((?:[0-5]\d|60)(?:\.\d+)?)$/;
const DATE_PATTERN = /^(0[1-9]|[12]\d|3[01])(0[1-9]|1[0-2])(\d\d)$/;
const COORDINATE_PATTERN = /^(\d{1,3})([0-5]\d(?:\.\d+)?)$/;
const FIRST_GPS_YEAR = 1980;

export function parseNumber(field: string, range: NumberRange): number | null {
  const value = DECIMAL_PATTERN.test(field) ? Number(field) : NaN;
  return value >= range.min && value <= range.max ? value : null;
}

/** Converts `hhmmss.ss` to milliseconds since midnight. */
export function parseTimeOfDay(field: string): number | null {
  const match = TIME_PATTERN.exec(field);
  if (match === null) {
    return null;
  }
  return Math.round((Number(match[1]) * 3600 + Number(match[2]) * 60 + Number(match[3])) * 1000);
}

/** Converts `ddmmyy` to the Unix time of its midnight. */
export function parseDate(field: string): number | null {
  const match = DATE_PATTERN.exec(field);
  if (match === null) {
    return null;
  }
  const year = 1900 + Number(match[3]);
  const fullYear = year < FIRST_GPS_YEAR ? year + 100 : year;
  return Date.UTC(fullYear, Number(match[2]) - 1, Number(match[1]));
}

function parseDegrees(field: string, maxDegrees: number): number | null {
  const match = COORDINATE_PATTERN.exec(field);
  const degrees = match === null ? NaN : Number(match[1]) + Number(match[2]) / 60;
  return degrees <= maxDegrees ? degrees : null;
}

/** Reads `ddmm.mm,N|S,dddmm.mm,E|W` from the four fields at `startIndex`. */
export function parsePosition(fields: string[], startIndex: number): LatLng | null {
  const lat = parseDegrees(fields[startIndex], 90);
  const lng = parseDegrees(fields[startIndex + 2], 180);
  const isSouth = fields[startIndex + 1] === 'S';
  const isWest = fields[startIndex + 3] === 'W';
  const hasHemispheres =
    (isSouth || fields[startIndex + 1] === 'N') && (isWest || fields[startIndex + 3] === 'E');
  if (lat === null || lng === null || !hasHemispheres) {
    return null;
  }
  return { lat: isSouth ? -lat : lat, lng: isWest ? -lng : lng };
}

/** Decodes a Latin-1 field as UTF-8 and truncates it to `maxLength` characters. */
export function parseText(field: string, maxLength: number): string | null {
  try {
    return strFromU8(strToU8(field, true)).slice(0, maxLength).trim() || null;
  } catch {
    // Without TextDecoder, fflate throws on an incomplete UTF-8 sequence.
    return null;
  }
}
