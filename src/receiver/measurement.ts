import type { LatLng } from '../domain/geometry/types';
import { MAX_ACCURACY_M, type Sample } from '../domain/sample';

export const SPEED_RANGE_KMH = { min: 0, max: 200 };

export type Fix = LatLng & Pick<Sample, 'accuracyM' | 'speedKmh' | 'headingDeg'>;

export type MachineReading = Pick<
  Sample,
  | 'vibMode'
  | 'gear'
  | 'speedKmh'
  | 'stiffness'
  | 'frequencyHz'
  | 'amplitudeMm'
  | 'jumpPct'
  | 'tempC'
>;

/** A new fix with the current machine reading, or a new machine reading with the current fix. */
export interface Measurement {
  trigger: 'fix' | 'reading';
  /** Unix time from the receiver. Null for a fix of the phone and a sentence without a time. */
  receiverTimeMs: number | null;
  /** Monotonic time of arrival. */
  receivedAtMs: number;
  fix: Fix | null;
  reading: MachineReading | null;
}

export type MeasurementTime = Pick<Measurement, 'receiverTimeMs' | 'receivedAtMs'>;

/** Prefers the receiver time, which delayed delivery does not affect. */
export function getElapsedMs(start: MeasurementTime, end: MeasurementTime): number {
  return start.receiverTimeMs !== null && end.receiverTimeMs !== null
    ? end.receiverTimeMs - start.receiverTimeMs
    : end.receivedAtMs - start.receivedAtMs;
}

export function hasPoorAccuracy(fix: Fix): boolean {
  return fix.accuracyM !== null && fix.accuracyM > MAX_ACCURACY_M;
}
