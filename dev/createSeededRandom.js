const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;
const SEED_MULTIPLIER = 0x9e3779b1;

/** Returns a function that yields a repeatable sequence in (0, 1) for an integer seed (Lehmer generator). */
export function createSeededRandom(seed) {
  // The hash keeps consecutive seeds from starting with similar values.
  let state = ((Math.imul(seed + 1, SEED_MULTIPLIER) >>> 0) % (MODULUS - 1)) + 1;
  return function getRandom() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
