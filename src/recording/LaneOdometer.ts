import { getMinMovementDistanceM } from '../domain/minMovementDistance';
import { KMH_PER_METRE_PER_MS, MIN_MOVING_SPEED_KMH, type Sample } from '../domain/sample';

/** Negative in reverse gear, and 0 while the machine is stationary. */
function getSignedSpeedKmh({ speedKmh, gear }: Sample): number {
  if (speedKmh === null || speedKmh < MIN_MOVING_SPEED_KMH) {
    return 0;
  }
  return gear === 'reverse' ? -speedKmh : speedKmh;
}

/** Integrates the speed of consecutive samples along a lane. */
export class LaneOdometer {
  private previousSpeedKmh = 0;
  /** The displacement since the last stop. Null once it is too long for speed noise. */
  private unconfirmedRunM: number | null = 0;

  /** Returns the displacement since the previous sample. A stop reverts a run of speed noise. */
  measureStepM(sample: Sample, intervalMs: number): number {
    const speedKmh = getSignedSpeedKmh(sample);
    const stepM = (((this.previousSpeedKmh + speedKmh) / 2) * intervalMs) / KMH_PER_METRE_PER_MS;
    const previousRunM = sample.isSegmentStart ? 0 : this.unconfirmedRunM;
    const isConfirmed =
      previousRunM === null || Math.abs(previousRunM + stepM) >= getMinMovementDistanceM(sample);
    this.previousSpeedKmh = speedKmh;
    if (speedKmh === 0) {
      this.unconfirmedRunM = 0;
      return isConfirmed ? stepM : -previousRunM;
    }
    this.unconfirmedRunM = isConfirmed ? null : previousRunM + stepM;
    return stepM;
  }
}
