import { RADIANS_PER_DEGREE } from '../../domain/geometry/localProjection';
import type { Point } from '../../domain/geometry/types';
import type { LotGeometry } from '../../domain/grid/types';
import type { MachineSettings } from '../../domain/records';
import type { Sample } from '../../domain/sample';

export interface RollerPose {
  /** Centre of the drum. */
  point: Point;
  /** Direction of the front of the machine, clockwise from the y axis. Null when unknown. */
  headingDeg: number | null;
  isReversing: boolean;
  drumWidthM: number;
}

/** Returns null when `sample` has no position in the recording mode of the lot. */
export function getRollerPose(
  sample: Sample,
  { drumWidthM, antennaOffsetM }: MachineSettings,
  geometry: LotGeometry,
): RollerPose | null {
  const { lat, lng, laneIndex, laneDistanceM } = sample;
  const isReversing = sample.gear === 'reverse';
  if (geometry.mode === 'lane') {
    if (laneIndex === null || laneDistanceM === null) {
      return null;
    }
    const point = geometry.projectLocation({ laneIndex, laneDistanceM });
    return { point, headingDeg: 0, isReversing, drumWidthM };
  }
  if (lat === null || lng === null) {
    return null;
  }
  const antenna = geometry.projectLocation({ lat, lng });
  if (sample.headingDeg === null) {
    return { point: antenna, headingDeg: null, isReversing, drumWidthM };
  }
  // The GNSS course points to the rear of a reversing machine.
  const headingDeg = (sample.headingDeg + (isReversing ? 180 : 0)) % 360;
  const point = {
    x: antenna.x + antennaOffsetM * Math.sin(headingDeg * RADIANS_PER_DEGREE),
    y: antenna.y + antennaOffsetM * Math.cos(headingDeg * RADIANS_PER_DEGREE),
  };
  return { point, headingDeg, isReversing, drumWidthM };
}
