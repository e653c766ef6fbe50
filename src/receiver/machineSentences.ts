import { MAX_MEASURED_VALUE, NUMBER_LIMITS, TEXT_LIMITS } from '../domain/recordLimits';
import type { MachineType } from '../domain/records';
import type { Gear, VibrationMode } from '../domain/sample';
import { SPEED_RANGE_KMH } from './measurement';
import { parseNumber, parseText, parseTimeOfDay } from './sentenceFields';
import type { IdentitySentence, ReadingSentence } from './sentences';

const STIFFNESS_RANGE = { min: 0, max: MAX_MEASURED_VALUE };
const FREQUENCY_RANGE_HZ = { min: 0, max: 200 };
const AMPLITUDE_RANGE_MM = { min: 0, max: 20 };
const JUMP_RANGE_PCT = { min: 0, max: 100 };
const TEMPERATURE_RANGE_C = { min: -60, max: 400 };

const MACHINE_TYPES_BY_CODE = new Map<string, MachineType>([
  ['T', 'tandem'],
  ['C', 'compactor'],
]);
const VIBRATION_MODES_BY_CODE = new Map<string, VibrationMode>([
  ['V', 'vibration'],
  ['O', 'oscillation'],
  ['S', 'static'],
]);
const GEARS_BY_CODE = new Map<string, Gear>([
  ['F', 'forward'],
  ['R', 'reverse'],
]);

export function parseIdentity(fields: string[]): IdentitySentence {
  return {
    type: 'PRLMI',
    identity: {
      receiverId: fields[1].trim() || null,
      name: parseText(fields[2], TEXT_LIMITS.name),
      type: MACHINE_TYPES_BY_CODE.get(fields[3]) ?? null,
      drumWidthM: parseNumber(fields[4], NUMBER_LIMITS.drumWidthM),
      antennaOffsetM: parseNumber(fields[5], NUMBER_LIMITS.antennaOffsetM),
      stiffnessUnit: parseText(fields[6], TEXT_LIMITS.stiffnessUnit),
    },
  };
}

export function parseReading(fields: string[]): ReadingSentence {
  return {
    type: 'PRLMC',
    timeOfDayMs: parseTimeOfDay(fields[1]),
    reading: {
      vibMode: VIBRATION_MODES_BY_CODE.get(fields[2]) ?? null,
      gear: GEARS_BY_CODE.get(fields[3]) ?? null,
      speedKmh: parseNumber(fields[4], SPEED_RANGE_KMH),
      stiffness: parseNumber(fields[5], STIFFNESS_RANGE),
      frequencyHz: parseNumber(fields[6], FREQUENCY_RANGE_HZ),
      amplitudeMm: parseNumber(fields[7], AMPLITUDE_RANGE_MM),
      jumpPct: parseNumber(fields[8], JUMP_RANGE_PCT),
      tempC: parseNumber(fields[9], TEMPERATURE_RANGE_C),
    },
  };
}
