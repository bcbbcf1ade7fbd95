const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Returns a Park-Miller generator of numbers in [0, 1). Equal non-negative `seed`s give equal sequences. */
export function createRandom(seed: number): () => number {
  let state = ((seed + 1) * MULTIPLIER) % MODULUS;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
