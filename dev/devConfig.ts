import path from 'node:path';

import { readConfig } from '@pedalane/server/config';
import { z } from 'zod';

/** Fixed, so that DATA_DIRECTORY can never point development at a production directory. */
export const DEV_DATA_DIRECTORY = path.join(import.meta.dirname, '.data');

const devEnvironmentSchema = z.object({
  DEV_PORT: z.coerce.number().int().min(1024).max(65_532).default(8081),
  DEV_DATABASE: z
    .string()
    .regex(/^pedalane_dev\w{0,40}$/, 'must be pedalane_dev, followed by letters, digits or "_"')
    .default('pedalane_dev'),
});

export type DevPorts = Record<'metro' | 'preview' | 'api' | 'standIn', number>;

export function readDevConfig(environment: NodeJS.ProcessEnv = process.env): {
  databaseName: string;
  ports: DevPorts;
} {
  const { DEV_PORT: port, DEV_DATABASE: databaseName } = readConfig(
    devEnvironmentSchema,
    environment,
  );
  return {
    databaseName,
    ports: { metro: port, preview: port + 1, api: port + 2, standIn: port + 3 },
  };
}
