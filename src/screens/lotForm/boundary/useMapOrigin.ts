import { useState } from 'react';
import type { LatLng } from '../../../domain/geometry/types';

/** About 2 km. Further from its origin, the local plane no longer aligns with the base map. */
const MAX_ORIGIN_OFFSET_DEG = 0.02;

function isNearOrigin({ lat, lng }: LatLng, origin: LatLng): boolean {
  return Math.hypot(lat - origin.lat, lng - origin.lng) <= MAX_ORIGIN_OFFSET_DEG;
}

/** Follows `firstCorner` to another site, and stays there when the corners or the fix are lost. */
export function useMapOrigin(
  firstCorner: LatLng | undefined,
  initialPosition: LatLng | null,
): LatLng | null {
  const [origin, setOrigin] = useState<LatLng | null>(null);
  const hasMoved = firstCorner !== undefined && !(origin && isNearOrigin(firstCorner, origin));
  const newOrigin = hasMoved ? firstCorner : (origin ?? initialPosition);
  if (newOrigin !== origin) {
    setOrigin(newOrigin);
  }
  return newOrigin;
}
