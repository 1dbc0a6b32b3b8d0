import {
  computeLaneShare,
  interpolatePosition,
  measureLine,
  type LaneIndex,
  type MeasuredLine,
} from '@pedalane/core';

import { COST_CLASS_TAGS, type CostClass } from '../../routing/costModel';
import { findDrivingSide } from '../../routing/drivingSide';
import { GENERIC_NAMES } from '../../routing/wayNames';
import type { OsmTags } from '../types';
import { getTravelDirection, getTravelMode, isBlockedNode } from './bicycleAccess';
import type { GraphWay } from './graphWays';
import { isMainRoad, isPath, isRoundabout } from './highwayTypes';
import type { WaySurroundings } from './waySurroundings';

/** A tag whose value is undefined is omitted. */
export type GraphTags = Partial<OsmTags>;

const ONEWAY_VALUES = { forward: 'yes', backward: '-1', both: undefined };
const ROUGH_SURFACE_PATTERN = /cobblestone|^(gravel|pebblestone|unpaved|grass_paver)$/;
const LOOSE_SURFACE_PATTERN = /^(dirt|earth|ground|grass|mud|sand|rock|woodchips)$/;
const MIN_BESIDE_LANE_PERCENT = 85;
const MIN_PARTLY_BESIDE_LANE_PERCENT = 40;
/** A shorter way stays nameless, so that a step onto it names the street to which it leads. */
const MIN_GENERIC_NAME_LENGTH_M = 40;

/** Returns the tags from which Valhalla builds `way`, or undefined if it is closed to bicycles. */
export function createWayTags(way: GraphWay, surroundings: WaySurroundings): GraphTags | undefined {
  const { tags } = way;
  const travelMode = getTravelMode(tags);
  if (!travelMode) return undefined;
  const direction = getTravelDirection(tags);
  const line = measureLine(way.coords);
  if (!direction || line.lengthM === 0) return undefined;

  const oneway = ONEWAY_VALUES[direction];
  const name = chooseName(way, line, surroundings);
  switch (travelMode) {
    case 'ferry':
      return { route: 'ferry', name, duration: tags.duration, oneway };
    case 'stairs':
      return { highway: 'steps', bicycle: 'yes' };
    case 'dismount':
      return { ...COST_CLASS_TAGS.dismount, name };
    case 'ride':
      return {
        name,
        oneway,
        surface: classifySurface(way),
        junction: isRoundabout(tags) && direction === 'forward' ? 'roundabout' : undefined,
        driving_side: findDrivingSide(interpolatePosition(line, 0)),
        ...COST_CLASS_TAGS[classifyCost(way, line, surroundings.laneIndex)],
      };
  }
}

export function createNodeTags(tags: OsmTags): GraphTags {
  return isBlockedNode(tags) ? { barrier: 'gate', access: 'no' } : {};
}

function chooseName(
  { id, tags, laneKind }: GraphWay,
  { lengthM }: MeasuredLine,
  { adjacentStreetNames }: WaySurroundings,
): string | undefined {
  const name = tags.name ?? (isPath(tags) ? adjacentStreetNames.get(id) : tags.ref);
  if (name || lengthM < MIN_GENERIC_NAME_LENGTH_M) return name;
  if (isPath(tags)) return laneKind === 'path' ? GENERIC_NAMES.cyclePath : GENERIC_NAMES.path;
  if (tags.highway === 'service') return GENERIC_NAMES.serviceRoad;
  return tags.highway === 'track' ? GENERIC_NAMES.track : undefined;
}

function classifyCost(
  { tags, laneKind }: GraphWay,
  line: MeasuredLine,
  lanes: LaneIndex,
): CostClass {
  if (laneKind) return 'lane';
  if (isRoundabout(tags)) return 'roundabout';
  const { percent } = computeLaneShare(line, lanes);
  if (percent >= MIN_BESIDE_LANE_PERCENT) return 'besideLane';
  if (percent >= MIN_PARTLY_BESIDE_LANE_PERCENT) return 'partlyBesideLane';
  return isMainRoad(tags) ? 'mainRoad' : 'noLane';
}

/** Valhalla rides these three surfaces at 100%, 80% and 60% of the cycling speed. */
function classifySurface({ tags, laneKind }: GraphWay): 'paved' | 'compacted' | 'dirt' {
  const { surface, highway, tracktype } = tags;
  if (surface === undefined) {
    const isLikelyUnpaved = highway === 'track' ? tracktype !== 'grade1' : highway === 'path';
    return isLikelyUnpaved && laneKind !== 'path' ? 'compacted' : 'paved';
  }
  if (LOOSE_SURFACE_PATTERN.test(surface)) return 'dirt';
  return ROUGH_SURFACE_PATTERN.test(surface) ? 'compacted' : 'paved';
}
