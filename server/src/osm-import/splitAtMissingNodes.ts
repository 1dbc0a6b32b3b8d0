import { convertToCoordinate, type Coordinate } from '@pedalane/core';

import type { WayNode } from './opl';

interface NodeRun {
  nodeIds: number[];
  coords: Coordinate[];
}

/** A way that leaves the extract and returns must not run straight across the gap. */
export function splitAtMissingNodes(nodes: WayNode[]): NodeRun[] {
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
