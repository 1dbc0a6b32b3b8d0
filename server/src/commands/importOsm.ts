import path from 'node:path';
import { parseArgs } from 'node:util';

import { readConfig, storageConfigSchema } from '../config';
import { importRegion } from '../osm-import/importRegion';
import { OperatorError, runCommand } from './runCommand';

await runCommand(async () => {
  const {
    values,
    positionals: [file],
  } = parseArgs({
    allowPositionals: true,
    options: { region: { type: 'string' }, force: { type: 'boolean' } },
  });
  if (!file) throw new OperatorError('Usage: npm run import:osm -- FILE [--region NAME]');
  const config = readConfig(storageConfigSchema);
  await importRegion({
    databaseUrl: config.DATABASE_URL,
    dataDirectory: config.DATA_DIRECTORY,
    filePath: path.resolve(process.env.INIT_CWD ?? '', file),
    regionName: values.region,
    reportProgress: console.log,
  });
});
