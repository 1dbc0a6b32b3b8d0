import type { LaneKind } from '@pedalane/core';

import { classifyLane, isSignedRoute } from './lanes/laneRules';
import { parseWayHeader, type OplWay } from './opl';
import { OPL_FORMAT, streamOsmiumLines } from './osmium';
import { selectByIds, selectByTags, streamMemberWayIds } from './selectObjects';
import type { MergedExtract } from './types';

export interface OsmWay extends Omit<OplWay, 'nodes'> {
  /** For `parseWayNodes`, which is too slow to call for the ways that a stage skips. */
  line: string;
  laneKind?: LaneKind;
}

/** Yields the ways that match one of osmium's `tagFilters`, in the order of their ids. */
export async function* streamWays(
  extract: MergedExtract,
  tagFilters: string[],
): AsyncGenerator<OsmWay> {
  const waysPath = await selectByTags(extract, [...tagFilters, 'r/route=bicycle']);
  const routeWayIds = streamMemberWayIds(extract, waysPath, isSignedRoute);
  const routeWaysPath = await selectByIds(extract, waysPath, routeWayIds);

  // `routeLines` is a subsequence of the ways' lines, so membership needs no set of ids in memory.
  const routeLines = streamWayLines(routeWaysPath, extract.signal);
  try {
    let nextRouteLine = (await routeLines.next()).value;
    for await (const line of streamWayLines(waysPath, extract.signal)) {
      const isRouteMember = line === nextRouteLine;
      if (isRouteMember) nextRouteLine = (await routeLines.next()).value;
      const { id, tags } = parseWayHeader(line);
      yield { id, tags, line, laneKind: classifyLane(tags, isRouteMember) };
    }
  } finally {
    await routeLines.return(undefined);
  }
}

export function streamWayLines(
  filePath: string,
  signal: AbortSignal,
): AsyncGenerator<string, undefined> {
  const format = `${OPL_FORMAT},locations_on_ways=true`;
  return streamOsmiumLines(['cat', filePath, '--object-type', 'way', '-f', format], signal);
}
