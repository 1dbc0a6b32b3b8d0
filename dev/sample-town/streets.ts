import type { OsmTags } from '@pedalane/server/osm-import/types';
import type { Offset } from '@pedalane/server/test/osmFixture';
import range from 'lodash/range.js';
import sortedUniqBy from 'lodash/sortedUniqBy.js';

import { BLOCK_DEPTH_M, createGridStreets } from './districtGrid';
import {
  computeAngleRad,
  computeCentroid,
  computeDistanceToSegmentM,
  computeLengthM,
  findIntersections,
  interpolateOffset,
  listSegments,
  type Segment,
} from './geometry';
import { DISTRICTS, MAIN_ROADS } from './layout';

const VERTEX_SPACING_M = 60;

const NAME_STEMS = `Acorn Alder Almond Anchor Apple Archer Aspen Baker Barley Beacon Beech Birch
  Bramble Brewer Candle Cedar Chapel Cherry Clover Cooper Copper Cotton Dove Elm Falcon Fern Finch
  Forge Fountain Garden Glover Granary Hazel Heather Holly Iris Ivy Juniper Lantern Laurel Lilac
  Maple Mason Mulberry Myrtle Oak Olive Orchard Otter Pear Pine Poplar Poppy Potter Quarry Raven
  Rowan Saddler Saffron Silver Sparrow Spring Thistle Tulip Violet Walnut Willow`.split(/\s+/);
const STREET_NAMES = ['Street', 'Lane', 'Road', 'Way', 'Row'].flatMap((streetType) =>
  NAME_STEMS.map((stem) => `${stem} ${streetType}`),
);

export interface Street {
  segment: Segment;
  tags: OsmTags;
}

export function createStreets(): Street[] {
  const mainStreets = MAIN_ROADS.flatMap(({ vertices, tags }) =>
    listSegments(vertices).map((segment) => ({ segment, tags })),
  );
  const sideStreets = DISTRICTS.flatMap(createGridStreets)
    .filter((segment) => !mainStreets.some((main) => runsAlong(segment, main.segment)))
    .map((segment, index) => ({ segment, tags: createSideStreetTags(index) }));
  return [...mainStreets, ...sideStreets];
}

/** Returns the vertices of `segment`: its intersections with `streets`, and enough more to bend. */
export function listVertices(segment: Segment, streets: Street[] = []): Offset[] {
  const stepCount = Math.ceil(computeLengthM(segment) / VERTEX_SPACING_M);
  const otherSegments = streets.map((street) => street.segment);
  const fractions = [
    ...range(stepCount + 1).map((step) => step / stepCount),
    ...findIntersections(segment, otherSegments),
  ].sort((first, second) => first - second);
  return sortedUniqBy(fractions, (fraction) => Math.round(fraction * 1e6)).map((fraction) =>
    interpolateOffset(segment, fraction),
  );
}

function runsAlong(segment: Segment, mainSegment: Segment): boolean {
  const isParallel =
    Math.abs(Math.sin(computeAngleRad(segment) - computeAngleRad(mainSegment))) < 0.2;
  return (
    isParallel &&
    computeDistanceToSegmentM(computeCentroid(segment), mainSegment) < BLOCK_DEPTH_M / 2
  );
}

function createSideStreetTags(index: number): OsmTags {
  return {
    highway: 'residential',
    name: STREET_NAMES[index] ?? '',
    ...(index % 9 === 4 && { oneway: index % 2 === 0 ? 'yes' : '-1' }),
    ...(index % 23 === 22 && { cycleway: 'lane' }),
    ...(index % 29 === 28 && { lcn: 'yes' }),
  };
}
