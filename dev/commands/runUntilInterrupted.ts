import { runCommand } from '@pedalane/server/commands/runCommand';

/** Runs `command` with a signal that Ctrl-C or a termination request aborts. */
export async function runUntilInterrupted(
  command: (signal: AbortSignal) => Promise<void>,
): Promise<void> {
  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => controller.abort());
  }
  await runCommand(() =>
    command(controller.signal).catch((error: unknown) => {
      if (!controller.signal.aborted) throw error;
    }),
  );
  // An interrupted start-up leaves connections open.
  process.exit();
}
