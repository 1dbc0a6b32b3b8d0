import fc from 'fast-check';
import { expect, it } from 'vitest';

import { laneKindSchema } from '../api/lanes';
import { interpolatePosition, measureLine } from '../geometry/measuredLine';
import {
  computeMetersPerLngDegree,
  convertToCoordinate,
  METERS_PER_LAT_DEGREE,
  offsetPosition,
} from '../geometry/position';
import { computeLaneShare } from './computeLaneShare';
import { createLaneIndex } from './laneIndex';

const SAMPLE_COUNT = 2000;
const runSettings = { seed: 20270108, numRuns: 400 };

/** A multiple of 7 cm is never exactly 15 m, where rounding would decide the result. */
function generateOffset(maxM) {
  const max = Math.floor(maxM / 0.07);
  const distanceM = fc.integer({ min: -max, max }).map((count) => count * 0.07);
  return fc.record({ eastM: distanceM, northM: distanceM });
}

/** Each lane follows some vertices of the route loosely, or passes them at any angle. */
const laneShape = fc.record({
  kind: fc.constantFrom(...laneKindSchema.options),
  firstVertexIndex: fc.nat(),
  offsets: fc.array(fc.oneof(generateOffset(2), generateOffset(25), generateOffset(150)), {
    minLength: 2,
    maxLength: 5,
  }),
});

const scene = fc
  .record({
    origin: fc.record({
      lat: fc.integer({ min: -85, max: 85 }),
      lng: fc.integer({ min: -179, max: 179 }),
    }),
    moves: fc.array(fc.oneof(generateOffset(10), generateOffset(400)), {
      minLength: 1,
      maxLength: 12,
    }),
    laneShapes: fc.array(laneShape, { minLength: 1, maxLength: 6 }),
  })
  .map(({ origin, moves, laneShapes }) => {
    const vertices = [origin];
    for (const move of moves) vertices.push(offsetPosition(vertices.at(-1), move));
    const lanes = laneShapes.map(({ kind, firstVertexIndex, offsets }) => ({
      kind,
      coords: offsets.map((offset, index) =>
        convertToCoordinate(
          offsetPosition(vertices[(firstVertexIndex + index) % vertices.length], offset),
        ),
      ),
    }));
    return { route: measureLine(vertices.map(convertToCoordinate)), lanes };
  })
  .filter(({ route }) => route.lengthM > 1);

function computeEdgeDistanceM(position, start, end) {
  const [[startX, startY], [endX, endY]] = [start, end].map(([lat, lng]) => [
    (lng - position.lng) * computeMetersPerLngDegree(position.lat),
    (lat - position.lat) * METERS_PER_LAT_DEGREE,
  ]);
  const [deltaX, deltaY] = [endX - startX, endY - startY];
  const projection = -(startX * deltaX + startY * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.hypot(startX + fraction * deltaX, startY + fraction * deltaY);
}

function isNearLane(position, { coords }) {
  return coords.some(
    (end, index) => index > 0 && computeEdgeDistanceM(position, coords[index - 1], end) <= 15,
  );
}

function sampleLanePercent(route, lanes) {
  const samples = Array.from({ length: SAMPLE_COUNT }, (_, index) =>
    interpolatePosition(route, ((index + 0.5) / SAMPLE_COUNT) * route.lengthM),
  );
  const matches = samples.filter((sample) => lanes.some((lane) => isNearLane(sample, lane)));
  return (100 * matches.length) / SAMPLE_COUNT;
}

it('matches dense sampling within 0.5 points at any latitude', { timeout: 120_000 }, () => {
  const property = fc.property(scene, ({ route, lanes }) => {
    const { percent } = computeLaneShare(route, createLaneIndex(lanes));

    expect(Math.abs(percent - sampleLanePercent(route, lanes))).toBeLessThan(0.5);
  });

  fc.assert(property, runSettings);
});

it('gives a section only the kind of a lane that is near it', () => {
  const property = fc.property(scene, ({ route, lanes }) => {
    const { sections } = computeLaneShare(route, createLaneIndex(lanes));

    for (const { kind, startM, endM } of sections.filter(
      (section) => section.endM - section.startM > 2,
    )) {
      const middle = interpolatePosition(route, (startM + endM) / 2);
      const nearKinds = lanes.filter((lane) => isNearLane(middle, lane)).map((lane) => lane.kind);
      expect(nearKinds.length > 0 ? nearKinds : ['noLane']).toContain(kind);
    }
  });

  fc.assert(property, runSettings);
});
