import type { LatLng } from '../domain/geometry/types';

/** A north-up base map that fills its parent. It handles no gestures: its props set the camera. */
export interface GoogleMapProps {
  center: LatLng;
  /** Web Mercator zoom level, fractional: the world is 256 × 2^zoomLevel dp wide. */
  zoomLevel: number;
  isSatellite: boolean;
  isDark: boolean;
  /** Never called when the tiles cannot be loaded. */
  onTilesLoaded(): void;
}
