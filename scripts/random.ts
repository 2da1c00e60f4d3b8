import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** As `Math.random`, but the same numbers on every run. */
export function seededRandom(seed: number): () => number {
  const generator = xoroshiro128plus(seed);
  // This generator's first numbers are much alike for small seeds.
  generator.jump();
  return () => uniformFloat64(generator);
}
