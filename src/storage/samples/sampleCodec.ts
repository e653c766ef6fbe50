import type { Gear, Sample, VibrationMode } from '../../domain/sample';
import { appendVarint, decodeVarints } from './varint';

// A sample is a sequence of varints: its flags, then the code of each measured field in the order
// of FIELD_SCALES. Each varint is the difference to the previous one of its kind in the block.

/** Codes per unit. */
const FIELD_SCALES = {
  timestampMs: 1,
  lat: 1e8,
  lng: 1e8,
  accuracyM: 1000,
  headingDeg: 10,
  speedKmh: 1000,
  stiffness: 100,
  frequencyHz: 10,
  amplitudeMm: 100,
  jumpPct: 10,
  tempC: 10,
  laneIndex: 1,
  laneDistanceM: 1000,
};

type NumericField = keyof typeof FIELD_SCALES;

const FIELDS = Object.keys(FIELD_SCALES) as NumericField[];
const SCALES = Object.values(FIELD_SCALES);

/** A larger magnitude is stored as not measured. It fits neither a varint nor a cell. */
const MAX_TIMESTAMP_MS = 2 ** 47;
const MAX_MEASURED_VALUE = 1e7;

// Flags: bit 0 segment start, bits 1-2 gear, bits 3-4 mode, then one bit per null field. The last
// field has the lowest bit, so that the usual flags are a small number.
const GEAR_SHIFT = 1;
const MODE_SHIFT = 3;
const FIRST_NULL_BIT = 1 << (4 + FIELDS.length);
const GEARS: (Gear | null)[] = [null, 'forward', 'reverse', null];
const MODES: (VibrationMode | null)[] = [null, 'vibration', 'oscillation', 'static'];

function encodeField(sample: Sample, field: NumericField): number | null {
  const value = sample[field];
  const maxValue = field === 'timestampMs' ? MAX_TIMESTAMP_MS : MAX_MEASURED_VALUE;
  const isStorable = value !== null && Math.abs(value) <= maxValue;
  return isStorable ? Math.round(value * FIELD_SCALES[field]) : null;
}

function encodeFlags(sample: Sample, codes: (number | null)[]): number {
  const stateFlags =
    Number(sample.isSegmentStart) |
    (GEARS.indexOf(sample.gear) << GEAR_SHIFT) |
    (MODES.indexOf(sample.vibMode) << MODE_SHIFT);
  return codes.reduce<number>(
    (flags, code, fieldIndex) => (code === null ? flags | (FIRST_NULL_BIT >> fieldIndex) : flags),
    stateFlags,
  );
}

/** Returns the payload of one block. */
export function encodeSamples(samples: readonly Sample[]): Uint8Array {
  const bytes: number[] = [];
  const previousCodes = FIELDS.map(() => 0);
  let previousFlags = 0;
  for (const sample of samples) {
    const codes = FIELDS.map(field => encodeField(sample, field));
    const flags = encodeFlags(sample, codes);
    appendVarint(bytes, flags - previousFlags);
    previousFlags = flags;
    codes.forEach((code, fieldIndex) => {
      if (code !== null) {
        appendVarint(bytes, code - previousCodes[fieldIndex]);
        previousCodes[fieldIndex] = code;
      }
    });
  }
  return new Uint8Array(bytes);
}

/** `values` is in the order of FIELD_SCALES. A literal is faster than assignments by name. */
function createSample(flags: number, values: (number | null)[]): Sample {
  return {
    isSegmentStart: (flags & 1) === 1,
    gear: GEARS[(flags >> GEAR_SHIFT) & 3],
    vibMode: MODES[(flags >> MODE_SHIFT) & 3],
    timestampMs: values[0] ?? 0,
    lat: values[1],
    lng: values[2],
    accuracyM: values[3],
    headingDeg: values[4],
    speedKmh: values[5],
    stiffness: values[6],
    frequencyHz: values[7],
    amplitudeMm: values[8],
    jumpPct: values[9],
    tempC: values[10],
    laneIndex: values[11],
    laneDistanceM: values[12],
  };
}

export function decodeSamples(payload: Uint8Array): Sample[] {
  const deltas = decodeVarints(payload);
  const fieldCount = FIELDS.length;
  const codes = new Array<number>(fieldCount).fill(0);
  const values = new Array<number | null>(fieldCount).fill(null);
  const samples: Sample[] = [];
  let flags = 0;
  for (let deltaIndex = 0; deltaIndex < deltas.length;) {
    flags += deltas[deltaIndex++];
    for (let index = 0, nullBit = FIRST_NULL_BIT; index < fieldCount; index++, nullBit >>= 1) {
      values[index] =
        flags & nullBit ? null : (codes[index] += deltas[deltaIndex++]) / SCALES[index];
    }
    samples.push(createSample(flags, values));
  }
  return samples;
}
