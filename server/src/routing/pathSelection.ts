import { computeLaneShare, createLaneIndex, type RoutingProfile } from '@pedalane/core';

import type { Path } from './types';

const MAX_DETOUR_RATIO = 1.295;
const MAX_OVERLAP_PERCENT = 85;

export interface ProfilePath {
  routingProfile: RoutingProfile;
  path: Path;
}

/** Drops detours, and each candidate that shares its corridor with an earlier one. */
export function selectPaths(candidates: ProfilePath[]): ProfilePath[] {
  const minLengthM = Math.min(...candidates.map(({ path }) => path.line.lengthM));
  const selection: ProfilePath[] = [];
  for (const candidate of candidates) {
    const isDetour = candidate.path.line.lengthM > MAX_DETOUR_RATIO * minLengthM;
    if (!isDetour && !selection.some(({ path }) => sharesCorridor(path, candidate.path)))
      selection.push(candidate);
  }
  return selection;
}

export function sharesCorridor(first: Path, second: Path): boolean {
  const [shorter, longer] =
    first.line.lengthM < second.line.lengthM ? [first, second] : [second, first];
  const corridor = createLaneIndex([{ kind: 'path', coords: longer.coords }]);
  return computeLaneShare(shorter.line, corridor).percent > MAX_OVERLAP_PERCENT;
}
