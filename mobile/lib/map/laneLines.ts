import { laneKindSchema, type LaneKind, type LaneSegment, type Position } from '@pedalane/core';
import takeWhile from 'lodash/takeWhile';
import simplify from 'simplify-js';

import { joinPaths, type Path } from './joinPaths';
import { computeDegreesPerPoint, projectLatitude, unprojectLatitude } from './mercator';

export const MIN_LANE_ZOOM_LEVEL = 13;
/** Each polyline is a native view, and the native map is reported to crash above these limits. */
export const MAX_LANE_LINE_COUNT = 300;
export const MAX_LANE_VERTEX_COUNT = 10_000;
/** In screen points. */
const SIMPLIFY_TOLERANCE = 0.4;
/** In screen points: about a line's width, so that a bridged gap is one that would not show. */
const MAX_JOIN_GAP = 3;

export interface LaneLine {
  kind: LaneKind;
  positions: Position[];
}

/** Joins and simplifies `lanes` for one zoom level. Over the limits, it drops the shortest lines. */
export function buildLaneLines(lanes: LaneSegment[], zoomLevel: number): LaneLine[] {
  const scaleDeg = computeDegreesPerPoint(zoomLevel);
  const projectLane = ({ coords }: LaneSegment): Path =>
    coords.map((coordinate) => ({
      x: coordinate[1] / scaleDeg,
      y: projectLatitude(coordinate[0]) / scaleDeg,
    }));

  const lines = laneKindSchema.options
    .flatMap((kind) => {
      const paths = lanes.filter((lane) => lane.kind === kind).map(projectLane);
      return joinPaths(paths, MAX_JOIN_GAP)
        .map((path) => simplify(path, SIMPLIFY_TOLERANCE))
        .map((path) => ({ kind, path, length: computePathLength(path) }));
    })
    .sort((left, right) => right.length - left.length);

  let vertexCount = 0;
  return takeWhile(lines.slice(0, MAX_LANE_LINE_COUNT), ({ path }) => {
    vertexCount += path.length;
    return vertexCount <= MAX_LANE_VERTEX_COUNT;
  }).map(({ kind, path }) => ({
    kind,
    positions: path.map(({ x, y }) => ({
      lat: unprojectLatitude(y * scaleDeg),
      lng: x * scaleDeg,
    })),
  }));
}

function computePathLength(path: Path): number {
  return path.reduce((length, vertex, index) => {
    const nextVertex = path[index + 1] ?? vertex;
    return length + Math.hypot(nextVertex.x - vertex.x, nextVertex.y - vertex.y);
  }, 0);
}
