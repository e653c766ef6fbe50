import { RADIANS_PER_DEGREE } from '../../domain/geometry/localProjection';

const EQUATOR_LENGTH_M = 40_075_016.686;
const WORLD_WIDTH_AT_ZOOM_ZERO = 256;

/** The scale of a Web Mercator map at `latitudeDeg`, in dp per metre. */
export function convertZoomLevelToScale(zoomLevel: number, latitudeDeg: number): number {
  const parallelLengthM = EQUATOR_LENGTH_M * Math.cos(latitudeDeg * RADIANS_PER_DEGREE);
  return (WORLD_WIDTH_AT_ZOOM_ZERO * 2 ** zoomLevel) / parallelLengthM;
}

export function convertScaleToZoomLevel(scale: number, latitudeDeg: number): number {
  return Math.log2(scale / convertZoomLevelToScale(0, latitudeDeg));
}
