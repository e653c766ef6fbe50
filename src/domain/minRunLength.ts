import type { Sample } from './sample';

export const MAX_NOISE_RUN_LENGTH_M = 3;

/**
 * The GNSS speed of a stationary machine has spikes above `MIN_MOVING_SPEED_KMH`. Without machine
 * data, a run between two stops therefore counts as movement only from this length.
 */
export function getMinRunLengthM({
  vibMode,
  accuracyM,
}: Pick<Sample, 'vibMode' | 'accuracyM'>): number {
  return vibMode === null ? Math.min(accuracyM ?? 0, MAX_NOISE_RUN_LENGTH_M) : 0;
}
