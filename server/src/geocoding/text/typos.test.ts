import fc from 'fast-check';
import intersection from 'lodash/intersection.js';
import { expect, it } from 'vitest';

import { isOneTypoApart, listTypoKeys } from './typos';

const typoArbitrary = fc
  .tuple(fc.stringMatching(/^[a-e]{3,12}$/), fc.nat(), fc.nat(3))
  .map(([word, position, kind]) => {
    const index = position % word.length;
    const [head, letter, tail] = [word.slice(0, index), word[index], word.slice(index + 1)];
    const endings = [
      tail,
      `x${tail}`,
      `x${letter}${tail}`,
      tail.charAt(0) + letter + tail.slice(1),
    ];
    return { word, typed: head + endings[kind] };
  })
  .filter(({ word, typed }) => word !== typed);

it('recognises every single edit as one typo', () => {
  const property = fc.property(typoArbitrary, ({ word, typed }) => {
    expect(isOneTypoApart(typed, word)).toBe(true);
  });

  fc.assert(property, { seed: 1, numRuns: 2000 });
});

it('gives a word and its typo a common key', () => {
  const property = fc.property(typoArbitrary, ({ word, typed }) => {
    expect(intersection(listTypoKeys(word), listTypoKeys(typed))).not.toEqual([]);
  });

  fc.assert(property, { seed: 1, numRuns: 2000 });
});

it.each([
  ['spin', 'pine'],
  ['lombrda', 'lombard'],
  ['mark', 'market'],
  ['de', 'da'],
  ['101', '102'],
])('does not take "%s" for a typo of "%s"', (typed, word) => {
  expect(isOneTypoApart(typed, word)).toBe(false);
});
