import type { LatLng, Point, PointColumns } from './types';

export const RADIANS_PER_DEGREE = Math.PI / 180;

const WGS84_SEMI_MAJOR_AXIS_M = 6_378_137;
const WGS84_ECCENTRICITY_SQUARED = 0.00669437999014;
const INVERSE_ITERATION_COUNT = 4;

type CodeColumn = readonly (number | null)[];

/** Converts between WGS 84 and metres east (x) and north (y) of an origin. */
export interface LocalProjection {
  projectPosition(position: LatLng): Point;
  /** For many positions, given in units of 1 / `codesPerDegree` degrees. */
  projectColumns(latCodes: CodeColumn, lngCodes: CodeColumn, codesPerDegree: number): PointColumns;
  unprojectPoint(point: Point): LatLng;
}

function wrapLongitude(lng: number): number {
  return lng > 180 || lng < -180 ? lng - 360 * Math.round(lng / 360) : lng;
}

/**
 * The tangent plane of the ellipsoid at `origin` as a second-order series, which needs no
 * trigonometry per position. Within 20 km of `origin` and 70° of the equator, the relative error
 * of a length is below 0.0001.
 */
export function createLocalProjection(origin: LatLng): LocalProjection {
  const sinLat = Math.sin(origin.lat * RADIANS_PER_DEGREE);
  const cosLat = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const radiusDivisor = 1 - WGS84_ECCENTRICITY_SQUARED * sinLat ** 2;
  const normalRadiusM = WGS84_SEMI_MAJOR_AXIS_M / Math.sqrt(radiusDivisor);
  const meridianRadiusM = (normalRadiusM * (1 - WGS84_ECCENTRICITY_SQUARED)) / radiusDivisor;

  const latDegreeM = meridianRadiusM * RADIANS_PER_DEGREE;
  const lngDegreeM = normalRadiusM * cosLat * RADIANS_PER_DEGREE;
  // Second-order coefficients, in metres per square degree.
  const meridianConvergence = latDegreeM * sinLat * RADIANS_PER_DEGREE;
  const parallelCurvature = (lngDegreeM * sinLat * RADIANS_PER_DEGREE) / 2;
  const meridianFlattening =
    (1.5 * WGS84_ECCENTRICITY_SQUARED * meridianConvergence * cosLat) / radiusDivisor;

  function calculateX(latOffset: number, lngOffset: number): number {
    return lngOffset * (lngDegreeM - meridianConvergence * latOffset);
  }

  function calculateY(latOffset: number, lngOffset: number): number {
    return (
      latOffset * (latDegreeM + meridianFlattening * latOffset) +
      parallelCurvature * lngOffset * lngOffset
    );
  }

  return {
    projectPosition({ lat, lng }) {
      const latOffset = lat - origin.lat;
      const lngOffset = wrapLongitude(lng - origin.lng);
      return { x: calculateX(latOffset, lngOffset), y: calculateY(latOffset, lngOffset) };
    },
    projectColumns(latCodes, lngCodes, codesPerDegree) {
      const { lat: originLat, lng: originLng } = origin;
      const pointCount = latCodes.length;
      const xs = new Array(pointCount).fill(0);
      const ys = new Array(pointCount).fill(null);
      for (let index = 0; index < pointCount; index++) {
        const latCode = latCodes[index];
        const lngCode = lngCodes[index];
        if (latCode !== null && lngCode !== null) {
          const latOffset = latCode / codesPerDegree - originLat;
          const lngOffset = wrapLongitude(lngCode / codesPerDegree - originLng);
          xs[index] = calculateX(latOffset, lngOffset);
          ys[index] = calculateY(latOffset, lngOffset);
        }
      }
      return { xs, ys };
    },
    unprojectPoint({ x, y }) {
      let latOffset = y / latDegreeM;
      let lngOffset = 0;
      for (let iteration = 0; iteration < INVERSE_ITERATION_COUNT; iteration++) {
        lngOffset = x / (lngDegreeM - meridianConvergence * latOffset);
        latOffset =
          (y - parallelCurvature * lngOffset ** 2) / (latDegreeM + meridianFlattening * latOffset);
      }
      return { lat: origin.lat + latOffset, lng: wrapLongitude(origin.lng + lngOffset) };
    },
  };
}
