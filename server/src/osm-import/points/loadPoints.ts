import { sql } from 'kysely';

import { updateImportedStatuses } from '../../points/importedStatus';
import { acquireStationLock } from '../../stations/locks';
import { streamFeatures } from '../streamFeatures';
import type { ImportContext, MergedExtract } from '../types';
import { getPointCategories, POINT_TAG_FILTERS } from './pointCategories';
import { getPointTexts } from './pointTexts';
import {
  createFeatureTable,
  insertNewPoints,
  linkFeedStations,
  stagePoints,
  updateExistingPoints,
  updateExtractMembership,
} from './queries';

/** Makes the imported points match the extract, and returns their count. Deletes no point. */
export async function loadPoints({ extract, database, copyRows }: ImportContext): Promise<number> {
  await createFeatureTable(database);
  const columns = ['osm_key', 'category', 'name', 'address', 'hours', 'notes', 'geojson'];
  const rowCount = await copyRows('point_features', columns, streamRows(extract));
  await stagePoints(database);

  await acquireStationLock(database);
  await linkFeedStations(database);
  await updateExtractMembership(database);
  await updateExistingPoints(database);
  await insertNewPoints(database);
  await updateImportedStatuses(database, sql`osm_key is not null`);
  return rowCount;
}

async function* streamRows(extract: MergedExtract): AsyncGenerator<unknown[]> {
  for await (const feature of streamFeatures(extract, POINT_TAG_FILTERS)) {
    const { osmId, tags, geometry } = feature;
    for (const category of getPointCategories(tags)) {
      // The key omits other categories, so that a rack that becomes guarded keeps its id.
      const osmKey = category === 'store' ? `${osmId}/store` : osmId;
      const { name, address, hours, notes } = getPointTexts(feature, category);
      yield [osmKey, category, name, address, hours, notes, JSON.stringify(geometry)];
    }
  }
}
