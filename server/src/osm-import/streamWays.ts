import type { LaneKind } from '@pedalane/core';

import { classifyLane, isSignedRoute } from './lanes/laneRules';
import { parseWay, type OplWay } from './opl';
import { OPL_FORMAT, streamOsmiumLines } from './osmium';
import { selectByIds, selectByTags, streamMemberWayIds } from './selectObjects';
import type { MergedExtract } from './types';

export interface OsmWay extends OplWay {
  laneKind?: LaneKind;
}

/** Yields the ways that match one of osmium's `tagFilters`, in the order of their ids. */
export async function* streamWays(
  extract: MergedExtract,
  tagFilters: string[],
): AsyncGenerator<OsmWay> {
  const waysPath = await selectByTags(extract, [...tagFilters, 'r/route=bicycle']);
  const routeWayIds = streamMemberWayIds(extract, waysPath, isSignedRoute);
  const routeWays = readWays(await selectByIds(extract, waysPath, routeWayIds), extract.signal);

  // `routeWays` is a subsequence of the ways, so membership needs no set of ids in memory.
  try {
    let nextRouteWay = (await routeWays.next()).value;
    for await (const { id, tags, nodes } of readWays(waysPath, extract.signal)) {
      const isRouteMember = id === nextRouteWay?.id;
      if (isRouteMember) nextRouteWay = (await routeWays.next()).value;
      yield { id, tags, nodes, laneKind: classifyLane(tags, isRouteMember) };
    }
  } finally {
    await routeWays.return(undefined);
  }
}

async function* readWays(filePath: string, signal: AbortSignal): AsyncGenerator<OplWay, undefined> {
  const format = `${OPL_FORMAT},locations_on_ways=true`;
  const args = ['cat', filePath, '--object-type', 'way', '-f', format];
  for await (const line of streamOsmiumLines(args, signal)) yield parseWay(line);
}
