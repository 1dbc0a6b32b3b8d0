import {
  computeDistanceM,
  convertToCoordinate,
  interpolatePosition,
  measureLine,
} from '@pedalane/core';
import fc from 'fast-check';
import range from 'lodash/range';

import { getPositionAt } from '@/test/routeFixtures';

import { computeDistanceToLineM, createLineIndex, findProjections } from './lineIndex';

function createLine(...offsets) {
  return measureLine(offsets.map(getPositionAt).map(convertToCoordinate));
}

function findRoundedProjections(line, offset) {
  const projections = findProjections(createLineIndex(line), getPositionAt(offset), 50);
  return projections.map(
    ({ alongM, offsetM }) => `${alongM.toFixed()} m, ${offsetM.toFixed()} m off`,
  );
}

it('gives one projection for a straight run of short edges', () => {
  const line = createLine(...range(0, 200, 10).map((northM) => [0, northM]));

  expect(findRoundedProjections(line, [20, 95])).toEqual(['95 m, 20 m off']);
});

it('gives one projection at the outside of a corner', () => {
  const line = createLine([0, 0], [0, 100], [100, 100]);

  expect(findRoundedProjections(line, [-3, 104])).toEqual(['100 m, 5 m off']);
});

it('gives a projection for each direction of a street that is ridden twice', () => {
  const line = createLine([0, 0], [0, 100], [0, 0]);

  expect(findRoundedProjections(line, [5, 70])).toEqual(['70 m, 5 m off', '130 m, 5 m off']);
});

it('projects a position beyond the end onto the end', () => {
  const line = createLine([0, 0], [0, 100]);

  expect(findRoundedProjections(line, [0, 130])).toEqual(['100 m, 30 m off']);
});

it('computes the same distance to a line as sampling it every metre', () => {
  const coordinate = fc.integer({ min: -500, max: 500 });
  const offset = fc.tuple(coordinate, coordinate);
  const vertices = fc.uniqueArray(offset, { minLength: 2, selector: String });

  const property = fc.property(vertices, offset, (offsets, positionOffset) => {
    const line = createLine(...offsets);
    const position = getPositionAt(positionOffset);
    const sampledM = range(0, line.lengthM + 1).map((alongM) =>
      computeDistanceM(position, interpolatePosition(line, alongM)),
    );

    const distanceM = computeDistanceToLineM(createLineIndex(line), position);

    expect(Math.abs(distanceM - Math.min(...sampledM))).toBeLessThan(1);
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});
