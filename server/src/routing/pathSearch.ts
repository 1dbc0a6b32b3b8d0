import type { RouteRequest, RoutingProfile } from '@pedalane/core';

import { selectPaths, type ProfilePath } from './pathSelection';
import type { RoutingEngine } from './routingEngine';

const LANE_WEIGHTS = { mostLanes: 1, balanced: 0.35, fastest: 0 };
const PROFILES_BY_PRIORITY: RoutingProfile[] = ['mostLanes', 'fastest', 'balanced'];

export async function searchPaths(
  engine: RoutingEngine,
  request: RouteRequest,
): Promise<ProfilePath[]> {
  const profiles = request.routingProfile ? [request.routingProfile] : PROFILES_BY_PRIORITY;
  const results = await Promise.all(
    profiles.map(async (routingProfile) => {
      const paths = await engine.findPaths({
        ...request,
        laneWeight: LANE_WEIGHTS[routingProfile],
      });
      return paths.map((path) => ({ routingProfile, path }));
    }),
  );
  return selectPaths(results.flat());
}
