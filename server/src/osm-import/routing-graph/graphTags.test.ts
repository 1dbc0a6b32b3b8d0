import { createLaneIndex } from '@pedalane/core';
import { expect, it } from 'vitest';

import { createWayTags } from './graphTags';

const NO_SURROUNDINGS = { laneIndex: createLaneIndex([]), adjacentStreetNames: new Map() };

it.each([
  ['Heidelberg', 'right', [49.41, 8.69]],
  ['Oxford', 'left', [51.76, -1.26]],
])('gives a street in %s the driving side %s', (_city, expectedSide, [lat, lng]) => {
  const coords = [
    [lat, lng],
    [lat + 0.001, lng],
  ];

  const tags = createWayTags({ id: 1, tags: { highway: 'residential' }, coords }, NO_SURROUNDINGS);

  expect(tags.driving_side).toBe(expectedSide);
});
