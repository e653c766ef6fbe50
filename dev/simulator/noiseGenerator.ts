/** Returns the next number of a reproducible sequence that is uniform in -1..1. */
export type GenerateNoise = () => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** The Park-Miller generator. `seed` is a non-negative integer. */
export function createNoiseGenerator(seed: number): GenerateNoise {
  let state = (seed % (MODULUS - 1)) + 1;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return (2 * state) / MODULUS - 1;
  };
}
