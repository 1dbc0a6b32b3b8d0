import { LOCATED_FORMAT, TEMPORARY_FORMAT } from './osmium';
import { streamResolvedConflicts } from './resolveConflicts';
import { writeLines, writeOsmiumOutput, type Workspace } from './selectObjects';
import type { MergedExtract } from './types';

/** Merges sorted extracts without metadata. Where they differ, the earlier path wins. */
export async function mergeExtracts(
  workspace: Workspace,
  extractPaths: string[],
): Promise<MergedExtract> {
  const { temporaryDirectory, signal } = workspace;
  const path = await mergeFiles(workspace, extractPaths);
  const args = ['add-locations-to-ways', '--ignore-missing-nodes', path];
  const locatedPath = await writeOsmiumOutput(workspace, args, LOCATED_FORMAT);
  return { path, locatedPath, temporaryDirectory, signal };
}

async function mergeFiles(workspace: Workspace, paths: string[]): Promise<string> {
  if (paths.length <= 1) return paths[0] ?? writeLines(workspace, 'opl', []);

  const middleIndex = Math.floor(paths.length / 2);
  const newerPath = await mergeFiles(workspace, paths.slice(0, middleIndex));
  const olderPath = await mergeFiles(workspace, paths.slice(middleIndex));

  // `osmium merge` keeps an arbitrary copy of an object that differs. Each copy has version 0, so
  // a resolution with version 1 replaces it when `time-filter` keeps the highest version.
  const resolutions = streamResolvedConflicts(workspace, newerPath, olderPath);
  const resolutionsPath = await writeLines(workspace, 'opl', addVersion(resolutions));
  const mergeArgs = ['merge', '--with-history', newerPath, olderPath, resolutionsPath];
  const historyPath = await writeOsmiumOutput(
    workspace,
    mergeArgs,
    `${TEMPORARY_FORMAT},add_metadata=version`,
  );
  return writeOsmiumOutput(workspace, ['time-filter', historyPath], TEMPORARY_FORMAT);
}

async function* addVersion(lines: AsyncIterable<string>): AsyncGenerator<string> {
  for await (const line of lines) yield `${line} v1`;
}
