import { readConfig, storageConfigSchema } from '../config';
import type { ImportOptions } from '../osm-import/types';

export const RESTART_NOTICE = 'A running server keeps its routing graph until you restart it.';

/** Returns the options of an import that prints its progress, and that a signal interrupts. */
export function createImportOptions(): ImportOptions {
  const config = readConfig(storageConfigSchema);
  const interruption = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => interruption.abort());
  }
  return {
    databaseUrl: config.DATABASE_URL,
    dataDirectory: config.DATA_DIRECTORY,
    reportProgress: console.log,
    signal: interruption.signal,
  };
}
