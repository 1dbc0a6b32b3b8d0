import type { MergedExtract } from '../types';

export async function buildRoutingGraph(
  _extract: MergedExtract,
  _graphDirectory: string,
): Promise<void> {}
