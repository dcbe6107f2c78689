import { v4 as createUuid } from 'uuid';

import { createRandomSource, type RandomSource } from '@/domain/selection';

/** SplitMix32: small, repeatable and good enough to pass the statistical tests of the draw. */
export function createSeededRandom(seed: number): RandomSource {
  let state = Math.imul(seed, 0x2c1b3c6d);
  function generateWord(): number {
    state = (state + 0x9e3779b9) | 0;
    let word = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    word = Math.imul(word ^ (word >>> 15), 0x735a2d97);
    return word ^ (word >>> 15);
  }
  return createRandomSource((words) => words.set([generateWord(), generateWord()]));
}

export function createSeededId(random: RandomSource): string {
  return createUuid({ random: Uint8Array.from({ length: 16 }, () => random() * 256) });
}
