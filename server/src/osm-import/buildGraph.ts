import { execaNode, type ExecaError } from 'execa';

import { OperatorError } from '../commands/runCommand';
import { createDirectory, syncDirectory } from './dataDirectory';
import type { MergedExtract } from './types';

/** Valhalla's log is long, and only its end names the error. */
const MAX_ERROR_LENGTH = 2000;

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
    const output = String(stderr || shortMessage).slice(-MAX_ERROR_LENGTH);
    throw new OperatorError(`Cannot build the routing graph. ${output}`);
  });
  await syncDirectory(graphDirectory);
}
