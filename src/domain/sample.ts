export type VibrationMode = 'vibration' | 'oscillation' | 'static';
export type Gear = 'forward' | 'reverse';

export const KMH_PER_METRE_PER_MS = 3600;

/** Below this speed the machine is stationary and covers no cell. */
export const MIN_MOVING_SPEED_KMH = 0.5;

/** A position with a worse accuracy is not used. */
export const MAX_ACCURACY_M = 5;

/** One measurement, identified by its session and index. Null means not measured. */
export interface Sample {
  /** Unix time in milliseconds. */
  timestampMs: number;
  /** True on the first sample of a session and after each pause or link loss. */
  isSegmentStart: boolean;
  /** Antenna position. Null only on lane lots. */
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  /** GNSS course over ground, clockwise from north. It flips in reverse gear. */
  headingDeg: number | null;
  speedKmh: number | null;
  gear: Gear | null;
  /** As reported by the machine. `getValidStiffness` applies the validity rule. */
  stiffness: number | null;
  frequencyHz: number | null;
  amplitudeMm: number | null;
  jumpPct: number | null;
  tempC: number | null;
  vibMode: VibrationMode | null;
  /** Null on area lots. */
  laneIndex: number | null;
  laneDistanceM: number | null;
}

/** Rollers report 0 while the exciter starts and a stale value in static mode. */
export function getValidStiffness(
  stiffness: number | null,
  vibMode: VibrationMode | null,
): number | null {
  return stiffness !== null && stiffness > 0 && vibMode !== 'static' ? stiffness : null;
}
