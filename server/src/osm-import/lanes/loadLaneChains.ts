import { measureLine, type LaneKind } from '@pedalane/core';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { formatLineString } from '../../lanes/formatLineString';
import { replaceRows } from '../replaceRows';
import type { ImportContext } from '../types';
import { joinLines, type Line } from './joinLines';

/** Segments are joined one tile at a time, which bounds the memory and the length of a chain. */
const TILE_SIZE_DEG = 0.25;

interface SegmentGroup {
  kind: LaneKind;
  lines: Line[];
}

/** Makes the lane chains match the lane segments, and returns their count. */
export async function loadLaneChains({ database, copyRows }: ImportContext): Promise<number> {
  await sql`
    create temporary table staged_chains (like lane_chains) on commit drop
  `.execute(database);

  const valueColumns = ['kind', 'length_m', 'geometry'];
  let rowCount = 0;
  for await (const { kind, lines } of streamSegmentGroups(database)) {
    const rows = joinLines(lines).map(({ id, coords }) => [
      id,
      kind,
      measureLine(coords).lengthM,
      formatLineString(coords),
    ]);
    rowCount += await copyRows('staged_chains', ['id', ...valueColumns], rows);
  }

  await replaceRows(database, {
    table: 'lane_chains',
    stagingTable: 'staged_chains',
    keyColumns: ['id'],
    valueColumns,
  });
  return rowCount;
}

async function* streamSegmentGroups(database: Database): AsyncGenerator<SegmentGroup> {
  await sql`
    declare segment_groups cursor for
    select kind, json_agg(
      json_build_object('id', id, 'coords', st_flipcoordinates(geometry)::json -> 'coordinates')
      order by id
    ) as lines
    from lane_segments
    group by kind, st_snaptogrid(st_startpoint(geometry), ${sql.lit(TILE_SIZE_DEG)})
  `.execute(database);

  for (;;) {
    const [group] = (await sql<SegmentGroup>`fetch segment_groups`.execute(database)).rows;
    if (!group) return;
    yield group;
  }
}
