import { OperatorError } from '../../commands/runCommand';
import { TEMPORARY_FORMAT } from '../osmium';
import { selectByTags, writeLines, writeOsmiumOutput } from '../selectObjects';
import { streamFeatures } from '../streamFeatures';
import type { MergedExtract } from '../types';
import { createNodeTags, createWayTags, type GraphTags } from './graphTags';
import { streamGraphWays } from './graphWays';
import { readSurroundings } from './waySurroundings';

/** Selects the nodes with a tag by which Valhalla would stop a bicycle. */
const ACCESS_NODE_FILTER = 'n/barrier,access,vehicle,bicycle';

/**
 * Writes the copy of `extract` that Valhalla reads, and returns its path. The copy holds the ways
 * that a cyclist may use, with rewritten tags, and the turn restrictions.
 */
export async function prepareGraphInput(extract: MergedExtract): Promise<string> {
  const partPaths = await Promise.all([
    writeNodes(extract),
    writeLines(extract, 'opl', formatWays(extract)),
    selectByTags(extract, ['r/type=restriction']),
  ]);
  const joinedPath = await writeOsmiumOutput(extract, ['cat', ...partPaths], TEMPORARY_FORMAT);
  // Valhalla rejects the negative ids that an editor gives to new objects.
  return writeOsmiumOutput(extract, ['renumber', joinedPath], TEMPORARY_FORMAT);
}

async function writeNodes(extract: MergedExtract): Promise<string> {
  const selectArgs = ['cat', extract.path, '--object-type', 'node'];
  const nodesPath = await writeOsmiumOutput(extract, selectArgs, TEMPORARY_FORMAT);
  const changesPath = await writeLines(extract, 'opl', formatAccessNodes(extract));
  return writeOsmiumOutput(extract, ['apply-changes', nodesPath, changesPath], TEMPORARY_FORMAT);
}

async function* formatAccessNodes(extract: MergedExtract): AsyncGenerator<string> {
  for await (const { osmId, tags, geometry } of streamFeatures(extract, [ACCESS_NODE_FILTER])) {
    if (geometry.type !== 'Point') continue;
    const [lng, lat] = geometry.coordinates;
    // Version 1 replaces the extract's copy, which has version 0.
    yield `${osmId} v1 T${formatTags(createNodeTags(tags))} x${lng} y${lat}`;
  }
}

async function* formatWays(extract: MergedExtract): AsyncGenerator<string> {
  const surroundings = await readSurroundings(extract);
  // The later parts of a split way need ids of their own, and ids must ascend.
  const laterParts: string[] = [];
  let lastId: number | undefined;
  for await (const way of streamGraphWays(extract, ['w/highway', 'w/route=ferry'])) {
    const tags = createWayTags(way, surroundings);
    if (!tags) continue;
    const fields = `T${formatTags(tags)} Nn${way.nodeIds.join(',n')}`;
    if (way.id === lastId) laterParts.push(fields);
    else yield `w${way.id} ${fields}`;
    lastId = way.id;
  }
  if (lastId === undefined)
    throw new OperatorError('The extract has no way that is open to bicycles.');
  const firstFreeId = Math.max(lastId, 0) + 1;
  yield* laterParts.map((fields, index) => `w${firstFreeId + index} ${fields}`);
}

function formatTags(tags: GraphTags): string {
  const pairs: string[] = [];
  for (const [key, value] of Object.entries(tags))
    if (value !== undefined) pairs.push(`${key}=${escapeOplText(value)}`);
  return pairs.join();
}

function escapeOplText(text: string): string {
  return text.replace(/[\s,=@%]/g, (character) => `%${character.charCodeAt(0).toString(16)}%`);
}
