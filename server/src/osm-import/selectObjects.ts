import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { ExecaError } from 'execa';

import { parseRelation } from './opl';
import { LOCATED_FORMAT, OPL_FORMAT, runOsmium, streamOsmiumLines } from './osmium';
import type { MergedExtract, OsmTags } from './types';

export type Workspace = Pick<MergedExtract, 'temporaryDirectory' | 'signal'>;

// No command here follows references to nodes: for that, osmium allocates a bitmap over the whole
// range of node ids, which takes over 1.5 GB even for one city.

export function createTemporaryPath({ temporaryDirectory }: Workspace, extension: string): string {
  return path.join(temporaryDirectory, `${randomUUID()}.${extension}`);
}

/** Writes the objects that match one of osmium's `tagFilters` to a file, and returns its path. */
export async function selectByTags(extract: MergedExtract, tagFilters: string[]): Promise<string> {
  const outputPath = createTemporaryPath(extract, 'osm.pbf');
  const args = ['tags-filter', '--omit-referenced', extract.locatedPath, ...tagFilters];
  await runOsmium([...args, '-f', LOCATED_FORMAT, '-o', outputPath], extract.signal);
  return outputPath;
}

/** Writes the objects of `inputPath` with `osmIds` such as `w7` to a file, and returns its path. */
export async function selectByIds(
  workspace: Workspace,
  inputPath: string,
  osmIds: AsyncIterable<string>,
): Promise<string> {
  const idsPath = createTemporaryPath(workspace, 'txt');
  await pipeline(async function* () {
    // osmium rejects an empty list. No object has the id 0.
    yield 'n0\n';
    for await (const osmId of osmIds) yield `${osmId}\n`;
  }, createWriteStream(idsPath));

  const outputPath = createTemporaryPath(workspace, 'osm.pbf');
  const args = ['getid', inputPath, '--id-file', idsPath, '-f', LOCATED_FORMAT, '-o', outputPath];
  await runOsmium(args, workspace.signal).catch((error: unknown) => {
    const isIdMissing = error instanceof ExecaError && error.exitCode === 1 && !error.stderr;
    if (!isIdMissing) throw error;
  });
  return outputPath;
}

/** Yields the ids of the member ways of the relations in `inputPath` that `isIncluded` accepts. */
export async function* streamMemberWayIds(
  { signal }: Workspace,
  inputPath: string,
  isIncluded: (relationTags: OsmTags) => boolean,
): AsyncGenerator<string> {
  const args = ['cat', inputPath, '--object-type', 'relation', '-f', OPL_FORMAT];
  for await (const line of streamOsmiumLines(args, signal)) {
    const { tags, wayIds } = parseRelation(line);
    if (isIncluded(tags)) yield* wayIds;
  }
}
