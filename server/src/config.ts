import { existsSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { OperatorError } from './commands/runCommand';

const commaSeparatedSchema = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));
const feedUrlSchema = z.url({
  protocol: /^https?$/,
  error: 'must be http:// or https:// URLs, comma-separated',
});

export const storageConfigSchema = z.object({
  DATABASE_URL: z
    .string('must be set, for example to postgres://user:password@localhost/pedalane')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATA_DIRECTORY: z
    .string()
    .default('data')
    .transform((directory) => path.resolve(directory)),
});

export const serverConfigSchema = storageConfigSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('must be an integer from 0 to 65535')
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('must be set to the sender of sign-in codes').includes('@'),
  GBFS_FEED_URLS: commaSeparatedSchema.pipe(z.array(feedUrlSchema)).default([]),
  RATE_LIMIT_PER_MINUTE: z.coerce
    .number('must be a positive integer')
    .int()
    .positive()
    .default(1200),
  TRUST_PROXY: z.union(
    [
      z.literal('false').transform(() => false as const),
      commaSeparatedSchema.pipe(
        z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])).min(1),
      ),
    ],
    "must be false, or the reverse proxy's IP addresses or CIDR ranges, comma-separated",
  ),
});

/** Validates `environment` against `schema`. An empty variable counts as unset. */
export function readConfig<Config>(
  schema: z.ZodType<Config>,
  environment: NodeJS.ProcessEnv = loadEnvironment(),
): Config {
  const variables = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
  throw new OperatorError(lines.join('\n'));
}

/** Adds the variables of `.env` in the working directory. A variable that is already set wins. */
function loadEnvironment(): NodeJS.ProcessEnv {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env;
}
