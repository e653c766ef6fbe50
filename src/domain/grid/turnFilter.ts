const { abs, max, min } = Math;

const SMOOTHING_DISTANCE_M = 1;
/** About three standard deviations of white noise. */
const MAX_LAG_PER_NOISE = 1.5;

export interface TurnFilterState {
  previousTurnRad: number;
  /** The mean change from one turn to the next. It is 0 on a line and on an arc. */
  noiseRad: number;
  curvatureRadPerM: number;
  /** The measured direction minus the smoothed one. */
  lagRad: number;
}

export const INITIAL_TURN_FILTER_STATE: TurnFilterState = {
  previousTurnRad: 0,
  noiseRad: 0,
  curvatureRadPerM: 0,
  lagRad: 0,
};

/**
 * An alpha-beta filter for the direction of a machine, whose noise the antenna offset turns into
 * a lateral error. It lags by no more than the noise that it observes, so clean data stays exact.
 */
export interface TurnFilter {
  /**
   * `turnRad` is the change of the measured direction. `distanceM` is negative in reverse gear.
   * Returns `lagRad`.
   */
  addTurn(turnRad: number, distanceM: number): number;
  getState(): TurnFilterState;
}

export function createTurnFilter(state: TurnFilterState): TurnFilter {
  let { previousTurnRad, noiseRad, curvatureRadPerM, lagRad } = state;
  return {
    addTurn(turnRad, distanceM) {
      const lengthM = abs(distanceM);
      const alpha = lengthM / (lengthM + SMOOTHING_DISTANCE_M);
      const beta = (alpha * alpha) / (2 - alpha);
      const residualRad = lagRad + turnRad - curvatureRadPerM * distanceM;
      curvatureRadPerM += (beta * residualRad) / distanceM;
      noiseRad += alpha * (abs(turnRad - previousTurnRad) - noiseRad);
      previousTurnRad = turnRad;
      const maxLagRad = MAX_LAG_PER_NOISE * noiseRad;
      lagRad = min(max((1 - alpha) * residualRad, -maxLagRad), maxLagRad);
      return lagRad;
    },
    getState: () => ({ previousTurnRad, noiseRad, curvatureRadPerM, lagRad }),
  };
}
