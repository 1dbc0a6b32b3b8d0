import type { PageQuery } from '@pedalane/core';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { Tables } from '../database/connection';

/** Selects `limit` rows after `cursor`, and one extra that shows whether another page follows. */
export function selectPageRows<Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  timeColumn: keyof Tables[Table] & string,
  { limit, cursor }: PageQuery,
  direction: 'asc' | 'desc' = 'asc',
): Promise<Row[]> {
  const time = sql.ref(timeColumn);
  const operator = direction === 'asc' ? '>' : '<';
  const remainingRows = cursor
    ? query.where(sql`(${time}, id)`, operator, sql`(${cursor.time}, ${cursor.id})`)
    : query;
  return remainingRows
    .orderBy(time, direction)
    .orderBy(sql.ref('id'), direction)
    .limit(limit + 1)
    .execute();
}

export async function countRows<Table extends keyof Tables>(
  query: SelectQueryBuilder<Tables, Table, object>,
): Promise<number> {
  const { rowCount } = await query
    .select(sql`count(*)::integer`.as('rowCount'))
    .$castTo<{ rowCount: number }>()
    .executeTakeFirstOrThrow();
  return rowCount;
}

/** Cuts `items` to `limit`. `nextCursor` has the format that `pageQuerySchema` parses. */
export function slicePage<Item extends { id: string }>(
  items: Item[],
  limit: number,
  getTimestamp: (item: Item) => string,
): { items: Item[]; nextCursor: string | null } {
  const lastItem = items[limit - 1];
  const hasNextPage = lastItem !== undefined && items.length > limit;
  return {
    items: items.slice(0, limit),
    nextCursor: hasNextPage ? `${getTimestamp(lastItem)}_${lastItem.id}` : null,
  };
}
