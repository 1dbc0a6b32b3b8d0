import { computeLaneShare, createLaneIndex, type RoutingProfile } from '@pedalane/core';
import sortBy from 'lodash/sortBy.js';
import sortedUniqBy from 'lodash/sortedUniqBy.js';

import type { Path } from './types';

const MAX_OVERLAP_PERCENT = 85;

export interface ProfilePath {
  routingProfile: RoutingProfile;
  path: Path;
}

/** Chooses up to three of `paths`, which ascend in lane weight, and one for each corridor. */
export function selectPaths(paths: Path[]): ProfilePath[] {
  const mostLanes = paths.at(-1);
  if (!mostLanes) return [];
  const selection: ProfilePath[] = [{ routingProfile: 'mostLanes', path: mostLanes }];

  // A path with fewer lanes is a choice only if it saves time.
  const fasterPaths = paths.filter(({ durationS }) => durationS < mostLanes.durationS);
  // Several lane weights often give the same path.
  const distinctPaths = sortedUniqBy(sortBy(fasterPaths, 'durationS'), 'durationS');
  const [fastest, ...middlePaths] = distinctPaths.filter(
    (path) => !sharesCorridor(path, mostLanes),
  );
  if (!fastest) return selection;

  const balanced = middlePaths.find((path) => !sharesCorridor(path, fastest));
  if (balanced) selection.push({ routingProfile: 'balanced', path: balanced });
  return [...selection, { routingProfile: 'fastest', path: fastest }];
}

/** Chooses the one of `paths`, which ascend in lane weight, that suits `routingProfile` best. */
export function selectProfilePath(paths: Path[], routingProfile: RoutingProfile): ProfilePath[] {
  const [fastest, balanced = fastest] = paths;
  const path = { fastest, balanced, mostLanes: paths.at(-1) }[routingProfile];
  return path ? [{ routingProfile, path }] : [];
}

/** Uses the matching rule of lane share, so a street and the path beside it are one corridor. */
function sharesCorridor(first: Path, second: Path): boolean {
  const [shorter, longer] = first.distanceM < second.distanceM ? [first, second] : [second, first];
  const corridor = createLaneIndex([{ kind: 'path', coords: longer.coords }]);
  return computeLaneShare(shorter.line, corridor).percent > MAX_OVERLAP_PERCENT;
}
