/** WGS 84 position in decimal degrees. */
export interface LatLng {
  lat: number;
  lng: number;
}

/**
 * Position in the local plane of a lot, in metres. Area lots: x is east, y is north.
 * Lane lots: x runs across the lanes from the left edge of lane index 0, y is the lane distance.
 */
export interface Point {
  x: number;
  y: number;
}

/** One point per index. A missing point has a y of null and any x. */
export interface PointColumns {
  xs: number[];
  ys: (number | null)[];
}

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}
