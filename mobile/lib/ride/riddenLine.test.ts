import { convertToCoordinate, decodePolyline, measureLine } from '@pedalane/core';

import { doubleTurnOption } from '@/test/testRide';

import { createRiddenLineSlicer } from './riddenLine';

const sliceRiddenLine = createRiddenLineSlicer(
  measureLine(decodePolyline(doubleTurnOption.polyline)),
);

it.each([0, 520, 1000, 1300])('covers the line up to %d m', (progressM) => {
  const coords = sliceRiddenLine(progressM).flat().map(convertToCoordinate);

  expect(measureLine(coords).lengthM).toBeCloseTo(progressM, 1);
});

it('keeps the identity of a complete chunk', () => {
  expect(sliceRiddenLine(1305)[0]).toBe(sliceRiddenLine(1300)[0]);
});
