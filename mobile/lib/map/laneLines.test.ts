import { convertToCoordinate, measureLine, offsetPosition } from '@pedalane/core';
import times from 'lodash/times';

import { buildLaneLines, MAX_LANE_LINE_COUNT, MAX_LANE_VERTEX_COUNT } from './laneLines';

/** One screen point is about 12 m here. */
const ZOOM_LEVEL = 13;

function createLane(offsets, kind = 'path') {
  const positions = offsets.map(([eastM, northM]) =>
    offsetPosition({ lat: 52, lng: 5 }, { eastM, northM }),
  );
  return { kind, coords: positions.map(convertToCoordinate) };
}

const createEastLane = (fromM, toM, kind) => createLane([[fromM], [toM]], kind);

function listLengthsM(lanes) {
  return buildLaneLines(lanes, ZOOM_LEVEL).map(({ positions }) =>
    Math.round(measureLine(positions.map(convertToCoordinate)).lengthM),
  );
}

it('joins lanes whose ends nearly meet, in either direction', () => {
  const lanes = [createEastLane(510, 1000), createEastLane(0, 500), createEastLane(1500, 1000)];

  expect(listLengthsM(lanes)).toEqual([1500]);
});

it('leaves a visible gap open', () => {
  expect(listLengthsM([createEastLane(0, 500), createEastLane(600, 1000)])).toEqual([500, 400]);
});

it('does not join lanes of different kinds', () => {
  expect(listLengthsM([createEastLane(0, 500, 'path'), createEastLane(500, 900, 'lane')])).toEqual([
    500, 400,
  ]);
});

it('removes vertices that do not show at the zoom level', () => {
  const [{ positions }] = buildLaneLines(
    [createLane(times(50, (index) => [index * 20, index % 2]))],
    ZOOM_LEVEL,
  );

  expect(positions).toHaveLength(2);
});

it('keeps the longest lines when there are too many', () => {
  const longLanes = times(MAX_LANE_LINE_COUNT, (index) =>
    createEastLane(index * 300, index * 300 + 200),
  );

  const lengthsM = listLengthsM([createEastLane(-300, -200), ...longLanes]);

  expect(lengthsM).toEqual(times(MAX_LANE_LINE_COUNT, () => 200));
});

it('stays under the vertex limit', () => {
  const createZigzag = (row) =>
    createLane(times(100, (index) => [index * 50, row * 200 + (index % 2) * 50]));

  const lines = buildLaneLines(times(101, createZigzag), ZOOM_LEVEL);

  expect(lines.flatMap(({ positions }) => positions)).toHaveLength(MAX_LANE_VERTEX_COUNT);
});
