import { SAMPLE_SCALES } from '../sampleTable';

// Cells store integer codes, so that sums and comparisons with a target are exact.

/** The code of a stiffness or temperature that was not measured. */
export const NOT_MEASURED = 0;

const STIFFNESS_SCALE = SAMPLE_SCALES.stiffness;
const TEMPERATURE_SCALE = SAMPLE_SCALES.tempC;
export const SPEED_SCALE = 100;

const ZERO_CELSIUS_CODE = 2732;
const MAX_TEMPERATURE_CODE = 0xffff;

export function encodeStiffness(stiffness: number | null): number {
  return stiffness === null ? NOT_MEASURED : Math.round(stiffness * STIFFNESS_SCALE) || 1;
}

export function decodeStiffness(code: number): number {
  return code / STIFFNESS_SCALE;
}

/** Converts the code of a sample to that of a cell. Their stiffness codes are equal. */
export function convertTemperatureCode(sampleCode: number | null): number {
  if (sampleCode === null) {
    return NOT_MEASURED;
  }
  const code = sampleCode + ZERO_CELSIUS_CODE;
  return code > 0 && code <= MAX_TEMPERATURE_CODE ? code : NOT_MEASURED;
}

export function encodeTemperature(tempC: number | null): number {
  return convertTemperatureCode(tempC === null ? null : Math.round(tempC * TEMPERATURE_SCALE));
}

export function decodeTemperature(code: number): number {
  return (code - ZERO_CELSIUS_CODE) / TEMPERATURE_SCALE;
}

export function calculateChangePct(earlierValue: number, laterValue: number): number {
  return ((laterValue - earlierValue) * 100) / earlierValue;
}
