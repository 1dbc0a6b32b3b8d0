import {
  computeLaneShare,
  interpolatePosition,
  measureLine,
  type LaneIndex,
  type MeasuredLine,
} from '@pedalane/core';

import { COST_CLASS_TAGS, type CostClass } from '../../routing/costModel';
import { findDrivingSide } from '../../routing/drivingSide';
import { formatSidePathName, GENERIC_NAMES } from '../../routing/wayNames';
import type { OsmTags } from '../types';
import { getTravelDirection, getTravelMode, isBlockedNode } from './bicycleAccess';
import type { GraphWay } from './graphWays';
import { isMainRoad, isPath, isRoundabout } from './highwayTypes';
import { classifySurface } from './surfaces';
import type { WaySurroundings } from './waySurroundings';

/** A tag whose value is undefined is omitted. */
export type GraphTags = Partial<OsmTags>;

const ONEWAY_VALUES = { forward: 'yes', backward: '-1', both: undefined };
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
      // Without `duration` or `maxspeed`, Valhalla assumes that a river cruise outruns a bicycle.
      return { route: 'ferry', name, duration: tags.duration, maxspeed: '10', oneway };
    case 'stairs':
      return { highway: 'steps', bicycle: 'yes' };
    case 'dismount':
      return { ...COST_CLASS_TAGS.dismount, name };
    case 'ride':
      return {
        name,
        alt_name: findSidePathName(way, surroundings),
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

function findSidePathName(
  { id, laneKind }: GraphWay,
  { adjacentStreetNames }: WaySurroundings,
): string | undefined {
  const streetName = adjacentStreetNames.get(id);
  return streetName && laneKind === 'path' ? formatSidePathName(streetName) : undefined;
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
  if (tags.highway === 'service') return 'serviceRoad';
  return isMainRoad(tags) ? 'mainRoad' : 'noLane';
}
