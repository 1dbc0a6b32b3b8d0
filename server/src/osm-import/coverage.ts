import type { Position } from '@pedalane/core';
import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../database/connection';
import type { Bounds } from './inspectFile';
import { parseWayNodes } from './opl';
import type { PreparedExtract } from './prepareExtract';
import { selectByTags } from './selectObjects';
import { streamWayLines } from './streamWays';
import type { ImportContext, MergedExtract } from './types';

const CELL_SIZE_DEG = 0.01;
/** Coverage is built from blocks of cells, so that it includes the land between the roads. */
const BLOCK_SIZE_DEG = 0.1;

export async function isPositionCovered(
  database: Database,
  { lat, lng }: Position,
): Promise<boolean> {
  const region = await database
    .selectFrom('regions')
    .select('name')
    .where(sql<boolean>`st_intersects(coverage, st_point(${lng}, ${lat}, 4326))`)
    .executeTakeFirst();
  return region !== undefined;
}

/** Counts one region's road nodes by cell into `staged_cells`, and returns the number of cells. */
export async function stageCells({ extract, database, copyRows }: ImportContext): Promise<number> {
  await sql`
    create temporary table way_cells (x integer, y integer, node_count integer) on commit drop
  `.execute(database);
  await copyRows('way_cells', ['x', 'y', 'node_count'], streamWayCells(extract));
  await sql`
    create temporary table staged_cells on commit drop as
    select x, y, sum(node_count) as road_node_count from way_cells group by x, y
  `.execute(database);
  const { rows } = await sql<{ count: string }>`select count(*) from staged_cells`.execute(
    database,
  );
  return Number(rows[0]?.count);
}

/** Returns the part of the region's roads, from 0 to 1, that the staged cells still have. */
export async function computeRetainedFraction(
  database: Database,
  regionName: string,
): Promise<number> {
  const { rows } = await sql<{ fraction: number | null }>`
    select sum(least(stored.road_node_count, coalesce(staged.road_node_count, 0)))::float
      / sum(stored.road_node_count) as fraction
    from region_cells stored left join staged_cells staged using (x, y)
    where region_name = ${regionName}
  `.execute(database);
  return rows[0]?.fraction ?? 1;
}

export async function saveStagedCells(database: Database, regionName: string): Promise<void> {
  await sql`
    insert into region_cells (region_name, x, y, road_node_count)
    select ${regionName}, x, y, road_node_count from staged_cells
  `.execute(database);
}

/**
 * The area around the staged cells, within the extract's bounds. The bounds alone would claim the
 * neighbours of a country, and every longitude for an extract across the antimeridian.
 */
export function selectStagedCoverage({
  nodeBounds,
  statedBounds,
}: PreparedExtract): RawBuilder<string> {
  const extent = statedBounds
    ? sql`st_collect(${selectEnvelope(nodeBounds)}, ${selectEnvelope(statedBounds)})`
    : sql`st_expand(${selectEnvelope(nodeBounds)}, ${CELL_SIZE_DEG}::float)`;
  return sql`(
    select st_intersection(st_union(st_expand(center, ${BLOCK_SIZE_DEG}::float)), st_envelope(${extent}))
    from (
      select distinct st_snaptogrid(st_scale(st_point(x, y, 4326), ${CELL_SIZE_DEG}::float, ${CELL_SIZE_DEG}::float), ${BLOCK_SIZE_DEG}::float) as center
      from staged_cells
    ) blocks
  )`;
}

function selectEnvelope(bounds: Bounds): RawBuilder<string> {
  return sql`st_makeenvelope(${sql.join(bounds)}, 4326)`;
}

async function* streamWayCells(extract: MergedExtract): AsyncGenerator<number[]> {
  const roadsPath = await selectByTags(extract, ['w/highway']);
  for await (const line of streamWayLines(roadsPath, extract.signal)) {
    const cells: { x: number; y: number; nodeCount: number }[] = [];
    for (const { position } of parseWayNodes(line)) {
      if (!position) continue;
      const x = Math.round(position.lng / CELL_SIZE_DEG);
      const y = Math.round(position.lat / CELL_SIZE_DEG);
      const lastCell = cells.at(-1);
      if (lastCell?.x === x && lastCell.y === y) lastCell.nodeCount += 1;
      else cells.push({ x, y, nodeCount: 1 });
    }
    for (const { x, y, nodeCount } of cells) yield [x, y, nodeCount];
  }
}
