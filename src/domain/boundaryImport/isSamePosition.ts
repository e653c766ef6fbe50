import type { LatLng } from '../geometry/types';

export function isSamePosition(first: LatLng, second: LatLng): boolean {
  return first.lat === second.lat && first.lng === second.lng;
}
