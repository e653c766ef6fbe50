import type { LatLng } from '../geometry/types';

/** Values that fit the range of degrees but differ by more than this are metres, or a mistake. */
export const MAX_SITE_SPAN_DEG = 2;

export function isSamePosition(first: LatLng, second: LatLng): boolean {
  return first.lat === second.lat && first.lng === second.lng;
}

export function isOnSameSite(first: LatLng, second: LatLng): boolean {
  return Math.abs(first.lat - second.lat) <= MAX_SITE_SPAN_DEG;
}
