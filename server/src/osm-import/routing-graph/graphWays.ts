import type { Coordinate, LaneKind } from '@pedalane/core';

import { parseWayNodes } from '../opl';
import { splitAtMissingNodes } from '../splitAtMissingNodes';
import { streamWays } from '../streamWays';
import type { MergedExtract, OsmTags } from '../types';

/** A road, path or ferry. An OSM way that leaves the extract and returns gives several. */
export interface GraphWay {
  id: number;
  tags: OsmTags;
  nodeIds: number[];
  coords: Coordinate[];
  laneKind?: LaneKind;
}

export async function* streamGraphWays(
  extract: MergedExtract,
  tagFilters: string[],
): AsyncGenerator<GraphWay> {
  for await (const { id, tags, line, laneKind } of streamWays(extract, tagFilters)) {
    for (const { nodeIds, coords } of splitAtMissingNodes(parseWayNodes(line)))
      yield { id, tags, nodeIds, coords, laneKind };
  }
}
