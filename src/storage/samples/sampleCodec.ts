import type { Gear, Sample, VibrationMode } from '../../domain/sample';
import { appendVarint, createVarintReader } from './varint';

// A sample is a sequence of varints: its flags, its timestamp, then the code of each measured
// field in the order of SCALES. Each is the difference to the previous one of its kind in the block.

/** Codes per unit. */
const SCALES = {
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

type MeasuredField = keyof typeof SCALES;

const FIELDS = Object.keys(SCALES) as MeasuredField[];

/** A larger magnitude is stored as not measured. It would not fit into a cell. */
const MAX_MEASURED_VALUE = 1e7;

// Flags: bit 0 is the segment start, bits 1-2 the gear, bits 3-4 the mode.
const GEAR_SHIFT = 1;
const MODE_SHIFT = 3;
const GEARS: (Gear | null)[] = [null, 'forward', 'reverse', null];
const MODES: (VibrationMode | null)[] = [null, 'vibration', 'oscillation', 'static'];

/** The fields that are null most often have the lowest bits, which keeps the varint short. */
const NULL_FLAGS: Record<MeasuredField, number> = {
  laneDistanceM: 1 << 5,
  laneIndex: 1 << 6,
  tempC: 1 << 7,
  jumpPct: 1 << 8,
  amplitudeMm: 1 << 9,
  frequencyHz: 1 << 10,
  stiffness: 1 << 11,
  speedKmh: 1 << 12,
  headingDeg: 1 << 13,
  accuracyM: 1 << 14,
  lng: 1 << 15,
  lat: 1 << 16,
};

function encodeField(sample: Sample, field: MeasuredField): number | null {
  const value = sample[field];
  const isStorable = value !== null && Math.abs(value) <= MAX_MEASURED_VALUE;
  return isStorable ? Math.round(value * SCALES[field]) : null;
}

function encodeFlags(sample: Sample, codes: (number | null)[]): number {
  const stateFlags =
    Number(sample.isSegmentStart) |
    (GEARS.indexOf(sample.gear) << GEAR_SHIFT) |
    (MODES.indexOf(sample.vibMode) << MODE_SHIFT);
  return FIELDS.reduce(
    (flags, field, index) => (codes[index] === null ? flags | NULL_FLAGS[field] : flags),
    stateFlags,
  );
}

/** Returns the payload of one block. */
export function encodeSamples(samples: readonly Sample[]): Uint8Array {
  const bytes: number[] = [];
  const previousCodes: number[] = [];
  for (const sample of samples) {
    const codes = FIELDS.map(field => encodeField(sample, field));
    [encodeFlags(sample, codes), Math.round(sample.timestampMs), ...codes].forEach(
      (code, index) => {
        if (code !== null) {
          appendVarint(bytes, code - (previousCodes[index] ?? 0));
          previousCodes[index] = code;
        }
      },
    );
  }
  return new Uint8Array(bytes);
}

/** Decodes the payloads of blocks. It names each field, because a loop over FIELDS is much slower. */
export function decodeSamples(payloads: readonly Uint8Array[]): Sample[] {
  const samples: Sample[] = [];
  for (const payload of payloads) {
    const { hasVarint, readVarint } = createVarintReader(payload);
    let flags = 0,
      time = 0,
      lat = 0,
      lng = 0,
      accuracy = 0,
      heading = 0,
      speed = 0,
      stiffness = 0,
      frequency = 0,
      amplitude = 0,
      jump = 0,
      temperature = 0,
      lane = 0,
      distance = 0;
    while (hasVarint()) {
      flags += readVarint();
      samples.push({
        isSegmentStart: (flags & 1) === 1,
        gear: GEARS[(flags >> GEAR_SHIFT) & 3],
        vibMode: MODES[(flags >> MODE_SHIFT) & 3],
        timestampMs: (time += readVarint()),
        lat: flags & NULL_FLAGS.lat ? null : (lat += readVarint()) / SCALES.lat,
        lng: flags & NULL_FLAGS.lng ? null : (lng += readVarint()) / SCALES.lng,
        accuracyM:
          flags & NULL_FLAGS.accuracyM ? null : (accuracy += readVarint()) / SCALES.accuracyM,
        headingDeg:
          flags & NULL_FLAGS.headingDeg ? null : (heading += readVarint()) / SCALES.headingDeg,
        speedKmh: flags & NULL_FLAGS.speedKmh ? null : (speed += readVarint()) / SCALES.speedKmh,
        stiffness:
          flags & NULL_FLAGS.stiffness ? null : (stiffness += readVarint()) / SCALES.stiffness,
        frequencyHz:
          flags & NULL_FLAGS.frequencyHz ? null : (frequency += readVarint()) / SCALES.frequencyHz,
        amplitudeMm:
          flags & NULL_FLAGS.amplitudeMm ? null : (amplitude += readVarint()) / SCALES.amplitudeMm,
        jumpPct: flags & NULL_FLAGS.jumpPct ? null : (jump += readVarint()) / SCALES.jumpPct,
        tempC: flags & NULL_FLAGS.tempC ? null : (temperature += readVarint()) / SCALES.tempC,
        laneIndex: flags & NULL_FLAGS.laneIndex ? null : (lane += readVarint()) / SCALES.laneIndex,
        laneDistanceM:
          flags & NULL_FLAGS.laneDistanceM
            ? null
            : (distance += readVarint()) / SCALES.laneDistanceM,
      });
    }
  }
  return samples;
}
