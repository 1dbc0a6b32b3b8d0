import type { ImportSession } from './importSession';

/** Reports the start and the end of `stage`. A numeric result is reported as its row count. */
export async function runStage<Result>(
  { reportProgress, signal }: Pick<ImportSession, 'reportProgress' | 'signal'>,
  title: string,
  stage: () => Promise<Result>,
): Promise<Result> {
  signal.throwIfAborted();
  reportProgress(`${title}: started`);
  const startMs = performance.now();
  const result = await stage();
  const durationS = (performance.now() - startMs) / 1000;
  const summary = typeof result === 'number' ? `${result.toLocaleString('en')} rows` : 'finished';
  reportProgress(`${title}: ${summary} in ${durationS.toFixed(1)} s`);
  return result;
}
