import { MIN_MOVING_SPEED_KMH, type Gear, type Sample, type VibrationMode } from './sample';

/** Codes per unit. Sample files store the codes, in this order. */
export const SAMPLE_SCALES = {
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

export type MeasuredField = keyof typeof SAMPLE_SCALES;

export const MEASURED_FIELDS = Object.keys(SAMPLE_SCALES) as MeasuredField[];

export const MIN_MOVING_SPEED_CODE = MIN_MOVING_SPEED_KMH * SAMPLE_SCALES.speedKmh;

/** A larger magnitude counts as not measured. It would not fit into a cell. */
const MAX_MEASURED_VALUE = 1e7;

// Flags: bit 0 is the segment start, bits 1-2 the gear, bits 3-4 the mode.
export const SEGMENT_START_FLAG = 1;
const GEAR_SHIFT = 1;
const MODE_SHIFT = 3;
const GEARS: (Gear | null)[] = [null, 'forward', 'reverse', null];
const MODES: (VibrationMode | null)[] = [null, 'vibration', 'oscillation', 'static'];

/** One value per sample. Null means not measured. */
export type SampleColumn = (number | null)[];

/** Consecutive samples of a session as columns of integers, which need no object per sample. */
export interface SampleTable {
  sampleCount: number;
  timestampsMs: number[];
  flags: number[];
  codes: Record<MeasuredField, SampleColumn>;
}

export function createCodeColumns(
  createColumn: (field: MeasuredField) => SampleColumn,
): SampleTable['codes'] {
  const entries = MEASURED_FIELDS.map(field => [field, createColumn(field)]);
  return Object.fromEntries(entries);
}

function encodeField(sample: Sample, field: MeasuredField): number | null {
  const value = sample[field];
  const isStorable = value !== null && Math.abs(value) <= MAX_MEASURED_VALUE;
  // The addition converts -0 to 0, as a sample file does.
  return isStorable ? Math.round(value * SAMPLE_SCALES[field]) + 0 : null;
}

function encodeFlags({ isSegmentStart, gear, vibMode }: Sample): number {
  return (
    (isSegmentStart ? SEGMENT_START_FLAG : 0) |
    (GEARS.indexOf(gear) << GEAR_SHIFT) |
    (MODES.indexOf(vibMode) << MODE_SHIFT)
  );
}

export function decodeGear(flags: number): Gear | null {
  return GEARS[(flags >> GEAR_SHIFT) & 3];
}

export function decodeMode(flags: number): VibrationMode | null {
  return MODES[(flags >> MODE_SHIFT) & 3];
}

/** Rounds each value to the resolution of a sample file. */
export function createSampleTable(samples: readonly Sample[]): SampleTable {
  return {
    sampleCount: samples.length,
    timestampsMs: samples.map(sample => Math.round(sample.timestampMs)),
    flags: samples.map(encodeFlags),
    codes: createCodeColumns(field => samples.map(sample => encodeField(sample, field))),
  };
}

export function sliceTable(table: SampleTable, startIndex: number, endIndex?: number): SampleTable {
  const timestampsMs = table.timestampsMs.slice(startIndex, endIndex);
  return {
    sampleCount: timestampsMs.length,
    timestampsMs,
    flags: table.flags.slice(startIndex, endIndex),
    codes: createCodeColumns(field => table.codes[field].slice(startIndex, endIndex)),
  };
}

export function getSampleValue(
  table: SampleTable,
  field: MeasuredField,
  index: number,
): number | null {
  const code = table.codes[field][index];
  return code === null ? null : code / SAMPLE_SCALES[field];
}

export function getSample(table: SampleTable, index: number): Sample {
  const { timestampsMs, flags } = table;
  return {
    timestampMs: timestampsMs[index],
    isSegmentStart: (flags[index] & SEGMENT_START_FLAG) !== 0,
    gear: decodeGear(flags[index]),
    vibMode: decodeMode(flags[index]),
    lat: getSampleValue(table, 'lat', index),
    lng: getSampleValue(table, 'lng', index),
    accuracyM: getSampleValue(table, 'accuracyM', index),
    headingDeg: getSampleValue(table, 'headingDeg', index),
    speedKmh: getSampleValue(table, 'speedKmh', index),
    stiffness: getSampleValue(table, 'stiffness', index),
    frequencyHz: getSampleValue(table, 'frequencyHz', index),
    amplitudeMm: getSampleValue(table, 'amplitudeMm', index),
    jumpPct: getSampleValue(table, 'jumpPct', index),
    tempC: getSampleValue(table, 'tempC', index),
    laneIndex: getSampleValue(table, 'laneIndex', index),
    laneDistanceM: getSampleValue(table, 'laneDistanceM', index),
  };
}

export function listSamples(table: SampleTable): Sample[] {
  return table.timestampsMs.map((_timestampMs, index) => getSample(table, index));
}
