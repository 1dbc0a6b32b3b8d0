import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { resolvePathArgument } from '@pedalane/server/commands/parseArguments';
import { OperatorError, runCommand } from '@pedalane/server/commands/runCommand';

import { checkRecording } from '../replay/checkRecording';
import { readFixes } from '../replay/readFixes';

await runCommand(async () => {
  const [directoryArgument, ...extraArguments] = process.argv.slice(2);
  if (!directoryArgument || extraArguments.length > 0)
    throw new OperatorError('Usage: npm run replay:check -- DIRECTORY');
  const directory = resolvePathArgument(directoryArgument);
  const allNames = await readdir(directory).catch((error: Error) => {
    throw new OperatorError(`Cannot read ${directory}: ${error.message}`);
  });
  const fileNames = allNames.filter((name) => name.endsWith('.jsonl'));
  if (fileNames.length === 0) throw new OperatorError(`${directory} holds no .jsonl recording`);

  for (const fileName of fileNames) {
    const { warningCount, arrivalCount } = checkRecording(
      await readFixes(path.join(directory, fileName)),
    );
    const hasPassed = warningCount === 0 && arrivalCount === 1;
    console.log(
      `${hasPassed ? 'PASS' : 'FAIL'} ${fileName}: warnings ${warningCount}, arrivals ${arrivalCount}`,
    );
    if (!hasPassed) process.exitCode = 1;
  }
});
