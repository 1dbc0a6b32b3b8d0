import { createValhallaConfig } from '../../routing/valhallaConfig';
import type { MergedExtract } from '../types';
import { buildTiles } from './buildTiles';
import { prepareGraphInput } from './prepareGraphInput';

export async function buildRoutingGraph(
  extract: MergedExtract,
  graphDirectory: string,
): Promise<void> {
  const inputPath = await prepareGraphInput(extract);
  await buildTiles(inputPath, createValhallaConfig(graphDirectory), extract.signal);
}
