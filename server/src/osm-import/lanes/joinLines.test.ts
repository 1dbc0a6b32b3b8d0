import fc from 'fast-check';
import { expect, it } from 'vitest';

import { joinLines } from './joinLines';

const CENTER = [0, 0];
const WEST = [0, -1];
const EAST = [0, 1];
const NORTH = [1, 0];

function joinCoords(lines) {
  const chains = joinLines(lines.map((coords, index) => ({ id: `w${index}`, coords })));
  return chains.map(({ coords }) => coords);
}

function listEdges(lines) {
  return lines
    .flatMap((coords) => coords.slice(1).map((end, index) => [coords[index], end].sort().join()))
    .sort();
}

it('joins lines that point towards each other', () => {
  expect(
    joinCoords([
      [WEST, CENTER],
      [EAST, CENTER],
    ]),
  ).toEqual([[WEST, CENTER, EAST]]);
});

it('joins the straightest pair at a junction', () => {
  const chains = joinCoords([
    [NORTH, CENTER],
    [WEST, CENTER],
    [CENTER, EAST],
  ]);

  expect(chains).toEqual([
    [NORTH, CENTER],
    [WEST, CENTER, EAST],
  ]);
});

it('joins a ring into one closed chain', () => {
  const chains = joinCoords([
    [WEST, NORTH, EAST],
    [EAST, WEST],
  ]);

  expect(chains).toEqual([[WEST, NORTH, EAST, WEST]]);
});

it('keeps every edge exactly once', () => {
  const vertex = fc.tuple(fc.nat(3), fc.nat(3));
  const network = fc.array(fc.array(vertex, { minLength: 2, maxLength: 4 }), { maxLength: 30 });

  fc.assert(
    fc.property(network, (lines) => {
      expect(listEdges(joinCoords(lines))).toEqual(listEdges(lines));
    }),
    { seed: 1 },
  );
});
