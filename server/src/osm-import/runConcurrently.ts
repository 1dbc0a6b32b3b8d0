export type Task = (signal: AbortSignal) => Promise<void>;

/**
 * Runs `tasks` at the same time. The first failure aborts the signal of the others, and is thrown
 * after all have ended, so that no task outlives its transaction.
 */
export async function runConcurrently(parentSignal: AbortSignal, tasks: Task[]): Promise<void> {
  const failure = new AbortController();
  const signal = AbortSignal.any([parentSignal, failure.signal]);
  await Promise.all(
    tasks.map((runTask) => runTask(signal).catch((error: unknown) => failure.abort(error))),
  );
  signal.throwIfAborted();
}
