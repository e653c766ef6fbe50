import type { Feature, GeoJSON, Geometry, Position } from 'geojson';
import type { LatLng } from '../geometry/types';
import { isSamePosition } from './comparePositions';
import type { ImportedRing } from './types';

interface NamedGeometry {
  name: string;
  geometry: Geometry;
}

function getFeatureName({ properties }: Feature<Geometry | null>): string {
  const [, name] = Object.entries(properties ?? {}).find(([key]) => /^name$/i.test(key)) ?? [];
  return String(name ?? '');
}

function listGeometries(node: GeoJSON<Geometry | null> | null, name = ''): NamedGeometry[] {
  if (!node) {
    return [];
  }
  switch (node.type) {
    case 'FeatureCollection':
      return node.features.flatMap(feature => listGeometries(feature));
    case 'Feature':
      return listGeometries(node.geometry, getFeatureName(node));
    case 'GeometryCollection':
      return node.geometries.flatMap(geometry => listGeometries(geometry, name));
    default:
      return [{ name, geometry: node }];
  }
}

function convertPosition([lng, lat]: Position): LatLng {
  if (typeof lat !== 'number' || typeof lng !== 'number') {
    throw new TypeError(`position must contain two numbers, received ${lng}, ${lat}`);
  }
  return { lat, lng };
}

function isClosedLine(line: Position[]): boolean {
  return isSamePosition(convertPosition(line[0]), convertPosition(line[line.length - 1]));
}

/** CAD programs export an outline as a closed line. An open line, such as an axis, is ignored. */
function listPolygons(geometry: Geometry): Position[][][] {
  switch (geometry.type) {
    case 'Polygon':
      return [geometry.coordinates];
    case 'MultiPolygon':
      return geometry.coordinates;
    case 'LineString':
      return isClosedLine(geometry.coordinates) ? [[geometry.coordinates]] : [];
    case 'MultiLineString':
      return geometry.coordinates.filter(isClosedLine).map(line => [line]);
    default:
      return [];
  }
}

function listPoints(geometry: Geometry): Position[] {
  if (geometry.type === 'MultiPoint') {
    return geometry.coordinates;
  }
  return geometry.type === 'Point' ? [geometry.coordinates] : [];
}

/** Without a polygon, the points in file order are the corners. Throws on a malformed structure. */
export function listGeoJsonRings(root: GeoJSON<Geometry | null>): ImportedRing[] {
  const geometries = listGeometries(root);
  const rings = geometries.flatMap(({ name, geometry }) =>
    listPolygons(geometry).map(([outerRing, ...holes]) => ({
      name,
      points: outerRing.map(convertPosition),
      hasHoles: holes.length > 0,
    })),
  );
  const points = geometries.flatMap(({ geometry }) => listPoints(geometry)).map(convertPosition);
  return rings.length === 0 && points.length > 0 ? [{ name: '', points }] : rings;
}
