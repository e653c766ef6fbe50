import type { Sample } from './sample';

export const MAX_NOISE_DISTANCE_M = 3;

/**
 * The GNSS speed of a stationary machine has spikes above `MIN_MOVING_SPEED_KMH`. Without machine
 * data, travel between two stops therefore counts as movement only from this distance.
 */
export function getMinMovementDistanceM({
  vibMode,
  accuracyM,
}: Pick<Sample, 'vibMode' | 'accuracyM'>): number {
  return vibMode === null ? Math.min(accuracyM ?? 0, MAX_NOISE_DISTANCE_M) : 0;
}
