const STEP_FACTORS = [1, 2, 5];

/** The smallest of 1, 2 or 5 times a power of ten that is at least `minStep`. */
export function getRoundStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return magnitude * (STEP_FACTORS.find(factor => factor * magnitude >= minStep) ?? 10);
}
