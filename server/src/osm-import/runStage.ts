import type { ImportSession } from './importSession';

const PROGRESS_INTERVAL_MS = 15_000;

/** Runs `stage` and reports its progress. A numeric result is reported as its row count. */
export async function runStage<Result>(
  { reportProgress, signal }: ImportSession,
  title: string,
  stage: () => Promise<Result>,
): Promise<Result> {
  signal.throwIfAborted();
  const startMs = performance.now();

  function reportStatus(status: string): void {
    const elapsedS = (performance.now() - startMs) / 1000;
    reportProgress(`${title}: ${status} after ${elapsedS.toFixed(1)} s`);
  }

  reportProgress(`${title}: started`);
  const timer = setInterval(() => reportStatus('still running'), PROGRESS_INTERVAL_MS);
  const result = await stage().finally(() => clearInterval(timer));
  reportStatus(typeof result === 'number' ? `${result.toLocaleString('en')} rows` : 'finished');
  return result;
}
