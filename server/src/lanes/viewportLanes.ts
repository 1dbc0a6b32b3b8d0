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
  if ((await countSegments(database, boxes, MAX_SEGMENT_COUNT + 1)) <= MAX_SEGMENT_COUNT) {
    const response = truncateLanes(await findSegmentsInBoxes(database, boxes), MAX_SEGMENT_COUNT);
    if (!response.isTruncated) return response;
  }

  const sizeDeg = Math.max(
    box.north - box.south,
    sumBy(boxes, ({ west, east }) => east - west),
  );
  const toleranceDeg = sizeDeg * TOLERANCE_PER_BOX_SIZE;
  const chains = await findLongestChains(database, boxes, toleranceDeg, MAX_CHAIN_COUNT + 1);
  return truncateLanes(chains, MAX_CHAIN_COUNT);
}

function truncateLanes(allLanes: LaneSegment[], maxLaneCount: number): LanesResponse {
  let vertexCount = 0;
  const lanes = takeWhile(allLanes.slice(0, maxLaneCount), ({ coords }) => {
    vertexCount += coords.length;
    return vertexCount <= MAX_VERTEX_COUNT;
  });
  return { lanes, isTruncated: lanes.length < allLanes.length };
}
