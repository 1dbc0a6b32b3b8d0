import { importRegion } from '../osm-import/importRegion';
import { createImportOptions, RESTART_NOTICE } from './importOptions';
import { parseArguments, resolvePathArgument } from './parseArguments';
import { OperatorError, runCommand } from './runCommand';

const USAGE = 'Usage: npm run import:osm -- FILE [--region NAME] [--force]';

await runCommand(async () => {
  const { values, positionals } = parseArguments(USAGE, {
    region: { type: 'string' },
    force: { type: 'boolean' },
  });
  const [file] = positionals;
  if (!file || positionals.length > 1) throw new OperatorError(USAGE);

  const outcome = await importRegion({
    ...createImportOptions(),
    filePath: resolvePathArgument(file),
    regionName: values.region,
    force: values.force,
  });
  if (outcome === 'imported') console.log(RESTART_NOTICE);
});
