import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { createLaneIndex, type LaneSegment } from '@pedalane/core';

import { OperatorError } from '../../commands/runCommand';
import { runOsmium, TEMPORARY_FORMAT } from '../osmium';
import { createTemporaryPath, selectByTags } from '../selectObjects';
import { streamFeatures } from '../streamFeatures';
import type { MergedExtract } from '../types';
import { findAdjacentStreetNames } from './adjacentStreetNames';
import {
  createNodeTags,
  createWayTags,
  isUnnamedPath,
  type GraphTags,
  type WaySurroundings,
} from './graphTags';
import { streamGraphWays, type GraphWay } from './graphWays';

/** Selects every node with a tag by which Valhalla would restrict or delay a bicycle. */
const REWRITTEN_NODE_FILTER = 'n/barrier,highway,crossing,access,vehicle,bicycle';

/**
 * Writes the copy of `extract` that Valhalla reads, and returns its path. The copy holds the ways
 * that a cyclist may use, with rewritten tags, and the turn restrictions.
 */
export async function prepareGraphInput(extract: MergedExtract): Promise<string> {
  const rewrittenPath = createTemporaryPath(extract, 'opl');
  await pipeline(async function* () {
    yield* formatNodes(extract);
    yield* formatWays(extract, await readSurroundings(extract));
  }, createWriteStream(rewrittenPath));

  const nodesPath = await transform(extract, ['cat', extract.path, '--object-type', 'node']);
  const otherNodesPath = await transform(extract, [
    ...['tags-filter', '--omit-referenced', '--invert-match'],
    ...[nodesPath, REWRITTEN_NODE_FILTER],
  ]);
  const restrictionsPath = await selectByTags(extract, ['r/type=restriction']);
  const inputPaths = [otherNodesPath, rewrittenPath, restrictionsPath];
  const mergedPath = await transform(extract, ['merge', ...inputPaths]);
  // Valhalla rejects the negative ids that an editor gives to new objects.
  return transform(extract, ['renumber', mergedPath]);
}

async function transform(extract: MergedExtract, osmiumArgs: string[]): Promise<string> {
  const outputPath = createTemporaryPath(extract, 'osm.pbf');
  await runOsmium([...osmiumArgs, '-f', TEMPORARY_FORMAT, '-o', outputPath], extract.signal);
  return outputPath;
}

async function readSurroundings(extract: MergedExtract): Promise<WaySurroundings> {
  const lanes: Pick<LaneSegment, 'kind' | 'coords'>[] = [];
  const unnamedPaths: Pick<GraphWay, 'id' | 'coords'>[] = [];
  for await (const { id, tags, coords, laneKind } of streamGraphWays(extract)) {
    if (laneKind) lanes.push({ kind: laneKind, coords });
    if (isUnnamedPath(tags)) unnamedPaths.push({ id, coords });
  }
  return {
    laneIndex: createLaneIndex(lanes),
    adjacentStreetNames: await findAdjacentStreetNames(unnamedPaths, streamGraphWays(extract)),
  };
}

async function* formatNodes(extract: MergedExtract): AsyncGenerator<string> {
  for await (const { osmId, tags, geometry } of streamFeatures(extract, [REWRITTEN_NODE_FILTER])) {
    if (geometry.type !== 'Point') continue;
    const [lng, lat] = geometry.coordinates;
    yield `${osmId} T${formatTags(createNodeTags(tags))} x${lng} y${lat}\n`;
  }
}

async function* formatWays(
  extract: MergedExtract,
  surroundings: WaySurroundings,
): AsyncGenerator<string> {
  // The later parts of a split way need ids of their own, and ids must ascend.
  const laterParts: string[] = [];
  let lastId: number | undefined;
  for await (const way of streamGraphWays(extract)) {
    const tags = createWayTags(way, surroundings);
    if (!tags) continue;
    const fields = `T${formatTags(tags)} Nn${way.nodeIds.join(',n')}`;
    if (way.id === lastId) laterParts.push(fields);
    else yield `w${way.id} ${fields}\n`;
    lastId = way.id;
  }
  if (lastId === undefined)
    throw new OperatorError('The extract has no way that is open to bicycles.');
  const firstFreeId = Math.max(lastId, 0) + 1;
  yield* laterParts.map((fields, index) => `w${firstFreeId + index} ${fields}\n`);
}

function formatTags(tags: GraphTags): string {
  return Object.entries(tags)
    .flatMap(([key, value]) => (value === undefined ? [] : `${key}=${escapeOplText(value)}`))
    .join();
}

function escapeOplText(text: string): string {
  return text.replace(/[\s,=@%]/g, (character) => `%${character.charCodeAt(0).toString(16)}%`);
}
