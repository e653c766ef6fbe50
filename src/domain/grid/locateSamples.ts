import type { PointColumns } from '../geometry/types';
import { SAMPLE_SCALES, type SampleTable } from '../sampleTable';
import type { LotGeometry } from './types';

/** On lane lots x is 0, so that a lane change is no displacement. */
export function locateSamples({ codes }: SampleTable, { projection }: LotGeometry): PointColumns {
  const { lat, lng, laneDistanceM } = codes;
  if (projection === null) {
    return {
      xs: laneDistanceM.map(() => 0),
      ys: laneDistanceM.map(code => (code === null ? null : code / SAMPLE_SCALES.laneDistanceM)),
    };
  }
  const points = projection.projectColumns(lat, lng, SAMPLE_SCALES.lat);
  // Some receivers report 0° N, 0° E when they have no fix.
  for (let index = lat.indexOf(0); index >= 0; index = lat.indexOf(0, index + 1)) {
    if (lng[index] === 0) {
      points.ys[index] = null;
    }
  }
  return points;
}
