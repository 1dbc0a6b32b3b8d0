import type { Position, ResultType } from '@pedalane/core';
import { sql } from 'kysely';
import meanBy from 'lodash/meanBy.js';
import memoize from 'lodash/memoize.js';
import snakeCase from 'lodash/snakeCase.js';

import { listNumbers, splitHouseNumbers } from '../../geocoding/text/houseNumbers';
import { createNameKey } from '../../geocoding/text/wordClasses';
import { streamFeatures, type OsmFeature } from '../streamFeatures';
import type { ImportContext, MergedExtract } from '../types';
import { getCityName, getHouseNumber, getStreetName, listAlternativeNames } from './names';
import { classifyPlace } from './placeRules';

const TAG_FILTERS = ['name', 'addr:housenumber', 'addr:block_number', 'w/addr:interpolation'];
const INTERPOLATION_STEPS = new Map(Object.entries({ all: 1, odd: 2, even: 2 }));

/** One role of an OSM object. A shop with an address gives two elements. */
interface SearchElement {
  kind: ResultType | 'boundary' | 'interpolation';
  /** GeoJSON, or WKT, which PostGIS parses faster. */
  geometry: OsmFeature['geometry'] | string;
  /** For an address, the name of its street. */
  name?: string;
  alternativeNames?: string;
  importance?: number;
  street?: string;
  houseNumber?: string;
  number?: number;
  adminLevel?: number;
  interpolationStep?: number;
}

const ELEMENT_FIELDS: (keyof SearchElement)[] = [
  'kind',
  'geometry',
  'name',
  'alternativeNames',
  'importance',
  'street',
  'houseNumber',
  'number',
  'adminLevel',
  'interpolationStep',
];

/** Fills the temporary table `osm_elements`. */
export async function stageElements({ extract, database, copyRows }: ImportContext): Promise<void> {
  await sql`
    create temporary table osm_elements (
      element_id bigint generated always as identity,
      osm_id text collate "C",
      name_key text collate "C",
      postcode text collate "C",
      city text collate "C",
      city_key text collate "C",
      kind text,
      geometry geometry(Geometry, 4326),
      name text collate "C",
      alternative_names text collate "C",
      importance real,
      street text,
      house_number text collate "C",
      number integer,
      admin_level integer,
      interpolation_step integer,
      location geometry generated always as (
        case when ST_Dimension(geometry) = 1 then ST_LineInterpolatePoint(geometry, 0.5)
        when ST_Dimension(geometry) = 2 then ST_PointOnSurface(geometry)
        else geometry end
      ) stored
    ) on commit drop
  `.execute(database);
  const columns = ['osm_id', 'name_key', 'postcode', 'city', 'city_key'];
  await copyRows(
    'osm_elements',
    [...columns, ...ELEMENT_FIELDS.map(snakeCase)],
    streamRows(extract),
  );
}

async function* streamRows(extract: MergedExtract): AsyncGenerator<unknown[]> {
  // Every house repeats the names of its street and its city.
  const getNameKey = memoize(createNameKey);
  // With this many distinct keys, a Map is faster than lodash's default cache.
  getNameKey.cache = new Map();
  for await (const feature of streamFeatures(extract, TAG_FILTERS)) {
    const city = getCityName(feature.tags);
    const cityValues = [feature.tags['addr:postcode'], city, city && getNameKey(city)];
    const elements = [
      ...listPlaces(feature),
      ...listAddresses(feature),
      ...listBoundaries(feature),
      ...listInterpolations(feature),
    ];
    for (const element of elements) {
      const nameKey = element.name && getNameKey(element.name);
      yield [
        feature.osmId,
        nameKey,
        ...cityValues,
        ...ELEMENT_FIELDS.map((field) => element[field]),
      ];
    }
  }
}

function listPlaces({ tags, geometry }: OsmFeature): SearchElement[] {
  const placeClass = tags.name && classifyPlace(tags);
  if (!placeClass) return [];
  return [
    {
      kind: placeClass.resultType,
      geometry,
      name: tags.name,
      alternativeNames: listAlternativeNames(tags, computeCenter(geometry)).join(';'),
      importance: placeClass.importance,
      street: getStreetName(tags),
      houseNumber: splitHouseNumbers(getHouseNumber(tags) ?? '')[0],
    },
  ];
}

function listAddresses({ tags, geometry }: OsmFeature): SearchElement[] {
  const houseNumbers = getHouseNumber(tags);
  if (!houseNumbers) return [];
  const { lat, lng } = computeCenter(geometry);
  return splitHouseNumbers(houseNumbers).flatMap((houseNumber) =>
    listNumbers(houseNumber, { lat, lng }).map((number) => ({
      kind: 'address',
      geometry: `POINT(${lng} ${lat})`,
      name: getStreetName(tags),
      houseNumber,
      number,
    })),
  );
}

function listBoundaries({ tags, geometry }: OsmFeature): SearchElement[] {
  const isBoundary = tags.boundary === 'administrative' && geometry.type === 'MultiPolygon';
  if (!isBoundary || !/^\d\d?$/.test(tags.admin_level ?? '')) return [];
  return [{ kind: 'boundary', geometry, name: tags.name, adminLevel: Number(tags.admin_level) }];
}

function listInterpolations({ tags, geometry }: OsmFeature): SearchElement[] {
  const interpolationStep = INTERPOLATION_STEPS.get(tags['addr:interpolation'] ?? '');
  if (!interpolationStep || geometry.type !== 'LineString') return [];
  return [{ kind: 'interpolation', geometry, interpolationStep }];
}

/** Returns the mean of the vertices. */
function computeCenter(geometry: OsmFeature['geometry']): Position {
  const vertices = listVertices(geometry);
  return { lat: meanBy(vertices, ([, lat]) => lat), lng: meanBy(vertices, ([lng]) => lng) };
}

function listVertices(geometry: OsmFeature['geometry']): number[][] {
  switch (geometry.type) {
    case 'Point':
      return [geometry.coordinates];
    case 'LineString':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flatMap(([outerRing = []]) => outerRing.slice(1));
  }
}
