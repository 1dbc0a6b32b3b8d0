import { readFile } from 'node:fs/promises';

import { OperatorError } from '@pedalane/server/commands/runCommand';
import { z } from 'zod';

const MAX_REPORTED_ISSUE_COUNT = 3;

/** Reads UTF-8, with or without a byte order mark. */
export async function readText(filePath: string): Promise<string> {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath));
  } catch (error) {
    throw new OperatorError(`Cannot read ${filePath}: ${(error as Error).message}`);
  }
}

export function parseJson<Value>(
  text: string,
  schema: z.ZodType<Value>,
  errorPrefix: string,
): Value {
  try {
    return schema.parse(JSON.parse(text, reviveNumber));
  } catch (error) {
    throw new OperatorError(`${errorPrefix}: ${describeError(error as Error)}`);
  }
}

/** A converter from CSV or GPX writes numbers as text. */
function reviveNumber(_key: string, value: unknown): unknown {
  return typeof value === 'string' && z.regexes.number.test(value) ? Number(value) : value;
}

function describeError(error: Error): string {
  if (!(error instanceof z.ZodError)) return error.message;
  return error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => `${path.join('.') || 'value'}: ${message}`)
    .join('; ');
}
