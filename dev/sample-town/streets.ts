import type { OsmTags } from '@pedalane/server/osm-import/types';
import type { Offset } from '@pedalane/server/test/osmFixture';
import range from 'lodash/range.js';
import sortedUniqBy from 'lodash/sortedUniqBy.js';

import {
  closeRing,
  computeAngleRad,
  computeCentroid,
  computeDistanceToSegmentM,
  computeLengthM,
  computeNoise,
  findIntersections,
  interpolateOffset,
  listSegments,
  transformOffset,
  type Segment,
} from './geometry';
import { DISTRICTS, MAIN_ROADS, type District } from './layout';

const BLOCK_DEPTH_M = 123;
const BLOCK_LENGTH_M = 190;
const GRID_LINE_INDEXES = range(-20, 21);
const GRID_RADIUS_M = 3000;
const MIN_STREET_LENGTH_M = 150;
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
  const sideStreets = DISTRICTS.flatMap(createStreetGrid)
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

function createStreetGrid({ corners }: District): Segment[] {
  const edges = listSegments(closeRing(corners));
  const [firstEdge] = edges;
  if (!firstEdge) return [];
  const blockLengthM = BLOCK_LENGTH_M * (0.8 + 0.6 * computeNoise(computeCentroid(corners)));
  const gridLines = GRID_LINE_INDEXES.flatMap((index): Segment[] => {
    const [x, y] = [(index + 0.5) * blockLengthM, index * BLOCK_DEPTH_M];
    return [
      [
        [-GRID_RADIUS_M, y],
        [GRID_RADIUS_M, y],
      ],
      [
        [x, -GRID_RADIUS_M],
        [x, GRID_RADIUS_M],
      ],
    ];
  });
  const alignOffset = (offset: Offset): Offset =>
    transformOffset(offset, firstEdge[0], computeAngleRad(firstEdge));
  return gridLines
    .map(([start, end]) => clipSegment([alignOffset(start), alignOffset(end)], edges))
    .filter((segment) => computeLengthM(segment) > MIN_STREET_LENGTH_M);
}

/** The result has length 0 when `segment` misses the convex polygon of `edges`. */
function clipSegment(segment: Segment, edges: Segment[]): Segment {
  const fractions = findIntersections(segment, edges);
  return [
    interpolateOffset(segment, fractions.at(0) ?? 0),
    interpolateOffset(segment, fractions.at(-1) ?? 0),
  ];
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
    ...(index % 23 === 11 && { cycleway: 'lane' }),
    ...(index % 29 === 20 && { lcn: 'yes' }),
  };
}
