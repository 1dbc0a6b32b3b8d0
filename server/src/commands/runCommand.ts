/** A failure that the operator can correct. Its message names the cause and the remedy. */
export class OperatorError extends Error {}

/** Runs the body of a command-line program. An `OperatorError` prints without a stack trace. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  }
}
