import path from 'node:path';
import { parseArgs, type ParseArgsConfig } from 'node:util';

import { OperatorError } from './runCommand';

/** Parses the command line. An unknown or incomplete option throws an error that shows `usage`. */
export function parseArguments<const Options extends ParseArgsConfig['options']>(
  usage: string,
  options: Options,
): ReturnType<typeof parseArgs<{ options: Options; allowPositionals: true }>> {
  try {
    return parseArgs({ options, allowPositionals: true });
  } catch (error) {
    throw new OperatorError(`${(error as Error).message}\n${usage}`);
  }
}

/** npm runs a script in the repository's root, and keeps the caller's directory in INIT_CWD. */
export function resolvePathArgument(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}
