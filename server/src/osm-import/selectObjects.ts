import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { parseRelation } from './opl';
import { LOCATED_FORMAT, OPL_FORMAT, runOsmium, streamOsmiumLines } from './osmium';
import type { MergedExtract, OsmTags } from './types';

export type Workspace = Pick<MergedExtract, 'temporaryDirectory' | 'signal'>;

export function createTemporaryPath({ temporaryDirectory }: Workspace, extension: string): string {
  return path.join(temporaryDirectory, `${randomUUID()}.${extension}`);
}

/** Writes `lines` to a temporary file, and returns its path. */
export async function writeLines(
  workspace: Workspace,
  extension: string,
  lines: AsyncIterable<string> | Iterable<string>,
): Promise<string> {
  const outputPath = createTemporaryPath(workspace, extension);
  await pipeline(async function* () {
    for await (const line of lines) yield `${line}\n`;
  }, createWriteStream(outputPath));
  return outputPath;
}

/** Runs an osmium command into a temporary PBF file, and returns its path. */
export async function writeOsmiumOutput(
  workspace: Workspace,
  args: string[],
  format: string,
): Promise<string> {
  const outputPath = createTemporaryPath(workspace, 'osm.pbf');
  await runOsmium([...args, '-f', format, '-o', outputPath], workspace.signal);
  return outputPath;
}

/** Writes the objects that match one of osmium's `tagFilters` to a file, and returns its path. */
export function selectByTags(extract: MergedExtract, tagFilters: string[]): Promise<string> {
  // To follow references, osmium allocates a bitmap of all node ids: over 1.5 GB even for one city.
  const args = ['tags-filter', '--omit-referenced', extract.locatedPath, ...tagFilters];
  return writeOsmiumOutput(extract, args, LOCATED_FORMAT);
}

/** Writes the ways of `inputPath` with `wayIds` such as `w7` to a file, and returns its path. */
export async function selectByIds(
  workspace: Workspace,
  inputPath: string,
  wayIds: AsyncIterable<string>,
): Promise<string> {
  const idsPath = await writeLines(workspace, 'txt', wayIds);
  // osmium rejects an empty list of ids, so it also gets `w0`, which no way has.
  return writeOsmiumOutput(
    workspace,
    ['getid', inputPath, 'w0', '--id-file', idsPath],
    LOCATED_FORMAT,
  );
}

/** Yields the ids of the member ways of the relations in `inputPath` that `isIncluded` accepts. */
export async function* streamMemberWayIds(
  { signal }: Workspace,
  inputPath: string,
  isIncluded: (relationTags: OsmTags) => boolean,
): AsyncGenerator<string> {
  const args = ['cat', inputPath, '--object-type', 'relation', '-f', OPL_FORMAT];
  for await (const line of streamOsmiumLines(args, signal)) {
    const { tags, members } = parseRelation(line);
    if (!isIncluded(tags)) continue;
    yield* members.map(({ osmId }) => osmId).filter((osmId) => osmId.startsWith('w'));
  }
}
