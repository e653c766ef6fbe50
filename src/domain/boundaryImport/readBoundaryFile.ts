import { Buffer } from 'buffer';
import type { LatLng } from '../geometry/types';
import { isValidPosition, validateBoundary } from '../geometry/validateBoundary';
import { isOnSameSite, isSamePosition } from './comparePositions';
import { listCsvRings } from './csvRings';
import { listGeoJsonRings } from './geoJsonRings';
import { listKmlRings } from './kmlRings';
import type { BoundaryCandidate, ImportedRing, ImportProblem, ImportResult } from './types';

export const MAX_IMPORT_SIZE_MB = 5;
export const MAX_IMPORT_BYTE_COUNT = MAX_IMPORT_SIZE_MB * 1024 * 1024;
export const MAX_IMPORT_POLYGON_COUNT = 100;

/** The content selects the format, because document providers do not keep file extensions. */
function listRings(text: string): ImportedRing[] | ImportProblem {
  const content = text.trim();
  if (content.startsWith('PK\u0003\u0004')) {
    return { code: 'archive' };
  }
  if (!/^[{<]/.test(content)) {
    return listCsvRings(text);
  }
  try {
    return content.startsWith('{') ? listGeoJsonRings(JSON.parse(content)) : listKmlRings(content);
  } catch {
    return { code: 'malformedFile' };
  }
}

/** Also removes the closing point. */
function removeRepeatedPoints(points: LatLng[]): LatLng[] {
  return points.filter(
    (point, index) => !isSamePosition(point, points[(index + 1) % points.length]),
  );
}

function findRingProblem({ points, hasHoles }: ImportedRing): ImportProblem | null {
  if (points.some(point => !isValidPosition(point) || !isOnSameSite(point, points[0]))) {
    return { code: 'projectedCoordinates' };
  }
  if (hasHoles) {
    return { code: 'polygonWithHoles' };
  }
  const boundaryProblem = validateBoundary(points);
  return boundaryProblem && { code: 'invalidBoundary', boundaryProblem };
}

function createCandidate(ring: ImportedRing): BoundaryCandidate {
  const openRing = { ...ring, points: removeRepeatedPoints(ring.points) };
  return { ...openRing, problem: findRingProblem(openRing) };
}

/** Reads GeoJSON, KML or a CSV of WGS 84 latitudes and longitudes. */
export function readBoundaryFile(bytes: Uint8Array): ImportResult {
  if (bytes.length > MAX_IMPORT_BYTE_COUNT) {
    return { problem: { code: 'fileTooLarge' } };
  }
  // On Hermes, the decoder of fflate consumes the digits that follow a byte that is not UTF-8.
  const rings = listRings(Buffer.from(bytes).toString());
  if (!Array.isArray(rings)) {
    return { problem: rings };
  }
  if (rings.length > MAX_IMPORT_POLYGON_COUNT) {
    return { problem: { code: 'tooManyPolygons' } };
  }
  const candidates = rings.map(createCandidate);
  if (candidates.every(candidate => candidate.problem)) {
    return { problem: candidates[0]?.problem ?? { code: 'noCoordinates' } };
  }
  return { candidates: candidates.filter(({ problem, columnOrder }) => !(problem && columnOrder)) };
}
