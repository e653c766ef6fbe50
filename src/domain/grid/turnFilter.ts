const SMOOTHING_DISTANCE_M = 1;
/** About three standard deviations of white noise. */
const MAX_LAG_PER_NOISE = 1.5;

/**
 * An alpha-beta filter for the direction of a machine, whose noise the antenna offset turns into
 * a lateral error. It lags by no more than the noise that it observes, so clean data stays exact.
 */
export interface TurnFilter {
  previousTurnRad: number;
  /** The mean change from one turn to the next. It is 0 on a line and on an arc. */
  noiseRad: number;
  curvatureRadPerM: number;
  /** The measured direction minus the smoothed one. */
  lagRad: number;
}

export function createTurnFilter(): TurnFilter {
  return { previousTurnRad: 0, noiseRad: 0, curvatureRadPerM: 0, lagRad: 0 };
}

/** `turnRad` is the change of the measured direction. `distanceM` is negative in reverse gear. */
export function addTurn(filter: TurnFilter, turnRad: number, distanceM: number): void {
  const lengthM = Math.abs(distanceM);
  const alpha = lengthM / (lengthM + SMOOTHING_DISTANCE_M);
  const beta = (alpha * alpha) / (2 - alpha);
  const residualRad = filter.lagRad + turnRad - filter.curvatureRadPerM * distanceM;
  filter.curvatureRadPerM += (beta * residualRad) / distanceM;
  filter.noiseRad += alpha * (Math.abs(turnRad - filter.previousTurnRad) - filter.noiseRad);
  filter.previousTurnRad = turnRad;
  const maxLagRad = MAX_LAG_PER_NOISE * filter.noiseRad;
  filter.lagRad = Math.min(Math.max((1 - alpha) * residualRad, -maxLagRad), maxLagRad);
}
