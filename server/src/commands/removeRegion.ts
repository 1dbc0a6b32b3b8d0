import { removeRegions } from '../osm-import/removeRegions';
import { createImportOptions, RESTART_NOTICE } from './importOptions';
import { parseArguments } from './parseArguments';
import { OperatorError, runCommand } from './runCommand';

const USAGE = 'Usage: npm run region:remove -- NAME...';

await runCommand(async () => {
  const { positionals: regionNames } = parseArguments(USAGE, {});
  if (regionNames.length === 0) throw new OperatorError(USAGE);

  await removeRegions({ ...createImportOptions(), regionNames });
  console.log(RESTART_NOTICE);
});
