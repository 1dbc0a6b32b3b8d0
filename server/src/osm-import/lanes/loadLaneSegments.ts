import { sql } from 'kysely';

import { formatLineString } from '../../lanes/formatLineString';
import { parseWayNodes } from '../opl';
import { replaceRows } from '../replaceRows';
import { splitAtMissingNodes } from '../splitAtMissingNodes';
import { streamWays } from '../streamWays';
import type { ImportContext, MergedExtract } from '../types';

/** Makes the lane segments match the extract, and returns their count. */
export async function loadLaneSegments({
  extract,
  database,
  copyRows,
}: ImportContext): Promise<number> {
  await sql`create temporary table staged_lanes (like lane_segments) on commit drop`.execute(
    database,
  );
  const valueColumns = ['kind', 'name', 'geometry'];
  const rowCount = await copyRows('staged_lanes', ['id', ...valueColumns], streamRows(extract));
  await replaceRows(database, {
    table: 'lane_segments',
    stagingTable: 'staged_lanes',
    keyColumns: ['id'],
    valueColumns,
  });
  return rowCount;
}

async function* streamRows(extract: MergedExtract): AsyncGenerator<unknown[]> {
  for await (const { id, tags, line, laneKind } of streamWays(extract, ['w/highway'])) {
    if (!laneKind) continue;
    for (const [index, { coords }] of splitAtMissingNodes(parseWayNodes(line)).entries()) {
      const segmentId = index === 0 ? `w${id}` : `w${id}.${index}`;
      yield [segmentId, laneKind, tags.name, formatLineString(coords)];
    }
  }
}
