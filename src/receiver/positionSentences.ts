import { SPEED_RANGE_KMH } from './measurement';
import { parseDate, parseNumber, parsePosition, parseTimeOfDay } from './sentenceFields';
import type { GgaSentence, GstSentence, RmcSentence } from './sentences';

export const KMH_PER_KNOT = 1.852;

const SPEED_RANGE_KNOTS = { min: 0, max: SPEED_RANGE_KMH.max / KMH_PER_KNOT };
const HEADING_RANGE_DEG = { min: 0, max: 360 };
/** Receivers report 0 for an error or HDOP that they have not estimated. */
const POSITIVE_RANGE = { min: Number.MIN_VALUE, max: Number.MAX_VALUE };

/** Has no entry for the qualities 0 (invalid), 6 (estimated), 7 (manual) and 8 (simulated). */
const METRES_PER_HDOP_BY_QUALITY = new Map([
  ['1', 2.5], // autonomous
  ['2', 1], // differential
  ['3', 2.5], // precise positioning service
  ['4', 0.02], // RTK fixed
  ['5', 0.3], // RTK float
  ['9', 1], // SBAS
]);

/** Invalid, estimated, manual and simulated. */
const RMC_MODES_WITHOUT_FIX = ['N', 'E', 'M', 'S'];

export function parseGga(fields: string[]): GgaSentence {
  const metresPerHdop = METRES_PER_HDOP_BY_QUALITY.get(fields[6]);
  const hdop = parseNumber(fields[8], POSITIVE_RANGE);
  return {
    type: 'GGA',
    timeOfDayMs: parseTimeOfDay(fields[1]),
    position: metresPerHdop === undefined ? null : parsePosition(fields, 2),
    accuracyM: metresPerHdop === undefined || hdop === null ? null : hdop * metresPerHdop,
  };
}

export function parseRmc(fields: string[]): RmcSentence {
  const hasFix = fields[2] === 'A' && !RMC_MODES_WITHOUT_FIX.includes(fields[12]);
  const speedKnots = parseNumber(fields[7], SPEED_RANGE_KNOTS);
  const headingDeg = parseNumber(fields[8], HEADING_RANGE_DEG);
  return {
    type: 'RMC',
    timeOfDayMs: parseTimeOfDay(fields[1]),
    position: hasFix ? parsePosition(fields, 3) : null,
    speedKmh: speedKnots === null ? null : speedKnots * KMH_PER_KNOT,
    headingDeg: headingDeg === null ? null : headingDeg % 360,
    dateMs: parseDate(fields[9]),
  };
}

export function parseGst(fields: string[]): GstSentence {
  const latitudeErrorM = parseNumber(fields[6], POSITIVE_RANGE);
  const longitudeErrorM = parseNumber(fields[7], POSITIVE_RANGE);
  return {
    type: 'GST',
    timeOfDayMs: parseTimeOfDay(fields[1]),
    accuracyM:
      latitudeErrorM === null || longitudeErrorM === null
        ? null
        : Math.hypot(latitudeErrorM, longitudeErrorM),
  };
}
