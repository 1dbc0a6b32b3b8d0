import {
  convertToCoordinate,
  decodePolyline,
  LANE_MATCH_DISTANCE_M,
  measureLine,
  sliceLine,
  type LaneSegment,
  type Coordinate,
} from '@pedalane/core';
import range from 'lodash/range.js';

import type { Database } from '../database/connection';
import { findSegmentsNearLines } from './queries';

/** The margin covers the rounding of coordinates and the phone's different projection. */
const CORRIDOR_RADIUS_M = LANE_MATCH_DISTANCE_M + 1;
/** The bounding box of a whole route holds half a city's lanes; that of a short part holds few. */
const PART_LENGTH_M = 150;

export function findCorridorLanes(database: Database, polylines: string[]): Promise<LaneSegment[]> {
  return findSegmentsNearLines(database, polylines.flatMap(splitIntoParts), CORRIDOR_RADIUS_M);
}

function splitIntoParts(polyline: string): Coordinate[][] {
  const coords = decodePolyline(polyline);
  const line = measureLine(coords);
  // PostGIS needs two vertices, even for a line of length 0.
  if (line.lengthM === 0) return [[...coords, ...coords]];
  return range(0, line.lengthM, PART_LENGTH_M).map((startM) =>
    sliceLine(line, startM, startM + PART_LENGTH_M).map(convertToCoordinate),
  );
}
