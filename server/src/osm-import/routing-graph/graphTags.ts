import { computeLaneShare, measureLine, convertToPosition, type LaneIndex } from '@pedalane/core';

import { COST_CLASS_TAGS, type CostClass } from '../../routing/costModel';
import { findDrivingSide } from '../../routing/drivingSide';
import { GENERIC_NAMES } from '../../routing/wayNames';
import type { OsmTags } from '../types';
import { getTravelDirection, getTravelMode, isBlockedNode, isRoundabout } from './bicycleAccess';
import type { GraphWay } from './graphWays';

/** A tag whose value is undefined is omitted. */
export type GraphTags = Partial<OsmTags>;

export interface WaySurroundings {
  laneIndex: LaneIndex;
  adjacentStreetNames: Map<number, string>;
}

const ONEWAY_VALUES = { forward: 'yes', backward: '-1', both: undefined };
const MAIN_ROAD_PATTERN = /^(motorway|trunk|primary)/;
const ROUGH_SURFACE_PATTERN = /cobblestone|^(gravel|pebblestone|unpaved|grass_paver)$/;
const LOOSE_SURFACE_PATTERN = /^(dirt|earth|ground|grass|mud|sand|rock|woodchips)$/;
const GENERIC_NAMES_BY_HIGHWAY = new Map([
  ['cycleway', GENERIC_NAMES.cyclePath],
  ['track', GENERIC_NAMES.track],
  ['service', GENERIC_NAMES.serviceRoad],
]);
const PATH_HIGHWAYS = ['cycleway', 'path', 'footway', 'pedestrian', 'bridleway'];

/** Returns the tags from which Valhalla builds `way`, or undefined if it is closed to bicycles. */
export function createWayTags(way: GraphWay, surroundings: WaySurroundings): GraphTags | undefined {
  const { tags } = way;
  const travelMode = getTravelMode(tags);
  const direction = travelMode && getTravelDirection(tags);
  if (!travelMode || !direction) return undefined;

  const oneway = ONEWAY_VALUES[direction];
  const name = getOwnName(tags) ?? surroundings.adjacentStreetNames.get(way.id) ?? describeWay(way);
  switch (travelMode) {
    case 'ferry':
      return { route: 'ferry', name: getOwnName(tags), duration: tags.duration, oneway };
    case 'stairs':
      return { highway: 'steps', bicycle: 'yes' };
    case 'dismount':
      return { ...COST_CLASS_TAGS.dismount, name };
    case 'ride':
      return {
        ...COST_CLASS_TAGS[classifyCost(way, surroundings.laneIndex)],
        name,
        oneway,
        surface: classifySurface(way),
        junction: isRoundabout(tags) && direction === 'forward' ? 'roundabout' : undefined,
        driving_side: way.coords[0] && findDrivingSide(convertToPosition(way.coords[0])),
      };
  }
}

export function createNodeTags(tags: OsmTags): GraphTags {
  if (isBlockedNode(tags)) return { barrier: 'gate', access: 'no' };
  const hasSignal = tags.highway === 'traffic_signals' || tags.crossing === 'traffic_signals';
  return hasSignal ? { highway: 'traffic_signals' } : {};
}

export function isUnnamedPath(tags: OsmTags): boolean {
  return isPath(tags) && getOwnName(tags) === undefined && getTravelMode(tags) === 'ride';
}

function isPath({ highway = '' }: OsmTags): boolean {
  return PATH_HIGHWAYS.includes(highway);
}

function getOwnName(tags: OsmTags): string | undefined {
  const names = tags.name ?? (isPath(tags) ? undefined : tags.ref);
  return names?.split(';')[0];
}

function describeWay({ tags, laneKind }: GraphWay): string {
  if (isPath(tags)) return laneKind === 'path' ? GENERIC_NAMES.cyclePath : GENERIC_NAMES.path;
  return GENERIC_NAMES_BY_HIGHWAY.get(tags.highway ?? '') ?? GENERIC_NAMES.road;
}

function classifyCost(way: GraphWay, laneIndex: LaneIndex): CostClass {
  if (way.laneKind) return 'lane';
  const { percent } = computeLaneShare(measureLine(way.coords), laneIndex);
  if (percent >= 85) return 'besideLane';
  if (percent >= 40) return 'partlyBesideLane';
  return MAIN_ROAD_PATTERN.test(way.tags.highway ?? '') ? 'mainRoad' : 'noLane';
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
