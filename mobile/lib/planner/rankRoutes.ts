import type { LaneSection, RouteOption } from '@pedalane/core';
import minBy from 'lodash/minBy';
import orderBy from 'lodash/orderBy';

import { roundToMinutes } from '@/lib/format/time';
import type { LaneSharesByPolyline } from '@/lib/hooks/useLaneShares';

type RouteBadge = 'mostLanes' | 'fastest';

/** An option with everything that its card shows. */
export interface RankedRoute {
  option: RouteOption;
  /** A whole number. Undefined, as is `sections`, when the lanes failed to load. */
  lanePercent: number | undefined;
  sections: LaneSection[] | undefined;
  /** Over the fastest option. The difference of the rounded durations, so that the cards add up. */
  extraMinutes: number;
  badges: RouteBadge[];
}

/** Sorts by lane share descending, then by duration. A badge needs a difference that the cards show. */
export function rankRoutes(
  options: RouteOption[],
  laneShares: LaneSharesByPolyline | undefined,
): RankedRoute[] {
  const leastMinutes = Math.min(...options.map(({ durationS }) => roundToMinutes(durationS)));
  const unsortedRoutes = options.map((option): RankedRoute => {
    const laneShare = laneShares?.get(option.polyline);
    return {
      option,
      lanePercent: laneShare && Math.round(laneShare.percent),
      sections: laneShare?.sections,
      extraMinutes: roundToMinutes(option.durationS) - leastMinutes,
      badges: [],
    };
  });
  const routes = orderBy(unsortedRoutes, ['lanePercent', 'option.durationS'], ['desc', 'asc']);

  const [first] = routes;
  if (routes.some(({ lanePercent }) => lanePercent !== first?.lanePercent)) {
    first?.badges.push('mostLanes');
  }
  if (routes.some(({ extraMinutes }) => extraMinutes > 0)) {
    minBy(routes, ({ option }) => option.durationS)?.badges.push('fastest');
  }
  return routes;
}
