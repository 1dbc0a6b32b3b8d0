import { execaNode, type ExecaError } from 'execa';

import { OperatorError } from '../commands/runCommand';
import { createDirectory, syncDirectory } from './dataDirectory';
import type { MergedExtract } from './types';

export interface GraphTask extends Omit<MergedExtract, 'signal'> {
  graphDirectory: string;
}

/** Uses a process of its own, because rewriting tags would take the thread from the other stages. */
export async function buildGraph(
  { signal, ...extract }: MergedExtract,
  graphDirectory: string,
): Promise<void> {
  await createDirectory(graphDirectory);
  await execaNode('graphSubprocess.ts', {
    cwd: import.meta.dirname,
    nodeOptions: ['--import', 'tsx'],
    ipcInput: { ...extract, graphDirectory } satisfies GraphTask,
    cancelSignal: signal,
    gracefulCancel: true,
  }).catch(({ stderr, shortMessage }: ExecaError) => {
    throw new OperatorError(`Cannot build the routing graph. ${String(stderr || shortMessage)}`);
  });
  await syncDirectory(graphDirectory);
}
