import type { RecordingMode } from '../domain/records';
import type { Gear, Sample } from '../domain/sample';
import { hasPoorAccuracy, type Measurement } from '../receiver/measurement';

/** An area lot takes one sample per fix, a lane lot one per reading, or per fix without readings. */
export function classifyMeasurement(
  { trigger, fix, reading }: Measurement,
  mode: RecordingMode,
): 'stored' | 'skipped' | 'droppedForAccuracy' {
  if (mode === 'lane') {
    return trigger === 'reading' || reading === null ? 'stored' : 'skipped';
  }
  if (trigger !== 'fix' || fix === null) {
    return 'skipped';
  }
  return hasPoorAccuracy(fix) ? 'droppedForAccuracy' : 'stored';
}

export function getSpeedKmh({ fix, reading }: Measurement): number | null {
  return reading?.speedKmh ?? fix?.speedKmh ?? null;
}

/** Builds a sample that belongs to no session. A poor fix keeps its accuracy and loses its position. */
export function buildSample(measurement: Measurement, gear: Gear, timestampMs: number): Sample {
  const { fix, reading } = measurement;
  const accurateFix = fix !== null && !hasPoorAccuracy(fix) ? fix : null;
  return {
    timestampMs,
    isSegmentStart: false,
    lat: accurateFix?.lat ?? null,
    lng: accurateFix?.lng ?? null,
    accuracyM: fix?.accuracyM ?? null,
    headingDeg: accurateFix?.headingDeg ?? null,
    speedKmh: getSpeedKmh(measurement),
    gear,
    stiffness: reading?.stiffness ?? null,
    frequencyHz: reading?.frequencyHz ?? null,
    amplitudeMm: reading?.amplitudeMm ?? null,
    jumpPct: reading?.jumpPct ?? null,
    tempC: reading?.tempC ?? null,
    vibMode: reading?.vibMode ?? null,
    laneIndex: null,
    laneDistanceM: null,
  };
}
