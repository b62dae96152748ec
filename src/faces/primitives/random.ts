/** Returns a number from `minimum` up to `maximum`. */
export type Random = (minimum?: number, maximum?: number) => number;

const MODULUS = 2147483647;
const MULTIPLIER = 48271;

/** A Lehmer generator. Its integer arithmetic gives the same sequence in every engine. */
export function createRandom(seed: number): Random {
  let state = ((Math.abs(Math.round(seed)) + 1) * 7919 * MULTIPLIER) % MODULUS;
  return (minimum = 0, maximum = 1) => {
    state = (state * MULTIPLIER) % MODULUS;
    return minimum + ((maximum - minimum) * state) / MODULUS;
  };
}
