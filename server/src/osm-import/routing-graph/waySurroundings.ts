import { createLaneIndex, type LaneIndex, type LaneSegment } from '@pedalane/core';

import type { MergedExtract } from '../types';
import { streamGraphWays, type GraphWay } from './graphWays';
import { isPath, STREET_HIGHWAYS } from './highwayTypes';
import { createStreetNameMatcher } from './streetNameMatcher';

/** What the tags of a way depend on besides the way itself. */
export interface WaySurroundings {
  laneIndex: LaneIndex;
  /** By the id of an unnamed cycle path. */
  adjacentStreetNames: Map<number, string>;
}

/** Reads each way once, and keeps only lanes and cycle paths in memory. */
export async function readSurroundings(extract: MergedExtract): Promise<WaySurroundings> {
  const lanes: Pick<LaneSegment, 'kind' | 'coords'>[] = [];
  const unnamedPaths: Pick<GraphWay, 'id' | 'coords'>[] = [];
  for await (const way of streamGraphWays(extract, [`w/highway!=${STREET_HIGHWAYS.join()}`])) {
    if (way.laneKind) lanes.push({ kind: way.laneKind, coords: way.coords });
    if (isUnnamedCyclePath(way)) unnamedPaths.push({ id: way.id, coords: way.coords });
  }

  const nameMatcher = createStreetNameMatcher(unnamedPaths);
  for await (const way of streamGraphWays(extract, [`w/highway=${STREET_HIGHWAYS.join()}`])) {
    if (way.laneKind) lanes.push({ kind: way.laneKind, coords: way.coords });
    if (way.tags.name && way.tags.tunnel !== 'yes')
      nameMatcher.addStreet(way.tags.name, way.coords);
  }
  return { laneIndex: createLaneIndex(lanes), adjacentStreetNames: nameMatcher.getNames() };
}

function isUnnamedCyclePath({ tags, laneKind }: GraphWay): boolean {
  return isPath(tags) && !tags.name && (laneKind !== undefined || tags.bicycle === 'yes');
}
