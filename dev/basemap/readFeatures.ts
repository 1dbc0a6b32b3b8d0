import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { mergeExtracts } from '@pedalane/server/osm-import/mergeExtracts';
import { streamFeatures, type OsmFeature } from '@pedalane/server/osm-import/streamFeatures';
import type { Feature } from 'geojson';

import { computeBounds, listVertices } from './bounds';
import { createSeaPolygon } from './seaPolygon';
import type { FeatureKind } from './tileFormat';

type Geometry = OsmFeature['geometry'];
export type BasemapFeature = Feature<Geometry, { kind: FeatureKind; name: string }>;

/** The first matching rule gives the kind. `values` is comma-separated; `*` matches any value. */
const RULES: [kind: FeatureKind, geometryType: Geometry['type'], key: string, values: string][] = [
  ['mainRoad', 'LineString', 'highway', 'motorway,trunk,primary,secondary,tertiary'],
  ['street', 'LineString', 'highway', 'residential,unclassified,living_street,pedestrian,busway'],
  ['street', 'LineString', 'highway', 'motorway_link,trunk_link,primary_link,secondary_link'],
  ['path', 'LineString', 'highway', 'cycleway,path,track,service'],
  ['waterway', 'LineString', 'waterway', 'river,canal'],
  ['building', 'MultiPolygon', 'building', '*'],
  ['water', 'MultiPolygon', 'natural', 'water'],
  ['water', 'MultiPolygon', 'waterway', 'riverbank'],
  ['park', 'MultiPolygon', 'leisure', 'park,golf_course'],
  ['park', 'MultiPolygon', 'landuse', 'forest,grass,meadow,cemetery,recreation_ground'],
  ['park', 'MultiPolygon', 'natural', 'wood,scrub'],
  ['districtName', 'Point', 'place', 'suburb,quarter,neighbourhood,village'],
  ['townName', 'Point', 'place', 'city,town'],
];

/** Yields what the map draws of the sorted OSM file at `extractPath`. */
export async function* readFeatures(
  extractPath: string,
  signal: AbortSignal,
): AsyncGenerator<BasemapFeature> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'pedalane-basemap-'));
  try {
    const extract = await mergeExtracts({ temporaryDirectory, signal }, [extractPath]);
    const tagFilters = RULES.map(([, , key, values]) => `${key}=${values}`);
    const coastlines: Geometry[] = [];

    for await (const feature of streamFeatures(extract, [...tagFilters, 'w/natural=coastline'])) {
      if (feature.tags.natural === 'coastline') coastlines.push(feature.geometry);
      yield* convertFeature(feature);
    }
    const sea = createSeaPolygon(coastlines.map(listVertices));
    if (sea) yield createFeature('water', sea);
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}

function* convertFeature({ geometry, tags }: OsmFeature): Generator<BasemapFeature> {
  const rule = RULES.find(([, geometryType, key, values]) => {
    const value = tags[key];
    return (
      geometry.type === geometryType &&
      value &&
      (values === '*' || values.split(',').includes(value))
    );
  });
  if (!rule) return;
  yield createFeature(rule[0], geometry, tags.name);

  // MapLibre would label an area once in each tile.
  if (tags.leisure === 'park' && tags.name) {
    const [west, south, east, north] = computeBounds(listVertices(geometry));
    const coordinates = [(west + east) / 2, (south + north) / 2];
    yield createFeature('parkName', { type: 'Point', coordinates }, tags.name);
  }
}

function createFeature(kind: FeatureKind, geometry: Geometry, name: string = ''): BasemapFeature {
  return { type: 'Feature', geometry, properties: { kind, name } };
}
