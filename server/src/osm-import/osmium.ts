import { execa, type ExecaError } from 'execa';

import { OperatorError } from '../commands/runCommand';

/** For temporary files, where compression costs more time than it saves. */
export const TEMPORARY_FORMAT = 'pbf,add_metadata=false,pbf_compression=none';
export const LOCATED_FORMAT = `${TEMPORARY_FORMAT},locations_on_ways=true`;
export const OPL_FORMAT = 'opl,add_metadata=false';

/** Runs osmium to its end, and returns its standard output. */
export async function runOsmium(args: string[], signal: AbortSignal): Promise<string> {
  const { stdout } = await execa('osmium', args, { cancelSignal: signal }).catch(
    (error: ExecaError) => {
      throwIfFailure(error);
      return { stdout: '' };
    },
  );
  return stdout;
}

/** Yields osmium's standard output by line. osmium pauses while the consumer is behind. */
export async function* streamOsmiumLines(
  args: string[],
  signal: AbortSignal,
): AsyncGenerator<string, undefined> {
  const subprocess = execa('osmium', args, { cancelSignal: signal, buffer: { stdout: false } });
  // The result is awaited after the output, and must not be an unhandled rejection until then.
  subprocess.catch(() => {});
  let partialLine = '';
  try {
    for await (const chunk of subprocess.stdout.setEncoding('utf8')) {
      const lines = `${partialLine}${chunk}`.split('\n');
      partialLine = lines.pop() ?? '';
      for (const line of lines) yield line;
    }
    await subprocess.catch(throwIfFailure);
  } finally {
    subprocess.kill();
  }
}

function throwIfFailure(error: ExecaError & Error): void {
  if (error.code === 'ENOENT') {
    throw new OperatorError(
      'Cannot find osmium. Install it (Debian: apt install osmium-tool; macOS: brew install osmium-tool).',
    );
  }
  // `getid` exits with 1 and no message when an id is absent, as `diff` does when files differ.
  if (error.exitCode !== 1 || error.stderr) throw error;
}
