/** Returns a uniformly distributed number in [min, max). */
export type RandomGenerator = (min: number, max: number) => number;

/** Creates a 32-bit linear congruential generator, so that equal seeds give identical files. */
export function createRandomGenerator(seed: number): RandomGenerator {
  let state = seed;
  return (min, max) => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return min + (state / 2 ** 32) * (max - min);
  };
}
