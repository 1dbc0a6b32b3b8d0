import { writeFile } from 'node:fs/promises';

import type { Feature, LineString, MultiPolygon, Point } from 'geojson';

import { LOCATED_FORMAT, streamOsmiumLines } from './osmium';
import {
  createTemporaryPath,
  selectByIds,
  selectByTags,
  streamMemberWayIds,
  writeOsmiumOutput,
} from './selectObjects';
import type { MergedExtract, OsmTags } from './types';

/** A closed way is an area, unless it is a road without `area=yes`. */
const EXPORT_CONFIG = {
  attributes: { type: true, id: true },
  format_options: { print_record_separator: false },
  linear_tags: ['highway'],
  area_tags: null,
};

export interface OsmFeature {
  /** `n1`, `w2` or `r3`. */
  osmId: string;
  /** Also holds osmium's `@type` and `@id`. */
  tags: OsmTags;
  geometry: Point | LineString | MultiPolygon;
}

type ExportedFeature = Feature<OsmFeature['geometry'], OsmTags & { '@type': string }>;

/**
 * Yields each node, way and multipolygon that matches one of osmium's `tagFilters`, once. It also
 * yields the tagged member ways of those multipolygons, and omits objects with missing nodes.
 */
export async function* streamFeatures(
  extract: MergedExtract,
  tagFilters: string[],
): AsyncGenerator<OsmFeature> {
  const featuresPath = await selectWithMemberWays(extract, tagFilters);
  const configPath = createTemporaryPath(extract, 'json');
  await writeFile(configPath, JSON.stringify(EXPORT_CONFIG));

  const args = ['export', featuresPath, '--config', configPath, '--index-type', 'none'];
  for await (const line of streamOsmiumLines([...args, '-f', 'geojsonseq'], extract.signal)) {
    // Without any feature, osmium writes one empty line.
    if (!line) continue;
    const { geometry, properties: tags } = JSON.parse(line) as ExportedFeature;
    yield { osmId: `${tags['@type'][0]}${tags['@id']}`, tags, geometry };
  }
}

async function selectWithMemberWays(extract: MergedExtract, tagFilters: string[]): Promise<string> {
  const matchesPath = await selectByTags(extract, tagFilters);
  const memberIds = streamMemberWayIds(extract, matchesPath, isAreaRelation);
  const membersPath = await selectByIds(extract, extract.locatedPath, memberIds);
  return writeOsmiumOutput(extract, ['merge', matchesPath, membersPath], LOCATED_FORMAT);
}

function isAreaRelation({ type }: OsmTags): boolean {
  return type === 'multipolygon' || type === 'boundary';
}
