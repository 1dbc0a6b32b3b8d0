import type { OsmTags } from '../types';

const MAIN_ROAD_HIGHWAYS = ['trunk', 'trunk_link', 'primary', 'primary_link'];
const MOTORWAY_HIGHWAYS = ['motorway', 'motorway_link'];
const PATH_HIGHWAYS = ['cycleway', 'path', 'footway', 'pedestrian', 'bridleway'];

export const STREET_HIGHWAYS = [
  ...MAIN_ROAD_HIGHWAYS,
  'secondary',
  'secondary_link',
  'tertiary',
  'tertiary_link',
  'unclassified',
  'residential',
  'living_street',
  'road',
];

const RIDEABLE_BY_DEFAULT = new Set([...STREET_HIGHWAYS, 'service', 'track', 'path', 'cycleway']);
const RIDEABLE_IF_PERMITTED = new Set([
  ...RIDEABLE_BY_DEFAULT,
  ...PATH_HIGHWAYS,
  ...MOTORWAY_HIGHWAYS,
  'busway',
  'platform',
]);

export function isPath({ highway = '' }: OsmTags): boolean {
  return PATH_HIGHWAYS.includes(highway);
}

export function isMainRoad({ highway = '' }: OsmTags): boolean {
  return MAIN_ROAD_HIGHWAYS.includes(highway) || MOTORWAY_HIGHWAYS.includes(highway);
}

export function isRideableByDefault({ highway = '' }: OsmTags): boolean {
  return RIDEABLE_BY_DEFAULT.has(highway);
}

export function isRideableIfPermitted({ highway = '' }: OsmTags): boolean {
  return RIDEABLE_IF_PERMITTED.has(highway);
}

export function isRoundabout({ junction }: OsmTags): boolean {
  return junction === 'roundabout' || junction === 'circular';
}
