import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import type { PointCategory } from '@pedalane/core';
import type { OsmTags } from '@pedalane/server/osm-import/types';
import { OsmFixture, type Offset } from '@pedalane/server/test/osmFixture';

import { createBuildings } from './buildings';
import { createMiddleBlock } from './districtGrid';
import {
  closeRing,
  computeCentroid,
  containsOffset,
  createIrregularCircle,
  createRectangle,
  listSegments,
} from './geometry';
import { DISTRICTS, NATURAL_AREAS, PARKS, TOWN_NAME, type District } from './layout';
import { CATEGORY_TAGS, LANDMARKS, NEARBY_POINTS, SAMPLE_TRIP, STATIONS } from './places';
import { TOWN_CENTER, warpOffset } from './projection';
import { createStreets, listVertices, type Street } from './streets';

const RIVER_SIZE_M: Offset = [12_000, 150];
const GARDENS = DISTRICTS.map((district) => ({
  name: `${district.name} Gardens`,
  corners: createMiddleBlock(district),
}));

/** Every `interval`th building has such a point. Its name starts with the name of its street. */
const SCATTERED_POINTS: { category: PointCategory; interval: number; nameSuffix?: string }[] = [
  { category: 'rack', interval: 67 },
  { category: 'repair', interval: 811, nameSuffix: 'Bike Repair' },
  { category: 'store', interval: 953, nameSuffix: 'Cycles' },
  { category: 'guardedParking', interval: 1361, nameSuffix: 'Cycle Garage' },
  { category: 'fuelAir', interval: 1709, nameSuffix: 'Fuel' },
];

/** Writes the same OSM XML file on every call, and returns its path. */
export async function writeSampleTown(outputDirectory: string): Promise<string> {
  const town = new OsmFixture(TOWN_CENTER);
  const streets = createStreets();
  for (const { segment, tags } of streets) {
    town.addWay(listVertices(segment, streets).map(warpOffset), tags);
  }
  addLandscape(town);
  addBuildings(town, streets);
  addPlaces(town);

  const filePath = path.join(outputDirectory, 'sample-town.osm');
  await mkdir(outputDirectory, { recursive: true });
  await town.writeFile(filePath);
  return filePath;
}

function addLandscape(town: OsmFixture): void {
  addArea(town, createRectangle([0, 0], RIVER_SIZE_M, 0), { natural: 'water', name: 'River Wren' });
  for (const { name, corners } of [...PARKS, ...GARDENS]) {
    addArea(town, corners, { leisure: 'park', name });
  }
  for (const { center, radiusM, tags } of NATURAL_AREAS) {
    addArea(town, createIrregularCircle(center, radiusM), tags);
  }
}

function addBuildings(town: OsmFixture, streets: Street[]): void {
  const buildings = streets
    .flatMap((street) => createBuildings(street, streets))
    .filter(({ corners }) => isBuildingLand(computeCentroid(corners)));

  for (const [index, { corners, tags }] of buildings.entries()) {
    const point = SCATTERED_POINTS.find(({ interval }) => index % interval === 0);
    const streetName = tags['addr:street'];
    addArea(town, corners, tags);
    if (point && streetName) {
      town.addNode(warpOffset(computeCentroid(corners)), {
        ...CATEGORY_TAGS[point.category],
        ...(point.nameSuffix && { name: `${streetName} ${point.nameSuffix}` }),
      });
    }
  }
}

function isBuildingLand(offset: Offset): boolean {
  const isInside = ({ corners }: District): boolean => containsOffset(corners, offset);
  return DISTRICTS.some(isInside) && !GARDENS.some(isInside);
}

function addPlaces(town: OsmFixture): void {
  town.addNode(warpOffset([20, 420]), { place: 'town', name: TOWN_NAME });
  for (const { name, corners } of DISTRICTS) {
    town.addNode(warpOffset(computeCentroid(corners)), { place: 'suburb', name });
  }
  const places = [
    ...Object.values({ ...SAMPLE_TRIP, ...LANDMARKS, ...NEARBY_POINTS }),
    ...STATIONS,
  ];
  for (const { offset, tags } of places) town.addNode(warpOffset(offset), tags);
}

function addArea(town: OsmFixture, corners: Offset[], tags: OsmTags): void {
  const outline = listSegments(closeRing(corners)).flatMap((edge) => listVertices(edge).slice(1));
  town.addWay(closeRing(outline).map(warpOffset), tags);
}
