import { getCancelSignal, getOneMessage } from 'execa';

import { runCommand } from '../commands/runCommand';
import type { GraphTask } from './buildGraph';
import { buildRoutingGraph } from './routing-graph/buildRoutingGraph';

await runCommand(async () => {
  const { graphDirectory, ...extract } = (await getOneMessage()) as GraphTask;
  // This signal also aborts when the parent is killed, so no Valhalla process outlives an import.
  const signal = await getCancelSignal();
  await buildRoutingGraph({ ...extract, signal }, graphDirectory);
});
