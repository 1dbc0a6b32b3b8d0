import { writeFile } from 'node:fs/promises';

import { LOCATED_FORMAT, runOsmium, TEMPORARY_FORMAT } from './osmium';
import { createTemporaryPath, type Workspace } from './selectObjects';
import type { MergedExtract } from './types';

export async function mergeExtracts(
  workspace: Workspace,
  extractPaths: string[],
): Promise<MergedExtract> {
  const { temporaryDirectory, signal } = workspace;
  const emptyPath = createTemporaryPath(workspace, 'opl');
  await writeFile(emptyPath, '');
  const path = createTemporaryPath(workspace, 'osm.pbf');
  await runOsmium(
    ['merge', emptyPath, ...extractPaths, '-f', TEMPORARY_FORMAT, '-o', path],
    signal,
  );
  const locatedPath = createTemporaryPath(workspace, 'osm.pbf');
  await runOsmium(
    [
      'add-locations-to-ways',
      '--ignore-missing-nodes',
      path,
      '-f',
      LOCATED_FORMAT,
      '-o',
      locatedPath,
    ],
    signal,
  );
  return { path, locatedPath, temporaryDirectory, signal };
}
