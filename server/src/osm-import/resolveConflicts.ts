import differenceBy from 'lodash/differenceBy.js';

import {
  parseRelation,
  parseWay,
  replaceReferences,
  type RelationMember,
  type WayNode,
} from './opl';
import { OPL_FORMAT, streamOsmiumLines, TEMPORARY_FORMAT } from './osmium';
import { selectByIds, writeLines, writeOsmiumOutput, type Workspace } from './selectObjects';
import { streamWayLines } from './streamWays';

// Some providers cut a way or a relation down to what lies inside the extract. The newer copy alone
// would then cut the roads and signed routes of the older region at the newer one's border. So a
// reference that only the older copy has is restored, if the newer extract lacks its target too.

/** In osmium 1.19, `diff` writes these fields whatever the output format says. */
const EMPTY_METADATA = ' v0 dV c0 t i0 u';

interface ExtractPair {
  workspace: Workspace;
  newerPath: string;
  olderPath: string;
}

type Conflict = [newerLine: string, olderLine: string];

/** Yields one OPL line, in file order, for each object that differs between the two extracts. */
export async function* streamResolvedConflicts(
  workspace: Workspace,
  newerPath: string,
  olderPath: string,
): AsyncGenerator<string> {
  const pair = { workspace, newerPath, olderPath };
  for await (const [newerLine] of streamConflicts(pair, 'node')) yield newerLine;
  yield* resolveWays(pair);
  yield* resolveRelations(pair);
}

async function* resolveWays(pair: ExtractPair): AsyncGenerator<string> {
  const { workspace, newerPath } = pair;
  const conflictsPath = await writeLines(
    workspace,
    'opl',
    flattenConflicts(streamConflicts(pair, 'way')),
  );
  const nodesPath = await writeOsmiumOutput(
    workspace,
    ['cat', newerPath, '--object-type', 'node'],
    TEMPORARY_FORMAT,
  );
  // In these lines, a node has a position exactly if the newer extract holds it.
  const args = ['add-locations-to-ways', '--ignore-missing-nodes', nodesPath, conflictsPath];
  const lines = streamOsmiumLines([...args, '-f', OPL_FORMAT], workspace.signal);

  for await (const [newerLine, olderLine] of pairLines(lines)) {
    const nodes = restoreCutNodes(parseWay(newerLine).nodes, parseWay(olderLine).nodes);
    yield replaceReferences(
      newerLine,
      nodes.map(({ id }) => `n${id}`),
    );
  }
}

/** Fills the gaps before, between and after `newerNodes` from `olderNodes`. */
function restoreCutNodes(newerNodes: WayNode[], olderNodes: WayNode[]): WayNode[] {
  const olderIds = olderNodes.map(({ id }) => id);

  /** Returns the older nodes between two nodes. An absent argument is that end of the way. */
  function findGapNodes(previous?: WayNode, next?: WayNode): WayNode[] {
    if (previous && !olderIds.includes(previous.id)) return [];
    // A closed way has its last node at the start too.
    if (previous && !next) return olderNodes.slice(olderIds.lastIndexOf(previous.id) + 1);
    const startIndex = previous ? olderIds.indexOf(previous.id) + 1 : 0;
    const endIndex = next ? olderIds.indexOf(next.id, startIndex) : olderIds.length;
    return endIndex === -1 ? [] : olderNodes.slice(startIndex, endIndex);
  }

  function findCutNodes(previous?: WayNode, next?: WayNode): WayNode[] {
    const gapNodes = findGapNodes(previous, next);
    const isRemovedByEdit = gapNodes.some(({ position }) => position);
    return isRemovedByEdit ? [] : gapNodes;
  }

  return [
    ...findCutNodes(undefined, newerNodes[0]),
    ...newerNodes.flatMap((node, index) => [node, ...findCutNodes(node, newerNodes[index + 1])]),
  ];
}

async function* resolveRelations(pair: ExtractPair): AsyncGenerator<string> {
  const removedWayIds = await findRemovedMemberIds(pair);
  for await (const conflict of streamConflicts(pair, 'relation')) {
    const [newerLine] = conflict;
    const { tags, members } = parseRelation(newerLine);
    // A turn restriction has a fixed set of roles, so an old member would corrupt it.
    const cutMembers =
      tags.type === 'restriction'
        ? []
        : findDroppedWays(conflict).filter(({ osmId }) => !removedWayIds.has(osmId));
    yield replaceReferences(
      newerLine,
      [...members, ...cutMembers].map(({ osmId, role }) => `${osmId}@${role}`),
    );
  }
}

/** Returns the ways that left a relation by an edit: the newer extract still holds them. */
async function findRemovedMemberIds(pair: ExtractPair): Promise<Set<string>> {
  async function* streamDroppedIds(): AsyncGenerator<string> {
    for await (const conflict of streamConflicts(pair, 'relation')) {
      yield* findDroppedWays(conflict).map(({ osmId }) => osmId);
    }
  }

  const { workspace, newerPath } = pair;
  const waysPath = await selectByIds(workspace, newerPath, streamDroppedIds());
  const osmIds = new Set<string>();
  for await (const line of streamWayLines(waysPath, workspace.signal)) {
    osmIds.add(`w${parseWay(line).id}`);
  }
  return osmIds;
}

function findDroppedWays([newerLine, olderLine]: Conflict): RelationMember[] {
  const droppedMembers = differenceBy(
    parseRelation(olderLine).members,
    parseRelation(newerLine).members,
    'osmId',
  );
  return droppedMembers.filter(({ osmId }) => osmId.startsWith('w'));
}

function streamConflicts(
  { workspace, newerPath, olderPath }: ExtractPair,
  objectType: 'node' | 'way' | 'relation',
): AsyncGenerator<Conflict> {
  const args = ['diff', '--suppress-common', '--object-type', objectType, newerPath, olderPath];
  return pairLines(streamOsmiumLines([...args, '-f', OPL_FORMAT], workspace.signal));
}

/** Yields consecutive lines with the same OSM id, without the sign that `osmium diff` adds. */
async function* pairLines(lines: AsyncIterable<string>): AsyncGenerator<Conflict> {
  let previousLine = '';
  for await (const signedLine of lines) {
    const line = signedLine.replace(/^[-+]/, '').replace(EMPTY_METADATA, '');
    if (previousLine.startsWith(line.slice(0, line.indexOf(' ') + 1))) yield [previousLine, line];
    previousLine = line;
  }
}

async function* flattenConflicts(conflicts: AsyncIterable<Conflict>): AsyncGenerator<string> {
  for await (const conflict of conflicts) yield* conflict;
}
