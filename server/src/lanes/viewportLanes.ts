import {
  splitAtAntimeridian,
  type BoundingBox,
  type LaneSegment,
  type LanesResponse,
} from '@pedalane/core';
import sumBy from 'lodash/sumBy.js';
import takeWhile from 'lodash/takeWhile.js';

import type { Database } from '../database/connection';
import { countSegments, findLongestChains, findSegmentsInBoxes } from './queries';

/** As many polylines as the app draws. A box with more segments gets chains instead. */
const MAX_SEGMENT_COUNT = 300;
const MAX_CHAIN_COUNT = 1000;
const MAX_VERTEX_COUNT = 10_000;
/** Simplification stays under one point on a screen that shows the whole box. */
const TOLERANCE_PER_BOX_SIZE = 1 / 1500;

export async function findViewportLanes(
  database: Database,
  box: BoundingBox,
): Promise<LanesResponse> {
  const boxes = splitAtAntimeridian(box);
  const segmentCount = await countSegments(database, boxes, MAX_SEGMENT_COUNT + 1);
  if (segmentCount <= MAX_SEGMENT_COUNT) {
    const segments = await findSegmentsInBoxes(database, boxes);
    if (countVertices(segments) <= MAX_VERTEX_COUNT) return { lanes: segments, isTruncated: false };
  }

  const widthDeg = sumBy(boxes, ({ west, east }) => east - west);
  const toleranceDeg = Math.max(widthDeg, box.north - box.south) * TOLERANCE_PER_BOX_SIZE;
  const chains = await findLongestChains(database, boxes, toleranceDeg, MAX_CHAIN_COUNT + 1);
  let vertexCount = 0;
  const includedChains = takeWhile(chains.slice(0, MAX_CHAIN_COUNT), (parts) => {
    vertexCount += countVertices(parts);
    return vertexCount <= MAX_VERTEX_COUNT;
  });
  return { lanes: includedChains.flat(), isTruncated: includedChains.length < chains.length };
}

function countVertices(lanes: LaneSegment[]): number {
  return sumBy(lanes, ({ coords }) => coords.length);
}
