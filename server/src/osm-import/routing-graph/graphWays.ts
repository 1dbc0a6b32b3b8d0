import { convertToCoordinate, type Coordinate, type LaneKind } from '@pedalane/core';

import type { WayNode } from '../opl';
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

type NodeRun = Pick<GraphWay, 'nodeIds' | 'coords'>;

export async function* streamGraphWays(
  extract: MergedExtract,
  tagFilters: string[],
): AsyncGenerator<GraphWay> {
  for await (const { id, tags, nodes, laneKind } of streamWays(extract, tagFilters)) {
    for (const { nodeIds, coords } of splitAtMissingNodes(nodes))
      yield { id, tags, nodeIds, coords, laneKind };
  }
}

function splitAtMissingNodes(nodes: WayNode[]): NodeRun[] {
  let run: NodeRun = { nodeIds: [], coords: [] };
  const runs = [run];
  for (const { id, position } of nodes) {
    if (position) {
      run.nodeIds.push(id);
      run.coords.push(convertToCoordinate(position));
    } else {
      run = { nodeIds: [], coords: [] };
      runs.push(run);
    }
  }
  return runs.filter(({ nodeIds }) => nodeIds.length > 1);
}
